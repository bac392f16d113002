import builtWords from '../../../assets/course/words.json';
import {
  ACCENTED_LETTERS,
  PERSON_PRONOUNS,
  PLURAL_ARTICLES,
  SINGULAR_ARTICLES,
} from '../../../src/course/grammar';
import { LANGUAGES } from '../../../src/course/languages';
import { findName, findReadings } from '../../../src/course/lookup';
import { outline } from '../../../src/course/outline';
import { listSoundsIn } from '../../../src/course/sounds';
import { splitWords } from '../../../src/course/text';
import { getDialogue, getLanguageSection } from '../../../src/course/texts';
import { getWord, listWords } from '../../../src/course/words';
import { getCurrentChapter, getCurrentLesson } from '../../../src/rules/route';
import { listFormTables } from '../../../src/strings/describeForms';
import { createDevice, launchApp, saveAndRelaunch } from '../../helpers/progressHarness';

function listUnresolvedWords(texts) {
  return texts
    .flatMap(splitWords)
    .map((token) => token.text)
    .filter((text) => findReadings(text).length === 0 && !findName(text));
}

test('the course has 17 chapters, 85 lessons, 1,537 checked words and 24 dialogues', () => {
  const tables = [
    outline.chapters,
    outline.lessons,
    builtWords.filter((word) => word.checked),
    outline.dialogues,
  ];
  expect(tables.map((table) => table.length)).toEqual([17, 85, 1537, 24]);
});

test('only Basics and the first two dialogues are free', () => {
  const listFreeOrders = (table) => table.filter((item) => !item.premium).map((item) => item.order);
  expect([listFreeOrders(outline.chapters), listFreeOrders(outline.dialogues)]).toEqual([
    [1],
    [1, 2],
  ]);
});

test('packing preserves every field of every word', () => {
  expect(builtWords.map(({ id }) => ({ ...getWord(id), checked: true }))).toEqual(builtWords);
});

test('every word of every sentence has an entry or is a name', () => {
  expect(listUnresolvedWords(listWords().map((word) => word.sentence))).toEqual([]);
});

test('every word of every dialogue has an entry or is a name', () => {
  const lines = outline.dialogues.flatMap(({ id }) => getDialogue(id).lines);
  expect(listUnresolvedWords(lines.map((line) => line.rm))).toEqual([]);
});

test("the Romansh in the app's own code consists of checked words", () => {
  expect(
    listUnresolvedWords([
      ...PERSON_PRONOUNS,
      `${SINGULAR_ARTICLES.join(' ')}aua`,
      ...Object.values(PLURAL_ARTICLES),
    ]),
  ).toEqual([]);
});

test('the accent keys are the accents that typed answers need', () => {
  const answers = listWords()
    .map((word) => word.headword + (word.plural ?? ''))
    .join('');
  expect(new Set(answers.match(/[^a-z]/gi))).toEqual(new Set(ACCENTED_LETTERS));
});

test.each(LANGUAGES)('every form has a name in %s', (language) => {
  const labels = listWords()
    .flatMap((word) => listFormTables(word, language))
    .flatMap((table) => [table.title, ...table.rows.map(([label]) => label)]);
  expect(labels.filter((label) => !label || label.includes('undefined'))).toEqual([]);
});

test('the sound guide reads a two-letter sign as one sound', () => {
  const sounds = getLanguageSection().soundGroups.flatMap((group) => group.sounds);
  expect(listSoundsIn('tɕawn', sounds).map((sound) => sound.ipa)).toEqual(['tɕ', 'aw', 'n']);
});

test('finishing all lessons and dialogues through the store ends on the summit', async () => {
  const app = await launchApp(createDevice({ outline }));
  app.actions.unlockPremium();
  outline.lessons.forEach(({ id }) =>
    app.actions.finishLesson(getCurrentLesson(app.getState(), outline).id, `lesson-${id}`),
  );
  outline.dialogues.forEach(({ id }) => app.actions.finishDialogue(id, `dialogue-${id}`));

  const progress = (await saveAndRelaunch(app)).getState();
  expect(getCurrentChapter(progress, outline).stage).toBe('summit');
  expect(progress.cards.size).toBe(1537);
  expect([...progress.badges.keys()]).toEqual(expect.arrayContaining(['summit', 'dialogues-24']));
});
