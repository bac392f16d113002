// The regular inflection of Sursilvan nouns, adjectives and determiners.

const PARTICIPLE_ENDING_PATTERN = /[ai]u$/;

/** Returns `text` with the plural or predicative -s. A word in -s is unchanged. */
export function addPluralEnding(text) {
  return text.endsWith('s') ? text : `${text}s`;
}

function listRegularFeminines(masculine) {
  const stems = [
    masculine,
    masculine.replace(/([^aeiou])$/, '$1$1'), // net, netta
    masculine.replace(/([^aeiou])\1?e([lnr])$/, '$1$2'), // pauper, paupra
    masculine.replace(/(gl?)$/, '$1i'), // vegl, veglia
    masculine.replace(/([ai])u$/, '$1d'), // maridau, maridada
    masculine.replace(/([cg])he([lr])$/, '$1$2'), // magher, magra
  ];
  return [...new Set(stems)].map((stem) => `${stem}a`);
}

function listRegularMasculinePlurals(masculine) {
  const plurals = [addPluralEnding(masculine)];
  if (PARTICIPLE_ENDING_PATTERN.test(masculine)) {
    plurals.unshift(masculine.replace(/i?u$/, 'i'));
  }
  return plurals;
}

/** Returns, for each inflection slot of `headword`, the spellings that count as regular. */
export function getRegularDeclension(headword) {
  const feminines = listRegularFeminines(headword);
  return {
    plural: [addPluralEnding(headword)],
    predicative: [addPluralEnding(headword)],
    masculinePlural: listRegularMasculinePlurals(headword),
    feminine: feminines,
    // A headword in -a (la) is its own feminine.
    femininePlural: (headword.endsWith('a') ? [headword] : feminines).map(addPluralEnding),
    collective: feminines,
    adverb: [...feminines, headword].map((base) => `${base}mein`),
  };
}
