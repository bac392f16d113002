import { View } from 'react-native';

import { useLanguage } from '../strings/useStrings';
import AppText from './AppText';
import RomanshText from './RomanshText';

/** A phrase or example `{ rm, meanings }` above its meaning. */
const Example = ({ example, variant }) => {
  const language = useLanguage();

  return (
    <View>
      <RomanshText text={example.rm} variant={variant} />
      <AppText variant="small" color="muted">
        {example.meanings[language]}
      </AppText>
    </View>
  );
};

export default Example;
