/** Returns the learner's text for a MailError: its cause, then the server's own reply. */
export function describeMailError(error, strings) {
  const cause = strings.mailErrors[error.code] ?? strings.mailErrors.protocol;
  return error.detail ? `${cause} (${error.detail})` : cause;
}

/** Returns `{ message, detail }` for the outcome of sending a report over `route`. */
export function describeOutcome({ status, error }, route, strings) {
  if (status === 'sent') {
    return { message: strings.report.sent };
  }
  if (status === 'cancelled' || status === 'unconfirmed') {
    return { message: strings.report.keptInOutbox };
  }
  return {
    message: route === 'smtp' ? strings.report.savedForServer : strings.report.savedForComposer,
    detail: error && describeMailError(error, strings),
  };
}
