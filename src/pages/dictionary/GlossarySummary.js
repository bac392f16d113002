import AppText from '../../components/AppText';
import Card from '../../components/Card';
import StatRow from '../../components/StatRow';
import { useStrings } from '../../strings/useStrings';

const GlossarySummary = ({ glossary }) => {
  const strings = useStrings().reader;
  const { wordCount, taughtCount, learnedCount } = glossary;

  return (
    <Card testID="glossary-summary" tone="note">
      <AppText aria-live="polite" variant="subtitle" color="heading">
        {strings.knownShare(Math.floor((100 * learnedCount) / wordCount))}
      </AppText>
      <StatRow label={strings.wordCount} value={wordCount} />
      <StatRow label={strings.taughtCount} value={taughtCount} />
      <StatRow label={strings.learnedCount} value={learnedCount} />
    </Card>
  );
};

export default GlossarySummary;
