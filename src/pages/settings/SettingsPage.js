import ChoiceGroup from '../../components/ChoiceGroup';
import Columns from '../../components/Columns';
import Deferred from '../../components/Deferred';
import GoalChoice from '../../components/GoalChoice';
import LanguageChoice from '../../components/LanguageChoice';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/page/Page';
import Section from '../../components/Section';
import { useActions, useProgress } from '../../hooks/useProgress';
import { THEMES } from '../../progress/validators';
import { listOutboxReports } from '../../reports/createReportSender';
import { useStrings } from '../../strings/useStrings';
import BackupSection from './BackupSection';
import PremiumSection from './PremiumSection';
import ResetButton from './ResetButton';
import StreakSwitch from './StreakSwitch';

const SettingsPage = ({ navigation }) => {
  const strings = useStrings();
  const { updateSettings } = useActions();
  const settings = useProgress((state) => state.settings);
  const outboxCount = useProgress((state) => listOutboxReports(state.reports).length);

  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => updateSettings({ [name]: value }),
  });

  const preferences = (
    <>
      <Section title={strings.settings.language}>
        <LanguageChoice {...bindSetting('metaLang')} />
      </Section>
      <Section title={strings.goal.title}>
        <GoalChoice {...bindSetting('dailyGoal')} />
        <StreakSwitch {...bindSetting('streakEnabled')} />
      </Section>
      <Section title={strings.settings.theme}>
        <ChoiceGroup
          label={strings.settings.theme}
          options={THEMES.map((value) => ({ value, label: strings.settings.themes[value] }))}
          {...bindSetting('theme')}
        />
      </Section>
      <PremiumSection isPremium={settings.premium} />
    </>
  );

  const data = (
    <>
      <Section title={strings.settings.reports}>
        <LinkRow
          icon="file-tray-outline"
          title={strings.outbox.title}
          subtitle={strings.outbox.count(outboxCount)}
          onPress={() => navigation.navigate('Outbox')}
        />
        <LinkRow
          icon="mail-outline"
          title={strings.mail.title}
          subtitle={settings.mail.host || strings.mail.notSetUp}
          onPress={() => navigation.navigate('MailSettings')}
        />
      </Section>
      <BackupSection />
      <Section title={strings.common.appName}>
        <LinkRow
          icon="information-circle-outline"
          title={strings.about.title}
          subtitle={strings.about.summary}
          onPress={() => navigation.navigate('About')}
        />
        <ResetButton outboxCount={outboxCount} />
      </Section>
    </>
  );

  return (
    <Page title={strings.settings.title} hasColumns>
      <Columns left={preferences} right={<Deferred>{data}</Deferred>} />
    </Page>
  );
};

export default SettingsPage;
