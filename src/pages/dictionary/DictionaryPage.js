import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BarAction from '../../components/page/BarAction';
import PageFrame from '../../components/page/PageFrame';
import { getSearchIndex } from '../../course/search/searchCourse';
import { useWarmUp } from '../../hooks/useWarmUp';
import { useStrings } from '../../strings/useStrings';
import AlphabeticalList from './AlphabeticalList';
import SearchField from './SearchField';
import SearchResults from './SearchResults';

const DictionaryPage = ({ navigation, route }) => {
  const strings = useStrings();
  const linkedQuery = route.params?.q ?? '';
  const [input, setInput] = useState({ linkedQuery, query: linkedQuery });
  // A new link replaces whatever was typed.
  const query = input.linkedQuery === linkedQuery ? input.query : linkedQuery;
  // The field echoes a key at once, and the list follows.
  const listedQuery = useDeferredValue(query);

  useWarmUp(getSearchIndex);

  const readerAction = (
    <BarAction
      icon="reader-outline"
      label={strings.reader.title}
      onPress={() => navigation.navigate('Reader')}
    />
  );

  return (
    <PageFrame title={strings.tabs.Dictionary} tab="Dictionary" action={readerAction}>
      <SearchField query={query} onChange={(text) => setInput({ linkedQuery, query: text })} />
      <View style={styles.list}>
        {listedQuery.trim() === '' ? <AlphabeticalList /> : <SearchResults query={listedQuery} />}
      </View>
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
});

export default DictionaryPage;
