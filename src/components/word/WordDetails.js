import { useLanguage, useStrings } from '../../strings/useStrings';
import Divider from '../Divider';
import Example from '../Example';
import Prose from '../Prose';
import Section from '../Section';
import WordMeaning from './WordMeaning';
import WordSentence from './WordSentence';

/** All that follows a word's heading: meaning, sentence, irregular note and set phrases. */
const WordDetails = ({ word, hasPhrases = true }) => {
  const strings = useStrings().word;
  const language = useLanguage();

  return (
    <>
      <WordMeaning word={word} />
      <Divider />
      <WordSentence word={word} />
      {word.irregularNote && (
        <Section title={strings.irregular}>
          <Prose variant="small" text={word.irregularNote[language]} />
        </Section>
      )}
      {hasPhrases && word.phrases.length > 0 && (
        <Section title={strings.phrases}>
          {word.phrases.map((phrase) => (
            <Example key={phrase.rm} example={phrase} variant="strong" />
          ))}
        </Section>
      )}
    </>
  );
};

export default WordDetails;
