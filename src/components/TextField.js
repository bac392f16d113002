import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Input from './Input';

/** An Input with its label above, and its `error` or else its `hint` below. */
const TextField = ({ label, hint, error, ...inputProps }) => {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="chip" color="heading">
        {label}
      </AppText>
      <Input aria-label={label} {...inputProps} />
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'wrongInk' : 'muted'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default TextField;
