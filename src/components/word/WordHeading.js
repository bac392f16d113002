import { View } from 'react-native';

import Headword from './Headword';
import Pronunciation from './Pronunciation';
import WordClass from './WordClass';

const WordHeading = ({ word, hasWordClass = true }) => (
  <View>
    <Headword text={word.headword} />
    <Pronunciation word={word} />
    {hasWordClass && <WordClass word={word} hasPlural />}
  </View>
);

export default WordHeading;
