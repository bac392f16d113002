import { useState } from 'react';

import { getDialogue } from '../../course/texts';
import AccessGate from '../paywall/AccessGate';
import DialogueSession from './DialogueSession';

const DialoguePage = ({ route }) => {
  const dialogue = getDialogue(route.params.id);
  const [run, setRun] = useState({ number: 1 });

  return (
    <AccessGate content={dialogue}>
      <DialogueSession
        key={run.number}
        dialogue={dialogue}
        ownSpeaker={run.ownSpeaker}
        onPlayPart={(ownSpeaker) => setRun({ number: run.number + 1, ownSpeaker })}
      />
    </AccessGate>
  );
};

export default DialoguePage;
