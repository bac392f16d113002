import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBundle } from '../../scripts/content/bundle/buildBundle.mjs';
import { createTinyCourse, DIALOGUE, HOME_LESSON } from './support/tinyCourse.mjs';

test('a word has every field of the data model and no evidence', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(HOME_LESSON, 'gender: f', 'gender: f\n    evidence: { gender: Articles. }');
  assert.deepEqual(buildBundle(course.loadContent()).words.at(-1), {
    id: 'casa',
    headword: 'casa',
    gender: 'f',
    plural: 'casas',
    pluralOnly: false,
    pos: 'noun',
    pronunciation: 'ˈkazə',
    auxiliary: null,
    forms: {},
    irregularForms: [],
    meanings: { en: ['house'], de: ['Haus'], it: ['casa'], fr: ['maison'] },
    hint: null,
    synonyms: [],
    sentence: 'Cheu ei la casa.',
    sentenceForm: 'casa',
    sentenceMeanings: {
      en: 'Here is the house.',
      de: 'Hier ist das Haus.',
      it: 'Ecco la casa.',
      fr: 'Voici la maison.',
    },
    irregularNote: null,
    phrases: [],
    lessonId: 'house',
    checked: false,
  });
});

test('synonyms are made symmetric', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(HOME_LESSON, 'gender: f', 'gender: f\n    synonyms: [aua]');
  const { words } = buildBundle(course.loadContent());
  assert.deepEqual(words.find((word) => word.id === 'aua').synonyms, ['casa']);
});

test('only the first chapter is the free valley', (t) => {
  const { chapters } = buildBundle(createTinyCourse(t).loadContent());
  assert.deepEqual(
    chapters.map(({ stage, premium }) => [stage, premium]),
    [
      ['valley', false],
      ['path', true],
      ['path', true],
    ],
  );
});

test('a dialogue is premium if its chapter is', (t) => {
  const course = createTinyCourse(t);
  assert.equal(buildBundle(course.loadContent()).dialogues[0].premium, false);
  course.replaceText(DIALOGUE, 'chapterId: basics', 'chapterId: food');
  assert.equal(buildBundle(course.loadContent()).dialogues[0].premium, true);
});

test('a dialogue line links its inflected forms to their words, names aside', (t) => {
  const [{ lines }] = buildBundle(createTinyCourse(t).loadContent()).dialogues;
  assert.deepEqual(lines.find((line) => line.rm === 'Gion ei cheu!').wordIds, ['esser', 'cheu']);
});

test('a changed translation changes the content version', (t) => {
  const course = createTinyCourse(t);
  const { manifest } = buildBundle(course.loadContent());
  course.replaceText(HOME_LESSON, '[house]', '[house, home]');
  assert.notDeepEqual(buildBundle(course.loadContent()).manifest, manifest);
});
