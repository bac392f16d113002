import { findSentenceToken, PERSON_PRONOUNS } from '../../course/grammar';
import { formatMeanings } from '../../course/meanings';
import { useLanguage, useStrings } from '../../strings/useStrings';
import AppText from '../AppText';
import Card from '../Card';
import Prose from '../Prose';
import Headword from '../word/Headword';
import WordClass from '../word/WordClass';
import WordHeading from '../word/WordHeading';
import WordMeaning from '../word/WordMeaning';
import WordSentence from '../word/WordSentence';

const GAP = '_____';

/** The question card. Until it has a `result`, nothing on it reveals the answer or can be looked up. */
const ExercisePrompt = ({ item, result }) => {
  const strings = useStrings().exercise;
  const language = useLanguage();
  const { task, word } = item;
  const isAnswered = Boolean(result);

  const renderGap = (before, after, variant) => (
    <AppText
      testID="gap"
      lang="rm"
      variant={variant}
      isCentered
      accessibilityHint={strings.gapHint}
    >
      {before + GAP + after}
    </AppText>
  );

  const renderSentenceGap = () => {
    const { start, end } = findSentenceToken(word);
    return (
      <>
        {renderGap(word.sentence.slice(0, start), word.sentence.slice(end), 'sentence')}
        <AppText testID="translation" variant="small" color="muted" isCentered>
          {word.sentenceMeanings[language]}
        </AppText>
      </>
    );
  };

  return (
    <Card testID="prompt">
      {task === 'chooseMeaning' && <WordHeading word={word} hasWordClass={isAnswered} />}
      {(task === 'chooseWord' || task === 'typeWord') && (
        <>
          <WordMeaning word={word} variant="title" />
          <WordClass word={word} />
        </>
      )}
      {(task === 'typePlural' || (task === 'typeWord' && result?.verdict === 'right')) && (
        <Headword text={word.headword} />
      )}
      {task === 'chooseArticle' && renderGap('', ` ${word.headword}`, 'title')}
      {(task === 'typePlural' || task === 'chooseArticle') && (
        <WordMeaning word={word} variant="body" />
      )}
      {task === 'fillVerbForm' && (
        <>
          {renderGap(`${PERSON_PRONOUNS[item.personIndex]} `, '', 'title')}
          <Prose
            text={`*${word.headword}* · ${formatMeanings(word, language)}`}
            color="muted"
            isCentered
            isTappable={false}
          />
        </>
      )}
      {task === 'fillSentence' && (isAnswered ? <WordSentence word={word} /> : renderSentenceGap())}
    </Card>
  );
};

export default ExercisePrompt;
