import {
  FEMININE,
  FEMININE_PLURAL,
  MASCULINE,
  MASCULINE_PLURAL,
  PREDICATIVE,
} from './inflections.mjs';

// A compound of verb and noun is masculine whatever its ending.
export const COMPOUND_PATTERN =
  /^(cava|meina|porta|taglia|tila|lava|stauscha?|para|guarda).{3,}as?$/;
const ENDING_READINGS = [
  [/..(a|iun|dad|tad)$/, 'noun', [FEMININE]],
  [/..(as|iuns|dads|tads)$/, 'noun', [FEMININE_PLURAL]],
  [/..(ment|er|el|em|adi|et|ist|tg|gl)$/, 'noun', [MASCULINE]],
  [/..(ment|er|el|em|adi|et|ist|tg|gl)s$/, 'noun', [MASCULINE_PLURAL]],
  [/...[ai]u$/, 'participle', [MASCULINE]],
  [/...[ai]us$/, 'participle', [PREDICATIVE]],
  [/...[ai]da$/, 'participle', [FEMININE]],
  [/....ai$/, 'participle', [MASCULINE_PLURAL]],
  [/...[ai]das$/, 'participle', [FEMININE_PLURAL]],
  [/...(al|ic|iv|eivel)$/, 'adjective', [MASCULINE]],
  [/...(al|ic|iv|eivel)s$/, 'adjective', [PREDICATIVE, MASCULINE_PLURAL]],
  [/...(al|ic|iv|eivl)a$/, 'adjective', [FEMININE]],
  [/...(al|ic|iv|eivl)as$/, 'adjective', [FEMININE_PLURAL]],
  [/..el$/, 'verb', ['jeu']],
  [/..as$/, 'verb', ['ti']],
  [/..a$/, 'verb', ['el']],
  [/..([^m]ein|[ae]van)$/, 'verb', ['nus']],
  [/..(eis|[ae]vas)$/, 'verb', ['vus']],
  [/..an$/, 'verb', ['els']],
];

/** Returns the readings that the ending of an unlisted `form` implies. */
export function guessReadings(form) {
  if (COMPOUND_PATTERN.test(form)) {
    return [];
  }
  return ENDING_READINGS.filter(([pattern]) => pattern.test(form)).map(([, category, values]) => ({
    category,
    lemma: form,
    values,
  }));
}
