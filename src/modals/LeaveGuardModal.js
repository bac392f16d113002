import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useStrings } from '../strings/useStrings';
import ConfirmModal from './ConfirmModal';

/** While `isActive`, asks before the screen is left by its close button, Back or a swipe. */
const LeaveGuardModal = ({ isActive, message }) => {
  const strings = useStrings().leave;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmModal
        title={strings.title}
        message={message}
        confirmLabel={strings.confirm}
        cancelLabel={strings.cancel}
        isDestructive
        onConfirm={leaveScreen}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};

export default LeaveGuardModal;
