import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Prose from '../../components/Prose';
import Row from '../../components/Row';
import { getLanguageSection } from '../../course/texts';
import { useLanguage, useStrings } from '../../strings/useStrings';
import TopicList from './TopicList';

const RootsPage = () => {
  const strings = useStrings().language.Roots;
  const language = useLanguage();
  const { rootIntro, roots } = getLanguageSection();

  const renderItem = ({ item }) => (
    <Card testID="root" style={styles.card}>
      <Row isSpread>
        <AppText lang="rm" variant="title">
          {item.rm}
        </AppText>
        <AppText color="accent">{strings.fromLatin(item.latin)}</AppText>
      </Row>
      <AppText variant="strong" color="heading">
        {item.meanings[language]}
      </AppText>
      <Prose text={item.note[language]} variant="small" isTappable={false} />
    </Card>
  );

  return (
    <TopicList topic="Roots" intro={rootIntro[language]} data={roots} renderItem={renderItem} />
  );
};

const styles = StyleSheet.create({
  card: { gap: 4 },
});

export default RootsPage;
