import {
  getMatchingResult,
  INITIAL_MATCHING,
  selectTile,
} from '../../../src/rules/practice/matching';

const ITEM = { words: ['paun', 'aua'] };

const tapTiles = (...tiles) =>
  tiles
    .map((tile) => tile.split(' '))
    .reduce((state, [side, word]) => selectTile(state, { side, word }), INITIAL_MATCHING);

test('either side may be tapped first', () => {
  const state = tapTiles('word paun', 'meaning paun', 'meaning aua', 'word aua');
  expect(getMatchingResult(state, ITEM)).toEqual({ verdict: 'right', missedWords: [] });
});

test('there is no result while a pair is open', () => {
  expect(getMatchingResult(tapTiles('word paun', 'meaning paun'), ITEM)).toBeNull();
});

test('a second tile on the same side moves the selection', () => {
  expect(tapTiles('word paun', 'word aua')).toMatchObject({
    selected: { word: 'aua' },
    missedWords: [],
  });
});

test('a second tap on a tile deselects it', () => {
  expect(tapTiles('word paun', 'word paun').selected).toBeNull();
});

test('a wrong pair marks the first word as missed', () => {
  expect(tapTiles('word paun', 'meaning aua').missedWords).toEqual(['paun']);
});
