import { MAIL_ERROR_CODES, MailError } from '../../src/services/mailer';

/**
 * Creates a Mailer that appends `{ subject, body }` to `sentMessages` instead of sending. It is
 * unavailable until `setAvailable(true)`. `setFailure(code)` makes `compose` reject until
 * `setFailure(null)`, and `setResult` selects the MailResult, to simulate a mail composer.
 */
export function createLocalMailer() {
  const sentMessages = [];
  let isConfigured = false;
  let failureCode = null;
  let composeResult = 'sent';

  return {
    sentMessages,
    async isAvailable() {
      return isConfigured;
    },
    async compose(subject, body) {
      if (!isConfigured) throw new MailError('notConfigured');
      if (failureCode) throw new MailError(failureCode, 'Simulated failure');
      if (composeResult === 'sent') sentMessages.push({ subject, body });
      return composeResult;
    },
    setAvailable(flag) {
      isConfigured = flag;
    },
    setFailure(code) {
      if (code !== null && !MAIL_ERROR_CODES.includes(code)) {
        throw new RangeError(`code must be null or one of MAIL_ERROR_CODES; got ${code}`);
      }
      failureCode = code;
    },
    setResult(result) {
      composeResult = result;
    },
  };
}
