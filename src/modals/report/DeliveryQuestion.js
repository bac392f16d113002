import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useStrings } from '../../strings/useStrings';

/** Asks whether a mail was sent, for mail apps that do not report it. */
const DeliveryQuestion = ({ onAnswer }) => {
  const strings = useStrings().report;

  return (
    <>
      <AppText>{strings.deliveryQuestion}</AppText>
      <Button label={strings.markSent} onPress={() => onAnswer(true)} />
      <Button label={strings.keepInOutbox} variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );
};

export default DeliveryQuestion;
