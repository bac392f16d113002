import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatMeanings } from '../../course/meanings';
import { formatPronunciation } from '../../course/sounds';
import { useLanguage } from '../../strings/useStrings';
import AppText from '../AppText';
import Card from '../Card';

export const WORD_ROW_PADDING = 10;

/** A list row that opens the entry of `word`. `lineLimit` applies to each of its two lines. */
const WordRow = ({ word, caption, hasPronunciation = true, lineLimit, style, children }) => {
  const navigation = useNavigation();
  const language = useLanguage();

  return (
    <Card
      testID="word-row"
      role="link"
      onPress={() => navigation.navigate('Word', { id: word.id })}
      style={[styles.row, style]}
    >
      {caption && (
        <AppText variant="chip" color="muted">
          {caption}
        </AppText>
      )}
      <AppText lang="rm" variant="subtitle" numberOfLines={lineLimit}>
        {word.headword}
        {hasPronunciation && <AppText color="accent">{`  ${formatPronunciation(word)}`}</AppText>}
      </AppText>
      <AppText variant="small" color="heading" numberOfLines={lineLimit}>
        {formatMeanings(word, language)}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: 14, paddingVertical: WORD_ROW_PADDING },
});

export default WordRow;
