import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { test } from 'node:test';

import { recordFingerprints } from '../../scripts/content/fingerprints/fingerprintStore.mjs';
import { ALL_SCOPES, createTinyCourse, FOOD_LESSON } from './support/tinyCourse.mjs';

/** Creates the tiny course as a passing check with the full reference leaves it. */
function createCheckedCourse(testContext) {
  const course = createTinyCourse(testContext);
  const { directory, items } = course.loadContent();
  recordFingerprints(directory, items, { areEntriesChecked: true });
  return course;
}

test('a checked course builds, with every word marked as checked', (t) => {
  const course = createCheckedCourse(t);
  assert.equal(course.runBuild().status, 0);
  const words = JSON.parse(course.readFile('../output/words.json'));
  assert.deepEqual(
    words.map((word) => word.checked),
    Array(7).fill(true),
  );
});

test('changing one Romansh letter makes the build fail, naming the file', (t) => {
  const course = createCheckedCourse(t);
  course.replaceText(FOOD_LESSON, 'buca cheu', 'buca chau');
  const { status, stdout } = course.runBuild();
  assert.equal(status, 1);
  assert.ok(stdout.startsWith(`${course.findLocation(FOOD_LESSON, 'id: aua')}: `));
  assert.equal(existsSync(course.getPath('../output')), false);
});

test('a changed translation builds without a new check', (t) => {
  const course = createCheckedCourse(t);
  course.replaceText(FOOD_LESSON, 'is not here', "isn't here");
  assert.equal(course.runBuild().status, 0);
});

test('a chapter without fingerprints fails the build', (t) => {
  const course = createCheckedCourse(t);
  rmSync(course.getPath('fingerprints/food.json'));
  assert.match(course.runBuild().stdout, /1-drinks\.yaml:\d+: .* has not been checked/);
});

test('removing a word fails the build', (t) => {
  const course = createCheckedCourse(t);
  course.replaceText(FOOD_LESSON, / {2}- id: aua[^]*(?=note:)/, '');
  assert.match(course.runBuild().stdout, /"word:aua" was removed/);
});

test('a passing check does not rewrite unchanged fingerprints', (t) => {
  const { status, stdout } = createCheckedCourse(t).runCheck(...ALL_SCOPES);
  assert.equal(status, 0);
  assert.doesNotMatch(stdout, /Wrote/);
});

test('a failing check records no fingerprint', (t) => {
  const course = createCheckedCourse(t);
  const expected = course.readFile('fingerprints/food.json');
  course.replaceText(FOOD_LESSON, 'buca cheu', 'buca chau');
  assert.equal(course.runCheck('--chapter', 'food').status, 1);
  assert.equal(course.readFile('fingerprints/food.json'), expected);
});

test('--chapter does not fingerprint another chapter', (t) => {
  const course = createCheckedCourse(t);
  course.replaceText(FOOD_LESSON, 'buca cheu', 'cheu');
  assert.equal(course.runCheck('--chapter', 'home').status, 0);
  assert.equal(course.runBuild().status, 1);
});

test('with only Hunspell, the check names the parts that did not run', (t) => {
  const { stdout } = createCheckedCourse(t).runCheck('--chapter', 'food');
  assert.deepEqual(stdout.match(/Part \d(?=.* did not run)/g), ['Part 1', 'Part 4']);
});

test('with only Hunspell, a corrected sentence gets its fingerprint', (t) => {
  const course = createCheckedCourse(t);
  course.replaceText(FOOD_LESSON, 'buca cheu', 'cheu');
  assert.equal(course.runCheck('--chapter', 'food').status, 0);
  assert.equal(course.runBuild().status, 0);
});

const ENTRY_EDITS = {
  headword: ['headword: aua', 'headword: Aua'],
  gender: [/gender: f([^]*)L'aua ei buca cheu/, 'gender: m$1Cheu ei buca aua'],
  form: ['    plural: auas\n', ''],
  pronunciation: ['ˈawə', 'ˈawa'],
};

for (const [field, edit] of Object.entries(ENTRY_EDITS)) {
  test(`with only Hunspell, a changed ${field} gets no fingerprint`, (t) => {
    const course = createCheckedCourse(t);
    course.replaceText(FOOD_LESSON, ...edit);
    assert.equal(course.runCheck('--chapter', 'food').status, 1);
    assert.match(course.runBuild().stdout, /the entry of "aua" .* changed after the last check/);
  });
}

test('--text reports a fault at its line', (t) => {
  const course = createTinyCourse(t);
  course.writeFile('../draft.txt', '\ufeffL’aua ei cheu.\r\n\r\nAnna ei chau.\r\n');
  const { status, stdout } = course.runCheck('--text', course.getPath('../draft.txt'));
  assert.equal(status, 1);
  assert.ok(stdout.startsWith(`${course.getPath('../draft.txt')}:3: "chau" is not in`));
});

test('--text refuses an empty file', (t) => {
  const course = createTinyCourse(t);
  course.writeFile('../draft.txt', '');
  assert.match(
    course.runCheck('--text', course.getPath('../draft.txt')).stdout,
    /:1: the file is empty/,
  );
});

test('--text refuses a file that is not UTF-8', (t) => {
  const course = createTinyCourse(t);
  course.writeFile('../draft.txt', Buffer.from('aua\ncaffè', 'latin1'));
  assert.match(
    course.runCheck('--text', course.getPath('../draft.txt')).stdout,
    /:2: the file is not UTF-8/,
  );
});

test('--corpus refuses a file that is not UTF-8', (t) => {
  const course = createTinyCourse(t);
  course.writeFile('../corpus/book.txt', Buffer.from('caffè', 'latin1'));
  assert.match(
    course.runCheck('--corpus', course.getPath('../corpus')).stderr,
    /book\.txt is not UTF-8/,
  );
});

test("Hunspell files are found in the publisher's subdirectory of each idiom", (t) => {
  const course = createCheckedCourse(t);
  for (const name of ['rm-sursilv.aff', 'rm-sursilv.dic']) {
    course.writeFile(`../hunspell/rm-sursilv/${name}`, course.readFile(`../hunspell/${name}`));
    rmSync(course.getPath(`../hunspell/${name}`));
  }
  assert.equal(course.runCheck('--chapter', 'food').status, 0);
});

for (const option of ['--chapter', '--reference', '--corpus', '--text']) {
  test(`an unknown value of ${option} is an argument error`, (t) => {
    const { status, stderr } = createTinyCourse(t).runCheck(option, 'missing');
    assert.equal(status, 2);
    assert.ok(stderr.includes(`${option} missing: `));
  });
}

test('without the reference, the figures say what was not measured', (t) => {
  assert.match(createTinyCourse(t).runFigures().stdout, /^Words: 7$[^]*not measured/m);
});
