import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatMeanings } from '../../course/meanings';
import { formatPronunciation } from '../../course/sounds';
import { useLanguage } from '../../strings/useStrings';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';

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
      <Row style={styles.heading}>
        <AppText lang="rm" variant="subtitle" numberOfLines={lineLimit}>
          {word.headword}
        </AppText>
        {hasPronunciation && <AppText color="accent">{formatPronunciation(word)}</AppText>}
      </Row>
      <AppText variant="small" color="heading" numberOfLines={lineLimit}>
        {formatMeanings(word, language)}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0 },
  row: { gap: 0, paddingHorizontal: 14, paddingVertical: WORD_ROW_PADDING },
});

export default memo(WordRow);
