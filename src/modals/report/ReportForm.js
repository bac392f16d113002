import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Tile from '../../components/exercise/Tile';
import Row from '../../components/Row';
import StatRow from '../../components/StatRow';
import TextField from '../../components/TextField';
import { MAX_COMMENT_LENGTH } from '../../progress/reports';
import { useStrings } from '../../strings/useStrings';

/** Edits `draft`, which is `{ word, comment }`. Without a word it first asks for one of `words`. */
const ReportForm = ({ words, screen, draft, pendingRoute, onChange, onSend }) => {
  const strings = useStrings().report;
  const commentLength = [...draft.comment].length;
  const isTooLong = commentLength > MAX_COMMENT_LENGTH;

  if (!draft.word) {
    return (
      <>
        <AppText>{strings.chooseWord}</AppText>
        <Row>
          {words.map((word) => (
            <Tile
              key={word.id}
              label={word.headword}
              isRomansh
              onPress={() => onChange({ ...draft, word })}
              isCompact
            />
          ))}
        </Row>
      </>
    );
  }

  const renderSendButton = (route, label, variant) => (
    <Button
      label={label}
      variant={variant}
      disabled={isTooLong || Boolean(pendingRoute)}
      isBusy={pendingRoute === route}
      onPress={() => onSend(route)}
    />
  );

  return (
    <>
      <Row isSpread>
        <AppText lang="rm" variant="title">
          {draft.word.headword}
        </AppText>
        {words.length > 1 && (
          <Button
            label={strings.otherWord}
            variant="secondary"
            onPress={() => onChange({ ...draft, word: null })}
          />
        )}
      </Row>
      <StatRow label={strings.wordId} value={draft.word.id} />
      <StatRow label={strings.screen} value={strings.screens[screen]} />
      <TextField
        label={strings.comment}
        hint={`${commentLength} / ${MAX_COMMENT_LENGTH}`}
        error={isTooLong && strings.commentTooLong(commentLength, MAX_COMMENT_LENGTH)}
        multiline
        autoCapitalize="sentences"
        value={draft.comment}
        onChangeText={(comment) => onChange({ ...draft, comment })}
      />
      {renderSendButton('smtp', strings.send, 'primary')}
      {renderSendButton('composer', strings.openComposer, 'secondary')}
    </>
  );
};

export default ReportForm;
