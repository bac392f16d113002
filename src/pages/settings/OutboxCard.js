import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useActions } from '../../hooks/useProgress';
import { useReportDelivery } from '../../hooks/useReportDelivery';
import ConfirmModal from '../../modals/ConfirmModal';
import ModalShell from '../../modals/ModalShell';
import DeliveryQuestion from '../../modals/report/DeliveryQuestion';
import { formatTimestamp } from '../../strings/formatDate';
import { useLanguage, useStrings } from '../../strings/useStrings';

const OutboxCard = ({ report }) => {
  const strings = useStrings();
  const language = useLanguage();
  const { deleteReport } = useActions();
  const delivery = useReportDelivery();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Card testID="outbox-report">
      <Row isSpread>
        <AppText lang="rm" variant="subtitle">
          {report.headword}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={strings.outbox.delete}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      <AppText variant="small" color="muted">
        {`${strings.report.screens[report.screen]} · ${formatTimestamp(report.createdAt, language)}`}
      </AppText>
      {report.comment !== '' && <AppText>{report.comment}</AppText>}
      <Button
        label={strings.report.openComposer}
        variant="secondary"
        isBusy={Boolean(delivery.pendingRoute)}
        onPress={() => delivery.sendReport(report.id, 'composer')}
      />
      {delivery.isUnconfirmed && (
        <ModalShell title={strings.report.title} onClose={() => delivery.confirmDelivery(false)}>
          <DeliveryQuestion onAnswer={delivery.confirmDelivery} />
        </ModalShell>
      )}
      {isDeleting && (
        <ConfirmModal
          title={strings.outbox.deleteTitle}
          message={strings.outbox.deleteMessage}
          confirmLabel={strings.outbox.delete}
          cancelLabel={strings.common.cancel}
          isDestructive
          onConfirm={() => deleteReport(report.id)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
};

export default OutboxCard;
