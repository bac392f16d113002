import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Tile from '../../components/exercise/Tile';
import Row from '../../components/Row';
import { findName } from '../../course/lookup';
import { createLineTiles, matchesLine } from '../../rules/practice/rolePlay';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';

/** Shows the meaning of `line` and lets the learner put its words in order. */
const LineBuilder = ({ line, onAnswer }) => {
  const styles = useStyles();
  const strings = useStrings();
  const language = useLanguage();
  const [tiles] = useState(() =>
    createLineTiles(line.rm, { isName: findName, random: Math.random }),
  );
  const [placedTiles, setPlacedTiles] = useState([]);

  const checkLine = () =>
    onAnswer({ verdict: matchesLine(placedTiles, line.rm) ? 'right' : 'wrong', missedWords: [] });

  return (
    <Card tone="note" style={styles.card}>
      <AppText variant="label" color="accent">
        {strings.dialogues.yourTurn(line.speaker)}
      </AppText>
      <AppText variant="strong" color="heading">
        {line.meanings[language]}
      </AppText>
      <Row style={styles.answer}>
        {placedTiles.length === 0 && (
          <AppText variant="small" color="muted">
            {strings.dialogues.buildHint}
          </AppText>
        )}
        {placedTiles.map((tile) => (
          <Tile
            key={tile.id}
            testID="placed-tile"
            aria-label={strings.dialogues.removeTile(tile.text)}
            label={tile.text}
            state="selected"
            isRomansh
            isCompact
            onPress={() => setPlacedTiles(placedTiles.filter((placed) => placed !== tile))}
          />
        ))}
      </Row>
      <Row>
        {tiles.map((tile) => (
          <Tile
            key={tile.id}
            label={tile.text}
            state={placedTiles.includes(tile) ? 'inactive' : 'idle'}
            disabled={placedTiles.includes(tile)}
            isRomansh
            isCompact
            onPress={() => setPlacedTiles([...placedTiles, tile])}
          />
        ))}
      </Row>
      <Button
        label={strings.exercise.check}
        disabled={placedTiles.length < tiles.length}
        onPress={checkLine}
      />
    </Card>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  card: { padding: 16 },
  // Two rows are reserved, so the tiles below stay in place while the line grows.
  answer: {
    alignContent: 'flex-start',
    borderBottomColor: colors.outline,
    borderBottomWidth: 1,
    minHeight: 2 * MIN_TARGET_SIZE + 22,
    paddingBottom: 12,
  },
}));

export default LineBuilder;
