import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSearchIndex } from '../../course/search/searchCourse';
import { useWarmUp } from '../../hooks/useWarmUp';
import AlphabeticalList from './AlphabeticalList';
import SearchField from './SearchField';
import SearchResults from './SearchResults';

/** The search field and its list. It owns the query, so a keystroke renders nothing else. */
const DictionarySearch = ({ initialQuery }) => {
  const [query, setQuery] = useState(initialQuery);
  // The field echoes a key at once, and the list follows.
  const listedQuery = useDeferredValue(query);
  useWarmUp(getSearchIndex);

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <View style={styles.list}>
        {listedQuery.trim() === '' ? <AlphabeticalList /> : <SearchResults query={listedQuery} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
});

export default DictionarySearch;
