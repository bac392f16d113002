import { formatReport } from './formatReport';
import { toMailAccount } from './mailAccount';

export const listOutboxReports = (reports) => reports.filter(({ status }) => status === 'outbox');

/**
 * Sends stored reports over the route 'smtp' or 'composer'. An outcome is `{ status, error }`, where
 * `status` is a MailResult, 'unavailable' or 'failed'. Only 'sent' removes a report from the outbox.
 */
export function createReportSender(store, services) {
  const { actions } = store.getState();
  const pendingOutcomes = new Map();

  const getAccount = (password) =>
    toMailAccount(store.getState().settings.mail, {
      password,
      defaultEditorAddress: services.editorAddress,
    });
  const mailers = {
    smtp: services.createSmtpMailer(async () =>
      getAccount(await services.secrets.getMailPassword()),
    ),
    composer: services.createComposerMailer(async () => getAccount(null)),
  };

  async function sendMessage({ subject, body }, route) {
    try {
      const isAvailable = await mailers[route].isAvailable();
      return { status: isAvailable ? await mailers[route].compose(subject, body) : 'unavailable' };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  async function deliverReport(report, route) {
    await actions.flushWrites();
    const outcome = await sendMessage(formatReport(report), route);
    if (outcome.status === 'sent') {
      actions.markReportSent(report.id);
    }
    pendingOutcomes.delete(report.id);
    return outcome;
  }

  /** Concurrent and repeated calls for one `reportId` send one mail. */
  async function sendReport(reportId, route) {
    const report = store.getState().reports.find(({ id }) => id === reportId);
    if (report?.status !== 'outbox') {
      return { status: report ? 'sent' : 'cancelled' };
    }
    if (!pendingOutcomes.has(reportId)) {
      pendingOutcomes.set(reportId, deliverReport(report, route));
    }
    return pendingOutcomes.get(reportId);
  }

  /** Sends the outbox by SMTP, oldest first, and stops at the first failure. */
  async function sendOutbox() {
    for (const { id } of listOutboxReports(store.getState().reports)) {
      const outcome = await sendReport(id, 'smtp');
      if (outcome.status === 'failed' || outcome.status === 'unavailable') {
        return outcome;
      }
    }
    return { status: 'sent' };
  }

  return {
    sendMessage,
    sendReport,
    sendOutbox,
    isServerAvailable: () => mailers.smtp.isAvailable(),
  };
}
