// The regular Sursilvan conjugation. A stem is spelled as it is before "a": pag-, viagi-, legi-.

const FRONT_VOWEL_PATTERN = /^[eiî]/;
const STEM_EXTENSION = 'esch';

/** Returns the stem of `infinitive` whose spelling before the infinitive ending is `spelling`. */
export function getStem(infinitive, spelling = infinitive.slice(0, -2)) {
  const isPalatal = !infinitive.endsWith('ar') && /(?<!t)gl?$/.test(spelling);
  return isPalatal ? `${spelling}i` : spelling;
}

/** Joins `stem` and `ending` with the spelling adjustments that preserve the stem's last sound. */
export function joinEnding(infinitive, stem, ending) {
  if (!FRONT_VOWEL_PATTERN.test(ending)) {
    return stem + ending;
  }
  if (stem.endsWith('gi') || (stem.endsWith('i') && !ending.startsWith('e'))) {
    return stem.slice(0, -1) + ending;
  }
  if (!infinitive.endsWith('ar')) {
    return stem + ending;
  }
  const adjustedStem = stem.replace(/c+$/, 'ch').replace(/(?<!t)g$/, 'gh');
  return adjustedStem + ending;
}

/** Lists the stressed stems that count as regular: the plain stem and the stem with -esch-. */
export function listRegularStems(infinitive) {
  const stem = getStem(infinitive);
  return [stem, joinEnding(infinitive, stem, STEM_EXTENSION)];
}

/** Lists the possible theme vowels of the first and second person plural. */
export function listThemeVowels(infinitive) {
  if (infinitive.endsWith('ar')) {
    return ['ei'];
  }
  return infinitive.endsWith('ir') ? ['i'] : ['ei', 'i'];
}

/** Applies the regular endings to the given stems and returns a verb's `forms`. */
export function conjugateVerb(
  infinitive,
  {
    unstressedStem = getStem(infinitive),
    stressedStem = unstressedStem,
    themeVowel = listThemeVowels(infinitive)[0],
  } = {},
) {
  const inflectStem = (stem, endings) =>
    endings.map((ending) => joinEnding(infinitive, stem, ending));
  const inflectStressed = (...endings) => inflectStem(stressedStem, endings);
  const inflectUnstressed = (...endings) => inflectStem(unstressedStem, endings);

  const isFirstConjugation = infinitive.endsWith('ar');
  const tenseVowel = isFirstConjugation ? 'a' : 'e';
  const inflectTense = (...endings) =>
    inflectUnstressed(...endings.map((ending) => tenseVowel + ending));
  const subjunctiveVowel = themeVowel === 'i' ? 'î' : themeVowel;

  return {
    present: [
      ...inflectStressed('el', 'as', 'a'),
      ...inflectUnstressed(`${themeVowel}n`, `${themeVowel}s`),
      ...inflectStressed('an'),
    ],
    imperfect: inflectTense('vel', 'vas', 'va', 'van', 'vas', 'van'),
    conditional: inflectTense('ss', 'sses', 'ss', 'ssen', 'sses', 'ssen'),
    subjunctive: [
      ...inflectStressed('i', 'ies', 'i'),
      ...inflectUnstressed(`${subjunctiveVowel}en`, `${subjunctiveVowel}es`),
      ...inflectStressed('ien'),
    ],
    participle: isFirstConjugation
      ? inflectUnstressed('au', 'aus', 'ada', 'ai', 'adas')
      : inflectUnstressed('iu', 'ius', 'ida', 'i', 'idas'),
    imperative: [...inflectStressed('a'), ...inflectUnstressed(themeVowel)],
    gerund: joinEnding(infinitive, unstressedStem, isFirstConjugation ? 'ond' : 'end'),
  };
}

/** Lists every paradigm that `infinitive` can have without being irregular. */
export function listRegularConjugations(infinitive) {
  return listRegularStems(infinitive).flatMap((stressedStem) =>
    listThemeVowels(infinitive).map((themeVowel) =>
      conjugateVerb(infinitive, { stressedStem, themeVowel }),
    ),
  );
}
