import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores touches at first, so that the second tap of a double tap opens no link. */
const RevealedContent = ({ children }) => {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <FadeIn style={[styles.content, !acceptsTouches && styles.inert]}>{children}</FadeIn>;
};

const CardFace = ({ isTurned, onTurn, style, children }) =>
  isTurned ? (
    <Card testID="card-back" style={[styles.face, style]}>
      <RevealedContent>{children}</RevealedContent>
    </Card>
  ) : (
    <Card testID="card-front" onPress={onTurn} style={[styles.face, style]}>
      {children}
    </Card>
  );

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: 12 },
  inert: { pointerEvents: 'box-only' },
});

export default CardFace;
