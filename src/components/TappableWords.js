import { Fragment } from 'react';
import { Text } from 'react-native';

import { splitWords } from '../course/text';
import { useWordLookup } from '../hooks/useWordLookup';
import { createThemedStyleSheet } from '../theme/theme';

/** Inline spans for the Romansh `text`. The word at `highlightOffset` takes the accent color. */
const TappableWords = ({ text, highlightOffset }) => {
  const styles = useStyles();
  const showLookup = useWordLookup();
  const tokens = splitWords(text);

  return (
    <>
      {tokens.map((token, index) => (
        <Fragment key={index}>
          {text.slice(tokens[index - 1]?.end ?? 0, token.start)}
          <Text
            role="link"
            onPress={() => showLookup({ text: token.text, sentence: text })}
            style={token.start === highlightOffset && styles.highlight}
          >
            {token.text}
          </Text>
        </Fragment>
      ))}
      {text.slice(tokens.at(-1)?.end ?? 0)}
    </>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  highlight: { color: colors.accent },
}));

export default TappableWords;
