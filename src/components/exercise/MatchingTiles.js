import { useState } from 'react';

import { formatMeanings } from '../../course/meanings';
import { getMatchingResult, INITIAL_MATCHING, selectTile } from '../../rules/practice/matching';
import { useLanguage, useStrings } from '../../strings/useStrings';
import Grid from '../Grid';
import Notice from '../Notice';
import Tile from './Tile';
import { useTileColumnCount } from './useTileColumnCount';

const isSameTile = (first, second) => first?.side === second.side && first.word === second.word;

const MatchingTiles = ({ item, result, onAnswer }) => {
  const strings = useStrings().exercise;
  const language = useLanguage();
  const [matching, setMatching] = useState(INITIAL_MATCHING);

  const wordTiles = item.words.map((word) => ({ side: 'word', word, label: word.headword }));
  const meaningTiles = item.meaningOrder.map((word) => ({
    side: 'meaning',
    word,
    label: formatMeanings(word, language),
  }));
  const stackedTiles = [...wordTiles, ...meaningTiles];
  const pairedTiles = wordTiles.flatMap((tile, index) => [tile, meaningTiles[index]]);
  const columnCount = useTileColumnCount(stackedTiles.map((tile) => tile.label));

  const getTileState = (tile) => {
    if (result || matching.matched.includes(tile.word)) {
      return 'right';
    }
    if (matching.mismatch.some((mismatched) => isSameTile(mismatched, tile))) {
      return 'wrong';
    }
    return isSameTile(matching.selected, tile) ? 'selected' : 'idle';
  };

  const handlePress = (tile) => {
    const nextMatching = selectTile(matching, tile);
    const nextResult = getMatchingResult(nextMatching, item);
    setMatching(nextMatching);
    if (nextResult) {
      onAnswer(nextResult);
    }
  };

  return (
    <>
      <Grid columnCount={columnCount}>
        {(columnCount === 2 ? pairedTiles : stackedTiles).map((tile) => (
          <Tile
            key={`${tile.side}-${tile.word.id}`}
            testID={`${tile.side}-tile`}
            label={tile.label}
            state={getTileState(tile)}
            isRomansh={tile.side === 'word'}
            disabled={getTileState(tile) === 'right'}
            onPress={() => handlePress(tile)}
          />
        ))}
      </Grid>
      {matching.mismatch.length > 0 && <Notice message={strings.notAPair} />}
    </>
  );
};

export default MatchingTiles;
