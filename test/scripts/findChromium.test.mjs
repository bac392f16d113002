import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { findChromium } from '../../scripts/findChromium.mjs';
import { createScratchDirectory } from '../../scripts/native/project.mjs';

function createExecutable(name) {
  const executablePath = path.join(createScratchDirectory(), name);
  writeFileSync(executablePath, '', { mode: 0o755 });
  return executablePath;
}

test('every directory on PATH is searched', () => {
  const expected = createExecutable('chromium');
  const PATH = [createScratchDirectory(), path.dirname(expected)].join(path.delimiter);
  assert.equal(findChromium({ PATH }), expected);
});

test('CHROMIUM_PATH takes precedence over PATH', () => {
  const expected = createExecutable('browser');
  const PATH = path.dirname(createExecutable('chromium'));
  assert.equal(findChromium({ PATH, CHROMIUM_PATH: expected }), expected);
});

test('a CHROMIUM_PATH that does not exist is an error', () => {
  const CHROMIUM_PATH = path.join(createScratchDirectory(), 'missing');
  assert.throws(() => findChromium({ CHROMIUM_PATH }), /does not exist/);
});

test('without a browser, the error names CHROMIUM_PATH', () => {
  assert.throws(() => findChromium({ PATH: createScratchDirectory() }), /set CHROMIUM_PATH/);
});
