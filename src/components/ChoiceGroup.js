import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { createThemedStyleSheet } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import AppText from './AppText';
import Grid from './Grid';
import Touchable from './Touchable';

/** A radio group. Each of `options` is `{ value, label, detail }`. */
const ChoiceGroup = ({ label, options, value, onChange, columnCount = options.length }) => {
  const styles = useStyles();
  const { isCramped } = useLayout();

  return (
    <Grid role="radiogroup" aria-label={label} columnCount={isCramped ? 1 : columnCount} gap={8}>
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'onPrimary' : 'heading';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <AppText variant="button" color={color} isCentered>
              {option.label}
            </AppText>
            {option.detail && (
              <AppText variant="small" color={color} isCentered>
                {option.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </Grid>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  option: {
    backgroundColor: colors.tile,
    borderRadius: RADIUS.card,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 6,
    paddingVertical: 12,
  },
  checked: { backgroundColor: colors.primary },
}));

export default ChoiceGroup;
