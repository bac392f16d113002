import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import Prose from '../../components/Prose';
import Row from '../../components/Row';
import WordRow from '../../components/word/WordRow';
import { describeFormsMet } from '../../strings/describeForms';
import { useLanguage, useStrings } from '../../strings/useStrings';

const GlossaryRow = ({ entry }) => {
  const strings = useStrings().reader;
  const language = useLanguage();

  return (
    <WordRow word={entry.word}>
      {describeFormsMet(entry.word, entry.forms, language).map((line) => (
        <Prose key={line} text={line} variant="small" isTappable={false} />
      ))}
      <Row style={styles.status}>
        {entry.isLearned ? (
          <Chip label={strings.learned} icon="checkmark" tone="rightFill" />
        ) : (
          <Chip label={strings.notLearned} />
        )}
      </Row>
    </WordRow>
  );
};

const styles = StyleSheet.create({
  status: { marginTop: 6 },
});

export default memo(GlossaryRow);
