import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { encodeTexts } from '../../scripts/content/bundle/encodeTexts.mjs';
import { decodeText } from '../../src/course/packing.js';

// A small alphabet makes pairs recur, overlapping ones included.
const arbitraryText = fc.string({ unit: fc.constantFrom('a', 'è', '"', 'ʃ', '🏔'), size: 'medium' });

test('decoding restores every encoded text', () => {
  fc.assert(
    fc.property(fc.array(arbitraryText), (texts) => {
      const { fragments, encodedByText } = encodeTexts(texts);
      const decodedTexts = texts.map((text) => decodeText(encodedByText.get(text), fragments));
      assert.deepEqual(decodedTexts, texts);
    }),
    { seed: 1 },
  );
});

test('a frequent text is encoded as one character', () => {
  const { encodedByText } = encodeTexts(Array(10).fill('meanings'));
  assert.equal(encodedByText.get('meanings').length, 1);
});
