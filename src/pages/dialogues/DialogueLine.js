import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';
import RomanshText from '../../components/RomanshText';
import Touchable from '../../components/Touchable';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';

/** One spoken line with its meaning on tap. `isOpener` marks the speaker of the first line. */
const DialogueLine = ({ line, isOpener }) => {
  const strings = useStrings().dialogues;
  const language = useLanguage();
  const { isCramped } = useLayout();
  const [isMeaningShown, setIsMeaningShown] = useState(false);

  return (
    <FadeIn style={!isCramped && (isOpener ? styles.opener : styles.responder)}>
      <Card testID="dialogue-line" tone={isOpener ? 'card' : 'tile'} style={styles.bubble}>
        <AppText variant="label" color="accent">
          {line.speaker}
        </AppText>
        <RomanshText text={line.rm} />
        <Touchable
          testID="line-meaning"
          aria-expanded={isMeaningShown}
          onPress={() => setIsMeaningShown(!isMeaningShown)}
          style={styles.meaning}
        >
          {isMeaningShown ? (
            <AppText variant="small" color="heading">
              {line.meanings[language]}
            </AppText>
          ) : (
            <AppText variant="chip" color="link">
              {strings.showMeaning}
            </AppText>
          )}
        </Touchable>
      </Card>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  opener: { marginRight: 28 },
  responder: { marginLeft: 28 },
  bubble: { gap: 2, paddingBottom: 4, paddingHorizontal: 16, paddingTop: 14 },
  meaning: { justifyContent: 'center', paddingVertical: 4 },
});

export default memo(DialogueLine);
