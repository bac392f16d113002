import { getSentenceFrame, getSentenceKey } from '../checks/checkSentences.mjs';
import { listUnresolvedTokens, measureTaughtShares } from '../checks/checkVocabulary.mjs';
import { formatCounts, formatPercent } from '../cli/format.mjs';
import { countOccurrences } from '../collections.mjs';
import { listSounds } from '../lexicon.mjs';

function listSizeFigures(content) {
  const { chapters, lessons, words, dialogues, language, exceptions } = content;
  const noteKinds = lessons.map((lesson) => lesson.note.kind).filter(Boolean);
  return [
    ['Chapters', chapters.length],
    ['Lessons', lessons.length],
    ['Words', words.length],
    ['Notes', `${noteKinds.length} (${formatCounts(countOccurrences(noteKinds))})`],
    ['Dialogues', dialogues.length],
    ['Dialogue lines', dialogues.flatMap((dialogue) => dialogue.lines).length],
    ['Idiom rows', language.idioms.rows.length],
    ['Latin roots', language.roots.roots.length],
    ['Timeline dates', language.timeline.events.length],
    ['Sounds', listSounds(content).length],
    ['Exceptions', exceptions.length],
  ];
}

function listSentenceFigures(content) {
  const words = content.words.filter((word) => word.sentence !== '');
  const [frame, frameCount] = countOccurrences(words.map(getSentenceFrame))[0] ?? ['', 0];
  return [
    ['Duplicate sentences', words.length - new Set(words.map(getSentenceKey)).size],
    ['Uses of the commonest sentence frame', `${frameCount} ("${frame}")`],
  ];
}

function formatLowestTaughtShare(content, lexicon) {
  const [lowest] = measureTaughtShares(content, content.items, lexicon)
    .filter(({ isEnforced }) => isEnforced)
    .sort((first, second) => first.share - second.share);
  return lowest ? `${formatPercent(lowest.share)} (${lowest.chapterItem.id})` : 'no chapter';
}

/** Lists the `[label, value]` figures that need no reference. */
export function listCourseFigures(content, lexicon) {
  return [
    ...listSizeFigures(content),
    ['Unresolved words', listUnresolvedTokens(content.items, lexicon).length],
    ...listSentenceFigures(content),
    ['Lowest taught-in-time share', formatLowestTaughtShare(content, lexicon)],
  ];
}
