import { StyleSheet, Switch, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useStrings } from '../../strings/useStrings';
import { useColors } from '../../theme/theme';

/** The whole card is the control, since the platform's switch is smaller than a touch target. */
const StreakSwitch = ({ value, onChange }) => {
  const strings = useStrings().settings;
  const colors = useColors();

  return (
    <Card
      role="switch"
      aria-checked={value}
      aria-label={strings.streak}
      accessibilityHint={strings.streakHint}
      onPress={() => onChange(!value)}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="strong" color="heading" style={styles.label}>
          {strings.streak}
        </AppText>
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onWax}
            activeThumbColor={colors.onWax}
            trackColor={{ false: colors.onIdle, true: colors.meter }}
          />
        </View>
      </View>
      <AppText variant="small" color="muted">
        {strings.streakHint}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, padding: 16 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});

export default StreakSwitch;
