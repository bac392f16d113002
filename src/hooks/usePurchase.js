import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useStrings } from '../strings/useStrings';
import { useActions } from './useProgress';
import { useToast } from './useToast';

const STORE_TIMEOUT_MS = 15000;

/**
 * Runs the Billing methods 'purchase' and 'restore'. The timeout ends only `pendingMethod`: a
 * later success still unlocks premium. No outcome revokes it.
 */
export function usePurchase() {
  const { billing } = useServices();
  const { unlockPremium } = useActions();
  const strings = useStrings().paywall;
  const showToast = useToast();
  const [request, setRequest] = useState({});

  const callStore = async (method) => {
    if (!billing) {
      setRequest({ messageKey: 'storeUnavailable' });
      return;
    }

    const pendingRequest = { pendingMethod: method };
    const settleRequest = (messageKey) =>
      setRequest((current) => (current === pendingRequest ? { messageKey } : current));
    setRequest(pendingRequest);

    const timer = setTimeout(() => settleRequest('storeUnavailable'), STORE_TIMEOUT_MS);
    try {
      if (await billing[method]()) {
        unlockPremium();
        showToast(strings.unlocked);
        setRequest({});
      } else {
        settleRequest(method === 'restore' ? 'nothingToRestore' : undefined);
      }
    } catch {
      settleRequest('storeUnavailable');
    } finally {
      clearTimeout(timer);
    }
  };

  return { callStore, pendingMethod: request.pendingMethod, message: strings[request.messageKey] };
}
