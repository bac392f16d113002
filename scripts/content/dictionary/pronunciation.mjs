import { getRows } from './attestation.mjs';
import { convertToConvention, countNuclei, hasSameStress } from './ipa.mjs';

const MID_VOWEL_PATTERN = /[eɛoɔ](?![jw])/g;
const POSTALVEOLAR_PATTERN = /(?<![td])[ʃʒ]/g;
// Endings that the reference's rules often stress wrongly without flagging the word.
const UNRELIABLE_ENDING_PATTERN = /(um|us|isch|iel|e[lmnr]|[eao]n?s|[io])$/;

/** Lists the transcriptions of `text` whose stress a person marked. */
export function listHumanTranscriptions(text, reference) {
  return [
    ...getRows(reference.markedPronunciations, text).map((row) => row.ipa_from_marks),
    ...getRows(reference.humanPronunciations, text).map((row) => row.ipa),
  ];
}

/** Returns `column` for `text`, falling back on the row of its plural or singular. */
function findTranscription(table, column, text) {
  const getCell = (spelling) => getRows(table, spelling)[0]?.[column];
  if (getCell(text)) {
    return getCell(text);
  }
  if (text.endsWith('s')) {
    return getCell(text.slice(0, -1))?.replace(/s?$/, 's');
  }
  // After z the plural ending adds no sound.
  return getCell(`${text}s`)?.replace(/s+$/, text.endsWith('z') ? 's' : '');
}

/** Replaces the matches of `pattern` in `ipa` with those in `humanIpa`, if they pair up. */
function copySigns(ipa, humanIpa, pattern) {
  const humanSigns = humanIpa.match(pattern) ?? [];
  const isAligned = ipa.match(pattern)?.length === humanSigns.length;
  return isAligned ? ipa.replace(pattern, () => humanSigns.shift()) : ipa;
}

function listRuleDoubts(text, ipa, reference) {
  const flags = getRows(reference.pronunciations, text)[0]?.doubtful ?? '';
  const isStressUncertain = flags.includes('stress') || UNRELIABLE_ENDING_PATTERN.test(text);
  const doubts = [];
  if (isStressUncertain && countNuclei(ipa) > 1) {
    doubts.push('stress has no human mark');
  }
  if (flags.includes('sch')) {
    doubts.push('voicing of sch has no human mark');
  }
  return doubts;
}

/** Returns the `pronunciation` of `text` in the course's convention, or null, and `doubts`. */
export function derivePronunciation(text, reference) {
  // `ipa_from_marks` is the output of the same rules as `rule_ipa`, with human stress and voicing.
  const markedIpa = findTranscription(reference.markedPronunciations, 'ipa_from_marks', text);
  const sourceIpa = markedIpa ?? findTranscription(reference.pronunciations, 'rule_ipa', text);
  if (!sourceIpa) {
    return { pronunciation: null, doubts: ['no pronunciation in the reference'] };
  }

  const ipa = convertToConvention(text, sourceIpa);
  const humanIpa = getRows(reference.humanPronunciations, text)[0]?.ipa;
  if (!humanIpa) {
    return { pronunciation: ipa, doubts: markedIpa ? [] : listRuleDoubts(text, ipa, reference) };
  }
  if (!hasSameStress(ipa, humanIpa)) {
    return { pronunciation: ipa, doubts: [`a human transcription has the stress ${humanIpa}`] };
  }
  const voicedIpa = markedIpa ? ipa : copySigns(ipa, humanIpa, POSTALVEOLAR_PATTERN);
  return { pronunciation: copySigns(voicedIpa, humanIpa, MID_VOWEL_PATTERN), doubts: [] };
}
