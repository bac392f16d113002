import { countOccurrences } from '../collections.mjs';
import { formatFaults } from '../faults.mjs';
import { filterByKind } from '../load/listItems.mjs';
import { LANGUAGE_SCOPE } from '../syllabus.mjs';
import { formatCounts, formatPercent } from './format.mjs';

const EARLY_WORD_LIMIT = 12;

/** Prints `faults` and their total, and returns whether there were none. */
export function printFaults(faults) {
  const lines = formatFaults(faults);
  const rules = lines.map((line) => line.slice(line.lastIndexOf('[') + 1, -1));
  const failure = `Failed. Faults: ${lines.length} (${formatCounts(countOccurrences(rules))})`;
  console.log([...lines, lines.length === 0 ? 'Passed.' : failure].join('\n'));
  return lines.length === 0;
}

function printTaughtShare({ chapterItem, share, tokenCount, earlyWords }) {
  console.log(
    `Taught in time in ${chapterItem.id}: ${formatPercent(share)} of ${tokenCount} running words. ` +
      `Early: ${formatCounts(earlyWords, EARLY_WORD_LIMIT) || 'none'}`,
  );
}

function printUsage(usageFindings, listsUsage) {
  if (!usageFindings) {
    console.log('Part 4 (usage) did not run: the reference has no open/frequency.tsv.');
    return;
  }
  if (listsUsage) {
    formatFaults(usageFindings).forEach((line) => console.log(line));
  }
  const advice = listsUsage ? '' : '; --usage lists them';
  console.log(`Usage findings: ${usageFindings.length} (advisory${advice})`);
}

/** Prints everything in a result of `checkCourse` except its faults. */
export function printCheckSummary(result, { listsUsage }) {
  const { items, warnings, taughtShares, usageFindings, areEntriesChecked } = result;
  const counts = [
    ...['lesson', 'word', 'dialogue'].map((kind) => [`${kind}s`, filterByKind(items, kind).length]),
    ['language entries', items.filter((item) => item.scope === LANGUAGE_SCOPE).length],
  ];
  console.log(`Checked: ${formatCounts(counts)}`);
  if (!areEntriesChecked) {
    console.log(
      'Part 1 (dictionary evidence) did not run: the reference has no open/headwords.tsv.',
    );
  }
  printUsage(usageFindings, listsUsage);
  taughtShares.filter(({ isEnforced }) => isEnforced).forEach(printTaughtShare);
  formatFaults(warnings).forEach((line) => console.log(`Warning: ${line}`));
}
