import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';
import PageScroll from '../../components/page/PageScroll';
import Headword from '../../components/word/Headword';
import WordDetails from '../../components/word/WordDetails';
import WordHeading from '../../components/word/WordHeading';
import { formatMeanings } from '../../course/meanings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import SwipeArea from './SwipeArea';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** The front, and once `isTurned` the back, which is not rendered before then. */
const Flashcard = ({ word, isTurned, onTurn, onGrade }) => {
  const strings = useStrings().flashcards;
  const language = useLanguage();
  const { isWide } = useLayout();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [areLinksEnabled, setAreLinksEnabled] = useState(false);
  useAnnouncement(isTurned && formatMeanings(word, language));

  // The second tap of a double tap must not open a link on the back.
  useEffect(() => {
    const timer = setTimeout(() => setAreLinksEnabled(isTurned), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isTurned]);

  const renderFace = (content) => (
    <Card
      testID={isTurned ? 'card-back' : 'card-front'}
      onPress={isTurned ? undefined : onTurn}
      style={[styles.face, isWide && styles.column]}
    >
      <FadeIn style={[styles.content, isTurned && !areLinksEnabled && styles.inert]}>
        {content}
      </FadeIn>
    </Card>
  );

  const question = isTurned ? <WordHeading word={word} /> : <Headword text={word.headword} />;
  const answer = isTurned ? (
    <WordDetails word={word} hasPhrases={isWide} />
  ) : (
    <AppText variant="small" color="muted" isCentered>
      {strings.turnHint}
    </AppText>
  );

  return (
    <View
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
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  columns: { flexDirection: 'row', flexGrow: 1, gap: 24 },
  column: { flexBasis: 0 },
  face: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: 12 },
  inert: { pointerEvents: 'box-only' },
});

export default Flashcard;
