import { useState } from 'react';

import { describeOutcome } from '../reports/describeOutcome';
import { useStrings } from '../strings/useStrings';
import { useActions } from './useProgress';
import { useReportSender } from './useReportSender';
import { useToast } from './useToast';

/**
 * Sends a stored report, tells the outcome in a toast and calls `onSettled`. While `isUnconfirmed`,
 * the caller asks the learner and passes the answer to `confirmDelivery`.
 */
export function useReportDelivery(onSettled) {
  const strings = useStrings();
  const sender = useReportSender();
  const showToast = useToast();
  const { markReportSent } = useActions();
  const [pendingRoute, setPendingRoute] = useState(null);
  const [unconfirmedId, setUnconfirmedId] = useState(null);

  const settleDelivery = (outcome, route) => {
    const { message, detail } = describeOutcome(outcome, route, strings);
    showToast(message, detail);
    onSettled?.();
  };

  const sendReport = async (reportId, route) => {
    setPendingRoute(route);
    const outcome = await sender.sendReport(reportId, route);
    setPendingRoute(null);
    if (outcome.status === 'unconfirmed') {
      setUnconfirmedId(reportId);
    } else {
      settleDelivery(outcome, route);
    }
  };

  const confirmDelivery = (wasSent) => {
    if (wasSent) {
      markReportSent(unconfirmedId);
    }
    setUnconfirmedId(null);
    settleDelivery({ status: wasSent ? 'sent' : 'cancelled' }, 'composer');
  };

  return { sendReport, confirmDelivery, pendingRoute, isUnconfirmed: unconfirmedId !== null };
}
