import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Prose from '../../components/Prose';
import RomanshText from '../../components/RomanshText';
import Row from '../../components/Row';
import { useLanguage, useStrings } from '../../strings/useStrings';

const SoundCard = ({ sound }) => {
  const strings = useStrings().language.Sounds;
  const language = useLanguage();

  return (
    <Card testID="sound" style={styles.card}>
      <Row>
        <AppText variant="title" color="accent" style={styles.sign}>{`[${sound.ipa}]`}</AppText>
        {sound.spellings.length > 0 && (
          <AppText variant="small" color="muted">
            {strings.written}
          </AppText>
        )}
        {sound.spellings.map((spelling) => (
          <Chip key={spelling} label={spelling} />
        ))}
      </Row>
      <Prose text={sound.descriptions[language]} isTappable={false} />
      <RomanshText text={sound.examples.join(', ')} color="link" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, padding: 16 },
  sign: { marginRight: 'auto' },
});

export default SoundCard;
