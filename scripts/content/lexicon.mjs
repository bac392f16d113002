import { normalizeText } from '../../src/course/text.js';
import { listWordForms } from '../../src/course/wordForms.js';
import { groupBy, memoize } from './collections.mjs';

/** Indexes what the course teaches, for resolving the tokens of its texts. */
export function createLexicon(content) {
  const orderByChapterId = new Map(content.chapters.map(({ id, order }) => [id, order]));
  const forms = content.lessons.flatMap((lesson) =>
    lesson.words.flatMap((word) =>
      listWordForms(word).map(({ text, slot }) => ({
        text,
        slot,
        wordId: word.id,
        chapterOrder: orderByChapterId.get(lesson.chapterId),
      })),
    ),
  );
  const formsByKey = groupBy(forms, (form) => normalizeText(form.text));
  const names = new Set(Object.values(content.names).flat());
  const spellings = new Set(listSounds(content).flatMap((sound) => sound.spellings));

  return {
    /** Returns `{ text, slot, wordId, chapterOrder }` for each stored form spelled as `token`. */
    findForms: memoize((token) => formsByKey.get(normalizeText(token)) ?? []),
    isName: (token) => names.has(token),
    /** Returns whether `passage` cites letters of the sound guide ("*tg*") and not a word. */
    citesLetters: (passage) =>
      passage.type === 'markup' && spellings.has(passage.text.toLowerCase()),
  };
}

export function listSounds(content) {
  return content.language.sounds.groups.flatMap((group) => group.sounds);
}
