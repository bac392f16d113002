import net from 'node:net';
import tls from 'node:tls';
import { DeviceEventEmitter } from 'react-native';

function emitEvent(eventName, id, fields) {
  DeviceEventEmitter.emit(eventName, { id, ...fields });
}

/** Returns the message that the patched Android source reports for `error`. */
function formatErrorMessage(socket, error) {
  if (socket.authorizationError) return `Certificate verification failed: ${error.message}`;
  if (socket.encrypted && !socket.authorized) return `TLS handshake failed: ${error.message}`;
  return error.message;
}

/**
 * Implements the native module of the patched react-native-tcp-socket on node:net and node:tls, so
 * that tests run the library's real JavaScript. Every connection goes to the loopback port that
 * `getServerPort` returns, whatever host and port were requested.
 */
export function createNodeSocketModule({ getServerPort, trustedCertificate }) {
  const clientsById = new Map();
  const implicitTlsIds = new Set();
  const closePromises = [];

  function attachSocket(id, socket) {
    const client = clientsById.get(id);
    client.socket = socket;
    socket.on('data', (chunk) => {
      if (client.manualRead) socket.pause();
      emitEvent('data', id, { data: chunk.toString('base64') });
    });
    socket.on('error', (error) => {
      emitEvent('error', id, { error: formatErrorMessage(socket, error) });
    });
    socket.on('end', () => emitEvent('end', id));
    socket.on('close', () => emitEvent('close', id));
    closePromises.push(new Promise((resolve) => socket.on('close', resolve)));
  }

  function startHandshake(id) {
    const client = clientsById.get(id);
    client.manualRead = false;
    const options = { socket: client.socket, servername: client.host, ca: trustedCertificate };
    const tlsSocket = tls.connect(options, () => emitEvent('connect', id, { connection: {} }));
    attachSocket(id, tlsSocket);
  }

  return {
    connect(id, host, port, { manualRead }) {
      clientsById.set(id, { host, manualRead });
      const socket = net.connect(getServerPort(), '127.0.0.1', () => {
        if (implicitTlsIds.has(id)) startHandshake(id);
        else emitEvent('connect', id, { connection: {} });
      });
      attachSocket(id, socket);
      if (manualRead) socket.pause();
    },
    startTLS(id) {
      const client = clientsById.get(id);
      if (!client) implicitTlsIds.add(id);
      // As on both platforms, a pending read stalls the handshake.
      else if (client.socket.isPaused()) startHandshake(id);
    },
    readOnce: (id) => clientsById.get(id).socket.resume(),
    write(id, base64, msgId) {
      clientsById.get(id).socket.write(base64, 'base64', () => emitEvent('written', id, { msgId }));
    },
    end: (id) => clientsById.get(id).socket.destroySoon(),
    destroy: (id) => clientsById.get(id).socket.destroy(),
    addListener() {},
    removeListeners() {},
    /** For test teardown; not part of the native module. */
    waitUntilSocketsClose: () => Promise.all(closePromises),
  };
}
