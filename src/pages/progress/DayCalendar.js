import { useState } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { addDays, getIsoWeekday } from '../../rules/calendar';
import { formatDate } from '../../strings/formatDate';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { createThemedStyleSheet } from '../../theme/theme';

const MAX_MONTH_LENGTH = 31;
const COLUMN_PERCENT = 14.28;

const getMonthStart = (date) => `${date.slice(0, 8)}01`;

function listMonthDates(monthStart) {
  return Array.from({ length: MAX_MONTH_LENGTH }, (_, offset) =>
    addDays(monthStart, offset),
  ).filter((date) => getMonthStart(date) === monthStart);
}

function getDayState(dayRecord, streakEnabled) {
  if (dayRecord?.goalMet) {
    return 'met';
  }
  if (dayRecord?.restUsed && streakEnabled) {
    return 'rest';
  }
  return dayRecord?.xp > 0 ? 'active' : 'empty';
}

const DayCalendar = ({ progress }) => {
  const styles = useStyles();
  const strings = useStrings().progress;
  const language = useLanguage();
  const { today, dayRecords, settings } = progress;
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const legendStates = settings.streakEnabled ? ['met', 'active', 'rest'] : ['met', 'active'];

  const renderDay = (date, index) => {
    const state = getDayState(dayRecords.get(date), settings.streakEnabled);
    return (
      <View key={date} style={styles.cell}>
        <View
          accessible
          role="img"
          aria-label={`${formatDate(date, 'day', language)}, ${strings.dayStates[state]}`}
          style={[styles.day, styles[state]]}
        >
          <AppText
            variant="calendar"
            color={state === 'met' ? 'onPrimary' : 'heading'}
            style={date === today && styles.today}
          >
            {index + 1}
          </AppText>
        </View>
      </View>
    );
  };

  return (
    <Card testID="calendar" style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={strings.previousMonth}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText variant="strong" color="heading" isCentered style={styles.month}>
          {formatDate(monthStart, 'month', language)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={strings.nextMonth}
          disabled={monthStart >= getMonthStart(today)}
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, MAX_MONTH_LENGTH)))}
        />
      </View>
      <View style={styles.grid}>
        {strings.weekdayInitials.map((initial, index) => (
          <AppText
            key={index}
            aria-hidden
            variant="calendar"
            color="muted"
            isCentered
            style={styles.cell}
          >
            {initial}
          </AppText>
        ))}
        <View style={{ width: `${(getIsoWeekday(monthStart) - 1) * COLUMN_PERCENT}%` }} />
        {listMonthDates(monthStart).map(renderDay)}
      </View>
      <Row style={styles.legend}>
        {legendStates.map((state) => (
          <Row key={state}>
            <View style={[styles.day, styles[state], styles.swatch]} />
            <AppText variant="chip" color="muted">
              {strings.dayStates[state]}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  card: { gap: 6, padding: 12 },
  header: { alignItems: 'center', flexDirection: 'row' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', paddingVertical: 3, width: `${COLUMN_PERCENT}%` },
  day: {
    alignItems: 'center',
    borderRadius: 17,
    borderWidth: 2,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
  met: { backgroundColor: colors.primary, borderColor: colors.primary },
  active: { backgroundColor: colors.tile, borderColor: colors.outline },
  rest: { borderColor: colors.accent, borderStyle: 'dotted' },
  empty: { borderColor: 'transparent' },
  today: { textDecorationLine: 'underline' },
  legend: { columnGap: 16, padding: 6 },
  swatch: { height: 16, width: 16 },
}));

export default DayCalendar;
