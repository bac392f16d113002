import {
  isPersonalPronoun,
  startsWithConsonant,
  startsWithVowel,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

// Each row is [form before a consonant, ...forms before a vowel].
const LINKING_FORMS = [
  ['e', 'ed'],
  ['a', 'ad'],
  ['da', 'dad', "d'"],
  ['che', "ch'"],
  ['sche', "sch'"],
];

/** Native writers often leave "che" and "sche" whole before a content word. */
function isElisionOptional({ form, next }) {
  return (
    form.endsWith('che') &&
    !isPersonalPronoun(next) &&
    !['definite', 'indefinite'].includes(next.determiner?.kind) &&
    !['ei', 'ein'].includes(next.form)
  );
}

export function checkLinking(token) {
  const { form, next } = token;
  const row = LINKING_FORMS.find((forms) => forms.includes(form));
  if (!row) {
    return null;
  }
  const [consonantForm, ...vowelForms] = row;
  if (
    form === consonantForm &&
    startsWithVowel(next) &&
    next.nameKind !== 'unlisted' &&
    !isElisionOptional(token)
  ) {
    return createFault(
      'linking',
      [token, next],
      `expected "${vowelForms.join('" or "')}" before a vowel`,
    );
  }
  if (form !== consonantForm && startsWithConsonant(next)) {
    return createFault('linking', [token, next], `expected "${consonantForm}" before a consonant`);
  }
  return null;
}

export function checkElision(token) {
  return token.text.endsWith("'") && token.isKnown && startsWithConsonant(token.next)
    ? createFault('linking', [token, token.next], 'expected no elision before a consonant')
    : null;
}
