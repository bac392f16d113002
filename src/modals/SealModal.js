import AppText from '../components/AppText';
import Button from '../components/Button';
import SealPress from '../components/seal/SealPress';
import { useStrings } from '../strings/useStrings';
import ModalShell from './ModalShell';

export const SealModal = ({ badge, onClose }) => {
  const strings = useStrings();

  return (
    <ModalShell title={strings.badges.pressed} onClose={onClose}>
      <SealPress key={badge.id} badgeId={badge.id} />
      <AppText variant="title" color="heading" isCentered>
        {strings.badges.names[badge.id]}
      </AppText>
      <AppText color="muted" isCentered>
        {strings.badges.criteria[badge.metric](badge.threshold)}
      </AppText>
      <Button label={strings.common.continue} onPress={onClose} />
    </ModalShell>
  );
};
