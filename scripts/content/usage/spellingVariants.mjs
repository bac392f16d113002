// Letter sequences that alternate between accepted spellings of one Sursilvan word.
const ALTERNATIONS = [
  ['di', 'gi'],
  ['o', 'u'],
  ['a', 'e'],
  ['e', 'i'],
  ['i', 'u'],
  ['e', 'è'],
  ['e', 'é'],
  ['c', 'tg'],
  ['s', 'sch'],
  ['s', 'z'],
  ...[...'bcflmnprstz'].map((consonant) => [consonant, consonant.repeat(2)]),
];
// A change in the last letters is an inflection, not a variant.
const ENDING_LENGTH = 2;

function listReplacements(form, search, replacement) {
  if (!form.includes(search)) {
    return [];
  }
  return [...form.matchAll(new RegExp(search, 'g'))]
    .filter(({ index }) => index === 0 || index < form.length - ENDING_LENGTH)
    .map(({ index }) => form.slice(0, index) + replacement + form.slice(index + search.length));
}

/** Lists the spellings that differ from `form` by one alternation. Most are not words. */
export function listSpellingVariants(form) {
  return ALTERNATIONS.flatMap(([first, second]) => [
    ...listReplacements(form, first, second),
    ...listReplacements(form, second, first),
  ]);
}
