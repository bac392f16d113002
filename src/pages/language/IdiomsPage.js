import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Grid from '../../components/Grid';
import Prose from '../../components/Prose';
import { getLanguageSection } from '../../course/texts';
import { useLanguage } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import TopicList from './TopicList';

const CARD_PADDING = 16;
// Fits the longest spelling in the table.
const MIN_CELL_WIDTH = 102;

const IdiomsPage = () => {
  const language = useLanguage();
  const { columnWidth, fontScale } = useLayout();
  const { idiomIntro, idioms, idiomRows } = getLanguageSection();
  const fittingCount = Math.floor((columnWidth - 2 * CARD_PADDING) / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(idioms.length, fittingCount));

  const header = (
    <>
      <Prose text={idiomIntro[language]} color="muted" isTappable={false} />
      <Card tone="note" style={styles.card}>
        {idioms.map((idiom) => (
          <AppText key={idiom.id} variant="small">
            <AppText variant="strong" color="heading">{`${idiom.name}  `}</AppText>
            {idiom.region[language]}
          </AppText>
        ))}
      </Card>
    </>
  );

  const renderItem = ({ item }) => (
    <Card testID="idiom-row" style={styles.card}>
      <AppText variant="subtitle" color="heading">
        {item.meanings[language]}
      </AppText>
      <Grid columnCount={columnCount} gap={6}>
        {idioms.map((idiom) => (
          <View key={idiom.id} accessible>
            <AppText variant="chip" color="muted">
              {idiom.name}
            </AppText>
            <AppText lang="rm" color={idiom.id === 'sursilvan' ? 'accent' : 'ink'}>
              {item.forms[idiom.id]}
            </AppText>
          </View>
        ))}
      </Grid>
    </Card>
  );

  return (
    <TopicList
      topic="Idioms"
      header={header}
      data={idiomRows}
      keyExtractor={(row) => row.conceptId}
      renderItem={renderItem}
      initialNumToRender={2}
    />
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, padding: CARD_PADDING },
});

export default IdiomsPage;
