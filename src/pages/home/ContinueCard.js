import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Prose from '../../components/Prose';
import Row from '../../components/Row';
import { outline } from '../../course/outline';
import { canOpen } from '../../rules/access';
import { getCurrentLesson } from '../../rules/route';
import { useLanguage, useStrings } from '../../strings/useStrings';

const ContinueCard = ({ progress }) => {
  const strings = useStrings();
  const language = useLanguage();
  const navigation = useNavigation();
  const lesson = getCurrentLesson(progress, outline);

  const openTarget = () =>
    lesson ? navigation.navigate('Lesson', { id: lesson.id }) : navigation.navigate('Route');

  return (
    <Card testID="continue-card" tone="primary" onPress={openTarget} style={styles.card}>
      <Row isSpread>
        <AppText variant="label" color="onPrimary">
          {lesson ? strings.home.continue : strings.route.stages.summit}
        </AppText>
        <Icon name="arrow-forward" color="onPrimary" />
      </Row>
      <Prose
        text={lesson ? lesson.subtitles[language] : strings.home.courseFinished}
        variant="title"
        color="onPrimary"
        isTappable={false}
      />
      <Row style={styles.chips}>
        {lesson ? (
          <>
            <Chip tone="card" label={strings.content.position(lesson.chapterOrder, lesson.order)} />
            <Chip tone="card" label={outline.chapterById.get(lesson.chapterId).titles[language]} />
            {!canOpen(lesson, progress.settings) && (
              <Chip tone="note" icon="lock-closed" label={strings.content.premium} />
            )}
          </>
        ) : (
          <Chip tone="card" label={strings.home.repeatLesson} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 16 },
  chips: { marginTop: 8 },
});

export default ContinueCard;
