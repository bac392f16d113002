import { isAffix } from '../course/text';
import AppText from './AppText';
import TappableWords from './TappableWords';

/** A Romansh sentence or phrase in which every word can be tapped. */
const RomanshText = ({ text, variant = 'sentence', ...textProps }) => (
  <AppText lang="rm" variant={variant} {...textProps}>
    {isAffix(text) ? text : <TappableWords text={text} />}
  </AppText>
);

export default RomanshText;
