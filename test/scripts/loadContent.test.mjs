import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { formatFaults } from '../../scripts/content/faults.mjs';
import { parseYaml } from '../../scripts/content/load/parseYaml.mjs';
import { BASICS_LESSON, createTinyCourse, DIALOGUE, FOOD_LESSON } from './support/tinyCourse.mjs';

const ENCODINGS = {
  'a byte order mark': (text) => `\ufeff${text}`,
  'CRLF line endings': (text) => text.replaceAll('\n', '\r\n'),
  'decomposed accents': (text) => text.normalize('NFD'),
  'curly apostrophes': (text) => text.replaceAll("'", '’'),
};

for (const [name, encodeText] of Object.entries(ENCODINGS)) {
  test(`a file with ${name} loads as the clean file does`, (t) => {
    const course = createTinyCourse(t);
    const expected = course.loadContent().lessons;
    course.writeFile(FOOD_LESSON, encodeText(course.readFile(FOOD_LESSON)));
    assert.deepEqual(course.loadContent().lessons, expected);
  });
}

for (const style of ['|', '>', '']) {
  test(`a blank line separates paragraphs in the scalar style "${style}"`, () => {
    const { data } = parseYaml(`en: ${style}\n  One\n  paragraph.\n\n  Another.\n`);
    assert.equal(data.en, 'One paragraph.\n\nAnother.');
  });
}

test('a no-break space is preserved', () => {
  assert.equal(parseYaml('fr: Ici\u00a0?').data.fr, 'Ici\u00a0?');
});

test('an unknown key is reported at its line', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(FOOD_LESSON, 'plural:', 'plurals:');
  assert.deepEqual(formatFaults(course.loadContent().faults), [
    `${course.findLocation(FOOD_LESSON, 'plurals:')}: words.plurals is an unknown key [schema]`,
  ]);
});

test('a missing language is reported at the line of its map', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(FOOD_LESSON, ', fr: [eau]', '');
  assert.deepEqual(formatFaults(course.loadContent().faults), [
    `${course.findLocation(FOOD_LESSON, '[water]')}: words.meanings.fr is missing [schema]`,
  ]);
});

test('unquoted text that starts with markup is reported at its line', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(BASICS_LESSON, 'Put *buca*', '*buca* goes');
  const location = course.findLocation(BASICS_LESSON, '*buca* goes');
  assert.deepEqual(formatFaults(course.loadContent().faults), [
    `${location}: invalid YAML: quote text that starts with "*" [yaml]`,
  ]);
});

test('a file that is not UTF-8 is refused', (t) => {
  const course = createTinyCourse(t);
  course.writeFile(DIALOGUE, Buffer.from(course.readFile(DIALOGUE), 'latin1'));
  assert.deepEqual(formatFaults(course.loadContent().faults), [
    `${course.findLocation(DIALOGUE, 'Gion is here')}: the file is not UTF-8 [file]`,
  ]);
});

test('a missing file is reported', (t) => {
  const course = createTinyCourse(t);
  const filePath = course.getPath('language/timeline.yaml');
  rmSync(filePath);
  assert.deepEqual(formatFaults(course.loadContent().faults), [
    `${filePath}:1: the file is missing [file]`,
  ]);
});

test('a schema fault hides no other fault of the same word', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText(FOOD_LESSON, /meanings: .*water.*/, 'meanings: 3');
  course.replaceText(FOOD_LESSON, "L'aua ei buca cheu.", "L'aua ei oz cheu.");
  assert.deepEqual(await course.listFaultRules(), ['schema', 'unresolved-word']);
});

test('a chapter passes while the chapter whose words it uses is a skeleton', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText(BASICS_LESSON, /^note:[^]*|^ +(sentence\w*|meanings|en|de|it|fr):.*\n/gm, '');
  assert.deepEqual(await course.listFaultRules({ scopes: ['food'] }), []);
});

test('a chapter passes while the chapter whose words it uses is invalid YAML', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText(BASICS_LESSON, 'pronunciation: ˈɛsər', 'pronunciation: "ˈɛsər');
  assert.deepEqual(await course.listFaultRules({ scopes: ['food'] }), []);
});

test('a misindented line loses none of the words after it', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(BASICS_LESSON, '    pronunciation: kɛw', 'pronunciation: kɛw');
  const headwords = course.loadContent().lessons[0].words.map((word) => word.headword);
  assert.deepEqual(headwords, ['esser', 'cheu', 'buca', 'e']);
});

test('a chapter run only warns of a fault in a shared file', async (t) => {
  const course = createTinyCourse(t);
  course.replaceText('names.yaml', '[Glion]', '[Glion');
  const { faults, warnings } = await course.checkContent({ scopes: ['basics'] });
  assert.deepEqual([faults.length, warnings.length], [0, 1]);
});

test('no value of any field makes the check throw', async (t) => {
  const course = createTinyCourse(t);
  const fileNames = fc.constantFrom(BASICS_LESSON, DIALOGUE, 'language/sounds.yaml', 'names.yaml');
  const values = fc.constantFrom('', '3', 'x', '[]', '{}', '[null]', '[[x]]', '{ x: y }', '"', '[');
  const property = fc.asyncProperty(fileNames, fc.nat(), values, async (name, index, value) => {
    const originalText = course.readFile(name);
    const lines = originalText.split('\n');
    lines[index % lines.length] = lines[index % lines.length].replace(/:.*/, `: ${value}`);
    course.writeFile(name, lines.join('\n'));
    formatFaults((await course.checkContent()).faults);
    course.writeFile(name, originalText);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
