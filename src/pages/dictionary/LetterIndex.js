import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { useColumnStyle } from '../../components/page/useColumnStyle';
import Touchable from '../../components/Touchable';
import { LETTER_INDEX } from '../../course/words';
import { useStrings } from '../../strings/useStrings';

/** A scrolling strip of initials. `onSelect` receives the index of the letter's first entry. */
const LetterIndex = ({ onSelect }) => {
  const strings = useStrings().dictionary;
  const columnStyle = useColumnStyle();

  const renderItem = ({ item }) => (
    <Touchable
      aria-label={strings.jumpTo(item.letter)}
      onPress={() => onSelect(item.index)}
      style={styles.letter}
    >
      <AppText variant="button" color="link">
        {item.letter}
      </AppText>
    </Touchable>
  );

  return (
    <View style={columnStyle}>
      <FlatList
        horizontal
        data={LETTER_INDEX}
        keyExtractor={(item) => item.letter}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  letter: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(LetterIndex);
