// The inflection categories that agreement compares. The values appear in fault causes.

import { PERSON_PRONOUNS } from '../../../../src/course/grammar.js';

export const MASCULINE = 'masculine singular';
export const FEMININE = 'feminine singular';
export const MASCULINE_PLURAL = 'masculine plural';
export const FEMININE_PLURAL = 'feminine plural';
export const PREDICATIVE = 'masculine predicative (-s)';

export const SINGULARS = [MASCULINE, FEMININE];
export const PLURALS = [MASCULINE_PLURAL, FEMININE_PLURAL];
export const NOUN_INFLECTIONS = [...SINGULARS, ...PLURALS];
export const ADJECTIVE_INFLECTIONS = [MASCULINE, PREDICATIVE, FEMININE, ...PLURALS];

/** Grammatical persons, named by their pronoun, in the order of a conjugation. */
export const PERSONS = PERSON_PRONOUNS;

/** Keeps the `inflections` of `gender` ('m' or 'f'); any other `gender` keeps them all. */
export function filterByGender(inflections, gender) {
  const allowed = { m: [MASCULINE, MASCULINE_PLURAL], f: [FEMININE, FEMININE_PLURAL] }[gender];
  return allowed ? intersectLists(inflections, allowed) : inflections;
}

export function intersectLists(first, second) {
  return first.filter((value) => second.includes(value));
}

export function hasOverlap(first, second) {
  return first.some((value) => second.includes(value));
}

export function formatAlternatives(values) {
  return [...new Set(values)].join(' or ');
}
