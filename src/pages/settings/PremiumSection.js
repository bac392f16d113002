import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import LinkRow from '../../components/LinkRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { usePurchase } from '../../hooks/usePurchase';
import { useStrings } from '../../strings/useStrings';

const PremiumSection = ({ isPremium }) => {
  const strings = useStrings();
  const navigation = useNavigation();
  const { callStore, pendingMethod, message } = usePurchase();

  return (
    <Section title={strings.content.premium}>
      <LinkRow
        icon={isPremium ? 'checkmark-circle-outline' : 'lock-open-outline'}
        title={isPremium ? strings.paywall.owned : strings.paywall.heading}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Button
        label={strings.paywall.restore}
        variant="secondary"
        isBusy={Boolean(pendingMethod)}
        onPress={() => callStore('restore')}
      />
      {message && <Notice message={message} />}
    </Section>
  );
};

export default PremiumSection;
