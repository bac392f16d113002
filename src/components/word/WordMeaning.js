import { View } from 'react-native';

import { formatMeanings } from '../../course/meanings';
import { useLanguage } from '../../strings/useStrings';
import AppText from '../AppText';

const WordMeaning = ({ word, variant = 'subtitle', isCentered = true }) => {
  const language = useLanguage();

  return (
    <View>
      <AppText testID="meaning" variant={variant} color="heading" isCentered={isCentered}>
        {formatMeanings(word, language)}
      </AppText>
      {word.hint && (
        <AppText variant="small" color="muted" isCentered={isCentered}>
          {word.hint[language]}
        </AppText>
      )}
    </View>
  );
};

export default WordMeaning;
