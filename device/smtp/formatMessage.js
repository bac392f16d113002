import { encodeBase64 } from './encodeBase64';

// 39 bytes encode to 52 characters, which keeps the first Subject line within RFC 2047's 76.
const MAX_ENCODED_WORD_BYTES = 39;
const BODY_LINE_PATTERN = /.{1,76}/g;

/** Splits `text` between code points into chunks of at most `maxBytes` UTF-8 bytes. */
function splitByByteLength(text, maxBytes) {
  const encoder = new TextEncoder();
  const chunks = [];
  let chunk = '';
  for (const character of text) {
    if (encoder.encode(chunk + character).length > maxBytes) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += character;
  }
  return chunk ? [...chunks, chunk] : chunks;
}

function encodeSubject(subject) {
  return splitByByteLength(subject.replace(/[\r\n]+/g, ' '), MAX_ENCODED_WORD_BYTES)
    .map((chunk) => `=?UTF-8?B?${encodeBase64(chunk)}?=`)
    .join('\r\n ');
}

function encodeBodyLines(body) {
  return encodeBase64(body.replace(/\r\n|\r|\n/g, '\r\n')).match(BODY_LINE_PATTERN) ?? [];
}

function createMessageId(fromAddress, date) {
  const domain = fromAddress.split('@')[1];
  return `<${date.getTime()}.${Math.random().toString(36).slice(2)}@${domain}>`;
}

/**
 * Returns an RFC 5322 message without a final line break. `subject` and `body` are Base64-encoded,
 * so they cannot add a header, and no line starts with a dot, so DATA needs no dot-stuffing. The
 * addresses must have passed findInvalidAccountFields.
 */
export function formatMessage({ fromAddress, toAddress, subject, body, date }) {
  return [
    `Date: ${date.toUTCString().replace('GMT', '+0000')}`,
    `Message-ID: ${createMessageId(fromAddress, date)}`,
    `From: <${fromAddress}>`,
    `To: <${toAddress}>`,
    `Subject: ${encodeSubject(subject)}`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=UTF-8',
    'Content-Transfer-Encoding: base64',
    '',
    ...encodeBodyLines(body),
  ].join('\r\n');
}
