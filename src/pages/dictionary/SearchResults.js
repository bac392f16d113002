import { memo, useEffect, useMemo, useRef, useState } from 'react';

import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PageList from '../../components/page/PageList';
import { searchCourse, suggestSpellings } from '../../course/search/searchCourse';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import SearchResultRow from './SearchResultRow';

// While the learner types, only the rows above the keyboard are drawn.
const WINDOW_SHARE_ABOVE_KEYBOARD = 0.5;
const TYPICAL_ROW_HEIGHT = 110;
const TYPING_PAUSE_MS = 400;

const renderItem = ({ item }) => <SearchResultRow hit={item} />;

// Keying by position lets each keystroke update the rows in place.
const getKey = (_, index) => String(index);

const SearchResults = ({ query }) => {
  const strings = useStrings().dictionary;
  const language = useLanguage();
  const { height } = useLayout();
  const listRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [settledQuery, setSettledQuery] = useState(null);

  const hits = useMemo(() => searchCourse(query, language), [language, query]);
  const rows = useMemo(
    () => (hits.length > 0 ? hits : suggestSpellings(query, language)),
    [hits, language, query],
  );
  const summary = hits.length > 0 ? strings.hitCount(hits.length) : strings.noEntry;
  const isSettled = settledQuery === query;
  const typingRowCount = Math.ceil((height * WINDOW_SHARE_ABOVE_KEYBOARD) / TYPICAL_ROW_HEIGHT);
  useAnnouncement(isSettled && summary);

  useEffect(() => {
    if (hasScrolledRef.current) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const trackScroll = (event) => {
    hasScrolledRef.current = event.nativeEvent.contentOffset.y > 0;
  };

  const header =
    hits.length > 0 ? (
      <AppText variant="chip" color="muted">
        {summary}
      </AppText>
    ) : (
      <EmptyState
        title={summary}
        message={rows.length > 0 ? strings.nearSpellings : strings.noEntryHint}
      />
    );

  return (
    <PageList
      ref={listRef}
      testID={`results-${query}`}
      header={header}
      data={isSettled ? rows : rows.slice(0, typingRowCount)}
      keyExtractor={getKey}
      renderItem={renderItem}
      onScroll={trackScroll}
      windowSize={3}
      keyboardDismissMode="on-drag"
      isBelowHeader
    />
  );
};

export default memo(SearchResults);
