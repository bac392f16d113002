import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import PageFrame from '../../components/page/PageFrame';
import PageScroll from '../../components/page/PageScroll';
import Panorama from '../../components/Panorama';
import { outline } from '../../course/outline';
import { useProgress } from '../../hooks/useProgress';
import { usePurchase } from '../../hooks/usePurchase';
import { useStrings } from '../../strings/useStrings';

const PaywallPage = () => {
  const strings = useStrings();
  const navigation = useNavigation();
  const isPremium = useProgress((state) => state.settings.premium);
  const { callStore, pendingMethod, message } = usePurchase();

  const benefits = [
    strings.paywall.lessons(outline.lessons.length, outline.chapters.length),
    strings.paywall.dialogues(outline.dialogues.length),
    strings.paywall.cards(outline.lessonByWordId.size),
  ];

  const renderStoreButton = (method, variant) => (
    <Button
      label={strings.paywall[method]}
      variant={variant}
      disabled={Boolean(pendingMethod)}
      isBusy={pendingMethod === method}
      onPress={() => callStore(method)}
    />
  );

  return (
    <PageFrame title={strings.content.premium} exit="close">
      <PageScroll isPinnedToEnd={Boolean(message)}>
        <Panorama />
        <Card tone="note">
          <AppText role="heading" aria-level={2} variant="title" color="heading" isCentered>
            {strings.paywall.heading}
          </AppText>
          {benefits.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="checkmark" color="accent" />
              <AppText style={styles.benefitText}>{benefit}</AppText>
            </View>
          ))}
          <AppText variant="small" color="muted" isCentered>
            {strings.paywall.terms}
          </AppText>
          {isPremium ? (
            <>
              <Notice message={strings.paywall.owned} isSuccess />
              <Button label={strings.common.continue} onPress={() => navigation.goBack()} />
            </>
          ) : (
            <>
              {renderStoreButton('purchase', 'primary')}
              {renderStoreButton('restore', 'secondary')}
              {message && <Notice message={message} />}
            </>
          )}
        </Card>
      </PageScroll>
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: 10 },
  benefitText: { flex: 1 },
});

export default PaywallPage;
