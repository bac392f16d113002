// The course's pronunciation convention: broad IPA without length marks. The stress mark precedes
// the stressed syllable and is omitted on monosyllables. "tg" is tɕ and its voiced counterpart dʑ.
// Diphthongs are written with j and w, except iə and uə. Word-final obstruents are voiceless.

export const STRESS_MARK = 'ˈ';

const SIGN_PATTERN = /tɕ|dʑ|[aeiouəɛɔyøpbtdkɡfvszʃʒhmnɲŋlʎrjwˈ]/g;
const NUCLEUS_PATTERN = /[iu]ə|[aeiouəɛɔyø]/g;
const FINAL_OBSTRUENTS_PATTERN = /[pbtdkɡfvszʃʒɕʑ]+$/;
const VOICELESS_SIGNS = { b: 'p', d: 't', ɡ: 'k', v: 'f', z: 's', ʒ: 'ʃ', ʑ: 'ɕ' };

/** Lists the characters of `ipa` that are outside the convention. */
export function listInvalidSigns(ipa) {
  return [...new Set(ipa.replace(SIGN_PATTERN, ''))];
}

/** Counts the vowels of `ipa`. A diphthong is one. */
export function countNuclei(ipa) {
  return ipa.match(NUCLEUS_PATTERN)?.length ?? 0;
}

/** Tells whether a word has several syllables. Final iə or uə spelled with "a" (via) is two. */
export function isPolysyllabic(spelling, ipa) {
  const hasHiatus = /[iu]a[sn]?$/.test(spelling) && /[iu]ə[sn]?$/.test(ipa);
  return hasHiatus || countNuclei(ipa) > 1;
}

function devoiceFinalObstruents(ipa) {
  return ipa.replace(FINAL_OBSTRUENTS_PATTERN, (cluster) =>
    Array.from(cluster, (sign) => VOICELESS_SIGNS[sign] ?? sign).join(''),
  );
}

/**
 * Tells whether two transcriptions stress the same syllable. It may be counted from either end,
 * because one source may write a glide where the other writes a vowel.
 */
export function hasSameStress(firstIpa, secondIpa) {
  const [first, second] = [firstIpa, secondIpa].map((ipa) => {
    const markIndex = Math.max(0, ipa.indexOf(STRESS_MARK));
    return {
      fromStart: countNuclei(ipa.slice(0, markIndex)),
      fromEnd: countNuclei(ipa.slice(markIndex)),
    };
  });
  return first.fromStart === second.fromStart || first.fromEnd === second.fromEnd;
}

/** Converts the reference's `rule_ipa` or `ipa_from_marks` of `spelling` to the convention. */
export function convertToConvention(spelling, referenceIpa) {
  const ipa = devoiceFinalObstruents(
    referenceIpa
      .replaceAll('ː', '')
      .replaceAll('c', 'tɕ')
      .replaceAll('ɟ', 'dʑ')
      .replace(/iwɡ/, 'juɡ') // fiug
      .replace(/(ˈ.*[aeiouɛɔ].*)iə/, '$1jə') // engraziel: no diphthong after the stress
      .replace(/([ʎɕʑ])j/g, '$1'), // meglier: the i only marks the palatal consonant
  );
  if (!isPolysyllabic(spelling, ipa)) {
    return ipa.replace(STRESS_MARK, '');
  }
  return ipa.includes(STRESS_MARK) ? ipa : STRESS_MARK + ipa;
}
