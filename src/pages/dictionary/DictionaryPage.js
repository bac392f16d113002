import BarAction from '../../components/page/BarAction';
import PageFrame from '../../components/page/PageFrame';
import { useStrings } from '../../strings/useStrings';
import DictionarySearch from './DictionarySearch';

const DictionaryPage = ({ navigation, route }) => {
  const strings = useStrings();
  const linkedQuery = route.params?.q ?? '';

  const readerAction = (
    <BarAction
      icon="reader-outline"
      label={strings.reader.title}
      onPress={() => navigation.navigate('Reader')}
    />
  );

  return (
    <PageFrame title={strings.tabs.Dictionary} tab="Dictionary" action={readerAction}>
      {/* A new link replaces whatever was typed. */}
      <DictionarySearch key={linkedQuery} initialQuery={linkedQuery} />
    </PageFrame>
  );
};

export default DictionaryPage;
