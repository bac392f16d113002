import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import PageFrame from '../../components/page/PageFrame';
import PageList from '../../components/page/PageList';
import { outline } from '../../course/outline';
import { useScreenProgress } from '../../hooks/useProgress';
import { BADGES, listBadgeProgress } from '../../rules/badges';
import { useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import BadgeCard from './BadgeCard';

const BadgesPage = () => {
  const strings = useStrings().badges;
  const progress = useScreenProgress();
  const { isCramped, isWide } = useLayout();
  const phoneColumnCount = isCramped ? 1 : 2;
  const columnCount = isWide ? 4 : phoneColumnCount;

  return (
    <PageFrame title={strings.title}>
      <PageList
        key={columnCount}
        header={
          <AppText color="muted">
            {strings.earnedCount(progress.badges.size, BADGES.length)}
          </AppText>
        }
        data={listBadgeProgress(progress, outline)}
        renderItem={({ item }) => <BadgeCard badge={item} award={progress.badges.get(item.id)} />}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        initialNumToRender={3}
        hasColumns
      />
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  row: { gap: 10 },
});

export default BadgesPage;
