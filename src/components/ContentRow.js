import { StyleSheet } from 'react-native';

import { useProgress } from '../hooks/useProgress';
import { canOpen } from '../rules/access';
import { useStrings } from '../strings/useStrings';
import Chip from './Chip';
import LinkRow from './LinkRow';
import Row from './Row';

/** The numbered card of a lesson, note or dialogue, with its done, locked and premium state. */
const ContentRow = ({ content, detail, isDone = false, ...rowProps }) => {
  const strings = useStrings().content;
  const isOpen = useProgress((state) => canOpen(content, state.settings));

  return (
    <LinkRow leading={<Chip label={content.order} tone="primary" />} {...rowProps}>
      {(detail || isDone || !isOpen) && (
        <Row style={styles.chips}>
          {detail && isOpen && <Chip label={detail} />}
          {isDone && <Chip label={strings.done} icon="checkmark" tone="rightFill" />}
          {!isOpen && <Chip label={strings.locked} icon="lock-closed" />}
          {!isOpen && <Chip label={strings.premium} tone="note" />}
        </Row>
      )}
    </LinkRow>
  );
};

const styles = StyleSheet.create({
  chips: { marginTop: 4 },
});

export default ContentRow;
