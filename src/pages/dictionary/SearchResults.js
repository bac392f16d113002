import { useEffect, useRef } from 'react';

import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PageList from '../../components/page/PageList';
import { searchCourse, suggestSpellings } from '../../course/search/searchCourse';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage, useStrings } from '../../strings/useStrings';
import SearchResultRow from './SearchResultRow';

const renderItem = ({ item }) => <SearchResultRow hit={item} />;

// Keying by position lets each keystroke update the rows in place.
const getKey = (_, index) => String(index);

const SearchResults = ({ query }) => {
  const strings = useStrings().dictionary;
  const language = useLanguage();
  const listRef = useRef(null);
  const hits = searchCourse(query, language);
  const suggestions = hits.length === 0 ? suggestSpellings(query, language) : [];
  useAnnouncement(hits.length > 0 ? strings.hitCount(hits.length) : strings.noEntry);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header =
    hits.length > 0 ? (
      <AppText variant="chip" color="muted">
        {strings.hitCount(hits.length)}
      </AppText>
    ) : (
      <EmptyState
        title={strings.noEntry}
        message={suggestions.length > 0 ? strings.nearSpellings : strings.noEntryHint}
      />
    );

  return (
    <PageList
      ref={listRef}
      header={header}
      data={hits.length > 0 ? hits : suggestions}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={3}
      keyboardDismissMode="on-drag"
      isBelowHeader
    />
  );
};

export default SearchResults;
