// Starts the dev entry. Expo's headless mode skips the download of React Native DevTools but also
// hides the QR code, so it is used only when there is no terminal.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

const expoProcess = spawn(
  process.execPath,
  [expoCliPath, 'start', 'dev', ...process.argv.slice(2)],
  {
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
    stdio: 'inherit',
  },
);

process.on('SIGTERM', () => expoProcess.kill());
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
