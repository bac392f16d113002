import { memo } from 'react';

import { CARD_PADDING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import AppText from '../AppText';

const FONT_SIZE = 34;
const MAX_FONT_SCALE = 1.5;
// The mean advance of a bold Charis SIL letter, in em, rounded up.
const LETTER_WIDTH = 0.58;

/** A large Romansh word. A long one is set smaller, so that it never breaks across lines. */
const Headword = ({ text }) => {
  const { columnWidth, fontScale } = useLayout();
  const fittingSize = (columnWidth - 2 * CARD_PADDING) / (text.length * LETTER_WIDTH);
  const fontSize = Math.min(FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE), fittingSize);

  return (
    <AppText
      testID="headword"
      lang="rm"
      variant="title"
      isCentered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.35 }}
    >
      {text}
    </AppText>
  );
};

export default memo(Headword);
