/** Returns the mail for the editor. Field names are the same in every language, for filtering. */
export function formatReport(report) {
  const fields = {
    'Word ID': report.wordId,
    Headword: report.headword,
    Screen: report.screen,
    'Meaning language': report.metaLang,
    'Content version': report.contentVersion,
    Created: report.createdAt,
  };
  const lines = Object.entries(fields).map(([name, value]) => `${name}: ${value}`);

  return {
    subject: `Senda word report: ${report.headword} (${report.wordId})`,
    body: [...lines, '', report.comment].join('\n'),
  };
}
