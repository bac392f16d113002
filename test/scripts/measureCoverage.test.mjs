import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  listCorpusTokens,
  listFrequencyTokens,
  measureCoverage,
} from '../../scripts/content/figures/measureCoverage.mjs';
import { createLexicon } from '../../scripts/content/lexicon.mjs';
import { createTinyCourse, HOME_LESSON } from './support/tinyCourse.mjs';

const SPELLINGS = new Set(['aua', 'ei', 'oz', 'Trun']);

test('coverage excludes names and elided particles', (t) => {
  const lexicon = createLexicon(createTinyCourse(t).loadContent());
  const tokens = listCorpusTokens(["Oz ei l'aua cheu, Luzi."], SPELLINGS);
  assert.deepEqual(measureCoverage(tokens, lexicon), { coveredCount: 3, tokenCount: 4 });
});

test('a one-word phrase adds no coverage', (t) => {
  const course = createTinyCourse(t);
  course.replaceText(HOME_LESSON, 'plural: casas', 'phrases: [{ rm: oz }]');
  const lexicon = createLexicon(course.loadContent());
  assert.equal(measureCoverage([{ token: 'oz', count: 1 }], lexicon).coveredCount, 0);
});

test('coverage of a frequency list is weighted by count', (t) => {
  const lexicon = createLexicon(createTinyCourse(t).loadContent());
  const rows = [
    { form: "l'aua", count: 5 },
    { form: 'oz', count: 2 },
    { form: 'trun', count: 9 },
  ];
  const tokens = listFrequencyTokens(rows, SPELLINGS);
  assert.deepEqual(measureCoverage(tokens, lexicon), { coveredCount: 5, tokenCount: 7 });
});
