import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_DIRECTORY } from '../files.mjs';
import { loadReference } from '../reference/loadReference.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** An invalid command-line argument. Printed without a stack trace. */
export class ArgumentError extends Error {}

export function createPathOption(defaultPath) {
  return { type: 'string', default: path.resolve(PROJECT_DIRECTORY, defaultPath) };
}

export const CONTENT_OPTION = createPathOption('content');
export const REFERENCE_OPTION = createPathOption('../shared/reference');

/** Returns the absolute path of `value`, which must be an existing `type`: 'directory' or 'file'. */
export function resolveExistingPath(optionName, value, type = 'directory') {
  const stats = statSync(value, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory() !== (type === 'directory')) {
    throw new ArgumentError(`--${optionName} ${value}: no such ${type}`);
  }
  return path.resolve(value);
}

/** Loads the reference in `directory`, which must hold at least the Sursilvan Hunspell files. */
export function openReference(directory) {
  const reference = loadReference(path.resolve(directory));
  if (!reference.getHunspellFiles(COURSE_IDIOM)) {
    throw new ArgumentError(
      `--reference ${directory}: rm-sursilv.aff and rm-sursilv.dic not found. ` +
        'docs/content.md says where to download them.',
    );
  }
  return reference;
}

/** Calls `run(values, positionals)`, which returns whether it passed, and sets the exit code. */
export async function runCommand({ usage, options, allowPositionals = false, run }) {
  try {
    const { values, positionals } = parseArgs({
      options: { ...options, help: { type: 'boolean' } },
      allowPositionals,
    });
    if (values.help) {
      console.log(`Usage: ${usage}`);
    } else if (!(await run(values, positionals))) {
      process.exitCode = FAILURE_EXIT_CODE;
    }
  } catch (error) {
    // Never rethrown: hunspell-asm's uncaughtException handler makes Node print its minified source.
    const isUsageError = error instanceof ArgumentError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? `${error.message}\nUsage: ${usage}` : error);
    process.exitCode = isUsageError ? USAGE_EXIT_CODE : FAILURE_EXIT_CODE;
  }
}
