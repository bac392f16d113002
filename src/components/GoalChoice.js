import { DAILY_GOALS } from '../rules/xp';
import { useStrings } from '../strings/useStrings';
import ChoiceGroup from './ChoiceGroup';

const GoalChoice = ({ value, onChange, hasDetails = false }) => {
  const strings = useStrings().goal;
  const options = DAILY_GOALS.map((goal) => ({
    value: goal,
    label: `${goal} ${strings.unit}`,
    detail: hasDetails && strings.details[goal],
  }));

  return (
    <ChoiceGroup
      label={strings.title}
      options={options}
      columnCount={hasDetails ? 1 : options.length}
      value={value}
      onChange={onChange}
    />
  );
};

export default GoalChoice;
