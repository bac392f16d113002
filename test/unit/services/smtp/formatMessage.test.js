import * as fc from 'fast-check';

import { formatMessage } from '../../../../device/smtp/formatMessage';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const MESSAGE = {
  fromAddress: 'learner@example.test',
  toAddress: 'editor@example.test',
  subject: 'Subject',
  body: 'Body',
  date: new Date('2027-03-28T01:30:00Z'),
};

test('every line is printable ASCII of at most 76 characters that does not start with a dot', () => {
  const property = fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
    for (const line of formatMessage({ ...MESSAGE, subject: text, body: text }).split('\r\n')) {
      expect(line).toMatch(/^(?!\.)[ -~]{0,76}$/);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no encoded word splits a code point', () => {
  const subject = `a${'😀'.repeat(30)}`;
  const matches = formatMessage({ ...MESSAGE, subject }).matchAll(/=\?UTF-8\?B\?(.*?)\?=/g);
  const decodedWords = [...matches].map((match) => Buffer.from(match[1], 'base64').toString());
  expect(decodedWords.join('')).toBe(subject);
});

test('line breaks in the body become CRLF', () => {
  const [, encodedBody] = formatMessage({ ...MESSAGE, body: 'a\nb\rc\r\nd' }).split('\r\n\r\n');
  expect(atob(encodedBody)).toBe('a\r\nb\r\nc\r\nd');
});

test('the Date header has a numeric time zone', () => {
  expect(formatMessage(MESSAGE)).toContain('Date: Sun, 28 Mar 2027 01:30:00 +0000\r\n');
});
