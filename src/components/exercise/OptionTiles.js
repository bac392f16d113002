import { createResult } from '../../rules/practice/answers';
import Grid from '../Grid';
import Tile from './Tile';
import { useTileColumnCount } from './useTileColumnCount';

function getTileState(option, item, result) {
  if (!result) {
    return 'idle';
  }
  if (option === item.answer) {
    return 'right';
  }
  return option === result.answer ? 'wrong' : 'inactive';
}

const OptionTiles = ({ item, result, onAnswer }) => (
  <Grid columnCount={useTileColumnCount(item.options)}>
    {item.options.map((option) => (
      <Tile
        key={option}
        label={option}
        state={getTileState(option, item, result)}
        isRomansh={item.task !== 'chooseMeaning'}
        disabled={Boolean(result)}
        onPress={() =>
          onAnswer(createResult(item, option, option === item.answer ? 'right' : 'wrong'))
        }
      />
    ))}
  </Grid>
);

export default OptionTiles;
