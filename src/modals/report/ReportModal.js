import { useRef, useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { outline } from '../../course/outline';
import { useActions } from '../../hooks/useProgress';
import { useReportDelivery } from '../../hooks/useReportDelivery';
import { useStrings } from '../../strings/useStrings';
import ModalShell from '../ModalShell';
import DeliveryQuestion from './DeliveryQuestion';
import ReportForm from './ReportForm';

/** Reports one of `words`, the words that `screen` shows. The report is stored before it is sent. */
const ReportModal = ({ words, screen, onClose }) => {
  const strings = useStrings().report;
  const { addReport } = useActions();
  const delivery = useReportDelivery(onClose);
  const reportRef = useRef(null);
  const [draft, setDraft] = useState({ word: words.length === 1 ? words[0] : null, comment: '' });
  const [isDiscarding, setIsDiscarding] = useState(false);

  const sendDraft = (route) => {
    reportRef.current ??= addReport({
      wordId: draft.word.id,
      headword: draft.word.headword,
      screen,
      comment: draft.comment.trim(),
      contentVersion: outline.contentVersion,
    });
    delivery.sendReport(reportRef.current.id, route);
  };

  const requestClose = () => {
    const hasUnsavedComment = draft.comment.trim() !== '' && !reportRef.current;
    if (hasUnsavedComment) {
      setIsDiscarding(!isDiscarding);
    } else {
      onClose();
    }
  };

  const renderBody = () => {
    if (delivery.isUnconfirmed) {
      return <DeliveryQuestion onAnswer={delivery.confirmDelivery} />;
    }
    if (isDiscarding) {
      return (
        <>
          <AppText>{strings.discardQuestion}</AppText>
          <Button label={strings.discard} variant="danger" onPress={onClose} />
          <Button label={strings.keepWriting} onPress={() => setIsDiscarding(false)} />
        </>
      );
    }
    return (
      <ReportForm
        words={words}
        screen={screen}
        draft={draft}
        pendingRoute={delivery.pendingRoute}
        onChange={setDraft}
        onSend={sendDraft}
      />
    );
  };

  return (
    <ModalShell title={strings.title} onClose={requestClose}>
      {renderBody()}
    </ModalShell>
  );
};

export default ReportModal;
