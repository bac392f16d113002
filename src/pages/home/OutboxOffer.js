import { useNavigation } from '@react-navigation/native';

import LinkRow from '../../components/LinkRow';
import { listOutboxReports } from '../../reports/createReportSender';
import { useStrings } from '../../strings/useStrings';

/** Offers the unsent reports for as long as a mail server is set up. */
const OutboxOffer = ({ progress }) => {
  const strings = useStrings().outbox;
  const navigation = useNavigation();
  const reportCount = listOutboxReports(progress.reports).length;

  if (reportCount === 0 || progress.settings.mail.host === '') {
    return null;
  }
  return (
    <LinkRow
      icon="file-tray-outline"
      title={strings.offerTitle}
      subtitle={strings.count(reportCount)}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
};

export default OutboxOffer;
