import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import AppText from '../../components/AppText';
import PageScroll from '../../components/page/PageScroll';
import Headword from '../../components/word/Headword';
import WordClass from '../../components/word/WordClass';
import WordDetails from '../../components/word/WordDetails';
import WordHeading from '../../components/word/WordHeading';
import { formatMeanings } from '../../course/meanings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import CardFace from './CardFace';
import SwipeArea from './SwipeArea';

/** The front, and once `isTurned` the back, which is not rendered before then. */
const Flashcard = ({ word, isTurned, onTurn, onGrade }) => {
  const strings = useStrings().flashcards;
  const language = useLanguage();
  const { isCramped, isWide } = useLayout();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  useAnnouncement(isTurned && formatMeanings(word, language));

  const renderFace = (content) => (
    <CardFace isTurned={isTurned} onTurn={onTurn} style={isWide && styles.column}>
      {content}
    </CardFace>
  );

  // With enlarged text the word class moves down, so that the meaning is in view.
  const question = isTurned ? (
    <WordHeading word={word} hasWordClass={!isCramped} />
  ) : (
    <Headword text={word.headword} />
  );
  const answer = isTurned ? (
    <>
      <WordDetails word={word} hasPhrases={isWide} />
      {isCramped && <WordClass word={word} hasPlural />}
    </>
  ) : (
    <AppText variant="small" color="muted" isCentered>
      {strings.turnHint}
    </AppText>
  );

  return (
    <GestureHandlerRootView
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <PageScroll hasColumns isBelowHeader alwaysBounceVertical={false}>
        <SwipeArea isEnabled={isTurned} viewportHeight={viewportHeight} onGrade={onGrade}>
          {isWide ? (
            <View style={styles.columns}>
              {renderFace(question)}
              {renderFace(answer)}
            </View>
          ) : (
            renderFace(
              <>
                {question}
                {answer}
              </>,
            )
          )}
        </SwipeArea>
      </PageScroll>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  columns: { flexDirection: 'row', flexGrow: 1, gap: 24 },
  column: { flexBasis: 0 },
});

export default Flashcard;
