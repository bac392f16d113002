import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useProgress } from '../hooks/useProgress';
import { useLanguage } from '../strings/useStrings';
import ContentRow from './ContentRow';

const DialogueRow = ({ dialogue, subtitle }) => {
  const navigation = useNavigation();
  const language = useLanguage();
  const isDone = useProgress((state) => state.dialogueProgress.has(dialogue.id));

  return (
    <ContentRow
      testID="dialogue-row"
      content={dialogue}
      title={dialogue.titles[language]}
      subtitle={subtitle}
      isDone={isDone}
      onPress={() => navigation.navigate('Dialogue', { id: dialogue.id })}
    />
  );
};

export default memo(DialogueRow);
