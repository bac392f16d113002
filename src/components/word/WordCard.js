import Card from '../Card';
import WordDetails from './WordDetails';
import WordHeading from './WordHeading';

const WordCard = ({ word, hasPhrases, ...cardProps }) => (
  <Card {...cardProps}>
    <WordHeading word={word} />
    <WordDetails word={word} hasPhrases={hasPhrases} />
  </Card>
);

export default WordCard;
