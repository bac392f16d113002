import { LANGUAGE_NAMES } from '../course/languages';
import { useStrings } from '../strings/useStrings';
import ChoiceGroup from './ChoiceGroup';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

const LanguageChoice = ({ value, onChange }) => (
  <ChoiceGroup
    label={useStrings().settings.language}
    options={OPTIONS}
    columnCount={2}
    value={value}
    onChange={onChange}
  />
);

export default LanguageChoice;
