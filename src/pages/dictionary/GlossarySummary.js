import AppText from '../../components/AppText';
import Card from '../../components/Card';
import StatRow from '../../components/StatRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../strings/useStrings';

const GlossarySummary = ({ glossary }) => {
  const strings = useStrings().reader;
  const { wordCount, taughtCount, learnedCount } = glossary;
  const knownShare = strings.knownShare(Math.floor((100 * learnedCount) / wordCount));
  useAnnouncement(knownShare);

  return (
    <Card testID="glossary-summary" tone="note">
      <AppText variant="subtitle" color="heading">
        {knownShare}
      </AppText>
      <StatRow label={strings.wordCount} value={wordCount} />
      <StatRow label={strings.taughtCount} value={taughtCount} />
      <StatRow label={strings.learnedCount} value={learnedCount} />
    </Card>
  );
};

export default GlossarySummary;
