import { groupBy } from '../collections.mjs';
import { createFault, describeItem } from '../faults.mjs';
import { listSounds } from '../lexicon.mjs';
import { filterByKind } from '../load/listItems.mjs';

// Separates the signs of one guide entry. The stress mark is not a sound.
const SIGN_SEPARATOR_PATTERN = /[\s,/ˈ]+/;

function checkExamples(item, headwords) {
  return item.value.examples.flatMap((example, index) => {
    const cause = `the example "${example}" is not a taught headword`;
    return headwords.has(example)
      ? []
      : [createFault(item, ['examples', index], { rule: 'sound-example', cause })];
  });
}

/** Lists the characters of `pronunciation` outside `signs`, which are sorted longest first. */
function listUnknownSigns(pronunciation, signs) {
  const remainder = signs.reduce((text, sign) => text.replaceAll(sign, ' '), pronunciation);
  return [...new Set(remainder.split(SIGN_SEPARATOR_PATTERN).join(''))];
}

// Either the word or the guide may be wrong, so the fault is reported on both.
function checkSigns(content) {
  const signs = listSounds(content)
    .flatMap((sound) => sound.ipa.split(SIGN_SEPARATOR_PATTERN))
    .filter((sign) => sign !== '')
    .sort((first, second) => second.length - first.length);
  if (signs.length === 0 || content.sources.sounds.isUnreadable) {
    return [];
  }
  const guideItem = filterByKind(content.items, 'soundGroup')[0];
  const uses = filterByKind(content.items, 'word').flatMap((item) =>
    listUnknownSigns(item.value.pronunciation, signs).map((sign) => ({ item, sign })),
  );
  const rule = 'ipa-sign';
  return [...groupBy(uses, (use) => use.sign)].flatMap(([sign, signUses]) => {
    const cause = `the IPA sign "${sign}" is not in the sound guide`;
    return [
      ...signUses.map(({ item }) => createFault(item, ['pronunciation'], { rule, cause })),
      createFault(guideItem, [], {
        rule,
        cause: `${cause}, but ${describeItem(signUses[0].item)} uses it`,
      }),
    ];
  });
}

/** Checks the sound guide against the taught words. */
export function checkSoundGuide(content) {
  const headwords = new Set(content.words.map((word) => word.headword));
  return [
    ...filterByKind(content.items, 'sound').flatMap((item) => checkExamples(item, headwords)),
    ...checkSigns(content),
  ];
}
