import { StyleSheet, View } from 'react-native';

import DeferredUpdate from '../../components/DeferredUpdate';
import IconButton from '../../components/IconButton';
import PageFrame from '../../components/page/PageFrame';
import { useColumnStyle } from '../../components/page/useColumnStyle';
import ProgressBar from '../../components/ProgressBar';
import ReportAction from '../../modals/report/ReportAction';
import { getWordsByForm } from '../../course/lookup';
import { useWarmUp } from '../../hooks/useWarmUp';
import { useStrings } from '../../strings/useStrings';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

/**
 * The frame of a lesson, dialogue, practice or flashcard round. `report` holds the props of
 * ReportAction, and the optional `stepBack` those of an IconButton beside the progress bar.
 */
const SessionFrame = ({
  title,
  report,
  position,
  total,
  stepBack,
  hasColumns,
  footer,
  children,
}) => {
  const strings = useStrings().session;
  const columnStyle = useColumnStyle(hasColumns);
  useWarmUp(getWordsByForm);

  return (
    <PageFrame title={title} exit="close" action={<ReportAction {...report} />} footer={footer}>
      <View style={[columnStyle, styles.header]}>
        {stepBack && (
          <View style={styles.stepBack}>
            <IconButton {...stepBack} />
          </View>
        )}
        <DeferredUpdate>
          <ProgressBar label={strings.progress} value={position} max={total} style={styles.bar} />
        </DeferredUpdate>
      </View>
      {children}
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: MIN_TARGET_SIZE },
  stepBack: { marginLeft: -10 },
  bar: { flex: 1 },
});

export default SessionFrame;
