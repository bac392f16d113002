import { setTimeout as delay } from 'node:timers/promises';

import { nativeTransport } from '../../../../device/smtp/nativeTransport';
import { sendMail } from '../../../../device/smtp/sendMail';
import {
  IMPLICIT_TLS_PORT,
  setUpSmtpFixture,
  STARTTLS_PORT,
  TEST_ACCOUNT,
} from '../support/setUpSmtpFixture';

const SHORT_TIMEOUT_MS = 300;
const GREETING = '220 ready\r\n';
const STARTTLS_EHLO_REPLY = '250-hello\r\n250 STARTTLS\r\n';
const REPLIES_BEFORE_MESSAGE = [
  GREETING,
  '250-hello\r\n250-AUTH PLAIN\r\n250 SIZE\r\n',
  '235 authenticated\r\n',
  '250 sender accepted\r\n',
  '250 recipient accepted\r\n',
  '354 send the message\r\n',
];
const FINAL_REPLY = '250 queued\r\n';

const fixture = setUpSmtpFixture();

function sendMessage(port, timeoutMs) {
  const account = { ...TEST_ACCOUNT, port };
  return sendMail({ transport: nativeTransport, account, subject: 'S', body: 'B', timeoutMs });
}

function createFragmentedStep(reply) {
  return async (socket) => {
    for (const character of reply) {
      socket.write(character);
      await delay(1);
    }
  };
}

describe('inside TLS', () => {
  const startServer = (steps) => fixture.startScriptedServer(steps, { secure: true });

  test('reassembles replies that are split across packets', async () => {
    await startServer([...REPLIES_BEFORE_MESSAGE, FINAL_REPLY].map(createFragmentedStep));
    await expect(sendMessage(IMPLICIT_TLS_PORT)).resolves.toBeUndefined();
  });

  test('a disconnect after the final 250 counts as sent', async () => {
    await startServer([...REPLIES_BEFORE_MESSAGE, (socket) => socket.end(FINAL_REPLY)]);
    await expect(sendMessage(IMPLICIT_TLS_PORT)).resolves.toBeUndefined();
  });

  describe.each([0, 1, 2, 3, 4, 5, 6])('after %i replies', (replyCount) => {
    const replies = REPLIES_BEFORE_MESSAGE.slice(0, replyCount);

    test('a disconnect fails with "disconnected"', async () => {
      await startServer([...replies, (socket) => socket.end()]);
      await expect(sendMessage(IMPLICIT_TLS_PORT)).rejects.toMatchObject({ code: 'disconnected' });
    });

    test('a stall fails with "timeout"', async () => {
      await startServer(replies);
      await expect(sendMessage(IMPLICIT_TLS_PORT, SHORT_TIMEOUT_MS)).rejects.toMatchObject({
        code: 'timeout',
      });
    });
  });

  test('a truncated final reply does not count as sent', async () => {
    await startServer([...REPLIES_BEFORE_MESSAGE, (socket) => socket.end('25')]);
    await expect(sendMessage(IMPLICIT_TLS_PORT)).rejects.toMatchObject({ code: 'disconnected' });
  });
});

describe('before TLS', () => {
  test('a server without STARTTLS receives neither credentials nor the message', async () => {
    const { commands } = await fixture.startScriptedServer(REPLIES_BEFORE_MESSAGE);
    await expect(sendMessage(STARTTLS_PORT)).rejects.toMatchObject({ code: 'tlsUnavailable' });
    await fixture.stopServer();
    expect(commands).toEqual(['EHLO [127.0.0.1]\r\n', 'QUIT\r\n']);
  });

  test('the handshake starts after a STARTTLS reply that is split across packets', async () => {
    const handshakeRecordType = '\x16';
    const steps = [GREETING, STARTTLS_EHLO_REPLY, GREETING].map(createFragmentedStep);
    const { commands } = await fixture.startScriptedServer([...steps, (socket) => socket.end()]);
    await expect(sendMessage(STARTTLS_PORT)).rejects.toMatchObject({ code: 'tlsUnavailable' });
    expect(commands[2][0]).toBe(handshakeRecordType);
  });

  test('a stalled handshake fails with "timeout"', async () => {
    await fixture.startScriptedServer([GREETING, STARTTLS_EHLO_REPLY, GREETING]);
    await expect(sendMessage(STARTTLS_PORT, SHORT_TIMEOUT_MS)).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('a plaintext server on port 465 fails with "tlsUnavailable"', async () => {
    await fixture.startScriptedServer([GREETING]);
    await expect(sendMessage(IMPLICIT_TLS_PORT)).rejects.toMatchObject({ code: 'tlsUnavailable' });
  });

  test.each([
    ['a refused STARTTLS', 'tlsUnavailable', [GREETING, STARTTLS_EHLO_REPLY, '454 no TLS\r\n']],
    ['a refused EHLO', 'tlsUnavailable', [GREETING, '502 not implemented\r\n']],
    [
      'data after the STARTTLS reply',
      'protocol',
      [GREETING, STARTTLS_EHLO_REPLY, GREETING + FINAL_REPLY],
    ],
    ['a 421 greeting', 'temporary', ['421 busy\r\n']],
    ['an IMAP greeting', 'protocol', ['* OK IMAP ready\r\n']],
    ['an oversized reply', 'protocol', ['2'.repeat(20_000)]],
    ['a connection reset', 'disconnected', [GREETING, (socket) => socket.resetAndDestroy()]],
  ])('%s fails with "%s"', async (description, code, steps) => {
    await fixture.startScriptedServer(steps);
    await expect(sendMessage(STARTTLS_PORT)).rejects.toMatchObject({ code });
  });
});
