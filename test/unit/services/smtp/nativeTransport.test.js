import { nativeTransport } from '../../../../device/smtp/nativeTransport';

test('creating the SMTP mailer does not load the socket library', () => {
  const loadLibrary = jest.fn();
  jest.doMock('react-native-tcp-socket', loadLibrary);
  jest.isolateModules(() => {
    require('../../../../device/smtpMailer').createSmtpMailer(async () => ({}));
  });
  expect(loadLibrary).not.toHaveBeenCalled();
});

test.each([
  ['Certificate verification failed: No subjectAltNames on the certificate match', 'certificate'],
  ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)', 'certificate'],
  ['(kCFStreamErrorDomainSSL-Fehler -9843.)', 'certificate'],
  ['TLS handshake failed: Unable to parse TLS packet header', 'tlsUnavailable'],
  ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9836.)', 'tlsUnavailable'],
  ['Connection refused', null],
  ['Unable to resolve host "mail-9807.example.test"', null],
])('the native error "%s" has the TLS error code %s', (message, expectedCode) => {
  expect(nativeTransport.getTlsErrorCode(new Error(message))).toBe(expectedCode);
});
