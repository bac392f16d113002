import { once } from 'node:events';
import net from 'node:net';
import { text as readText } from 'node:stream/consumers';
import tls from 'node:tls';
import { NativeModules } from 'react-native';
import { SMTPServer } from 'smtp-server';

import { createCertificate } from './createCertificate';
import { createNodeSocketModule } from './createNodeSocketModule';

export const IMPLICIT_TLS_PORT = 465;
export const STARTTLS_PORT = 587;

export const TEST_ACCOUNT = {
  host: 'mail.example.test',
  port: STARTTLS_PORT,
  user: 'lëarner',
  password: 'pässword 🔑',
  fromAddress: 'learner@example.test',
  editorAddress: 'editor@example.test',
};

/**
 * Registers the Jest hooks that route the socket library to the loopback server which the current
 * test starts, and that close the server after the test.
 */
export function setUpSmtpFixture() {
  let certificate;
  let activeServer;
  let serverPort;

  async function startServer(server) {
    activeServer = server;
    await once(server.listen(0, '127.0.0.1'), 'listening');
    serverPort = server.address().port;
  }

  /** Resolves only when every connection has closed, so a leaked socket fails the test. */
  async function stopServer() {
    if (activeServer?.listening) await once(activeServer.close(), 'close');
  }

  /** Starts smtp-server with `options` and returns the lists in which it records its input. */
  async function startSmtpServer(options = {}) {
    const logins = [];
    const messages = [];
    const smtpServer = new SMTPServer({
      ...certificate,
      disableReverseLookup: true,
      onAuth({ method, username, password }, session, callback) {
        logins.push({ method, isSecure: session.secure, serverName: session.servername });
        const isValid = username === TEST_ACCOUNT.user && password === TEST_ACCOUNT.password;
        callback(isValid ? null : new Error('Invalid credentials'), { user: username });
      },
      async onData(stream, { envelope }, callback) {
        const sender = envelope.mailFrom.address;
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.push({ sender, recipients, source: await readText(stream) });
        callback();
      },
      ...options,
    });
    // Handshakes that the client aborts are expected.
    smtpServer.on('error', () => {});
    await startServer(smtpServer.server);
    return { logins, messages };
  }

  /**
   * Starts a server that runs `steps[0]` on connection and one more step for each client write. A
   * step is a string to send or a function of the socket. Returns the list of the client's writes.
   */
  async function startScriptedServer(steps, { secure = false } = {}) {
    const commands = [];
    function handleConnection(socket) {
      function runStep() {
        const step = steps[commands.length];
        if (typeof step === 'function') step(socket);
        else if (step) socket.write(step);
      }
      socket.setNoDelay(true);
      socket.on('error', () => {});
      socket.on('data', (chunk) => {
        commands.push(chunk.toString());
        runStep();
      });
      runStep();
    }
    await startServer(
      secure ? tls.createServer(certificate, handleConnection) : net.createServer(handleConnection),
    );
    return { commands };
  }

  beforeAll(async () => {
    certificate = await createCertificate(TEST_ACCOUNT.host);
    NativeModules.TcpSockets = createNodeSocketModule({
      getServerPort: () => serverPort,
      trustedCertificate: certificate.cert,
    });
  });
  afterEach(async () => {
    await NativeModules.TcpSockets.waitUntilSocketsClose();
    await stopServer();
  });

  return { startSmtpServer, startScriptedServer, stopServer };
}
