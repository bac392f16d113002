// The closed word classes of Sursilvan. They outrank homographs in the course and the reference.

import {
  FEMININE,
  FEMININE_PLURAL,
  MASCULINE,
  MASCULINE_PLURAL,
  NOUN_INFLECTIONS,
  SINGULARS,
} from './inflections.mjs';

export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

const ARTICLE_SLOT_INFLECTIONS = {
  masculine: MASCULINE,
  masculineBeforeVowel: MASCULINE,
  feminine: FEMININE,
  feminineBeforeVowel: FEMININE,
  masculinePlural: MASCULINE_PLURAL,
  femininePlural: FEMININE_PLURAL,
};

/** `text` lists the forms in the order of ARTICLE_SLOT_INFLECTIONS; '-' marks a missing form. */
function createParadigm(kind, text) {
  const forms = text.split(' ');
  const slots = Object.keys(ARTICLE_SLOT_INFLECTIONS)
    .map((slot, index) => [slot, forms[index]])
    .filter(([, form]) => form !== '-');
  const paradigm = Object.fromEntries(slots);
  return slots.map(([slot, form]) => [
    form,
    { kind, slot, paradigm, inflections: [ARTICLE_SLOT_INFLECTIONS[slot]] },
  ]);
}

/** Maps a form to `{ kind, inflections, slot, paradigm }`. */
export const DETERMINERS = new Map([
  ...createParadigm('definite', "il igl la l' ils las"),
  ...createParadigm('indefinite', "in - ina in' - -"),
  ...[
    "dil digl dalla dall' dils dallas",
    "al agl alla all' als allas",
    "el egl ella ell' els ellas",
    "cul cugl culla cull' culs cullas",
    "sil sigl silla sill' sils sillas",
    "pil pigl pella pell' pils pellas",
    "tiel tiegl tiella tiell' tiels tiellas",
    "sul sugl sulla sull' suls sullas",
  ].flatMap((text) => createParadigm('fused', text)),
  ...[
    "quei - quella quell' quels quellas",
    "quest - questa quest' quests questas",
    "tschei - tschella tschell' tschels tschellas",
    "lez - lezza lezz' lezs lezzas",
  ].flatMap((text) => createParadigm('demonstrative', text)),
  ...[
    'miu - mia - mes mias',
    'tiu - tia - tes tias',
    'siu - sia - ses sias',
    "nies - nossa noss' nos nossas",
    "vies - vossa voss' vos vossas",
  ].flatMap((text) => createParadigm('possessive', text)),
  ...[
    "negin - negina negin' negins neginas",
    'scadin - scadina - - -',
    '- - - - entgins entginas',
    '- - - - plirs pliras',
    '- - - - conts contas',
    '- - - - enzaconts enzacontas',
  ].flatMap((text) => createParadigm('quantifier', text)),
  ['lur', { kind: 'possessive', inflections: NOUN_INFLECTIONS }],
  ['inqual', { kind: 'quantifier', inflections: SINGULARS }],
  ['enqual', { kind: 'quantifier', inflections: SINGULARS }],
  ['mintga', { kind: 'quantifier', inflections: SINGULARS }],
  ["mintg'", { kind: 'quantifier', inflections: SINGULARS }],
]);

export const PERSONAL_PRONOUNS = createWordSet('jeu ti el ella nus vus els ellas ins');

export const PREPOSITIONS = createWordSet(`
  a ad da dad d' de en cun per sin tier sur sut avon suenter denter senza ord tenor tochen entochen
  davart encunter enconter vid sper tras atras entras entuorn viers enviers duront enteifer
  ordeifer malgrad dapi davos amiez enamiez spel cumpriu pervia pertuccont partenent muort`);

export const COORDINATORS = createWordSet('e ed ni u ne');

export const SUBORDINATORS = createWordSet(`
  che ch' sche sch' cu cura sco nua co tgei tgi daco danunder pertgei mobein ca`);

export const NUMERALS = createWordSet(`
  dus duas treis quater tschun sis siat otg nov diesch endisch dudisch tredisch quitordisch
  quendisch sedisch gissiat schotg scheniv trenta curonta tschunconta sissonta siatonta
  otgonta navonta tschien melli omisdus omisduas`);

export const MODAL_VERBS = ['saver', 'stuer', 'puder', 'vuler', 'duer', 'astgar'];

export const NEGATIONS = createWordSet("buca buc buc' bu");

export const DEGREE_ADVERBS = createWordSet(`
  fetg pli memia aschi ualti detg meins empau plitost propi bein extrem relativ total vonzei`);

/** Adverbs that fill the first position of a clause, so that the verb must follow. */
export const OPENING_ADVERBS = createWordSet(`
  oz ier damaun puschmaun stersas uonn lu allura ussa uss cheu leu perquei savens mintgaton
  magari beinduras forsa aschia baul tard prest gleiti lura adina mai puspei bugen cuninaga
  plinavon ozildi dabot spert leusi leugiu lagiu dadora dadens inagada inaga
  enqualga tuttenina daditg dacuort finalmein tuttina`);

export const ADVERBS = new Set([
  ...NEGATIONS,
  ...createWordSet(`
    fetg pli memia aschi ualti empau plitost propi bein aunc gia adina mai mo denton pia lu
    ussa uss oz ier uonn cheu leu puspei savens forsa gest schon bunamein strusch schizun tuttina
    aschia perquei mintgaton magari beinduras gleiti bugen insumma nuota pér silmeins cunzun
    oravontut inagada inaga dabot ensemen gie halt gnanc dapertut daditg dacuort
    tuttenina mintgamai plaunsiu marvegl varga maina bia atgnamein era er`),
]);

export const OTHER_FUNCTION_WORDS = createWordSet(`
  mei tei mi se na quel tschel tut nuot enzatgei zatgei enzatgi mintgin dapli si giu ora o
  naven anavos vinavon anavon ton digls gl'`);

/** Each is both a noun and an adjective. */
export const LANGUAGE_NAMES = createWordSet(
  'romontsch sursilvan tudestg talian franzos engles spagnol portughes',
);

/** Nouns whose gender depends on their sense or referent. */
export const TWO_GENDER_NOUNS = ['tema', 'collega', 'parsura'];

/** Quantifying adjectives, in the order of ADJECTIVE_INFLECTIONS. */
export const QUANTIFIER_DECLENSIONS = [
  'auter auters autra auters autras',
  'biar biars biara biars biaras',
  'davos davos davosa davos davosas',
  'qual quals quala quals qualas',
  'tal tals tala tals talas',
];

/** Finite forms of the auxiliaries, one row a tense, in the order of PERSONS. */
export const AUXILIARY_CONJUGATIONS = {
  esser: [
    'sun eis ei essan essas ein',
    'sundel eis ei essan essas ein',
    'erel eras era eran eras eran',
    'fuvel fuvas fuva fuvan fuvas fuvan',
    'eri eries eri erien eries erien',
    'fuss fusses fuss fussen fusses fussen',
    'seigi seigies seigi seigien seigies seigien',
  ],
  haver: [
    'hai has ha havein haveis han',
    'haiel has ha vein veis han',
    'vai has ha vein veis han',
    'havevel havevas haveva havevan havevas havevan',
    'vevel vevas veva vevan vevas vevan',
    'havess havesses havess havessen havesses havessen',
    'vess vesses vess vessen vesses vessen',
    'hagi hagies hagi hagien hagies hagien',
  ],
};
