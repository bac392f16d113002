import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Seal from '../../components/seal/Seal';
import { formatTimestamp } from '../../strings/formatDate';
import { useLanguage, useStrings } from '../../strings/useStrings';

/** A seal with its criterion, and the date of its `award` or else the progress toward it. */
const BadgeCard = ({ badge, award }) => {
  const strings = useStrings().badges;
  const language = useLanguage();
  const name = strings.names[badge.id];

  return (
    <Card testID={award ? 'earned-seal' : 'unearned-seal'} style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`${name}, ${award ? strings.earned : strings.notEarned}`}
      >
        <Seal badgeId={badge.id} isEarned={Boolean(award)} size={88} />
      </View>
      <AppText variant="strong" color="heading" isCentered>
        {name}
      </AppText>
      <AppText variant="small" color="muted" isCentered style={styles.criterion}>
        {strings.criteria[badge.metric](badge.threshold)}
      </AppText>
      {award ? (
        <AppText variant="chip" color="accent" isCentered>
          {formatTimestamp(award.earnedAt, language)}
        </AppText>
      ) : (
        <ProgressBar label={name} value={badge.value} max={badge.target} style={styles.bar} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flex: 1, gap: 4, padding: 10, paddingVertical: 14 },
  criterion: { flexGrow: 1 },
  bar: { alignSelf: 'stretch', gap: 6 },
});

export default BadgeCard;
