import { MailError } from '../../src/services/mailer';
import { parseReply } from './parseReply';

/**
 * Creates sockets with the events and methods of Node's net.Socket. A TLS socket emits
 * `secureConnect` only after the certificate chain and the host name are verified.
 *
 * @typedef {{ host: string, port: number, timeoutMs: number }} ConnectionOptions
 * @typedef {object} Transport
 * @property {(options: ConnectionOptions) => object} connectTls
 * @property {(options: ConnectionOptions) => object} connectPlain The socket reads on request only.
 * @property {(plainSocket: object) => void} requestRead Requests one `data` event.
 * @property {(plainSocket: object) => object} startTls Requires that no read is pending.
 * @property {(error: Error) => 'certificate' | 'tlsUnavailable' | null} getTlsErrorCode
 */

const SOCKET_ERROR_CODE_BY_STATE = {
  connecting: 'connection',
  upgrading: 'tlsUnavailable',
  plain: 'disconnected',
  secure: 'disconnected',
};

/** One SMTP connection, with one operation in progress at a time and a timeout for each. */
export class SmtpConnection {
  /**
   * @param {Transport} transport
   * @param {ConnectionOptions} options
   */
  constructor(transport, options) {
    this.transport = transport;
    this.options = options;
    this.socket = null;
    this.state = 'connecting';
    this.input = '';
    this.failure = null;
    this.notifyWaiter = () => {};
  }

  async connectTls() {
    this.attachSocket(this.transport.connectTls(this.options));
    await this.enterStateOnEvent('secure', 'secureConnect');
  }

  async connectPlain() {
    this.attachSocket(this.transport.connectPlain(this.options));
    await this.enterStateOnEvent('plain', 'connect');
  }

  async startTls() {
    // RFC 3207: plaintext that precedes the handshake must not be read as a reply after it.
    if (this.input) this.recordFailure('protocol', 'Unexpected data after the STARTTLS reply');
    if (this.failure) throw this.failure;
    this.state = 'upgrading';
    this.socket.removeAllListeners('data');
    this.attachSocket(this.transport.startTls(this.socket));
    await this.enterStateOnEvent('secure', 'secureConnect');
  }

  /** Resolves the next reply. A complete reply is returned even if the socket has since closed. */
  async readReply() {
    await this.waitUntil(() => parseReply(this.input) !== null);
    const { reply, remainder } = parseReply(this.input);
    this.input = remainder;
    return reply;
  }

  /** Writes `command` and a line break, and resolves the reply. */
  async sendCommand(command) {
    if (this.failure) throw this.failure;
    this.socket.write(`${command}\r\n`);
    return this.readReply();
  }

  /** Closes the socket without waiting for the reply to QUIT, which cannot change the outcome. */
  close() {
    if (this.failure) this.socket.destroy();
    else this.socket?.end('QUIT\r\n');
  }

  /** @private */
  attachSocket(socket) {
    this.socket = socket;
    socket.setEncoding('utf8');
    socket.on('data', (chunk) => {
      this.input += chunk;
      this.notifyWaiter();
    });
    socket.on('error', (error) => {
      const code = this.transport.getTlsErrorCode(error) ?? SOCKET_ERROR_CODE_BY_STATE[this.state];
      this.recordFailure(code, error.message);
    });
    const handleClose = () => this.recordFailure(SOCKET_ERROR_CODE_BY_STATE[this.state]);
    socket.on('end', handleClose);
    socket.on('close', handleClose);
  }

  /** @private */
  async enterStateOnEvent(state, eventName) {
    this.socket.once(eventName, () => {
      this.state = state;
      this.notifyWaiter();
    });
    await this.waitUntil(() => this.state === state);
  }

  /** @private Keeps the first failure only, because later ones are its consequences. */
  recordFailure(code, detail) {
    this.failure ??= new MailError(code, detail);
    this.notifyWaiter();
  }

  /** @private Evaluates `isDone` after each socket event. Rejects on a failure or timeout. */
  async waitUntil(isDone) {
    const timer = setTimeout(() => this.recordFailure('timeout'), this.options.timeoutMs);
    try {
      while (!isDone()) {
        if (this.failure) throw this.failure;
        await new Promise((resolve) => {
          this.notifyWaiter = resolve;
          if (this.state === 'plain') this.transport.requestRead(this.socket);
        });
      }
    } finally {
      clearTimeout(timer);
    }
  }
}
