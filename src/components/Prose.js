import { memo } from 'react';
import { Text } from 'react-native';

import { isAffix, splitMarkup } from '../course/text';
import { createThemedStyleSheet } from '../theme/theme';
import { FONTS } from '../theme/typography';
import AppText from './AppText';
import TappableWords from './TappableWords';

/** Course text in the learner's language. Its marked-up Romansh is italic and can be tapped. */
const Prose = ({ text, isTappable = true, ...textProps }) => {
  const styles = useStyles();

  const renderSpan = (span, index) => {
    if (!span.isRomansh) {
      return span.text;
    }
    const isLink = isTappable && !isAffix(span.text);
    return (
      <Text key={index} lang="rm" style={[styles.romansh, isLink && styles.link]}>
        {isLink ? <TappableWords text={span.text} /> : span.text}
      </Text>
    );
  };

  return <AppText {...textProps}>{splitMarkup(text).map(renderSpan)}</AppText>;
};

const useStyles = createThemedStyleSheet((colors) => ({
  romansh: { fontFamily: FONTS.serifItalic },
  link: { color: colors.link },
}));

export default memo(Prose);
