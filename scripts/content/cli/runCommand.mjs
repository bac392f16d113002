import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_DIRECTORY } from '../files.mjs';
import { DEFAULT_REFERENCE_DIRECTORY } from '../reference/loadReference.mjs';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** An invalid command-line argument. Printed without a stack trace. */
export class ArgumentError extends Error {}

export function createPathOption(defaultPath) {
  return { type: 'string', default: path.resolve(PROJECT_DIRECTORY, defaultPath) };
}

export const CONTENT_OPTION = createPathOption('content');
export const REFERENCE_OPTION = createPathOption(DEFAULT_REFERENCE_DIRECTORY);

/** Returns the absolute path of `value`, which must be an existing `type`: 'directory' or 'file'. */
export function resolveExistingPath(optionName, value, type = 'directory') {
  const stats = statSync(value, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory() !== (type === 'directory')) {
    throw new ArgumentError(`--${optionName} ${value}: no such ${type}`);
  }
  return path.resolve(value);
}

/** Parses `options`, calls `run(values)` and sets the exit code. `run` returns whether it passed. */
export async function runCommand({ usage, options, run }) {
  try {
    const { values } = parseArgs({ options: { ...options, help: { type: 'boolean' } } });
    if (values.help) {
      console.log(`Usage: ${usage}`);
    } else if (!(await run(values))) {
      process.exitCode = FAILURE_EXIT_CODE;
    }
  } catch (error) {
    // Never rethrown: hunspell-asm's uncaughtException handler makes Node print its minified source.
    const isUsageError = error instanceof ArgumentError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? `${error.message}\nUsage: ${usage}` : error);
    process.exitCode = isUsageError ? USAGE_EXIT_CODE : FAILURE_EXIT_CODE;
  }
}
