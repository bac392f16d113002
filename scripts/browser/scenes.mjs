// Every screen, dialog and empty state, for the screenshots and the accessibility tests.
// A scene opens `path` as `learner` ('basics' by default) and then runs `prepare`.

import { chapters, dialogues, lessons, notes, words } from './course.mjs';

const LESSON_PATH = `/lesson/${lessons[0].id}`;
const DIALOGUE_PATH = `/dialogue/${dialogues[0].id}`;
const READER_TEXT = words
  .slice(80, 100)
  .map((word) => word.sentence)
  .join(' ');

async function pressNext(app, count) {
  for (let index = 0; index < count; index += 1) {
    await app.pressButton(app.strings.common.next);
  }
}

async function openSettingsWithReport(app) {
  await app.reportWord('Plural?');
  await app.getById('toast').waitFor();
  await app.page.goto('/settings');
}

const definePracticeScene = (task) => ({
  path: '/practice',
  learner: 'veteran',
  prepare: (app) => app.practiceUntilTask(task),
});

export const SCENES = {
  'first-run-language': { path: '/settings', prepare: resetProgress },
  'first-run-goal': {
    path: '/settings',
    async prepare(app) {
      await resetProgress(app);
      await pressNext(app, 1);
    },
  },
  'home-new': { path: '/', learner: 'new' },
  home: { path: '/' },
  'home-finished': { path: '/', learner: 'veteran' },
  'route-valley': { path: '/route' },
  'route-hut': {
    path: '/route',
    learner: 'veteran',
    async prepare(app) {
      await app.page
        .getByRole('button', { name: app.strings.route.stages.hut })
        .evaluate((stage) => stage.scrollIntoView({ block: 'center' }));
    },
  },
  'route-summit': { path: '/route', learner: 'veteran' },
  chapter: { path: `/chapter/${chapters[0].id}` },
  'chapter-locked': { path: `/chapter/${chapters[1].id}` },
  'lesson-word': { path: LESSON_PATH, prepare: (app) => pressNext(app, 1) },
  'lesson-matching': {
    path: LESSON_PATH,
    async prepare(app) {
      await app.advanceUntil(() => app.getTask());
      await app.getById('word-tile').first().click();
    },
  },
  'lesson-leave': {
    path: LESSON_PATH,
    async prepare(app) {
      await pressNext(app, 1);
      await app.pressButton(app.strings.common.close);
    },
  },
  'lesson-seal': { path: LESSON_PATH, learner: 'new', prepare: (app) => app.finishSession() },
  'lesson-finished': {
    path: LESSON_PATH,
    learner: 'new',
    async prepare(app) {
      await app.finishSession();
      await app.dismissSeals();
    },
  },
  note: { path: `/note/${notes.find((note) => note.table).id}` },
  'practice-empty': { path: '/practice', learner: 'new' },
  'practice-choice': definePracticeScene('chooseMeaning'),
  'practice-article': definePracticeScene('chooseArticle'),
  'practice-gap': definePracticeScene('fillSentence'),
  'practice-verb': definePracticeScene('fillVerbForm'),
  'practice-typing': definePracticeScene('typeWord'),
  'practice-explanation': {
    path: '/practice',
    async prepare(app) {
      await app.practiceUntilTask('typeWord');
      await app.answerExercise();
    },
  },
  'practice-finished': { path: '/practice', prepare: (app) => app.finishSession() },
  'flashcards-empty': { path: '/flashcards', learner: 'new' },
  'flashcards-front': { path: '/flashcards' },
  'flashcards-back': { path: '/flashcards', prepare: (app) => app.turnCard() },
  'flashcards-finished': { path: '/flashcards', prepare: (app) => app.gradeCards(20) },
  'flashcards-nothing-due': {
    path: LESSON_PATH,
    learner: 'new',
    async prepare(app) {
      await app.finishSession();
      await app.dismissSeals();
      await app.pressButton(app.strings.lesson.reviewCards);
      await app.gradeCards(lessons[0].wordIds.length);
      await app.pressButton(app.strings.common.done);
      await app.pressButton(app.strings.home.cardsDue(0));
    },
  },
  dialogues: { path: '/dialogues' },
  dialogue: {
    path: DIALOGUE_PATH,
    async prepare(app) {
      await pressNext(app, 2);
      await app.getById('line-meaning').nth(1).click();
    },
  },
  'dialogue-part': {
    path: DIALOGUE_PATH,
    async prepare(app) {
      await app.getById('play-part').first().click();
      await app.getById('tile').first().click();
    },
  },
  'dialogue-finished': { path: DIALOGUE_PATH, prepare: (app) => app.finishSession() },
  dictionary: { path: '/dictionary' },
  'dictionary-search': { path: '/dictionary?q=mon' },
  'dictionary-no-entry': { path: '/dictionary?q=camonna' },
  'entry-noun': { path: '/word/camona' },
  'entry-verb': { path: '/word/ir' },
  'entry-forms': {
    path: '/word/ir',
    prepare: (app) =>
      app
        .getById('form-table')
        .first()
        .evaluate((table) => table.scrollIntoView({ block: 'center' })),
  },
  lookup: {
    path: '/word/ei',
    prepare: (app) => app.getById('sentence').getByRole('link', { name: /^ei$/i }).click(),
  },
  'reader-empty': { path: '/reader' },
  reader: {
    path: '/reader',
    prepare: (app) => app.getField(app.strings.reader.field).fill(READER_TEXT),
  },
  language: { path: '/language' },
  sounds: { path: '/language/sounds?word=tgaun' },
  grammar: { path: '/language/grammar' },
  idioms: { path: '/language/idioms' },
  roots: { path: '/language/roots' },
  timeline: { path: '/language/timeline' },
  archive: { path: '/language/archive' },
  seals: { path: '/badges' },
  'seals-all': { path: '/badges', learner: 'veteran' },
  progress: { path: '/progress', learner: 'veteran' },
  'progress-empty': { path: '/progress', learner: 'new' },
  paywall: { path: '/paywall' },
  'paywall-message': {
    path: '/paywall',
    prepare: (app) => app.pressButton(app.strings.paywall.restore),
  },
  settings: { path: '/settings' },
  'settings-mail': {
    path: '/settings/mail',
    prepare: (app) => app.pressButton(app.strings.mail.test),
  },
  'settings-import': {
    path: '/settings',
    prepare: async (app) => app.pickBackup(await app.exportBackup()),
  },
  'settings-import-refused': { path: '/settings', prepare: (app) => app.pickBackup('{}') },
  'settings-reset': {
    path: '/word/camona',
    async prepare(app) {
      await openSettingsWithReport(app);
      await app.pressButton(app.strings.reset.action);
    },
  },
  'outbox-empty': { path: '/settings/outbox' },
  outbox: {
    path: '/word/camona',
    async prepare(app) {
      await openSettingsWithReport(app);
      await app.pressRow(app.strings.outbox.title);
    },
  },
  about: { path: '/settings/about' },
  report: { path: '/word/camona', prepare: (app) => app.pressButton(app.strings.report.action) },
  'report-word-choice': {
    path: DIALOGUE_PATH,
    prepare: (app) => app.pressButton(app.strings.report.action),
  },
  'damaged-data': {
    path: '/',
    async prepare(app) {
      await app.page.addInitScript(() => localStorage.setItem('senda/cards', '{"format":1,"da'));
      await app.page.reload();
      await app.dialog.waitFor();
    },
  },
  'not-found': { path: '/word/unknown-id' },
};

async function resetProgress(app) {
  await app.pressButton(app.strings.reset.action);
  await app.pressButton(app.strings.reset.confirm);
  await app.getText(app.strings.firstRun.language.heading).waitFor();
}

/** The page's locale must be the driver's language, since first run follows the device. */
export async function openScene(app, { path, learner = 'basics', prepare }) {
  await app.openPath(path, { learner });
  await prepare?.(app);
  await app.page.evaluate(() => document.fonts.ready);
}
