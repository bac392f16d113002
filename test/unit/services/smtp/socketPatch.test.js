import { readFileSync } from 'node:fs';
import path from 'node:path';

const LIBRARY_DIRECTORY = path.dirname(require.resolve('react-native-tcp-socket/package.json'));
const JAVA_DIRECTORY = 'android/src/main/java/com/asterinet/react/tcpsocket';
const ANDROID_CLIENT = `${JAVA_DIRECTORY}/TcpSocketClient.java`;
const ANDROID_MODULE = `${JAVA_DIRECTORY}/TcpSocketModule.java`;
const IOS_CLIENT = 'ios/TcpSocketClient.m';
const IOS_MODULE = 'ios/TcpSockets.m';

describe('the installed react-native-tcp-socket', () => {
  test.each([
    [
      'verifies the host name on Android',
      ANDROID_CLIENT,
      'setEndpointIdentificationAlgorithm("HTTPS")',
    ],
    ['sends SNI on Android', ANDROID_CLIENT, 'ssf.createSocket(socket, peerHost,'],
    ['labels certificate errors on Android', ANDROID_CLIENT, '"Certificate verification failed: "'],
    ['reports read errors on Android', ANDROID_CLIENT, 'closed = false;'],
    ['supports manualRead on Android', ANDROID_CLIENT, 'else if (!manualRead)'],
    ['exports readOnce on Android', ANDROID_MODULE, 'public void readOnce('],
    ['reports a TLS upgrade on Android', ANDROID_MODULE, 'onConnect(cId, socketClient)'],
    [
      'verifies the host name on iOS',
      IOS_CLIENT,
      'setObject:_host forKey:(NSString *)kCFStreamSSLPeerName',
    ],
    ['supports manualRead on iOS', IOS_CLIENT, 'if (!_paused && !isManualRead)'],
    ['exports readOnce on iOS', IOS_MODULE, 'RCT_EXPORT_METHOD(readOnce'],
    ['reports a TLS upgrade on iOS', IOS_CLIENT, '_tls = true;\n    _connecting = true;'],
  ])('%s', (description, sourcePath, expectedCode) => {
    expect(readFileSync(path.join(LIBRARY_DIRECTORY, sourcePath), 'utf8')).toContain(expectedCode);
  });
});
