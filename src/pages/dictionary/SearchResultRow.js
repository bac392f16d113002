import { memo } from 'react';

import Prose from '../../components/Prose';
import WordRow from '../../components/word/WordRow';
import { outline } from '../../course/outline';
import { explainHit } from '../../course/search/explainHit';
import { describeFormsMet } from '../../strings/describeForms';
import { useLanguage, useStrings } from '../../strings/useStrings';

/** An entry, what matched when that is not evident, and the lesson that teaches it. */
const SearchResultRow = ({ hit }) => {
  const strings = useStrings();
  const language = useLanguage();
  const { word } = hit;
  const { forms, phrase, meaning } = explainHit(hit);
  const lesson = outline.lessonById.get(word.lessonId);

  const explanations = [
    ...(forms ? describeFormsMet(word, forms, language) : []),
    phrase && `*${phrase.rm}* · ${phrase.meanings[language]}`,
    meaning && hit.language !== language && strings.dictionary.otherLanguage[hit.language](meaning),
  ].filter(Boolean);

  return (
    <WordRow word={word}>
      {explanations.length > 0 && (
        <Prose text={explanations.join('\n')} variant="small" isTappable={false} />
      )}
      <Prose
        text={`${strings.content.shortPosition(lesson.chapterOrder, lesson.order)} · ${lesson.subtitles[language]}`}
        variant="small"
        color="muted"
        isTappable={false}
      />
    </WordRow>
  );
};

export default memo(SearchResultRow);
