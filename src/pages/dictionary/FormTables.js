import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Prose from '../../components/Prose';
import Section from '../../components/Section';
import Table from '../../components/Table';
import { listFormTables } from '../../strings/describeForms';
import { useLanguage, useStrings } from '../../strings/useStrings';

const IRREGULAR_MARK = '•';

/** The conjugation or declension of `word`, with its irregular forms marked. */
const FormTables = ({ word }) => {
  const strings = useStrings().word;
  const tables = listFormTables(word, useLanguage());

  const renderCell = (text, rowIndex, columnIndex) => {
    if (columnIndex === 0) {
      return <Prose text={text} variant="small" color="muted" isTappable={false} />;
    }
    return word.irregularForms.includes(text) ? (
      <AppText lang="rm" variant="strong" color="accent" accessibilityHint={strings.irregularForm}>
        {`${text}\u00a0${IRREGULAR_MARK}`}
      </AppText>
    ) : (
      <AppText lang="rm">{text}</AppText>
    );
  };

  return (
    <>
      {word.irregularForms.length > 0 && (
        <AppText
          variant="small"
          color="accent"
        >{`${IRREGULAR_MARK} ${strings.irregularForm}`}</AppText>
      )}
      {tables.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <Card testID="form-table" style={styles.card}>
            <Table rows={rows} renderCell={renderCell} />
          </Card>
        </Section>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});

export default FormTables;
