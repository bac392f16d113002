import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GoalRing from '../../components/GoalRing';
import { outline } from '../../course/outline';
import { listDueCards } from '../../rules/deck';
import { getStreak } from '../../rules/streak';
import { getTodayXp } from '../../rules/xp';
import { useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';

const TodayPanel = ({ progress }) => {
  const strings = useStrings();
  const navigation = useNavigation();
  const { isCramped } = useLayout();
  const { dailyGoal, streakEnabled } = progress.settings;
  const xp = getTodayXp(progress);

  return (
    <Card tone="note" style={[styles.panel, !isCramped && styles.row]}>
      <GoalRing xp={xp} goal={dailyGoal} />
      <View style={[styles.figures, !isCramped && styles.figuresBesideRing]}>
        <AppText variant="label" color="muted">
          {xp >= dailyGoal ? strings.goal.met : strings.goal.title}
        </AppText>
        {streakEnabled && (
          <AppText variant="strong" color="heading">
            {strings.goal.streak(getStreak(progress.dayRecords, progress.today))}
          </AppText>
        )}
        <Button
          label={strings.home.cardsDue(listDueCards(progress, outline).length)}
          variant="secondary"
          onPress={() => navigation.navigate('Flashcards')}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 16, padding: 16 },
  row: { alignItems: 'center', flexDirection: 'row' },
  figures: { gap: 4 },
  figuresBesideRing: { flex: 1 },
  button: { marginTop: 6, paddingHorizontal: 8 },
});

export default TodayPanel;
