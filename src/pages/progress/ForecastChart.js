import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { formatDate } from '../../strings/formatDate';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { createThemedStyleSheet } from '../../theme/theme';

const CHART_HEIGHT = 96;

/** One bar for each `{ date, cardCount }` of `forecast`, which starts today. */
const ForecastChart = ({ forecast }) => {
  const styles = useStyles();
  const strings = useStrings();
  const language = useLanguage();
  const counts = forecast.map((day) => day.cardCount);
  const maxCount = Math.max(...counts);
  const summary = strings.progress.forecastSummary(
    counts[0],
    counts.reduce((sum, count) => sum + count),
  );
  const dayLabels = forecast
    .filter((day) => day.cardCount > 0)
    .map((day) =>
      strings.flashcards.nextReview(formatDate(day.date, 'weekday', language), day.cardCount),
    );

  return (
    <Card>
      <AppText>{summary}</AppText>
      <View testID="forecast" accessible role="img" aria-label={dayLabels.join('; ') || summary}>
        {maxCount > 0 && (
          <AppText variant="chip" color="muted">
            {maxCount}
          </AppText>
        )}
        <View style={styles.plot}>
          {forecast.map(({ date, cardCount }, index) => (
            <View
              key={date}
              style={[
                styles.bar,
                index === 0 && styles.todayBar,
                cardCount === 0
                  ? styles.emptyBar
                  : { height: Math.max(4, (cardCount / maxCount) * CHART_HEIGHT) },
              ]}
            />
          ))}
        </View>
        <Row isSpread>
          <AppText variant="chip" color="accent">
            {strings.progress.today}
          </AppText>
          <AppText variant="chip" color="muted">
            {formatDate(forecast.at(-1).date, 'day', language)}
          </AppText>
        </Row>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  plot: {
    alignItems: 'flex-end',
    borderTopColor: colors.rule,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: 4,
    height: CHART_HEIGHT + 1,
    marginBottom: 6,
  },
  bar: { backgroundColor: colors.meter, borderRadius: 2, flex: 1 },
  todayBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.rule, height: 2 },
}));

export default ForecastChart;
