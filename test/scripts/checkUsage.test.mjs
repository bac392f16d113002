import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTinyCourse } from './support/tinyCourse.mjs';

function createCourseWithFrequencies(testContext, newsCounts) {
  const course = createTinyCourse(testContext);
  const rows = Object.entries({ cheu: 9, ei: 9, la: 9, casa: 9, ...newsCounts }).map(
    ([form, count]) => `${form}\t${count}\tyes\n`,
  );
  course.writeFile(
    '../hunspell/open/frequency.tsv',
    `form\tnews_count\tin_hunspell\n${rows.join('')}`,
  );
  return course;
}

async function listFindings(course, options) {
  const { usageFindings } = await course.checkContent({ scopes: ['home'], ...options });
  return usageFindings.map((finding) => finding.cause);
}

test('a form that no source attests is listed', async (t) => {
  const course = createCourseWithFrequencies(t, {});
  assert.deepEqual(await listFindings(course), ['"casas" (news 0, corpus 0) is unattested']);
});

test('a usage finding is not a fault', async (t) => {
  assert.deepEqual(await createCourseWithFrequencies(t, {}).listFaultRules(), []);
});

test('a far commoner variant is listed with the schoolbook counts', async (t) => {
  const course = createCourseWithFrequencies(t, { casas: 9, tgasa: 90 });
  course.writeFile('../hunspell/consult/frequency-schoolbooks.tsv', 'form\tcount\ntgasa\t2\n');
  assert.deepEqual(await listFindings(course), [
    '"casa" (news 9, corpus 0, schoolbooks 0) may be a rare variant of ' +
      '"tgasa" (news 90, corpus 0, schoolbooks 2)',
  ]);
});

test('a long sentence that is a corpus line is listed', async (t) => {
  const options = { scopes: ['basics'], extraCorpusLines: ['Anna e Gion ein buca cheu.'] };
  const findings = await listFindings(createCourseWithFrequencies(t, {}), options);
  assert.ok(findings.includes('the sentence is also a line of the corpus'));
});

test('only --usage prints the findings', (t) => {
  const course = createCourseWithFrequencies(t, {});
  assert.doesNotMatch(course.runCheck('--chapter', 'home').stdout, /usage-unattested/);
  assert.match(course.runCheck('--chapter', 'home', '--usage').stdout, /usage-unattested/);
});

test('text under --corpus attests a form', (t) => {
  const course = createCourseWithFrequencies(t, {});
  course.writeFile('../school/reader.txt', 'Casas e casas.\n');
  const { stdout } = course.runCheck('--chapter', 'home', '--corpus', course.getPath('../school'));
  assert.match(stdout, /Usage findings: 0/);
});
