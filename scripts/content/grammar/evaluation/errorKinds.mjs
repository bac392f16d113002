// The errors that the evaluation plants. A mutation is a surface pattern and its replacement. It
// imports nothing from the rules or the lexicon, so a site is chosen whether or not they know it.

/** Matches `source` as whole words in lower-cased text. */
function defineMutation(source, replacement) {
  const pattern = new RegExp(`(?<![\\p{L}-])(?:${source})(?:(?<=')|(?![\\p{L}'-]))`, 'gu');
  return { pattern, replacement };
}

/** Replaces a word according to `pairs` ("old>new ...") where `lookahead` follows it. */
function defineSwap(pairs, lookahead, lookbehind = '') {
  const replacements = new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split('>')),
  );
  const words = [...replacements.keys()].join('|');
  return defineMutation(`${lookbehind}(${words})(?=${lookahead})`, ([, word]) =>
    replacements.get(word).replace('_', ' '),
  );
}

function requireBefore(source) {
  return `(?<=(?<!\\p{L})(?:${source}) )`;
}

const END = "(?![\\p{L}'-])";
const WORD = '\\p{L}+';
const NON_ADJECTIVE_WORD = `(?!(?:grond|bien|bun|niev|nov|bi|bial|pign|pintg|auter|autr|tal|qual|cert|emprem|secund|sempel|sempl)a? )${WORD}`;
const AUXILIARY = '(?:ei|ein|ha|han|era|eran|fuva|fuvan|vegn|vegnan|sa|san|sto|ston|seigi|hagi)';
const NON_NOUN = `(?:${AUXILIARY}|che|da|dil|digl|dils|dalla|dallas|cun|per|sco|buca|buc|la|las|ni)${END}`;
const CONSONANT_WORD = ` (?!${NON_NOUN})[b-df-gk-np-tvz]\\p{L}+${END}`;
// A demonstrative is also a pronoun, and a swapped pronoun is no error: skip verb-shaped words.
const NON_VERB_WORD = `(?! \\p{L}*(?:[^i]an|ein|ien|[ae]va|escha|[eu]ss)${END}| ${WORD} (?:jeu|ti|nus|vus|ins)${END})${CONSONANT_WORD}`;
const VOWEL_WORD = ` [aeiou]\\p{L}*`;
const VOWEL_NOUN = ` (?!${NON_NOUN})[aeiou]\\p{L}{2,}`;
const ADVERBS =
  '(?: (?:buca|buc|fetg|aunc|gia|adina|mai|lu|ussa|puspei|denton|era|pli|memia|aschi))*';
const CLAUSE_START = `(?<=^|[,:«] ?|che |ch')`;
const PARTICIPLE_STEM = '(\\p{L}{2,}[ai]|i)';
const ADJECTIVE =
  '(cuntent|grond|pign|malsaun|staunchel|vegl|giuven|segir|prompt|led|ventireivel|losch|ferm|persul|ault|cuort|liung|plein|impurtont|enconuschent|present|activ|liber)';
const PRENOMINAL_SWAPS = `
  grond>gronda gronda>grond gronds>grondas grondas>gronda bien>buna buna>bien buns>bien bunas>buns
  niev>nova nova>niev novs>niev novas>novs bi>biala biala>bi pign>pintga pintga>pign
  vegl>veglia veglia>vegl cuort>cuorta cuorta>cuort liung>liunga liunga>liung`;
const SINGULAR_VERB_SWAPS =
  'ei>ein ha>han era>eran fuva>fuvan vegn>vegnan sa>san sto>ston va>van fa>fan vul>vulan haveva>havevan veva>vevan';
const PLURAL_VERB_SWAPS =
  'ein>ei han>ha eran>era fuvan>fuva vegnan>vegn san>sa ston>sto van>va fan>fa vulan>vul havevan>haveva vevan>veva';

