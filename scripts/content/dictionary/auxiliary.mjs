import { sumFrequencies } from './attestation.mjs';
import { findOccurrences } from './corpus.mjs';
import { listGlosses } from './glosses.mjs';

const HAVER_PATTERN =
  /^(hai|haiel|has|ha|han|haver|hagi(e[sn])?|(ha)?(vei[ns]|vev(el|a[sn]?)|vess(e[sn])?))$/;
const ESSER_PATTERN =
  /^(sun|sundel|eis?|essa[ns]|ein|esser|seigi(e[sn])?|erel|eran|fuv(el|a[sn]?)|fuss(e[sn])?)$/;
const PASSIVE_PATTERN = /^(vegn|sta(us?|das?|i)$)/;
const MAX_AUXILIARY_DISTANCE = 4;
const MIN_CERTAIN_COUNT = 2;
// A transitive participle also follows "esser" as an adjective, so "esser" needs a clear majority.
const MIN_ESSER_RATIO = 4;

function findAuxiliary({ tokens, index }) {
  const precedingTokens = tokens.slice(Math.max(0, index - MAX_AUXILIARY_DISTANCE), index);
  if (precedingTokens.some((token) => PASSIVE_PATTERN.test(token))) {
    return null;
  }
  // "haver" is tested first because "ei" is also the impersonal subject: "ei ha pluiu".
  if (precedingTokens.some((token) => HAVER_PATTERN.test(token))) {
    return 'haver';
  }
  return precedingTokens.some((token) => ESSER_PATTERN.test(token)) ? 'esser' : null;
}

function countPerfects(auxiliary, participles, reference) {
  return [...new Set(participles)]
    .filter(Boolean)
    .flatMap((participle) => findOccurrences(participle, reference))
    .filter((occurrence) => findAuxiliary(occurrence) === auxiliary).length;
}

function isReflexive(infinitive, reference) {
  if (!infinitive.startsWith('se')) {
    return false;
  }
  const baseVerbs = [infinitive.replace(/^se/, ''), infinitive.replace(/^ses?/, '')];
  return (
    baseVerbs.some((baseVerb) => reference.verbs?.has(baseVerb)) ||
    listGlosses(infinitive, reference).de.some((gloss) => gloss.startsWith('sich '))
  );
}

/** Infers the perfect auxiliary from the corpus. `participles` is the verb's `forms.participle`. */
export function deriveAuxiliary(infinitive, participles, reference) {
  const [plainParticiple, ...agreeingParticiples] = participles;
  const haverCount = countPerfects('haver', [plainParticiple], reference);
  const esserCount = countPerfects('esser', agreeingParticiples, reference);
  const createResult = (auxiliary, isCertain) => ({
    auxiliary,
    doubts: isCertain
      ? []
      : [`auxiliary ${auxiliary} is uncertain (corpus: haver ${haverCount}, esser ${esserCount})`],
  });

  if (isReflexive(infinitive, reference)) {
    return createResult('esser', esserCount >= haverCount);
  }
  // After "esser" the participle agrees, so the plain one is comparatively rare in such verbs.
  const [plainCount, predicativeCount] = participles
    .slice(0, 2)
    .map((participle) => (participle ? sumFrequencies([participle], reference) : 0));
  if (esserCount > haverCount * MIN_ESSER_RATIO && predicativeCount > plainCount) {
    return createResult('esser', esserCount >= (haverCount + MIN_CERTAIN_COUNT) * MIN_ESSER_RATIO);
  }
  return createResult('haver', haverCount >= Math.max(MIN_CERTAIN_COUNT, esserCount));
}
