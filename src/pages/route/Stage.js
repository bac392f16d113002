import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useLanguage, useStrings } from '../../strings/useStrings';
import { createThemedStyleSheet } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { getStagePosition, getStageSide } from './trail';

const NODE_SIZE = 46;
const EDGE_MARGIN = 10;

/** A chapter on the trail: its node, which is the marker when `isCurrent`, and its label. */
const Stage = ({ chapter, doneCount, isCurrent, isOpen, bandSize }) => {
  const styles = useStyles();
  const strings = useStrings();
  const language = useLanguage();
  const navigation = useNavigation();
  const { isCramped } = useLayout();

  const lessonCount = chapter.lessonIds.length;
  const isDone = doneCount === lessonCount;
  const { x, y } = getStagePosition(chapter.order, bandSize);
  const isLeft = getStageSide(chapter.order) < 0;
  const trailInset = (isLeft ? x : bandSize.width - x) - NODE_SIZE / 2;
  const nodeInset = isCramped ? Math.min(trailInset, 2 * EDGE_MARGIN) : trailInset;

  const landmark = strings.route.stages[chapter.stage];
  const marker = isCurrent && strings.route.marker;
  const status = isOpen
    ? strings.route.lessonsDone(doneCount, lessonCount)
    : strings.content.premium;
  const caption = [landmark, marker].filter(Boolean).join(' · ');
  const labelParts = [
    strings.content.chapter(chapter.order),
    chapter.titles[language],
    caption,
    status,
  ];

  const renderNodeContent = () => {
    if (isCurrent) {
      return <Icon name="walk" size={28} color="onWax" />;
    }
    if (isDone) {
      return <Icon name="checkmark" size={24} color="onPrimary" />;
    }
    return <Icon name={isOpen ? 'ellipse' : 'lock-closed'} size={isOpen ? 12 : 18} color="muted" />;
  };

  return (
    <View
      style={[
        styles.area,
        { height: 2 * y },
        isLeft ? { paddingLeft: nodeInset } : [styles.rightArea, { paddingRight: nodeInset }],
      ]}
    >
      <Touchable
        testID={isCurrent ? 'current-stage' : 'stage'}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Chapter', { id: chapter.id })}
        style={[styles.stage, !isLeft && styles.rightStage]}
      >
        <View style={[styles.node, isDone && styles.doneNode, isCurrent && styles.currentNode]}>
          {renderNodeContent()}
        </View>
        <Card tone={isCurrent ? 'primary' : 'card'} style={styles.label}>
          {caption !== '' && (
            <AppText variant="label" color={isCurrent ? 'onPrimary' : 'accent'}>
              {caption}
            </AppText>
          )}
          <AppText variant="strong" color={isCurrent ? 'onPrimary' : 'heading'}>
            {`${chapter.order}. ${chapter.titles[language]}`}
          </AppText>
          <AppText variant="chip" color={isCurrent ? 'onPrimary' : 'muted'}>
            {status}
          </AppText>
        </Card>
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  area: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: EDGE_MARGIN,
    paddingRight: EDGE_MARGIN,
  },
  rightArea: { alignItems: 'flex-end' },
  stage: { alignItems: 'center', flexDirection: 'row', gap: 10, maxWidth: '100%' },
  rightStage: { flexDirection: 'row-reverse' },
  node: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: NODE_SIZE / 2,
    borderWidth: 3,
    height: NODE_SIZE,
    justifyContent: 'center',
    width: NODE_SIZE,
  },
  doneNode: { backgroundColor: colors.primary, borderColor: colors.card },
  currentNode: {
    backgroundColor: colors.wax,
    borderColor: colors.onWax,
    boxShadow: `0px 0px 0px 3px ${colors.accent}`,
  },
  label: { flexShrink: 1, gap: 1, paddingHorizontal: 12, paddingVertical: 8 },
}));

export default Stage;
