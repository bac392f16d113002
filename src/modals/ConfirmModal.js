import AppText from '../components/AppText';
import Button from '../components/Button';
import ModalShell from './ModalShell';

/** A question with two named answers. When `isDestructive`, the safe answer is the primary one. */
const ConfirmModal = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <ModalShell title={title} onClose={onCancel}>
    <AppText>{message}</AppText>
    {children}
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={onConfirm}
    />
    <Button
      label={cancelLabel}
      variant={isDestructive ? 'primary' : 'secondary'}
      onPress={onCancel}
    />
  </ModalShell>
);

export default ConfirmModal;
