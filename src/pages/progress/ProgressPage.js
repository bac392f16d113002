import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Deferred from '../../components/Deferred';
import Page from '../../components/page/Page';
import ProgressBar from '../../components/ProgressBar';
import Section from '../../components/Section';
import { outline } from '../../course/outline';
import { useScreenProgress } from '../../hooks/useProgress';
import { getDueForecast, listActiveCards } from '../../rules/deck';
import { MASTERED_INTERVAL_DAYS } from '../../rules/schedule';
import { useStrings } from '../../strings/useStrings';
import DayCalendar from './DayCalendar';
import ForecastChart from './ForecastChart';

const FORECAST_DAY_COUNT = 14;

const ProgressPage = () => {
  const strings = useStrings().progress;
  const progress = useScreenProgress();
  const cards = listActiveCards(progress, outline);

  const renderMeter = (label, value) => (
    <>
      <AppText variant="strong" color="heading">
        {label}
      </AppText>
      <ProgressBar label={label} value={value} max={outline.lessonByWordId.size} />
    </>
  );

  const deckSections = (
    <>
      <Section title={strings.words}>
        <Card>
          {renderMeter(strings.learned, cards.length)}
          {renderMeter(strings.mastered, cards.filter((card) => card.mastered).length)}
          <AppText variant="small" color="muted">
            {strings.masteredHint(MASTERED_INTERVAL_DAYS)}
          </AppText>
        </Card>
      </Section>
      <Section title={strings.forecast}>
        <ForecastChart forecast={getDueForecast(progress, outline, FORECAST_DAY_COUNT)} />
      </Section>
    </>
  );

  const calendarSection = (
    <Section title={strings.calendar}>
      <DayCalendar progress={progress} />
    </Section>
  );

  return (
    <Page title={strings.title} hasColumns>
      <Columns left={deckSections} right={<Deferred>{calendarSection}</Deferred>} />
    </Page>
  );
};

export default ProgressPage;
