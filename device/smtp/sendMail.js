import { MailError } from '../../src/services/mailer';
import { encodeBase64 } from './encodeBase64';
import { formatMessage } from './formatMessage';
import { SmtpConnection } from './SmtpConnection';

const IMPLICIT_TLS_PORT = 465;
const DEFAULT_TIMEOUT_MS = 20_000;
// A phone has no domain name, and the loopback literal does not disclose its network address.
const EHLO_COMMAND = 'EHLO [127.0.0.1]';

const SERVICE_READY = 220;
const AUTHENTICATION_SUCCEEDED = 235;
const ACTION_COMPLETED = 250;
const RECIPIENT_FORWARDED = 251;
const AUTHENTICATION_CHALLENGE = 334;
const START_MAIL_INPUT = 354;
const AUTHENTICATION_REQUIRED = 530;

/** Throws a MailError unless `reply.code` is expected. A 5xx reply gets `permanentErrorCode`. */
function assertReply(reply, expectedCodes, permanentErrorCode = 'rejected') {
  if (expectedCodes.includes(reply.code)) return;
  if (reply.code === AUTHENTICATION_REQUIRED) throw new MailError('authentication', reply.text);
  if (reply.code >= 500) throw new MailError(permanentErrorCode, reply.text);
  throw new MailError(reply.code >= 400 ? 'temporary' : 'protocol', reply.text);
}

/** Returns the parameters of the extension `keyword` in `ehloReply`, or null if it is not listed. */
function findExtension(ehloReply, keyword) {
  const extensionLines = ehloReply.text.toUpperCase().split('\n').slice(1);
  const extensions = extensionLines.map((line) => line.slice('250-'.length).split(/[ =]/));
  return extensions.find((tokens) => tokens[0] === keyword)?.slice(1) ?? null;
}

async function connectWithImplicitTls(connection) {
  await connection.connectTls();
  assertReply(await connection.readReply(), [SERVICE_READY]);
}

async function connectWithStartTls(connection) {
  await connection.connectPlain();
  assertReply(await connection.readReply(), [SERVICE_READY]);
  const ehloReply = await connection.sendCommand(EHLO_COMMAND);
  assertReply(ehloReply, [ACTION_COMPLETED], 'tlsUnavailable');
  if (!findExtension(ehloReply, 'STARTTLS')) throw new MailError('tlsUnavailable', ehloReply.text);
  const reply = await connection.sendCommand('STARTTLS');
  if (reply.code !== SERVICE_READY) throw new MailError('tlsUnavailable', reply.text);
  await connection.startTls();
}

async function authenticateUser(connection, ehloReply, { user, password }) {
  async function sendAuthenticationStep(command, expectedCode) {
    assertReply(await connection.sendCommand(command), [expectedCode], 'authentication');
  }

  const mechanisms = findExtension(ehloReply, 'AUTH') ?? [];
  if (mechanisms.includes('PLAIN')) {
    const credentials = encodeBase64(`\0${user}\0${password}`);
    await sendAuthenticationStep(`AUTH PLAIN ${credentials}`, AUTHENTICATION_SUCCEEDED);
  } else if (mechanisms.includes('LOGIN')) {
    await sendAuthenticationStep('AUTH LOGIN', AUTHENTICATION_CHALLENGE);
    await sendAuthenticationStep(encodeBase64(user), AUTHENTICATION_CHALLENGE);
    await sendAuthenticationStep(encodeBase64(password), AUTHENTICATION_SUCCEEDED);
  } else {
    throw new MailError('authentication', 'The server offers neither AUTH PLAIN nor AUTH LOGIN');
  }
}

async function submitMessage(connection, message) {
  const senderReply = await connection.sendCommand(`MAIL FROM:<${message.fromAddress}>`);
  assertReply(senderReply, [ACTION_COMPLETED]);
  const recipientReply = await connection.sendCommand(`RCPT TO:<${message.toAddress}>`);
  assertReply(recipientReply, [ACTION_COMPLETED, RECIPIENT_FORWARDED]);
  assertReply(await connection.sendCommand('DATA'), [START_MAIL_INPUT]);
  assertReply(await connection.sendCommand(`${formatMessage(message)}\r\n.`), [ACTION_COMPLETED]);
}

/**
 * Sends one message to `account.editorAddress` over TLS. Resolves once the server has accepted it,
 * and rejects with a MailError otherwise.
 *
 * @param {object} request
 * @param {import('./SmtpConnection').Transport} request.transport
 * @param {import('../../src/services/mailer').MailAccount} request.account Must have passed
 *   findInvalidAccountFields.
 * @param {string} request.subject
 * @param {string} request.body
 * @param {number} [request.timeoutMs] Applies to connecting, to the handshake and to each reply.
 */
export async function sendMail({
  transport,
  account,
  subject,
  body,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const { host, port, fromAddress, editorAddress: toAddress } = account;
  const connection = new SmtpConnection(transport, { host, port, timeoutMs });
  try {
    if (port === IMPLICIT_TLS_PORT) await connectWithImplicitTls(connection);
    else await connectWithStartTls(connection);
    const ehloReply = await connection.sendCommand(EHLO_COMMAND);
    assertReply(ehloReply, [ACTION_COMPLETED]);
    if (account.user) await authenticateUser(connection, ehloReply, account);
    await submitMessage(connection, { fromAddress, toAddress, subject, body, date: new Date() });
  } catch (error) {
    throw error instanceof MailError ? error : new MailError('connection', error.message);
  } finally {
    connection.close();
  }
}
