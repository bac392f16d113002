import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import GoalChoice from '../../components/GoalChoice';
import LanguageChoice from '../../components/LanguageChoice';
import Page from '../../components/page/Page';
import Panorama from '../../components/Panorama';
import { LANGUAGES } from '../../course/languages';
import { useActions } from '../../hooks/useProgress';
import { DAILY_GOALS } from '../../rules/xp';
import { useServices } from '../../services/ServicesContext';
import { getStrings } from '../../strings/getStrings';
import { LanguageContext } from '../../strings/useStrings';

export const FirstRunPage = () => {
  const { listDeviceLanguages } = useServices();
  const { completeFirstRun } = useActions();
  const [step, setStep] = useState('language');
  const [dailyGoal, setDailyGoal] = useState(DAILY_GOALS[0]);
  const [metaLang, setMetaLang] = useState(
    () => listDeviceLanguages().find((language) => LANGUAGES.includes(language)) ?? LANGUAGES[0],
  );
  const strings = getStrings(metaLang);
  const isGoalStep = step === 'goal';

  useEffect(() => {
    if (!isGoalStep || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('language');
      return true;
    });
    return () => subscription.remove();
  }, [isGoalStep]);

  const footer = (
    <Button
      label={isGoalStep ? strings.firstRun.start : strings.common.next}
      onPress={() => (isGoalStep ? completeFirstRun({ metaLang, dailyGoal }) : setStep('goal'))}
    />
  );

  return (
    <LanguageContext value={metaLang}>
      <Page
        title={strings.common.appName}
        exit={isGoalStep ? 'back' : null}
        onExit={() => setStep('language')}
        footer={footer}
      >
        {!isGoalStep && <Panorama />}
        <AppText role="heading" aria-level={2} variant="title" color="heading" isCentered>
          {strings.firstRun[step].heading}
        </AppText>
        <AppText color="muted" isCentered>
          {strings.firstRun[step].message}
        </AppText>
        {isGoalStep ? (
          <GoalChoice value={dailyGoal} onChange={setDailyGoal} hasDetails />
        ) : (
          <LanguageChoice value={metaLang} onChange={setMetaLang} />
        )}
      </Page>
    </LanguageContext>
  );
};
