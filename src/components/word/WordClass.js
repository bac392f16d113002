import { useStrings } from '../../strings/useStrings';
import Prose from '../Prose';

/** The part of speech and gender of `word`, and with `hasPlural` its plural. */
const WordClass = ({ word, hasPlural = false, isCentered = true }) => {
  const strings = useStrings().word;
  const parts = [
    strings.partsOfSpeech[word.pos],
    strings.genders[word.gender],
    word.pluralOnly && strings.slots.plural,
    hasPlural && word.plural && `${strings.slots.plural}\u00a0*${word.plural}*`,
  ];

  return (
    <Prose
      text={parts.filter(Boolean).join(' · ')}
      variant="small"
      color="muted"
      isCentered={isCentered}
      isTappable={false}
    />
  );
};

export default WordClass;
