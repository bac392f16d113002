import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/page/Page';
import { useStrings } from '../../strings/useStrings';

export const CrashPage = ({ onRetry }) => {
  const strings = useStrings();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();

  return (
    <Page title={strings.common.appName} exit={canGoBack ? 'back' : null}>
      <EmptyState
        icon="warning-outline"
        title={strings.errors.crashTitle}
        message={strings.errors.crashMessage}
      >
        <Button label={strings.errors.retry} onPress={onRetry} />
        {/* When Home itself fails, Settings still offers backup and reset. */}
        <Button
          label={canGoBack ? strings.common.goHome : strings.settings.title}
          variant="secondary"
          onPress={() => (canGoBack ? navigation.popTo('Home') : navigation.navigate('Settings'))}
        />
      </EmptyState>
    </Page>
  );
};
