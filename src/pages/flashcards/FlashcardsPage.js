import { useState } from 'react';

import FlashcardRound from './FlashcardRound';

const FlashcardsPage = () => {
  const [roundNumber, setRoundNumber] = useState(1);

  return <FlashcardRound key={roundNumber} onNextRound={() => setRoundNumber(roundNumber + 1)} />;
};

export default FlashcardsPage;
