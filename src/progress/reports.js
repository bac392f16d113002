export const MAX_COMMENT_LENGTH = 500;
export const MAX_SENT_REPORTS = 50;

function createReportId(reports, timestamp) {
  const usedIds = new Set(reports.map(({ id }) => id));
  let idNumber = Date.parse(timestamp);
  while (usedIds.has(`report-${idNumber}`)) {
    idNumber += 1;
  }
  return `report-${idNumber}`;
}

/** Returns an outbox report for `draft`, with an id that is unique in `reports`. */
export function createReport({ reports, settings }, draft, timestamp) {
  const { wordId, headword, screen, comment, contentVersion } = draft;
  return {
    id: createReportId(reports, timestamp),
    wordId,
    headword,
    screen,
    // Truncating by code point never splits a surrogate pair.
    comment: [...(comment ?? '')].slice(0, MAX_COMMENT_LENGTH).join(''),
    contentVersion,
    metaLang: settings.metaLang,
    createdAt: timestamp,
    status: 'outbox',
  };
}

/** Returns `reports` with `id` sent. Keeps the whole outbox and the newest sent reports. */
export function markReportSent(reports, id) {
  const updatedReports = reports.map((report) =>
    report.id === id ? { ...report, status: 'sent' } : report,
  );
  const sentReports = updatedReports.filter(({ status }) => status === 'sent');
  const expiredReports = sentReports.slice(0, -MAX_SENT_REPORTS);
  return updatedReports.filter((report) => !expiredReports.includes(report));
}
