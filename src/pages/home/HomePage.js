import Columns from '../../components/Columns';
import BarAction from '../../components/page/BarAction';
import Page from '../../components/page/Page';
import { useScreenProgress } from '../../hooks/useProgress';
import { useStrings } from '../../strings/useStrings';
import ActivityGrid from './ActivityGrid';
import ContinueCard from './ContinueCard';
import OutboxOffer from './OutboxOffer';
import TodayPanel from './TodayPanel';
import WordOfTheDayCard from './WordOfTheDayCard';

const HomePage = ({ navigation }) => {
  const strings = useStrings();
  const progress = useScreenProgress();

  const settingsAction = (
    <BarAction
      icon="settings-outline"
      label={strings.settings.title}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Page title={strings.common.appName} tab="Home" action={settingsAction} hasColumns>
      <ContinueCard progress={progress} />
      <Columns
        left={<TodayPanel progress={progress} />}
        right={<WordOfTheDayCard progress={progress} />}
      />
      <ActivityGrid />
      <OutboxOffer progress={progress} />
    </Page>
  );
};

export default HomePage;
