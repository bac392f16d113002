// On Android the patch in patches/ adds the message prefixes. On iOS the localized message holds the
// error domain and a Secure Transport status: errSSLXCertChainInvalid, errSSLBadCert,
// errSSLUnknownRootCert, errSSLNoRootCert, errSSLCertExpired, errSSLCertNotYetValid or
// errSSLHostNameMismatch.
const TLS_ERROR_PATTERNS = [
  { pattern: /^Certificate verification failed/, code: 'certificate' },
  { pattern: /^TLS handshake failed/, code: 'tlsUnavailable' },
  { pattern: /kCFStreamErrorDomainSSL.*98(07|08|12|13|14|15|43)/, code: 'certificate' },
  { pattern: /kCFStreamErrorDomainSSL/, code: 'tlsUnavailable' },
];

// The native timeout only frees the native thread. It expires after the caller's `timeoutMs`, so
// that a stall is always reported as `timeout`.
const NATIVE_TIMEOUT_MARGIN_MS = 2000;

function getNativeOptions({ host, port, timeoutMs }) {
  return { host, port, connectTimeout: timeoutMs + NATIVE_TIMEOUT_MARGIN_MS };
}

// Deferred so that the library, its Buffer polyfill and its native module do not slow app start.
function loadSocketLibrary() {
  return require('react-native-tcp-socket');
}

/**
 * Sockets from the patched react-native-tcp-socket; see docs/mail.md. Never pass its `ca` option:
 * on iOS it turns certificate verification off.
 *
 * @type {import('./SmtpConnection').Transport}
 */
export const nativeTransport = {
  connectTls(options) {
    return loadSocketLibrary().connectTLS(getNativeOptions(options));
  },

  connectPlain(options) {
    return loadSocketLibrary().connect({ ...getNativeOptions(options), manualRead: true });
  },

  requestRead(plainSocket) {
    plainSocket.readOnce();
  },

  startTls(plainSocket) {
    const { TLSSocket } = loadSocketLibrary();
    return new TLSSocket(plainSocket);
  },

  getTlsErrorCode({ message }) {
    return TLS_ERROR_PATTERNS.find(({ pattern }) => pattern.test(message))?.code ?? null;
  },
};
