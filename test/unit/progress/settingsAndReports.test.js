import { MAX_SENT_REPORTS } from '../../../src/progress/reports';
import { launchApp, REPORT_DRAFT, saveAndRelaunch } from '../../helpers/progressHarness';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await launchApp();
  app.actions.completeFirstRun({ metaLang: 'fr', dailyGoal: 100 });
});

describe('settings', () => {
  test('first-run choices survive a restart', async () => {
    const { getState } = await saveAndRelaunch(app);
    expect(getState().settings).toMatchObject({
      isFirstRunDone: true,
      metaLang: 'fr',
      dailyGoal: 100,
    });
  });

  test('a mail patch keeps the other mail fields', () => {
    app.actions.updateSettings({ mail: { host: 'mail.example.org' } });
    app.actions.updateSettings({ mail: { port: '465' } });
    expect(app.getState().settings.mail).toMatchObject({ host: 'mail.example.org', port: '465' });
  });

  test('a value that could not be loaded again is refused', () => {
    expect(() => app.actions.updateSettings({ dailyGoal: 75 })).toThrow(TypeError);
    expect(app.getState().settings.dailyGoal).toBe(100);
  });
});

describe('reports', () => {
  test('a new report is saved to the outbox with the meaning language', async () => {
    const { id } = app.actions.addReport(REPORT_DRAFT);
    const { getState } = await saveAndRelaunch(app);
    const createdAt = '2027-01-04T11:00:00.000Z';
    expect(getState().reports).toEqual([
      { ...REPORT_DRAFT, id, metaLang: 'fr', createdAt, status: 'outbox' },
    ]);
  });

  test('a comment is cut to 500 whole characters', () => {
    const { comment } = app.actions.addReport({ ...REPORT_DRAFT, comment: '🐐'.repeat(501) });
    expect(comment).toBe('🐐'.repeat(500));
  });

  test('marking a report as sent leaves one of the same millisecond unsent', () => {
    const { id } = app.actions.addReport(REPORT_DRAFT);
    app.actions.addReport(REPORT_DRAFT);
    app.actions.markReportSent(id);
    expect(app.getState().reports.map(({ status }) => status)).toEqual(['sent', 'outbox']);
  });

  test('deleting a report keeps the others', () => {
    const { id } = app.actions.addReport(REPORT_DRAFT);
    const otherReport = app.actions.addReport(REPORT_DRAFT);
    app.actions.deleteReport(id);
    expect(app.getState().reports).toEqual([otherReport]);
  });

  test('old sent reports expire and unsent ones never do', () => {
    const unsentReport = app.actions.addReport(REPORT_DRAFT);
    for (let index = 0; index < MAX_SENT_REPORTS + 5; index += 1) {
      app.actions.markReportSent(app.actions.addReport(REPORT_DRAFT).id);
    }
    expect(app.getState().reports).toHaveLength(MAX_SENT_REPORTS + 1);
    expect(app.getState().reports).toContain(unsentReport);
  });
});
