import AppText from '../components/AppText';
import Button from '../components/Button';
import { useStrings } from '../strings/useStrings';
import ModalShell from './ModalShell';

export const DamageModal = ({ tableNames, onClose }) => {
  const strings = useStrings();

  return (
    <ModalShell title={strings.storage.damageTitle} onClose={onClose}>
      <AppText variant="strong">
        {tableNames.map((name) => strings.storage.tables[name]).join(', ')}
      </AppText>
      <AppText>{strings.storage.damageMessage}</AppText>
      <Button label={strings.common.continue} onPress={onClose} />
    </ModalShell>
  );
};
