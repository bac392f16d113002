import { createLocalMailer } from '../../dev/standIns/createLocalMailer';
import { createReportSender } from '../../src/reports/createReportSender';
import { launchApp, relaunchApp, REPORT_DRAFT } from '../helpers/progressHarness';

let app;
let mailer;
let sender;
let getAccount;

const listStatuses = (store) => store.getState().reports.map((report) => report.status);

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  mailer = createLocalMailer();
  mailer.setAvailable(true);
  sender = createReportSender(app, {
    secrets: app.device.secrets,
    editorAddress: 'editor@example.ch',
    createComposerMailer: createLocalMailer,
    createSmtpMailer(accountGetter) {
      getAccount = accountGetter;
      return mailer;
    },
  });
});

test('a double tap sends one mail', async () => {
  const { id } = app.actions.addReport(REPORT_DRAFT);
  await Promise.all([sender.sendReport(id, 'smtp'), sender.sendReport(id, 'smtp')]);
  expect(mailer.sentMessages).toHaveLength(1);
});

test('a sent report is not sent again', async () => {
  const { id } = app.actions.addReport(REPORT_DRAFT);
  await sender.sendReport(id, 'smtp');
  await sender.sendReport(id, 'smtp');
  expect(mailer.sentMessages).toHaveLength(1);
});

test('a report survives the app being killed while it is sent', async () => {
  const composeStarted = new Promise((resolve) => {
    mailer.compose = () => new Promise(() => resolve());
  });
  sender.sendReport(app.actions.addReport(REPORT_DRAFT).id, 'smtp');
  await composeStarted;
  expect(listStatuses(await relaunchApp(app))).toEqual(['outbox']);
});

test('the mail carries the word, screen, language, content version and comment', async () => {
  await sender.sendReport(app.actions.addReport(REPORT_DRAFT).id, 'smtp');
  expect(mailer.sentMessages[0].body.split('\n')).toEqual(
    expect.arrayContaining([
      'Word ID: word1',
      'Screen: flashcards',
      'Meaning language: en',
      'Content version: 1',
      'Check the plural.',
    ]),
  );
});

test('sending the outbox stops at a failure and keeps the rest', async () => {
  [1, 2, 3].forEach(() => app.actions.addReport(REPORT_DRAFT));
  mailer.compose = jest.fn().mockResolvedValueOnce('sent').mockRejectedValue({ code: 'temporary' });

  expect(await sender.sendOutbox()).toEqual({ status: 'failed', error: { code: 'temporary' } });
  expect(listStatuses(app)).toEqual(['sent', 'outbox', 'outbox']);
});

test("the editor's address defaults to the app config", async () => {
  expect(await getAccount()).toMatchObject({ editorAddress: 'editor@example.ch' });
});

test("Settings override the editor's address", async () => {
  app.actions.updateSettings({ mail: { editorAddress: 'other@example.ch' } });
  expect(await getAccount()).toMatchObject({ editorAddress: 'other@example.ch' });
});
