import { StyleSheet } from 'react-native';

import Grid from '../../components/Grid';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/page/Page';
import { useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';

const TOPIC_ICONS = {
  Sounds: 'ear-outline',
  Grammar: 'list-outline',
  Idioms: 'map-outline',
  Roots: 'leaf-outline',
  Timeline: 'hourglass-outline',
  Archive: 'calendar-outline',
};

const LanguagePage = ({ navigation }) => {
  const strings = useStrings();
  const { isWide } = useLayout();

  return (
    <Page title={strings.tabs.Language} tab="Language" hasColumns>
      <Grid columnCount={isWide ? 2 : 1}>
        {Object.entries(TOPIC_ICONS).map(([screen, icon]) => (
          <LinkRow
            key={screen}
            icon={icon}
            title={strings.language[screen].title}
            subtitle={strings.language[screen].summary}
            onPress={() => navigation.navigate(screen)}
            style={styles.topic}
          />
        ))}
      </Grid>
    </Page>
  );
};

const styles = StyleSheet.create({
  topic: { flexGrow: 1 },
});

export default LanguagePage;
