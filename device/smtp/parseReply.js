import { MailError } from '../../src/services/mailer';

const REPLY_LINE_PATTERN = /^([2-5]\d\d)([ -]|$)/;
const MAX_REPLY_LENGTH = 16_384;
const MAX_DETAIL_LENGTH = 200;

/**
 * @typedef {object} Reply
 * @property {number} code
 * @property {string} text Every line of the reply, including its code, joined by "\n".
 */

/**
 * Parses the first SMTP reply in `input`. Throws a `protocol` MailError when `input` is not SMTP.
 *
 * @param {string} input
 * @returns {{ reply: Reply, remainder: string } | null} Null while the reply is incomplete.
 */
export function parseReply(input) {
  if (input.length > MAX_REPLY_LENGTH) {
    throw new MailError('protocol', `Reply exceeds ${MAX_REPLY_LENGTH} characters`);
  }
  const lines = input.split(/\r?\n/);
  const completeLineCount = lines.length - 1;
  for (let index = 0; index < completeLineCount; index += 1) {
    const match = REPLY_LINE_PATTERN.exec(lines[index]);
    if (!match) throw new MailError('protocol', lines[index].slice(0, MAX_DETAIL_LENGTH));
    const [, code, separator] = match;
    if (separator !== '-') {
      return {
        reply: { code: Number(code), text: lines.slice(0, index + 1).join('\n') },
        remainder: lines.slice(index + 1).join('\r\n'),
      };
    }
  }
  return null;
}
