import { useDeferredValue, useMemo, useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PageFrame from '../../components/page/PageFrame';
import PageList from '../../components/page/PageList';
import TextField from '../../components/TextField';
import { buildGlossary, MAX_TEXT_LENGTH } from '../../course/glossary';
import { useProgress } from '../../hooks/useProgress';
import { getWordsByForm } from '../../course/lookup';
import { useWarmUp } from '../../hooks/useWarmUp';
import { useStrings } from '../../strings/useStrings';
import GlossaryRow from './GlossaryRow';
import GlossarySummary from './GlossarySummary';

const renderItem = ({ item }) => <GlossaryRow entry={item} />;
const getKey = (entry) => entry.word.id;

/** The pasted text is unchecked Romansh, so it appears only in its input and is never stored. */
const ReaderPage = () => {
  const strings = useStrings().reader;
  const cards = useProgress((state) => state.cards);
  const [text, setText] = useState('');
  const analyzedText = useDeferredValue(text);
  const isTooLong = analyzedText.length > MAX_TEXT_LENGTH;
  useWarmUp(getWordsByForm);

  const glossary = useMemo(
    () => buildGlossary(isTooLong ? '' : analyzedText, (wordId) => cards.has(wordId)),
    [analyzedText, cards, isTooLong],
  );

  const header = (
    <>
      <AppText color="muted">{strings.intro}</AppText>
      <TextField
        label={strings.field}
        hint={strings.hint(MAX_TEXT_LENGTH)}
        error={isTooLong && strings.tooLong(analyzedText.length, MAX_TEXT_LENGTH)}
        multiline
        value={text}
        onChangeText={setText}
      />
      {text !== '' && (
        <Button label={strings.clear} variant="secondary" onPress={() => setText('')} />
      )}
      {glossary.wordCount > 0 && <GlossarySummary glossary={glossary} />}
    </>
  );

  return (
    <PageFrame title={strings.title}>
      <PageList
        header={header}
        data={glossary.entries}
        keyExtractor={getKey}
        renderItem={renderItem}
        initialNumToRender={3}
        keyboardDismissMode="on-drag"
      />
    </PageFrame>
  );
};

export default ReaderPage;
