import { useCallback, useEffect, useState } from 'react';

import Toast from '../components/Toast';
import { useProgressStore } from '../hooks/useProgress';
import { ToastContext } from '../hooks/useToast';
import { useStrings } from '../strings/useStrings';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;

/** Shows one toast at a time, among them the notice of each failed save. */
const ToastProvider = ({ children }) => {
  const store = useProgressStore();
  const { writeFailed } = useStrings().storage;
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, detail = '') => setToast({ message, detail }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const characterCount = toast.message.length + toast.detail.length;
    const duration = MIN_DURATION_MS + characterCount * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.writeFailureCount > previousState.writeFailureCount) {
          showToast(writeFailed);
        }
      }),
    [showToast, store, writeFailed],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};

export default ToastProvider;
