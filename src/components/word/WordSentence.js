import { View } from 'react-native';

import { findSentenceToken } from '../../course/grammar';
import { useLanguage } from '../../strings/useStrings';
import AppText from '../AppText';
import TappableWords from '../TappableWords';

/** The example sentence of `word`, with the word's own form highlighted, and its meaning. */
const WordSentence = ({ word }) => {
  const language = useLanguage();

  return (
    <View>
      <AppText testID="sentence" lang="rm" variant="sentence" isCentered>
        <TappableWords text={word.sentence} highlightOffset={findSentenceToken(word).start} />
      </AppText>
      <AppText variant="small" color="muted" isCentered>
        {word.sentenceMeanings[language]}
      </AppText>
    </View>
  );
};

export default WordSentence;
