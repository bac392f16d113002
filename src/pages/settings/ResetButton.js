import { useState } from 'react';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useActions } from '../../hooks/useProgress';
import { useToast } from '../../hooks/useToast';
import ConfirmModal from '../../modals/ConfirmModal';
import { useStrings } from '../../strings/useStrings';

const ResetButton = ({ outboxCount }) => {
  const strings = useStrings().reset;
  const { resetProgress } = useActions();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmReset = async () => {
    setIsConfirming(false);
    if (!(await resetProgress())) {
      showToast(strings.failed);
    }
  };

  return (
    <>
      <Button label={strings.action} variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmModal
          title={strings.title}
          message={strings.message}
          confirmLabel={strings.confirm}
          cancelLabel={strings.cancel}
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        >
          {outboxCount > 0 && <Notice message={strings.unsentReports(outboxCount)} />}
        </ConfirmModal>
      )}
    </>
  );
};

export default ResetButton;
