import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';
import GoalRing from '../../components/GoalRing';
import { useScreenProgress } from '../../hooks/useProgress';
import { getTodayXp } from '../../rules/xp';
import { useStrings } from '../../strings/useStrings';

/** The end of a session: the XP that it paid, the goal ring, and `children` as next steps. */
const CompletionPanel = ({ title, xp, message, children }) => {
  const strings = useStrings().goal;
  const progress = useScreenProgress();
  const todayXp = getTodayXp(progress);
  const { dailyGoal } = progress.settings;

  return (
    <FadeIn>
      <Card testID="completion" tone="note">
        <AppText role="heading" aria-level={2} variant="title" color="heading" isCentered>
          {title}
        </AppText>
        {xp > 0 && (
          <AppText variant="figure" color="accent" isCentered>{`+${xp} ${strings.unit}`}</AppText>
        )}
        <GoalRing xp={todayXp} goal={dailyGoal} />
        <AppText variant="strong" color="heading" isCentered>
          {todayXp >= dailyGoal ? strings.met : strings.remaining(dailyGoal - todayXp)}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
        {children}
      </Card>
    </FadeIn>
  );
};

export default CompletionPanel;
