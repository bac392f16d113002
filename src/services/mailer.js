/**
 * Sends a plain-text message to the editor.
 *
 * @typedef {object} Mailer
 * @property {() => Promise<boolean>} isAvailable Whether the route is configured. Opens no
 *   connection and never rejects.
 * @property {(subject: string, body: string) => Promise<MailResult>} compose Rejects with a
 *   MailError.
 */

/**
 * `unconfirmed`: a mail app received the message and does not report whether the user sent it.
 *
 * @typedef {'sent' | 'cancelled' | 'unconfirmed'} MailResult
 */

/**
 * @typedef {object} MailAccount
 * @property {string} host
 * @property {number} port
 * @property {string} user Empty for a server that needs no authentication.
 * @property {string | null} password
 * @property {string} fromAddress
 * @property {string} editorAddress
 */

export const MAIL_ERROR_CODES = Object.freeze([
  'notConfigured', // The MailAccount is incomplete or invalid, or the device has no mail account.
  'connection', // DNS resolution or the TCP connection failed.
  'timeout', // The server did not respond in time.
  'certificate', // The certificate is untrusted, expired or issued for another host name.
  'tlsUnavailable', // The server has no STARTTLS, or the TLS handshake failed for another reason.
  'authentication', // The server refused the credentials or requires others.
  'temporary', // A 4xx reply.
  'rejected', // A 5xx reply.
  'disconnected', // The connection closed before the server accepted the message.
  'protocol', // The response is not the expected SMTP reply, or the mail composer failed.
]);

export class MailError extends Error {
  /**
   * @param {string} code One of MAIL_ERROR_CODES.
   * @param {string} [detail] The server's reply or the platform's error message.
   */
  constructor(code, detail = '') {
    super(`Mail delivery failed (${code})${detail ? `: ${detail}` : ''}`);
    this.name = 'MailError';
    this.code = code;
    this.detail = detail;
  }
}

const HOST_PATTERN = /^[a-z\d][a-z\d.-]*$/i;
const ADDRESS_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d][a-z\d.-]*$/i;
const MAX_PORT = 65535;

/**
 * Validates a MailAccount for SMTP, for the settings form and the mailer alike. The host and the
 * addresses are restricted to ASCII without whitespace, so they are safe in commands and headers.
 *
 * @param {Partial<MailAccount>} account
 * @returns {string[]} The names of the missing or invalid fields.
 */
export function findInvalidAccountFields(account) {
  const { host, port, user, password, fromAddress, editorAddress } = account;
  const validityByField = {
    host: HOST_PATTERN.test(host ?? ''),
    port: Number.isInteger(port) && port >= 1 && port <= MAX_PORT,
    password: !user || Boolean(password),
    fromAddress: ADDRESS_PATTERN.test(fromAddress ?? ''),
    editorAddress: ADDRESS_PATTERN.test(editorAddress ?? ''),
  };
  return Object.keys(validityByField).filter((field) => !validityByField[field]);
}
