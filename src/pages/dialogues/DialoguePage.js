import { useState } from 'react';

import { getDialogue } from '../../course/texts';
import AccessGate from '../paywall/AccessGate';
import DialogueSession from './DialogueSession';

const DialoguePage = ({ route }) => {
  const { id } = route.params;
  const dialogue = getDialogue(id);
  const [run, setRun] = useState({ number: 1 });

  return (
    <AccessGate content={dialogue}>
      <DialogueSession
        key={`${id}-${run.number}`}
        dialogue={dialogue}
        ownSpeaker={run.id === id ? run.ownSpeaker : undefined}
        onPlayPart={(ownSpeaker) => setRun({ number: run.number + 1, id, ownSpeaker })}
      />
    </AccessGate>
  );
};

export default DialoguePage;
