import { useState } from 'react';

import BarAction from '../../components/page/BarAction';
import { useStrings } from '../../strings/useStrings';
import ReportModal from './ReportModal';

/** The bar's report button. `listWords` returns the words on screen when it is pressed. */
const ReportAction = ({ screen, listWords }) => {
  const strings = useStrings().report;
  const [words, setWords] = useState(null);
  // A send that outlives its dialog must not close a dialog that was opened since.
  const closeModal = () => setWords((current) => (current === words ? null : current));

  return (
    <>
      <BarAction
        icon="flag-outline"
        label={strings.action}
        onPress={() => setWords([...listWords()])}
      />
      {words && <ReportModal words={words} screen={screen} onClose={closeModal} />}
    </>
  );
};

export default ReportAction;
