import PostalMime from 'postal-mime';

import { createSmtpMailer } from '../../../../device/smtpMailer';
import { createCertificate } from '../support/createCertificate';
import {
  IMPLICIT_TLS_PORT,
  setUpSmtpFixture,
  STARTTLS_PORT,
  TEST_ACCOUNT,
} from '../support/setUpSmtpFixture';

const fixture = setUpSmtpFixture();

function createReplyError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

describe.each([
  { mode: 'implicit TLS', port: IMPLICIT_TLS_PORT, secure: true },
  { mode: 'STARTTLS', port: STARTTLS_PORT, secure: false },
])('SMTP over $mode', ({ port, secure }) => {
  const startServer = (options) => fixture.startSmtpServer({ secure, ...options });

  function sendMessage({ subject = 'Subject', body = 'Body', account } = {}) {
    const mailer = createSmtpMailer(async () => ({ ...TEST_ACCOUNT, port, ...account }));
    return mailer.compose(subject, body);
  }

  async function deliverMessage(message) {
    const { messages } = await startServer();
    await sendMessage(message);
    expect(messages).toHaveLength(1);
    return PostalMime.parse(messages[0].source);
  }

  test('delivers one message from fromAddress to editorAddress', async () => {
    const { messages } = await startServer();
    await expect(sendMessage()).resolves.toBe('sent');
    expect(messages).toMatchObject([
      { sender: TEST_ACCOUNT.fromAddress, recipients: [TEST_ACCOUNT.editorAddress] },
    ]);
  });

  test.each(['PLAIN', 'LOGIN'])('sends UTF-8 credentials by AUTH %s inside TLS', async (method) => {
    const { logins } = await startServer({ authMethods: [method], allowInsecureAuth: true });
    await sendMessage();
    expect(logins).toMatchObject([{ method, isSecure: true }]);
  });

  test('sends the host as SNI', async () => {
    const { logins } = await startServer();
    await sendMessage();
    expect(logins[0].serverName).toBe(TEST_ACCOUNT.host);
  });

  test('skips authentication when the user is empty', async () => {
    const { logins } = await startServer({ authOptional: true });
    await expect(sendMessage({ account: { user: '', password: null } })).resolves.toBe('sent');
    expect(logins).toEqual([]);
  });

  test('preserves accents and emoji', async () => {
    const text = 'pèr, pér, Hütte, cœur 🏔️😀'.repeat(20);
    const received = await deliverMessage({ subject: text, body: text });
    expect(received).toMatchObject({ subject: text, text });
  });

  test('a line of one dot does not end the body', async () => {
    const body = 'first\r\n.\r\nQUIT\r\n..\r\nlast';
    const { text } = await deliverMessage({ body });
    expect(text.split(/\r?\n/)).toEqual(['first', '.', 'QUIT', '..', 'last']);
  });

  test('line breaks in the subject add no header', async () => {
    const received = await deliverMessage({ subject: 'Word\r\nBcc: other@example.test\n\nText' });
    expect(received.bcc).toBeUndefined();
    expect(received).toMatchObject({ subject: 'Word Bcc: other@example.test Text', text: 'Body' });
  });

  test('a wrong password fails with "authentication"', async () => {
    await startServer();
    await expect(sendMessage({ account: { password: 'wrong' } })).rejects.toMatchObject({
      code: 'authentication',
      detail: '535 Invalid credentials',
    });
  });

  test('an empty user fails with "authentication" when the server requires one', async () => {
    await startServer();
    await expect(sendMessage({ account: { user: '' } })).rejects.toMatchObject({
      code: 'authentication',
    });
  });

  test('a server without PLAIN or LOGIN fails with "authentication"', async () => {
    await startServer({ authMethods: ['XOAUTH2'] });
    await expect(sendMessage()).rejects.toMatchObject({ code: 'authentication' });
  });

  test('a trusted certificate for another host fails before authentication', async () => {
    const { logins } = await startServer();
    const account = { host: 'other.example.test' };
    await expect(sendMessage({ account })).rejects.toMatchObject({ code: 'certificate' });
    expect(logins).toEqual([]);
  });

  test('an untrusted certificate fails before authentication', async () => {
    const { logins } = await startServer(await createCertificate(TEST_ACCOUNT.host));
    await expect(sendMessage()).rejects.toMatchObject({ code: 'certificate' });
    expect(logins).toEqual([]);
  });

  describe.each([
    { responseCode: 451, code: 'temporary' },
    { responseCode: 550, code: 'rejected' },
  ])('a $responseCode reply', ({ responseCode, code }) => {
    const replyError = createReplyError(responseCode, 'Refused');
    const expectedError = { code, detail: `${responseCode} Refused` };

    test(`to RCPT TO fails with "${code}"`, async () => {
      await startServer({ onRcptTo: (address, session, callback) => callback(replyError) });
      await expect(sendMessage()).rejects.toMatchObject(expectedError);
    });

    test(`to the message fails with "${code}"`, async () => {
      await startServer({
        onData: (stream, session, callback) =>
          stream.resume().on('end', () => callback(replyError)),
      });
      await expect(sendMessage()).rejects.toMatchObject(expectedError);
    });
  });

  test('a closed port fails with "connection"', async () => {
    await startServer();
    await fixture.stopServer();
    await expect(sendMessage()).rejects.toMatchObject({ code: 'connection' });
  });
});
