import { useState } from 'react';

import { useProgress } from '../../hooks/useProgress';
import { useReportSender } from '../../hooks/useReportSender';
import { useToast } from '../../hooks/useToast';
import { listOutboxReports } from '../../reports/createReportSender';
import { describeOutcome } from '../../reports/describeOutcome';
import { useStrings } from '../../strings/useStrings';

export function useOutbox() {
  const strings = useStrings();
  const sender = useReportSender();
  const showToast = useToast();
  const reports = listOutboxReports(useProgress((state) => state.reports));
  const [isSending, setIsSending] = useState(false);

  const sendAll = async () => {
    setIsSending(true);
    const { message, detail } = describeOutcome(await sender.sendOutbox(), 'smtp', strings);
    showToast(message, detail);
    setIsSending(false);
  };

  return { reports, isSending, sendAll };
}
