import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Headword from '../../components/word/Headword';
import { formatMeanings } from '../../course/meanings';
import { outline } from '../../course/outline';
import { formatPronunciation } from '../../course/sounds';
import { getWord } from '../../course/words';
import { listWordsOfTheDay } from '../../rules/wordOfTheDay';
import { useLanguage, useStrings } from '../../strings/useStrings';

const WordOfTheDayCard = ({ progress }) => {
  const strings = useStrings().home;
  const language = useLanguage();
  const navigation = useNavigation();
  const [{ wordId }] = listWordsOfTheDay([progress.today], progress.lessonProgress, outline);
  const word = getWord(wordId);

  return (
    <Card
      testID="word-of-the-day"
      role="link"
      onPress={() => navigation.navigate('Word', { id: wordId })}
      style={styles.card}
    >
      <AppText variant="label" color="muted" isCentered>
        {strings.wordOfTheDay}
      </AppText>
      <Headword text={word.headword} />
      <AppText color="accent" isCentered>
        {formatPronunciation(word)}
      </AppText>
      <AppText variant="strong" color="heading" isCentered>
        {formatMeanings(word, language)}
      </AppText>
      <AppText lang="rm" variant="sentence" color="muted" isCentered>
        {word.sentence}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, justifyContent: 'center', paddingVertical: 16 },
});

export default WordOfTheDayCard;
