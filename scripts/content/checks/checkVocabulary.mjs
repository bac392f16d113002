import { normalizeText } from '../../../src/course/text.js';
import { formatPercent } from '../cli/format.mjs';
import { countOccurrences } from '../collections.mjs';
import { createFault } from '../faults.mjs';
import { filterByKind } from '../load/listItems.mjs';
import { listPassages, listTokens } from '../passages.mjs';
import { LANGUAGE_SCOPE } from '../syllabus.mjs';

const MIN_TAUGHT_SHARE = 0.9;
const FIRST_ENFORCED_CHAPTER_ORDER = 3;

/** Lists `{ item, passage, token }` for each chapter token that is no stored form or name. */
export function listUnresolvedTokens(items, lexicon) {
  const isResolved = (token) => lexicon.isName(token) || lexicon.findForms(token).length > 0;
  return items
    .filter((item) => item.scope !== LANGUAGE_SCOPE)
    .flatMap((item) =>
      listPassages(item)
        .filter((passage) => !lexicon.citesLetters(passage))
        .flatMap((passage) =>
          listTokens(passage.text)
            .filter((token) => !isResolved(token))
            .map((token) => ({ item, passage, token })),
        ),
    );
}

export function checkResolution(items, lexicon) {
  return listUnresolvedTokens(items, lexicon).map(({ item, passage, token }) => {
    const cause = `"${token}" is not a stored form of a taught word or a name in names.yaml`;
    return createFault(item, passage.keyPath, { rule: 'unresolved-word', cause });
  });
}

/**
 * Measures, for each chapter among `items`, the `share` of the running words of its sentences and
 * dialogues (names aside) that is taught by its end. `earlyWords` are the others, as
 * `[token, count]`, most frequent first.
 */
export function measureTaughtShares(content, items, lexicon) {
  return filterByKind(items, 'chapter').map((chapterItem) => {
    const { order } = content.chapters.find((chapter) => chapter.id === chapterItem.id);
    const tokens = items
      .filter((item) => item.scope === chapterItem.id)
      .flatMap(listPassages)
      .filter((passage) => passage.type === 'sentence')
      .flatMap((passage) => listTokens(passage.text))
      .filter((token) => !lexicon.isName(token));
    const earlyTokens = tokens.filter(
      (token) => !lexicon.findForms(token).some((form) => form.chapterOrder <= order),
    );
    return {
      chapterItem,
      isEnforced: order >= FIRST_ENFORCED_CHAPTER_ORDER,
      tokenCount: tokens.length,
      share: tokens.length === 0 ? 1 : (tokens.length - earlyTokens.length) / tokens.length,
      earlyWords: countOccurrences(earlyTokens.map(normalizeText)),
    };
  });
}

export function checkTaughtShares(taughtShares) {
  return taughtShares
    .filter(({ isEnforced, share }) => isEnforced && share < MIN_TAUGHT_SHARE)
    .map(({ chapterItem, share }) => {
      const cause =
        `${formatPercent(share)} of the chapter's running words are taught by its end; ` +
        `the minimum is ${formatPercent(MIN_TAUGHT_SHARE)}`;
      return createFault(chapterItem, [], { rule: 'taught-share', cause });
    });
}
