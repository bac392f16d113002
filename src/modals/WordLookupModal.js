import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Icon from '../components/Icon';
import Prose from '../components/Prose';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import Pronunciation from '../components/word/Pronunciation';
import WordClass from '../components/word/WordClass';
import WordMeaning from '../components/word/WordMeaning';
import { findName, findPhrases, findReadings } from '../course/lookup';
import { describeFormsMet } from '../strings/describeForms';
import { useLanguage, useStrings } from '../strings/useStrings';
import ModalShell from './ModalShell';

/** Shows every reading of the tapped word `text`, and any set phrase it is part of in `sentence`. */
export const WordLookupModal = ({ text, sentence, onClose }) => {
  const strings = useStrings();
  const language = useLanguage();
  const navigation = useNavigation();
  const name = findName(text);

  const openEntry = (word) => {
    onClose();
    navigation.dispatch(StackActions.push('Word', { id: word.id }));
  };

  return (
    <ModalShell title={text} onClose={onClose}>
      {findPhrases(text, sentence).map((phrase) => (
        <Card key={phrase.rm} tone="note" style={styles.phrase}>
          <AppText lang="rm" variant="strong">
            {phrase.rm}
          </AppText>
          <AppText>{phrase.meanings[language]}</AppText>
        </Card>
      ))}
      {name && <AppText>{strings.word.nameKinds[name.kind]}</AppText>}
      {findReadings(text).map(({ word, forms }) => (
        <Fragment key={word.id}>
          <Divider />
          <View testID="reading">
            <Row isSpread>
              <Touchable
                role="link"
                aria-label={strings.word.entryLink(word.headword)}
                onPress={() => openEntry(word)}
                style={styles.entryLink}
              >
                <AppText lang="rm" variant="subtitle" color="link" style={styles.headword}>
                  {word.headword}
                </AppText>
                <Icon name="chevron-forward" size={16} color="link" />
              </Touchable>
              <Pronunciation word={word} onNavigate={onClose} />
            </Row>
            <WordMeaning word={word} variant="body" isCentered={false} />
            <WordClass word={word} isCentered={false} />
            {describeFormsMet(word, forms, language).map((line) => (
              <Prose key={line} text={line} variant="small" isTappable={false} />
            ))}
          </View>
        </Fragment>
      ))}
    </ModalShell>
  );
};

const styles = StyleSheet.create({
  phrase: { gap: 0, padding: 12 },
  entryLink: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '100%' },
  headword: { flexShrink: 1 },
});
