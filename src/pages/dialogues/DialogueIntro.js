import { StyleSheet, View } from 'react-native';

import Prose from '../../components/Prose';
import { useLanguage } from '../../strings/useStrings';

const DialogueIntro = ({ dialogue }) => {
  const language = useLanguage();

  return (
    <View style={styles.intro}>
      <Prose
        role="heading"
        aria-level={2}
        variant="title"
        color="heading"
        text={dialogue.titles[language]}
      />
      <Prose variant="small" color="muted" text={dialogue.setting[language]} />
    </View>
  );
};

const styles = StyleSheet.create({
  intro: { gap: 4 },
});

export default DialogueIntro;
