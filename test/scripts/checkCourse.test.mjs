import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';

import {
  BASICS_LESSON,
  createTinyCourse,
  DIALOGUE,
  FOOD_LESSON,
  HOME_LESSON,
  TINY_COUNTS,
} from './support/tinyCourse.mjs';

const SENTENCE = "L'aua ei buca cheu.";
const EXCEPTION = '- { item: aua, rule: spelling, text: auass, evidence: A test. }\n';

// [test name, expected rule, file, search, replacement]
const FAULT_CASES = [
  ['a sentence must pass Hunspell', 'spelling', FOOD_LESSON, 'buca cheu', 'bucca cheu'],
  ['a stored form must pass Hunspell', 'spelling', BASICS_LESSON, 'essan', 'esan'],
  ['an elided form must be a Hunspell prefix', 'spelling', FOOD_LESSON, `["l'"]`, `["l'", "x'"]`],
  ['Romansh in prose must pass Hunspell', 'spelling', BASICS_LESSON, '*buca*', '*betg*'],
  ['a table cell must pass Hunspell', 'spelling', BASICS_LESSON, 'ei buca]', 'ei betg]'],
  [
    "an idiom cell must pass its own idiom's Hunspell",
    'spelling',
    'language/idioms.yaml',
    'chesa',
    'casa',
  ],
  [
    'Rumantsch Grischun that Hunspell accepts is refused',
    'rumantsch-grischun',
    DIALOGUE,
    'Gion ei',
    'Quai ei',
  ],
  ['a noun needs a gender', 'field', FOOD_LESSON, '    gender: f\n', ''],
  ['only a verb has verb forms', 'field', BASICS_LESSON, 'beforeVowel', 'gerund'],
  ['a word id is its folded headword', 'id', FOOD_LESSON, 'id: aua', 'id: water'],
  ['a lesson id is its file slug', 'id', FOOD_LESSON, 'id: drinks', 'id: water'],
  ['ids are unique', 'duplicate-id', HOME_LESSON, 'id: casa', 'id: aua'],
  ['headwords are unique', 'duplicate-headword', HOME_LESSON, 'headword: casa', 'headword: aua'],
  ['a synonym id must resolve', 'unresolved-id', FOOD_LESSON, 'plural: auas', 'synonyms: [ova]'],
  ['a chapter id must resolve', 'unresolved-id', DIALOGUE, 'chapterId: basics', 'chapterId: basic'],
  ['a sentence contains its word', 'sentence-form', FOOD_LESSON, SENTENCE, 'Gion ei buca cheu.'],
  [
    'a sentence contains its word only once',
    'sentence-form',
    FOOD_LESSON,
    SENTENCE,
    "L'aua ei aua.",
  ],
  [
    'sentenceForm is a stored form',
    'sentence-form',
    BASICS_LESSON,
    'sentenceForm: ein',
    'sentenceForm: cheu',
  ],
  ['a sentence has at least 4 words', 'sentence-length', FOOD_LESSON, SENTENCE, 'Cheu ei aua.'],
  [
    'a sentence has at most 10 words',
    'sentence-length',
    FOOD_LESSON,
    SENTENCE,
    "L'aua ei cheu ed Anna e Gion ein buca cheu.",
  ],
  [
    'a sentence is unique, punctuation aside',
    'duplicate-sentence',
    HOME_LESSON,
    'Cheu ei la casa.',
    'La casa ei cheu!',
  ],
  [
    'a frame is used at most three times',
    'sentence-frame',
    BASICS_LESSON,
    /headword: (\w+)([^]*?)sentence: .*(\n +sentenceForm.*)?/g,
    'headword: $1$2sentence: Anna, $1, Gion, Glion.',
  ],
  ['a dialogue word must be taught', 'unresolved-word', DIALOGUE, 'ei cheu', 'ei oz cheu'],
  ['a word in a note must be taught', 'unresolved-word', BASICS_LESSON, '*buca*', '*oz*'],
  [
    'a word in an irregular note must be taught',
    'unresolved-word',
    BASICS_LESSON,
    'Irregular.',
    'See *oz*.',
  ],
  [
    'chapter 3 uses at least 90% taught words',
    'taught-share',
    HOME_LESSON,
    'Cheu ei la',
    'Oz ei la',
  ],
  ['an irregular verb needs a note', 'irregular-note', BASICS_LESSON, / +irregularNote.*\n/, ''],
  [
    'an irregular plural needs a note',
    'irregular-note',
    FOOD_LESSON,
    'plural: auas',
    'plural: casas',
  ],
  [
    'a hint does not reveal its word',
    'hint',
    HOME_LESSON,
    'gender: f',
    'gender: f\n    hint: { en: a, de: b, it: la casa, fr: d }',
  ],
  ['asterisks are balanced', 'markup', BASICS_LESSON, '*buca*', '*buca'],
  ['a sentence has no markup', 'markup', FOOD_LESSON, 'buca cheu', '*buca* cheu'],
  ['German has no ß', 'swiss-spelling', BASICS_LESSON, 'mässig', 'mäßig'],
  ['a table row is as wide as its header', 'table', BASICS_LESSON, '[Anna, ei buca]', '[Anna]'],
  ['a dialogue has at least 10 lines', 'schema', DIALOGUE, / {2}- speaker.*\n.*\n.*\n/, ''],
  ['a speaker is a listed person', 'speaker', DIALOGUE, 'speaker: Anna', 'speaker: Glion'],
  [
    'a sound example is a taught headword',
    'sound-example',
    'language/sounds.yaml',
    '[casa]',
    '[casas]',
  ],
  ['every IPA sign is in the sound guide', 'ipa-sign', HOME_LESSON, 'ˈkazə', 'ˈkaʒə'],
];

