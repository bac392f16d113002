import { createLineTiles, matchesLine } from '../../../src/rules/practice/rolePlay';

const LINE = "Anna, co va ei cun Vus? L'aura ei biala.";
// This value makes the shuffle keep the original order.
const OPTIONS = { isName: (text) => text === 'Anna', random: () => 0.999 };

const createOrderedTiles = () =>
  createLineTiles(LINE, OPTIONS).sort((first, second) => first.id - second.id);

test('only a capital that marks the start of a sentence is removed', () => {
  expect(
    createOrderedTiles()
      .map((tile) => tile.text)
      .join(' '),
  ).toBe("Anna co va ei cun Vus l' aura ei biala");
});

test('the tiles never start in the right order', () => {
  expect(matchesLine(createLineTiles(LINE, OPTIONS), LINE)).toBe(false);
});

test('tiles with the same spelling are interchangeable', () => {
  const tiles = createOrderedTiles();
  [tiles[3], tiles[8]] = [tiles[8], tiles[3]];
  expect(matchesLine(tiles, LINE)).toBe(true);
});
