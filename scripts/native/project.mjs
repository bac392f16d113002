import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = path.resolve(fileURLToPath(import.meta.url), '../../..');
export const IOS_WIDGET_DIRECTORY = path.join(PROJECT_ROOT, 'targets/widgets');
export const ANDROID_WIDGET_DIRECTORY = path.join(
  PROJECT_ROOT,
  'modules/senda-widgets/android/src/main',
);

/** Returns the absolute paths of the files under `directory` whose names end in `suffix`. */
export function listFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Creates a temporary directory that is removed when the process exits. */
export function createScratchDirectory() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'senda-')));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an installed Expo tool offline in `directory` and returns its standard output. */
export function runExpoTool(directory, commandArguments) {
  return execFileSync('npx', ['--no-install', ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the parsed output of `expo-modules-autolinking <command>` for `platform`. */
export function queryAutolinking(directory, command, platform) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runExpoTool(directory, commandArguments));
}

/** Returns the concatenated text of the files under `directory` whose names end in `suffix`. */
export function readSources(directory, suffix) {
  return listFiles(directory, suffix)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}
