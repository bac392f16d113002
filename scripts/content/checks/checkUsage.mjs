import { normalizeText } from '../../../src/course/text.js';
import { groupBy } from '../collections.mjs';
import { getFrequencies } from '../dictionary/attestation.mjs';
import { countToken } from '../dictionary/corpus.mjs';
import { createFault } from '../faults.mjs';
import { listPassages, listTokens } from '../passages.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';
import { listSpellingVariants } from '../usage/spellingVariants.mjs';

const MIN_VARIANT_RATIO = 5;
const MIN_VARIANT_COUNT = 20;
// Shorter sentences coincide with corpus lines by chance.
const MIN_COPIED_WORD_COUNT = 6;

// Verb and adjective paradigms are confirmed by part 1; they count here only where a text uses them.
function isInUse({ type, keyPath, idiom }) {
  return idiom === COURSE_IDIOM && !(type === 'form' && keyPath[0] === 'forms');
}

function listOccurrences(items, lexicon) {
  return items.flatMap((item) =>
    listPassages(item)
      .filter((passage) => isInUse(passage) && !lexicon.citesLetters(passage))
      .flatMap(({ text, keyPath }) =>
        listTokens(text)
          .filter((token) => !lexicon.isName(token) && !token.endsWith("'"))
          .map((token) => ({ item, keyPath, form: normalizeText(token) })),
      ),
  );
}

function createUsageCounter(reference, extraCorpusLines) {
  return function countUsage(form) {
    const { news, corpus: referenceCorpus, schoolbooks } = getFrequencies(form, reference);
    const corpus = referenceCorpus + countToken(form, extraCorpusLines);
    const schoolbookLabel = reference.schoolbookFrequency ? `, schoolbooks ${schoolbooks}` : '';
    const label = `"${form}" (news ${news}, corpus ${corpus}${schoolbookLabel})`;
    return { total: news + corpus + schoolbooks, label };
  };
}

function findUsageIssue(form, { reference, lexicon, countUsage }) {
  const usage = countUsage(form);
  const [variant] = listSpellingVariants(form)
    .filter((spelling) => reference.frequency.get(spelling)?.in_hunspell === 'yes')
    .filter((spelling) => lexicon.findForms(spelling).length === 0)
    .map(countUsage)
    .sort((first, second) => second.total - first.total);
  if (variant && variant.total >= Math.max(MIN_VARIANT_COUNT, usage.total * MIN_VARIANT_RATIO)) {
    return {
      rule: 'usage-variant',
      cause: `${usage.label} may be a rare variant of ${variant.label}`,
    };
  }
  if (reference.lookalikes?.has(form)) {
    return {
      rule: 'usage-lookalike',
      cause: `${usage.label} is far commoner in Rumantsch Grischun`,
    };
  }
  return usage.total === 0
    ? { rule: 'usage-unattested', cause: `${usage.label} is unattested` }
    : null;
}

function listCopiedSentences(items, corpusLines) {
  const corpusSentences = new Set(corpusLines);
  const cause = 'the sentence is also a line of the corpus';
  return items.flatMap((item) =>
    listPassages(item)
      .filter(
        ({ text }) => corpusSentences.has(text) && listTokens(text).length >= MIN_COPIED_WORD_COUNT,
      )
      .map(({ keyPath }) => createFault(item, keyPath, { rule: 'usage-corpus-line', cause })),
  );
}

/** Part 4. Returns findings in the shape of faults: one for each form, at its first occurrence. */
export function checkUsage({ items, lexicon, reference, extraCorpusLines }) {
  const corpusLines = reference.corpusLines.concat(extraCorpusLines);
  const countUsage = createUsageCounter(reference, extraCorpusLines);
  const occurrencesByForm = groupBy(listOccurrences(items, lexicon), ({ form }) => form);
  const formFindings = [...occurrencesByForm].flatMap(([form, [{ item, keyPath }]]) => {
    const issue = findUsageIssue(form, { reference, lexicon, countUsage });
    return issue ? [createFault(item, keyPath, issue)] : [];
  });
  return [...formFindings, ...listCopiedSentences(items, corpusLines)];
}
