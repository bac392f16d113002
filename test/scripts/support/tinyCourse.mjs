import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkCourse } from '../../../scripts/content/checks/checkCourse.mjs';
import { PROJECT_DIRECTORY } from '../../../scripts/content/files.mjs';
import { loadContent } from '../../../scripts/content/load/loadContent.mjs';
import { loadReference } from '../../../scripts/content/reference/loadReference.mjs';

const FIXTURE_URL = new URL('../fixtures/tiny-course', import.meta.url);

export const BASICS_LESSON = 'chapters/01-basics/1-being.yaml';
export const FOOD_LESSON = 'chapters/02-food/1-drinks.yaml';
export const HOME_LESSON = 'chapters/03-home/1-house.yaml';
export const DIALOGUE = 'dialogues/01-search.yaml';

/** Selects every scope by name, which skips the counts of the real course. */
export const ALL_SCOPES = ['basics', 'food', 'home', 'language'].flatMap((id) => ['--chapter', id]);

export const TINY_COUNTS = {
  dialoguesByChapter: [1, 0, 0],
  lessonsPerChapter: 1,
  wordsPerLesson: [1, 2, 4],
  words: 7,
  minIdiomRows: 1,
  minRoots: 1,
  minEvents: 1,
};

function runScript(name, args) {
  const scriptPath = path.join(PROJECT_DIRECTORY, 'scripts', 'content', name);
  return spawnSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8' });
}

/**
 * Copies the tiny course and its Hunspell files to a directory that is removed when the test of
 * `testContext` ends. File names are relative to the content directory.
 */
export function createTinyCourse(testContext) {
  const directory = mkdtempSync(path.join(tmpdir(), 'senda-content-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  cpSync(FIXTURE_URL, directory, { recursive: true });
  const contentDirectory = path.join(directory, 'content');
  const referenceDirectory = path.join(directory, 'hunspell');
  const directoryArgs = ['--content', contentDirectory, '--reference', referenceDirectory];

  const course = {
    getPath: (name) => path.join(contentDirectory, name),
    readFile: (name) => readFileSync(course.getPath(name), 'utf8'),
    writeFile(name, data) {
      mkdirSync(path.dirname(course.getPath(name)), { recursive: true });
      writeFileSync(course.getPath(name), data);
    },
    replaceText(name, search, replacement) {
      const text = course.readFile(name).replace(search, replacement);
      assert.notEqual(text, course.readFile(name), `${name} does not contain ${search}`);
      course.writeFile(name, text);
    },
    /** Returns `FILE:LINE` of the first occurrence of `search`. */
    findLocation(name, search) {
      return `${course.getPath(name)}:${course.readFile(name).split(search)[0].split('\n').length}`;
    },
    loadContent: () => loadContent(contentDirectory),
    checkContent(options) {
      const reference = loadReference(referenceDirectory);
      const content = course.loadContent();
      return checkCourse({ content, reference, expectedCounts: TINY_COUNTS, ...options });
    },
    async listFaultRules(options) {
      const { faults } = await course.checkContent(options);
      return [...new Set(faults.map((fault) => fault.rule))].sort();
    },
    runCheck: (...args) => runScript('check.mjs', [...directoryArgs, ...args]),
    runFigures: () => runScript('figures.mjs', directoryArgs),
    runBuild: () =>
      runScript('build.mjs', [
        '--content',
        contentDirectory,
        '--output',
        course.getPath('../output'),
      ]),
  };
  return course;
}
