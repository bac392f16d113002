import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/page/Page';
import { useStrings } from '../../strings/useStrings';

const NotFoundPage = () => {
  const strings = useStrings();
  const navigation = useNavigation();

  return (
    <Page title={strings.common.appName}>
      <EmptyState
        icon="trail-sign-outline"
        title={strings.errors.notFoundTitle}
        message={strings.errors.notFoundMessage}
      >
        <Button label={strings.common.goHome} onPress={() => navigation.popTo('Home')} />
      </EmptyState>
    </Page>
  );
};

export default NotFoundPage;
