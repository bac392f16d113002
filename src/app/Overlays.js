import { useState } from 'react';

import { useActions, useProgress } from '../hooks/useProgress';
import { WordLookupContext } from '../hooks/useWordLookup';
// Named exports keep these modules unevaluated until a dialog opens.
import { DamageModal } from '../modals/DamageModal';
import { SealModal } from '../modals/SealModal';
import { WordLookupModal } from '../modals/WordLookupModal';
import { BADGES } from '../rules/badges';

const findUnseenBadge = ({ badges }) =>
  BADGES.find(({ id }) => badges.get(id)?.seenAnimation === false);

/** The dialogs that can open above any screen, one at a time. */
const Overlays = ({ children }) => {
  const { dismissDamageNotice, markBadgeSeen } = useActions();
  const damagedTables = useProgress((state) => state.damagedTables);
  const unseenBadge = useProgress(findUnseenBadge);
  const [lookup, setLookup] = useState(null);

  const renderModal = () => {
    if (damagedTables.length > 0) {
      return <DamageModal tableNames={damagedTables} onClose={dismissDamageNotice} />;
    }
    if (unseenBadge) {
      return <SealModal badge={unseenBadge} onClose={() => markBadgeSeen(unseenBadge.id)} />;
    }
    return lookup && <WordLookupModal {...lookup} onClose={() => setLookup(null)} />;
  };

  return (
    <WordLookupContext value={setLookup}>
      {children}
      {renderModal()}
    </WordLookupContext>
  );
};

export default Overlays;