test('the tiny course has no faults', async (t) => {
  assert.deepEqual(await createTinyCourse(t).listFaultRules(), []);
});

for (const [name, expectedRule, ...edit] of FAULT_CASES) {
  test(name, async (t) => {
    const course = createTinyCourse(t);
    course.replaceText(...edit);
    const rules = await course.listFaultRules();
    assert.ok(rules.includes(expectedRule), `expected ${expectedRule} among [${rules}]`);
  });
}

test("grammar is checked against the course's own genders", async (t) => {
  const course = createTinyCourse(t);
  course.replaceText(HOME_LESSON, 'gender: f', 'gender: m');
  const { faults } = await course.checkContent({ scopes: ['home'] });
  assert.deepEqual(
    faults.map((fault) => fault.text),
    ['la casa'],
  );
});

test('a stored elision passes if its full form in -a passes Hunspell', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText(BASICS_LESSON, 'ˈbukə', `ˈbukə\n    forms: { beforeVowel: ["buc'"] }`);
  assert.deepEqual(await course.listFaultRules(), []);
});

test('an idiom cell fails if its Hunspell files are missing', async (t) => {
  const course = createTinyCourse(t);
  rmSync(course.getPath('../hunspell/rm-puter.dic'));
  assert.deepEqual(await course.listFaultRules(), ['spelling']);
});

const SAME_MEANING_CASES = [
  ['two words with the same meanings in one language are refused', '', ['same-meaning']],
  ['a hint on one word allows the same meanings', 'hint: { en: a, de: b, it: c, fr: d }', []],
  ['a synonyms link on one word allows the same meanings', 'synonyms: [aua]', []],
];

for (const [name, field, expectedRules] of SAME_MEANING_CASES) {
  test(name, async (t) => {
    const course = createTinyCourse(t);
    course.replaceText(HOME_LESSON, 'fr: [maison] }', `fr: [eau] }\n    ${field}`);
    assert.deepEqual(await course.listFaultRules(), expectedRules);
  });
}

test('a whole-course run checks the exact counts', async (t) => {
  const expectedCounts = { ...TINY_COUNTS, words: 8 };
  assert.deepEqual(await createTinyCourse(t).listFaultRules({ expectedCounts }), ['count']);
});

test('a chapter run ignores the counts', async (t) => {
  const options = { expectedCounts: { ...TINY_COUNTS, words: 8 }, scopes: ['food'] };
  assert.deepEqual(await createTinyCourse(t).listFaultRules(options), []);
});

test('an exception accepts the fault that it names', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText('language/roots.yaml', 'rm: aua', 'rm: auass');
  course.writeFile('exceptions.yaml', EXCEPTION);
  assert.deepEqual(await course.listFaultRules(), []);
});

test('an exception does not accept the same form in another item', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText('language/idioms.yaml', 'sursilvan: casa', 'sursilvan: auass');
  course.writeFile('exceptions.yaml', EXCEPTION);
  assert.deepEqual(await course.listFaultRules(), ['spelling']);
});

test('more than 30 exceptions are refused', async (t) => {
  const course = createTinyCourse(t);
  course.writeFile('exceptions.yaml', EXCEPTION.repeat(31));
  assert.deepEqual(await course.listFaultRules(), ['exception']);
});

test('an unused exception is refused when the dictionary reference is present', async (t) => {
  const course = createTinyCourse(t);
  course.writeFile('../hunspell/open/headwords.tsv', 'lemma\tpos\tsource\n');
  course.writeFile('../hunspell/consult/glosses.tsv', 'sursilvan\n');
  course.writeFile('exceptions.yaml', EXCEPTION);
  assert.ok((await course.listFaultRules()).includes('exception'));
});
