import { View } from 'react-native';

import Headword from './Headword';
import Pronunciation from './Pronunciation';
import WordClass from './WordClass';

const WordHeading = ({ word }) => (
  <View>
    <Headword text={word.headword} />
    <Pronunciation word={word} />
    <WordClass word={word} hasPlural />
  </View>
);

export default WordHeading;
