import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Reads a UTF-8 file, without its byte order mark and with LF line endings. */
export function readTextFile(filePath) {
  return readFileSync(filePath, 'utf8')
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');
}

/** Lists the paths of the .txt files in `directory` and its subdirectories, in name order. */
export function listTextFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.toLowerCase().endsWith('.txt'))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Atomically writes `text` unless the file already holds it. Returns whether it wrote. */
export function writeFileIfChanged(filePath, text) {
  if (existsSync(filePath) && readTextFile(filePath) === text) {
    return false;
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
  return true;
}

/** Returns `filePath` relative to the working directory if it lies inside it. */
export function formatPath(filePath) {
  const relativePath = path.relative(process.cwd(), filePath);
  return relativePath.startsWith('..') ? filePath : relativePath;
}
