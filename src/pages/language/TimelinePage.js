import { View } from 'react-native';

import AppText from '../../components/AppText';
import Prose from '../../components/Prose';
import { getLanguageSection } from '../../course/texts';
import { useLanguage } from '../../strings/useStrings';
import { createThemedStyleSheet } from '../../theme/theme';
import TopicList from './TopicList';

const TimelinePage = () => {
  const styles = useStyles();
  const language = useLanguage();

  const renderItem = ({ item }) => (
    <View testID="event" style={styles.event}>
      <View style={styles.dot} />
      <AppText variant="button" color="accent">
        {item.date[language]}
      </AppText>
      <Prose text={item.titles[language]} variant="subtitle" color="heading" isTappable={false} />
      <Prose text={item.body[language]} isTappable={false} />
    </View>
  );

  return (
    <TopicList
      topic="Timeline"
      data={getLanguageSection().timeline}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
    />
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  event: {
    borderLeftColor: colors.rule,
    borderLeftWidth: 2,
    gap: 2,
    marginLeft: 6,
    paddingBottom: 28,
    paddingLeft: 16,
  },
  dot: {
    backgroundColor: colors.accent,
    borderRadius: 7,
    height: 14,
    left: -8,
    position: 'absolute',
    top: 3,
    width: 14,
  },
}));

export default TimelinePage;
