import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PageFrame from '../../components/page/PageFrame';
import { outline } from '../../course/outline';
import { useScreenProgress } from '../../hooks/useProgress';
import { canOpen } from '../../rules/access';
import { getCurrentChapter, getCurrentLesson } from '../../rules/route';
import { useStrings } from '../../strings/useStrings';
import { useLayout } from '../../theme/useLayout';
import LandscapeBand from './LandscapeBand';
import Stage from './Stage';
import { PEAK_LEVEL } from './trail';

const BAND_HEIGHT = 184;
const BARS_HEIGHT = 110;
const LEVELS_FROM_TOP = Array.from({ length: PEAK_LEVEL + 1 }, (_, index) => PEAK_LEVEL - index);

const RoutePage = () => {
  const strings = useStrings().tabs;
  const insets = useSafeAreaInsets();
  const progress = useScreenProgress();
  const { width, height, fontScale } = useLayout();

  const currentChapter = getCurrentChapter(progress, outline);
  const reachedLevel = getCurrentLesson(progress, outline) ? currentChapter.order : PEAK_LEVEL;
  // A label grows faster than its text, since larger text also wraps onto more lines.
  const bandSize = { width, height: Math.round(BAND_HEIGHT * Math.max(1, fontScale) ** 1.6) };
  const visibleBandCount = Math.ceil(
    (height - BARS_HEIGHT - insets.top - insets.bottom) / bandSize.height,
  );
  const markerIndex = PEAK_LEVEL - currentChapter.order;
  const firstVisibleIndex = Math.max(0, markerIndex - Math.floor((visibleBandCount - 1) / 2));

  const renderItem = ({ item: level }) => {
    const chapter = outline.chapters[level - 1];
    return (
      <View style={bandSize}>
        <LandscapeBand level={level} reachedLevel={reachedLevel} {...bandSize} />
        {chapter && (
          <Stage
            chapter={chapter}
            doneCount={chapter.lessonIds.filter((id) => progress.lessonProgress.has(id)).length}
            isCurrent={chapter === currentChapter}
            isOpen={canOpen(chapter, progress.settings)}
            bandSize={bandSize}
          />
        )}
      </View>
    );
  };

  return (
    <PageFrame title={strings.Route} tab="Route">
      <FlatList
        key={currentChapter.id}
        testID="route"
        data={LEVELS_FROM_TOP}
        keyExtractor={String}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          length: bandSize.height,
          offset: index * bandSize.height,
        })}
        initialScrollIndex={Math.min(firstVisibleIndex, LEVELS_FROM_TOP.length - visibleBandCount)}
        initialNumToRender={visibleBandCount}
        maxToRenderPerBatch={2}
        bounces={false}
      />
    </PageFrame>
  );
};

export default RoutePage;
