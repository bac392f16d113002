import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Grid from '../../components/Grid';
import Icon from '../../components/Icon';
import { useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';

const ActivityGrid = () => {
  const strings = useStrings();
  const navigation = useNavigation();
  const { isCramped, isWide } = useLayout();

  const activities = [
    { screen: 'Practice', icon: 'pencil-outline', label: strings.practice.title },
    { screen: 'Dialogues', icon: 'chatbubbles-outline', label: strings.dialogues.title },
    { screen: 'Badges', icon: 'ribbon-outline', label: strings.badges.title },
    { screen: 'Progress', icon: 'stats-chart-outline', label: strings.progress.title },
  ];
  const phoneColumnCount = isCramped ? 1 : 2;

  return (
    <Grid columnCount={isWide ? activities.length : phoneColumnCount}>
      {activities.map(({ screen, icon, label }) => (
        <Card
          key={screen}
          aria-label={label}
          tone="tile"
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <Icon name={icon} />
          <AppText variant="button" color="heading">
            {label}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 56, padding: 12 },
});

export default ActivityGrid;
