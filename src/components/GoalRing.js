import { useStrings } from '../strings/useStrings';
import Ring from './Ring';

const GoalRing = ({ xp, goal }) => {
  const strings = useStrings().goal;

  return (
    <Ring
      fraction={xp / goal}
      text={`${xp}/${goal}`}
      caption={strings.unit}
      label={strings.ringLabel(xp, goal)}
    />
  );
};

export default GoalRing;
