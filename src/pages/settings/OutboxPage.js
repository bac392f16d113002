import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PageFrame from '../../components/page/PageFrame';
import PageList from '../../components/page/PageList';
import { useStrings } from '../../strings/useStrings';
import OutboxCard from './OutboxCard';
import { useOutbox } from './useOutbox';

const renderItem = ({ item }) => <OutboxCard report={item} />;

const OutboxPage = ({ navigation }) => {
  const strings = useStrings().outbox;
  const { reports, isSending, sendAll } = useOutbox();

  const header =
    reports.length === 0 ? (
      <EmptyState
        icon="file-tray-outline"
        title={strings.count(0)}
        message={strings.emptyMessage}
      />
    ) : (
      <>
        <Button label={strings.sendAll} isBusy={isSending} onPress={sendAll} />
        <Button
          label={strings.setUpServer}
          variant="secondary"
          onPress={() => navigation.navigate('MailSettings')}
        />
      </>
    );

  return (
    <PageFrame title={strings.title}>
      <PageList header={header} data={reports} renderItem={renderItem} />
    </PageFrame>
  );
};

export default OutboxPage;
