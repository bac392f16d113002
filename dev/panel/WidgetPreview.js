import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../src/components/AppText';
import Card from '../../src/components/Card';
import Ring from '../../src/components/Ring';
import { useServices } from '../../src/services/ServicesContext';

/** Draws both widgets as the native code does: from the stored snapshot's row for `today`. */
const WidgetPreview = ({ today }) => {
  const { widgets } = useServices();
  const snapshot = useSyncExternalStore(widgets.subscribe, widgets.getSnapshot);
  const day = snapshot?.days.find(({ date }) => date === today);

  if (!day) {
    return <AppText>{snapshot?.staleText ?? 'No snapshot has been written.'}</AppText>;
  }

  return (
    <>
      <Card testID="word-widget" style={styles.widget}>
        <AppText variant="label" color="muted">
          {snapshot.wordTitle}
        </AppText>
        <AppText variant="title">{day.headword}</AppText>
        <AppText color="accent">{day.pronunciation}</AppText>
        <AppText variant="strong" color="heading">
          {day.meaning}
        </AppText>
        <AppText variant="small">{day.sentence}</AppText>
      </Card>
      <Card testID="goal-widget" style={styles.widget}>
        <AppText variant="label" color="muted" isCentered>
          {snapshot.goalTitle}
        </AppText>
        <Ring fraction={day.goalFraction} text={day.goalText} label={day.goalLabel} />
        <AppText isCentered>{day.streakText}</AppText>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  widget: { gap: 4 },
});

export default WidgetPreview;
