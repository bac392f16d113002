import Button from '../../components/Button';
import { useStrings } from '../../strings/useStrings';

const PartButtons = ({ dialogue, onPlayPart }) => {
  const strings = useStrings().dialogues;
  const speakers = [...new Set(dialogue.lines.map((line) => line.speaker))];

  return speakers.map((speaker) => (
    <Button
      key={speaker}
      testID="play-part"
      label={strings.playPart(speaker)}
      icon="chatbubble-outline"
      variant="secondary"
      onPress={() => onPlayPart(speaker)}
    />
  ));
};

export default PartButtons;
