import AppText from '../../components/AppText';
import Grid from '../../components/Grid';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useProgress } from '../../hooks/useProgress';
import { getGradeOutcomes, GRADES } from '../../rules/schedule';
import { roundInterval } from '../../strings/numbers';
import { useStrings } from '../../strings/useStrings';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { SWIPE_ICONS } from './swipe';

const TEXT_COLORS = { again: 'wrongInk', hard: 'accent', good: 'rightInk', easy: 'heading' };

/** The four grades, each with its interval and its swipe direction. */
const GradeButtons = ({ card, isRepeat, disabled, onGrade }) => {
  const styles = useStyles();
  const strings = useStrings().flashcards;
  const { isCramped } = useLayout();
  const today = useProgress((state) => state.today);
  const outcomes = getGradeOutcomes(card, today);

  return (
    <Grid columnCount={isCramped ? 2 : GRADES.length} gap={6}>
      {GRADES.map((grade) => {
        // A repeat keeps the schedule that its Again gave it.
        const [count, unit] = roundInterval((isRepeat ? card : outcomes[grade]).intervalDays);
        const interval = strings.intervals[unit](count);
        const color = disabled ? 'onIdle' : TEXT_COLORS[grade];
        return (
          <Touchable
            key={grade}
            testID={`grade-${grade}`}
            aria-label={`${strings.grades[grade]}, ${interval}`}
            disabled={disabled}
            onPress={() => onGrade(grade)}
            style={[styles.button, disabled ? styles.disabled : styles[grade]]}
          >
            {!isCramped && <Icon name={SWIPE_ICONS[grade]} size={14} color={color} />}
            <AppText variant="chip" color={color}>
              {strings.grades[grade]}
            </AppText>
            <AppText variant="small" color={color} isCentered>
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </Grid>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexGrow: 1,
    paddingVertical: 7,
  },
  again: { backgroundColor: colors.wrongFill, borderColor: colors.wrongInk },
  hard: { backgroundColor: colors.note, borderColor: colors.accent },
  good: { backgroundColor: colors.rightFill, borderColor: colors.rightInk },
  easy: { backgroundColor: colors.tile, borderColor: colors.heading },
  disabled: { backgroundColor: colors.idle, borderColor: colors.idle },
}));

export default GradeButtons;
