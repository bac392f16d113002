import { View } from 'react-native';

import AppText from '../../components/AppText';
import Deferred from '../../components/Deferred';
import Page from '../../components/page/Page';
import Panorama from '../../components/Panorama';
import Section from '../../components/Section';
import { outline } from '../../course/outline';
import { useStrings } from '../../strings/useStrings';
import { SOFTWARE, SOURCES } from './credits';

const AboutPage = () => {
  const strings = useStrings().about;

  const renderCredit = ({ id, name, rights }) => (
    <View key={name}>
      <AppText variant="strong" color="heading">
        {name}
      </AppText>
      {id && <AppText variant="small">{strings.sources[id]}</AppText>}
      <AppText variant="small" color="muted">
        {rights}
      </AppText>
    </View>
  );

  return (
    <Page title={strings.title}>
      <Panorama />
      <AppText>{strings.intro}</AppText>
      <Section title={strings.checkTitle}>
        <AppText>{strings.check}</AppText>
        <AppText>{strings.limits}</AppText>
      </Section>
      <Deferred>
        <Section title={strings.sourcesTitle}>{SOURCES.map(renderCredit)}</Section>
        <Section title={strings.softwareTitle}>{SOFTWARE.map(renderCredit)}</Section>
        <AppText variant="small" color="muted">
          {strings.contentVersion(outline.contentVersion)}
        </AppText>
      </Deferred>
    </Page>
  );
};

export default AboutPage;