export const ERROR_KINDS = {
  'article-gender': [defineSwap('il>la la>il ils>las las>ils in>ina ina>in', CONSONANT_WORD)],
  'article-number': [defineSwap('il>ils la>las ils>il las>la', CONSONANT_WORD)],
  'article-form': [
    defineSwap('igl>il digl>dil agl>al', VOWEL_NOUN),
    defineMutation(`igl(${VOWEL_NOUN})`, ([, noun]) => `l'${noun.trim()}`),
    defineSwap("l'>la_ in'>ina_ dall'>dalla_", '[aeiou]'),
    defineSwap('il>igl dil>digl', CONSONANT_WORD),
  ],
  demonstrative: [
    defineSwap('quella>quei quels>quellas quellas>quels quest>questa questa>quest', NON_VERB_WORD),
    defineSwap('quei>quella', NON_VERB_WORD, requireBefore('da|en|cun|per|sin|tier|a')),
  ],
  possessive: [
    defineSwap(
      'miu>mia mia>miu tiu>tia tia>tiu siu>sia sia>siu nies>nossa nossa>nies vies>vossa vossa>vies mes>mias mias>mes ses>sias sias>ses nos>nossas nossas>nos',
      CONSONANT_WORD,
    ),
    defineSwap(
      'miu>mes tiu>tes siu>ses mia>mias sia>sias ses>siu sias>sia nies>nos',
      CONSONANT_WORD,
    ),
  ],
  'adjective-before-noun': [
    defineSwap(
      PRENOMINAL_SWAPS,
      CONSONANT_WORD,
      requireBefore('il|la|ils|las|in|ina|dil|dalla|cun|da|siu|sia'),
    ),
  ],
  'adjective-after-noun': [
    defineMutation(
      `${requireBefore(`(?:la|ina|dalla) ${NON_ADJECTIVE_WORD}`)}(\\p{L}{3,}(?:al|ic|iv|ont)|grond|romontsch|grischun|alv|ner)a`,
      ([, stem]) => stem,
    ),
    defineMutation(
      `${requireBefore(`(?:il|in|dil) ${NON_ADJECTIVE_WORD}`)}(\\p{L}{3,}(?:al|ic|iv|ont)|romontsch|alv|ner)`,
      ([, stem]) => `${stem}a`,
    ),
    defineMutation(
      `${requireBefore(`(?:ils|las|dils|dallas) ${WORD}s`)}(\\p{L}{3,}(?:al|ic|iv)a?|romontscha?)s`,
      ([, stem]) => stem,
    ),
  ],
  'subject-verb': [
    defineSwap(
      'sun>ei hai>ha mon>va fetsch>fa sai>sas vi>vul stoi>sto',
      END,
      requireBefore(`${CLAUSE_START}jeu`),
    ),
    defineMutation(
      `${CLAUSE_START}jeu (${WORD})el`,
      ([, stem]) => `jeu ${stem}${/[aeu]v$|^er$/.test(stem) ? 'as' : 'a'}`,
    ),
    defineMutation(`${CLAUSE_START}ti (${WORD})as`, ([, stem]) => `ti ${stem}a`),
    defineMutation(`${CLAUSE_START}nus (${WORD}i)n`, ([, stem]) => `nus ${stem}s`),
    defineMutation(`${CLAUSE_START}vus (${WORD}i)s`, ([, stem]) => `vus ${stem}n`),
    defineSwap(SINGULAR_VERB_SWAPS, END, requireBefore(`${CLAUSE_START}(?:el|ella|ins)`)),
    defineMutation(
      `${CLAUSE_START}(els|ellas) (${WORD}a)n`,
      ([, pronoun, stem]) => `${pronoun} ${stem}`,
    ),
    defineSwap('jeu>nus nus>jeu ti>jeu', ` ${WORD}`, '^'),
  ],
  'subject-verb-inverted': [
    defineSwap('sun>ei hai>ha mon>va fetsch>fa sai>sas vi>vul stoi>sto', ` jeu${END}`),
    defineMutation(`(${WORD})el jeu`, ([, stem]) => `${stem}an jeu`),
    defineMutation(`(${WORD})as ti`, ([, stem]) => `${stem}a ti`),
    defineMutation(`(${WORD}ei)n nus`, ([, stem]) => `${stem}s nus`),
    defineSwap('ha>has sa>sai vegn>vegnan sto>ston haveva>havevan', ` (?:el|ella)${END}`),
    defineSwap(PLURAL_VERB_SWAPS, ` (?:els|ellas)${END}`),
  ],
  'noun-subject-verb': [
    defineSwap(SINGULAR_VERB_SWAPS, END, requireBefore(`^(?:il|la|igl|miu|mia|siu|sia) ${WORD}`)),
    defineSwap(PLURAL_VERB_SWAPS, END, requireBefore(`^(?:ils|las|mes|mias|ses|sias) ${WORD}`)),
  ],
  'predicative-s-missing': [
    `el (?:ei|era|fuva|vegn|seigi)|(?:eis|era|fuva) el|jeu sun|sun jeu|ti eis|^(?:il|igl|miu|siu) ${WORD} (?:ei|era|fuva|vegn)`,
  ].flatMap((subject) => [
    defineMutation(
      `${requireBefore(`(?:${subject})${ADVERBS}`)}${PARTICIPLE_STEM}us`,
      ([, stem]) => `${stem}u`,
    ),
    defineMutation(`${requireBefore(`(?:${subject})${ADVERBS}`)}${ADJECTIVE}s`, ([, stem]) => stem),
  ]),
  'predicative-s-after-neuter': [
    defineMutation(
      `${requireBefore(`(?:(?:quei|igl) (?:ei|era|fuva)|eis ei)${ADVERBS}`)}(\\p{L}{2,}[ai]u|iu|\\p{L}+eivel|clar|ver|impurtont|grev|sempel|cauld|freid|interessant)`,
      ([, word]) => `${word}s`,
    ),
  ],
  'predicative-feminine': [
    `ella (?:ei|era|fuva|vegn)|(?:eis|era|fuva) ella|^(?:la|mia|sia) ${WORD} (?:ei|era|fuva|vegn)`,
  ].flatMap((subject) => [
    defineMutation(
      `${requireBefore(`(?:${subject})${ADVERBS}`)}${PARTICIPLE_STEM}da`,
      ([, stem]) => `${stem}us`,
    ),
    defineMutation(`${requireBefore(`(?:${subject})${ADVERBS}`)}${ADJECTIVE}a`, ([, stem]) => stem),
  ]),
  'predicative-plural': [
    `(?:els|ellas|^(?:ils|las) ${WORD}) (?:ein|eran|fuvan|vegnan)|(?:ein|eran) (?:els|ellas)|nus essan|essan nus`,
  ].flatMap((subject) => [
    defineMutation(
      `${requireBefore(`(?:${subject})${ADVERBS}`)}(?:(\\p{L}{2,}a)i|(vegni|i))`,
      ([, stem, word]) => `${stem ?? word}us`,
    ),
    defineMutation(
      `${requireBefore(`(?:${subject})${ADVERBS}`)}${PARTICIPLE_STEM}das`,
      ([, stem]) => `${stem}da`,
    ),
    defineMutation(
      `${requireBefore(`(?:${subject})${ADVERBS}`)}${ADJECTIVE}a?s`,
      ([, stem]) => stem,
    ),
  ]),
  'preposition-unfused': [
    defineSwap(
      "dil>da_il digl>da_igl dils>da_ils dalla>da_la dallas>da_las dall'>da_l' al>a_il als>a_ils alla>a_la allas>a_las",
      '.',
    ),
    defineSwap('dil>dal dils>dals', ' '),
  ],
  'fused-agreement': [
    defineSwap(
      'dil>dalla dalla>dil dils>dallas dallas>dils al>alla alla>al als>allas allas>als cul>culla culla>cul sil>silla silla>sil',
      CONSONANT_WORD,
    ),
  ],
  linking: [
    defineSwap('ed>e ad>a dad>da', VOWEL_WORD),
    defineSwap('e>ed a>ad da>dad', CONSONANT_WORD),
    defineSwap("ch'>che_ sch'>sche_", '[aeiou]'),
  ],
  'inverted-eis': [defineSwap('eis>ei', ` (?:el|ella|ei)${END}`)],
  'inverted-ins': [defineMutation(`(${WORD}[ao])n ins`, ([, stem]) => `${stem} ins`)],
  'impersonal-igl': [defineSwap('igl>ei', ` ei${END}`)],
  negation: [
    defineMutation(
      `${CLAUSE_START}(jeu|ti|el|ella|nus|vus|els|ellas|ins|quei|(?:il|la|ils|las) ${WORD}) (${WORD}) (buca?)`,
      ([, subject, verb, negation]) => `${subject} ${negation} ${verb}`,
    ),
    defineMutation(
      `${CLAUSE_START}(jeu|ti|el|ella|nus|vus|els|ellas|ins|quei) (${WORD} buca?)`,
      ([, subject, rest]) => `${subject} na ${rest}`,
    ),
  ],
  'article-before-possessive': [
    defineSwap(
      'miu>il_miu mia>la_mia tiu>il_tiu tia>la_tia siu>il_siu sia>la_sia nies>il_nies nossa>la_nossa mes>ils_mes ses>ils_ses sias>las_sias',
      ` ${WORD}`,
    ),
  ],
  'quel-before-noun': [
    defineSwap('quei>quel', NON_VERB_WORD, requireBefore('da|en|cun|per|sin|tier|a')),
  ],
  'tut-before-article': [
    defineSwap('tut>tuts', ` ils${END}`),
    defineSwap('tut>tuttas', ` las${END}`),
  ],
  'object-before-verb': [
    defineMutation(
      `${CLAUSE_START}(jeu|ti|el|ella|nus|vus|els|ellas|ins|quei) (${WORD}) (?:a (mi|ti)|(mei|tei))`,
      ([, subject, verb, dative, object]) => `${subject} ${dative ?? object} ${verb}`,
    ),
  ],
  'separate-reflexive': [
    defineMutation(
      `${CLAUSE_START}(jeu|ti|el|ella|nus|els|ellas) se(?!igi|nt|s[ae]|mpl)(\\p{L}{4,})`,
      ([, subject, verb]) =>
        `${subject} ${{ jeu: 'ma', ti: 'ta', nus: 'ans' }[subject] ?? 'se'} ${verb}`,
    ),
  ],
  'pronoun-case': [
    defineSwap('mi>mei ti>tei', END, requireBefore('a')),
    defineSwap('mei>mi tei>ti', END, requireBefore('cun|per|da|tier|sin|senza')),
  ],
  'verb-second': [
    defineMutation(
      `^(oz|ier|damaun|lu|ussa|uss|cheu|leu|perquei|savens|forsa|aschia|mintgaton|denton|suenter|\\p{L}+mein) (${WORD}) (jeu|ti|el|ella|nus|vus|els|ellas)`,
      ([, adverb, verb, subject]) =>
        `${adverb} ${subject} ${verb === 'eis' && subject !== 'ti' ? 'ei' : verb}`,
    ),
  ],
};
