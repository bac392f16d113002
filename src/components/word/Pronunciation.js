import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatPronunciation } from '../../course/sounds';
import { useStrings } from '../../strings/useStrings';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The IPA of `word`, which opens the sound guide at its signs. */
const Pronunciation = ({ word, onNavigate }) => {
  const navigation = useNavigation();
  const strings = useStrings().word;

  const openGuide = () => {
    onNavigate?.();
    navigation.navigate('Sounds', { word: word.id });
  };

  return (
    <Touchable
      role="link"
      aria-label={strings.pronunciationLink(formatPronunciation(word))}
      onPress={openGuide}
      style={styles.link}
    >
      <AppText color="accent" style={styles.text}>
        {formatPronunciation(word)}
      </AppText>
      <Icon name="help-circle-outline" size={16} color="accent" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});

export default memo(Pronunciation);
