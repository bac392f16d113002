import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from '../../components/page/scrollProps';
import { useColumnStyle } from '../../components/page/useColumnStyle';
import WordRow, { WORD_ROW_PADDING } from '../../components/word/WordRow';
import { getWord, WORD_IDS } from '../../course/words';
import { getLineHeight } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import LetterIndex from './LetterIndex';

const ROW_GAP = 8;
const ROW_INSET = 2 * WORD_ROW_PADDING + 2;
// The height of the bars, the search field and the letter index.
const CHROME_HEIGHT = 220;

const AlphabeticalList = () => {
  const { fontScale, height } = useLayout();
  const columnStyle = useColumnStyle();
  // A jump remounts the list at its target, which draws the rows without a blank frame.
  const [jump, setJump] = useState({ count: 0, index: 0 });
  const jumpToIndex = useCallback(
    (index) => setJump(({ count }) => ({ count: count + 1, index })),
    [],
  );

  const cardHeight =
    getLineHeight('subtitle', fontScale) + getLineHeight('small', fontScale) + ROW_INSET;
  const rowHeight = cardHeight + ROW_GAP;
  const visibleRowCount = Math.ceil((height - CHROME_HEIGHT) / rowHeight);
  const rowStyle = useMemo(() => ({ height: cardHeight, marginBottom: ROW_GAP }), [cardHeight]);

  return (
    <>
      <LetterIndex onSelect={jumpToIndex} />
      <FlatList
        key={jump.count}
        data={WORD_IDS}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <WordRow word={getWord(item)} hasPronunciation={false} lineLimit={1} style={rowStyle} />
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialScrollIndex={jump.index}
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardDismissMode="on-drag"
        contentContainerStyle={columnStyle}
        {...KEYBOARD_SCROLL_PROPS}
      />
    </>
  );
};

export default memo(AlphabeticalList);
