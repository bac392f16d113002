import { View } from 'react-native';

import { CARD_PADDING, getSurfaceStyle } from '../theme/metrics';
import { createThemedStyleSheet } from '../theme/theme';
import Touchable from './Touchable';

/** A raised surface in the palette token `tone`. With `onPress` it is a button. */
const Card = ({ tone = 'card', style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.layout, styles[tone], style]} {...containerProps} />;
};

const useStyles = createThemedStyleSheet((colors) => ({
  layout: { gap: 12, padding: CARD_PADDING },
  card: getSurfaceStyle(colors, 'card'),
  note: getSurfaceStyle(colors, 'note'),
  tile: getSurfaceStyle(colors, 'tile'),
  primary: getSurfaceStyle(colors, 'primary'),
}));

export default Card;
