import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ACCENTED_LETTERS } from '../../course/grammar';
import { listWords } from '../../course/words';
import { createResult, judgeTypedAnswer } from '../../rules/practice/answers';
import { useLanguage, useStrings } from '../../strings/useStrings';
import Button from '../Button';
import Input from '../Input';
import Row from '../Row';
import Tile from './Tile';

const TypingField = ({ item, result, onAnswer }) => {
  const strings = useStrings().exercise;
  const language = useLanguage();
  const inputRef = useRef(null);
  // Counted from the end of the text, so typing leaves it valid without a selection event.
  const selectionRef = useRef({ startFromEnd: 0, endFromEnd: 0 });
  const textRef = useRef('');
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  const changeText = (nextText) => {
    textRef.current = nextText;
    selectionRef.current.startFromEnd = selectionRef.current.endFromEnd;
    setText(nextText);
  };

  const trackSelection = ({ nativeEvent: { selection } }) => {
    const { length } = textRef.current;
    selectionRef.current = {
      startFromEnd: Math.max(0, length - selection.start),
      endFromEnd: Math.max(0, length - selection.end),
    };
  };

  const insertLetter = (letter) => {
    const { startFromEnd, endFromEnd } = selectionRef.current;
    const before = text.slice(0, Math.max(0, text.length - startFromEnd));
    changeText(before + letter + text.slice(Math.max(0, text.length - endFromEnd)));
    inputRef.current.focus();
  };

  const submitAnswer = (answer) => {
    Keyboard.dismiss();
    const verdict = judgeTypedAnswer(item, answer, { taughtWords: listWords(), language });
    onAnswer(createResult(item, answer, verdict));
  };

  if (result) {
    return result.answer ? (
      <Input aria-label={strings.answer} value={result.answer} readOnly />
    ) : null;
  }

  return (
    <>
      <Row>
        {ACCENTED_LETTERS.map((letter) => (
          <Tile
            key={letter}
            testID="accent-key"
            label={letter}
            isRomansh
            onPress={() => insertLetter(letter)}
            isCompact
          />
        ))}
      </Row>
      <Input
        ref={inputRef}
        aria-label={strings.answer}
        placeholder={strings.answer}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        onChangeText={changeText}
        onSelectionChange={trackSelection}
        onSubmitEditing={() => !isEmpty && submitAnswer(text)}
      />
      <Row>
        <Button
          label={strings.giveUp}
          variant="secondary"
          onPress={() => submitAnswer('')}
          style={styles.button}
        />
        <Button
          label={strings.check}
          disabled={isEmpty}
          onPress={() => submitAnswer(text)}
          style={styles.button}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default TypingField;
