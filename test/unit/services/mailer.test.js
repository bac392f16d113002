import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import PostalMime from 'postal-mime';
import { Platform } from 'react-native';

import { createLocalMailer } from '../../../dev/standIns/createLocalMailer';
import { createComposerMailer } from '../../../device/composerMailer';
import { createSmtpMailer } from '../../../device/smtpMailer';
import {
  findInvalidAccountFields,
  MAIL_ERROR_CODES,
  MailError,
} from '../../../src/services/mailer';
import { setUpSmtpFixture, TEST_ACCOUNT } from './support/setUpSmtpFixture';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const smtpFixture = setUpSmtpFixture();

function setUpLocalMailer() {
  const mailer = createLocalMailer();
  mailer.setAvailable(true);
  return {
    mailer,
    removeAccount: () => mailer.setAvailable(false),
    injectFailure: () => mailer.setFailure('connection'),
    getSentMessage: () => mailer.sentMessages[0],
  };
}

async function setUpSmtpMailer() {
  const account = { ...TEST_ACCOUNT };
  const { messages } = await smtpFixture.startSmtpServer();
  return {
    mailer: createSmtpMailer(async () => account),
    removeAccount() {
      account.host = '';
    },
    injectFailure: smtpFixture.stopServer,
    async getSentMessage() {
      const { subject, text } = await PostalMime.parse(messages[0].source);
      return { subject, body: text };
    },
  };
}

function setUpComposerMailer(account = TEST_ACCOUNT) {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockReset().mockResolvedValue({ status: 'sent' });
  return {
    mailer: createComposerMailer(async () => account),
    removeAccount: () => isAvailableAsync.mockResolvedValue(false),
    injectFailure: () => composeAsync.mockRejectedValue(new Error('Sending failed')),
    getSentMessage: () => composeAsync.mock.calls[0][0],
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['createLocalMailer', setUpLocalMailer],
  ['createSmtpMailer', setUpSmtpMailer],
  ['createComposerMailer', setUpComposerMailer],
])('Mailer contract: %s', (name, setUpMailer) => {
  test('is available with an account', async () => {
    const { mailer } = await setUpMailer();
    await expect(mailer.isAvailable()).resolves.toBe(true);
  });

  test('is unavailable without an account', async () => {
    const { mailer, removeAccount } = await setUpMailer();
    removeAccount();
    await expect(mailer.isAvailable()).resolves.toBe(false);
  });

  test('compose delivers the subject and the body', async () => {
    const { mailer, getSentMessage } = await setUpMailer();
    await expect(mailer.compose('pèr', 'Hütte 😀')).resolves.toBe('sent');
    expect(await getSentMessage()).toMatchObject({ subject: 'pèr', body: 'Hütte 😀' });
  });

  test('compose rejects with "notConfigured" without an account', async () => {
    const { mailer, removeAccount } = await setUpMailer();
    removeAccount();
    await expect(mailer.compose('S', 'B')).rejects.toMatchObject({ code: 'notConfigured' });
  });

  test('a failure is a MailError with a known code', async () => {
    const { mailer, injectFailure } = await setUpMailer();
    await injectFailure();
    const error = await mailer.compose('S', 'B').catch((reason) => reason);
    expect(error).toBeInstanceOf(MailError);
    expect(MAIL_ERROR_CODES).toContain(error.code);
  });
});

describe('createLocalMailer', () => {
  test('is unavailable by default', async () => {
    await expect(createLocalMailer().isAvailable()).resolves.toBe(false);
  });

  test('does not record a cancelled message', async () => {
    const { mailer } = setUpLocalMailer();
    mailer.setResult('cancelled');
    await expect(mailer.compose('S', 'B')).resolves.toBe('cancelled');
    expect(mailer.sentMessages).toEqual([]);
  });
});

describe('createSmtpMailer', () => {
  test('is unavailable when getAccount rejects', async () => {
    const mailer = createSmtpMailer(() => Promise.reject(new Error('Keychain locked')));
    await expect(mailer.isAvailable()).resolves.toBe(false);
  });
});

describe('createComposerMailer', () => {
  test.each([
    ['android', 'sent', 'unconfirmed'],
    ['ios', 'cancelled', 'cancelled'],
    ['ios', 'saved', 'unconfirmed'],
  ])('on %s the status "%s" resolves "%s"', async (platform, status, expectedResult) => {
    const { mailer } = setUpComposerMailer();
    jest.replaceProperty(Platform, 'OS', platform);
    composeAsync.mockResolvedValue({ status });
    await expect(mailer.compose('S', 'B')).resolves.toBe(expectedResult);
  });

  test.each([
    ['editor@example.test', ['editor@example.test']],
    ['', []],
  ])('editorAddress "%s" sets the recipients to %j', async (editorAddress, expectedRecipients) => {
    const { mailer, getSentMessage } = setUpComposerMailer({ editorAddress });
    await mailer.compose('S', 'B');
    expect(getSentMessage().recipients).toEqual(expectedRecipients);
  });
});

describe('findInvalidAccountFields', () => {
  test('an empty user needs no password', () => {
    expect(findInvalidAccountFields({ ...TEST_ACCOUNT, user: '', password: null })).toEqual([]);
  });

  test.each([
    ['host', undefined],
    ['host', 'smtp://mail.example.test'],
    ['host', 'mail.example.test:587'],
    ['port', 0],
    ['port', 65536],
    ['port', NaN],
    ['password', null],
    ['fromAddress', 'learner'],
    ['fromAddress', 'learner@example.test\n'],
    ['editorAddress', 'editor@example.test>\r\nRCPT TO:<other@example.test'],
  ])('rejects the %s %j', (field, value) => {
    expect(findInvalidAccountFields({ ...TEST_ACCOUNT, [field]: value })).toEqual([field]);
  });
});
