import { createHash } from 'node:crypto';

import { groupBy } from '../collections.mjs';
import { listIrregularForms } from '../dictionary/irregularForms.mjs';
import { createLexicon } from '../lexicon.mjs';
import { listTokens } from '../passages.mjs';
import { FREE_CHAPTER_ORDER, STAGE_BY_CHAPTER_ORDER } from '../syllabus.mjs';

const CONTENT_VERSION_LENGTH = 10;

function buildWords(lessons, isChecked) {
  const synonymLinks = lessons
    .flatMap((lesson) => lesson.words)
    .flatMap((word) => (word.synonyms ?? []).map((targetId) => ({ sourceId: word.id, targetId })));
  const linksByTargetId = groupBy(synonymLinks, (link) => link.targetId);
  const listSynonyms = (word) => {
    const incomingIds = (linksByTargetId.get(word.id) ?? []).map((link) => link.sourceId);
    return [...new Set([...(word.synonyms ?? []), ...incomingIds])];
  };

  return lessons.flatMap((lesson) =>
    lesson.words.map((word) => ({
      id: word.id,
      headword: word.headword,
      gender: word.gender ?? null,
      plural: word.plural ?? null,
      pluralOnly: word.pluralOnly ?? false,
      pos: word.pos,
      pronunciation: word.pronunciation,
      auxiliary: word.auxiliary ?? null,
      forms: word.forms ?? {},
      irregularForms: listIrregularForms(word),
      meanings: word.meanings,
      hint: word.hint ?? null,
      synonyms: listSynonyms(word),
      sentence: word.sentence,
      sentenceForm: word.sentenceForm ?? word.headword,
      sentenceMeanings: word.sentenceMeanings,
      irregularNote: word.irregularNote ?? null,
      phrases: word.phrases ?? [],
      lessonId: lesson.id,
      checked: isChecked,
    })),
  );
}

function buildChapter({ id, order, titles }) {
  const stage = STAGE_BY_CHAPTER_ORDER[order] ?? 'path';
  return { id, order, titles, stage, premium: order !== FREE_CHAPTER_ORDER };
}

function buildLesson({ id, chapterId, order, subtitles, words }) {
  return { id, chapterId, order, subtitles, wordIds: words.map((word) => word.id), noteIds: [id] };
}

function buildNote({ id, note }) {
  const { kind, titles, body, table = null, examples = [] } = note;
  return { id, lessonId: id, kind, titles, body, table, examples };
}

/** Lists the words of `text` in order of appearance. A shared form yields each of its words. */
function listWordIds(text, lexicon) {
  const forms = listTokens(text)
    .filter((token) => !lexicon.isName(token))
    .flatMap(lexicon.findForms);
  return [...new Set(forms.map((form) => form.wordId))];
}

function buildDialogue({ id, order, chapterId, titles, setting, lines }, chapters, lexicon) {
  return {
    id,
    order,
    chapterId,
    premium: !chapters.some((chapter) => chapter.id === chapterId && !chapter.premium),
    titles,
    setting,
    lines: lines.map((line) => ({ ...line, wordIds: listWordIds(line.rm, lexicon) })),
  };
}

function buildLanguage({ idioms, roots, timeline, sounds }) {
  return {
    idiomIntro: idioms.intro,
    idioms: idioms.idioms,
    rootIntro: roots.intro,
    roots: roots.roots,
    timeline: timeline.events,
    soundIntro: sounds.intro,
    soundGroups: sounds.groups,
  };
}

function buildNames({ female, male, family, place }) {
  const personNames = [...new Set([...female, ...male, ...family])];
  return [
    ...personNames.map((text) => ({ text, kind: 'person' })),
    ...[...new Set(place)].map((text) => ({ text, kind: 'place' })),
  ];
}

/**
 * Converts the result of `loadContent` to the app's data model, with one key for each output
 * file. Pure. `isChecked` is the caller's result of verifying the fingerprints.
 */
export function buildBundle(content, { isChecked = false } = {}) {
  const lexicon = createLexicon(content);
  const chapters = content.chapters.map(buildChapter);
  const tables = {
    words: buildWords(content.lessons, isChecked),
    chapters,
    lessons: content.lessons.map(buildLesson),
    notes: content.lessons.map(buildNote),
    dialogues: content.dialogues.map((dialogue) => buildDialogue(dialogue, chapters, lexicon)),
    idioms: content.language.idioms.rows,
    language: buildLanguage(content.language),
    names: buildNames(content.names),
  };
  const hash = createHash('sha256').update(JSON.stringify(tables)).digest('hex');
  return { ...tables, manifest: { contentVersion: hash.slice(0, CONTENT_VERSION_LENGTH) } };
}
