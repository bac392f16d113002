import AppText from '../../components/AppText';
import Prose from '../../components/Prose';
import Section from '../../components/Section';
import { formatPronunciation, listSoundsIn } from '../../course/sounds';
import { getLanguageSection } from '../../course/texts';
import { getWord } from '../../course/words';
import { useLanguage, useStrings } from '../../strings/useStrings';
import SoundCard from './SoundCard';
import TopicList from './TopicList';

const renderItem = ({ item }) =>
  item.sound ? <SoundCard sound={item.sound} /> : <Section title={item.title} />;

/** The spelling-to-sound guide. Opened from a pronunciation, it starts with that word's signs. */
const SoundsPage = ({ route }) => {
  const strings = useStrings().language.Sounds;
  const language = useLanguage();
  const { soundIntro, soundGroups } = getLanguageSection();
  const word = getWord(route.params?.word);

  const groups = soundGroups.map((group) => ({ ...group, title: group.titles[language] }));
  if (word) {
    const sounds = listSoundsIn(
      word.pronunciation,
      soundGroups.flatMap((group) => group.sounds),
    );
    groups.unshift({ id: 'word', title: strings.inThisWord, sounds });
  }
  const rows = groups.flatMap(({ id, title, sounds }) => [
    { id, title },
    ...sounds.map((sound) => ({ id: `${id}-${sound.id}`, sound })),
  ]);

  const header = word ? (
    <AppText lang="rm" variant="title">
      {`${word.headword}  `}
      <AppText variant="title" color="accent">
        {formatPronunciation(word)}
      </AppText>
    </AppText>
  ) : (
    <Prose text={soundIntro[language]} color="muted" isTappable={false} />
  );

  return <TopicList topic="Sounds" header={header} data={rows} renderItem={renderItem} />;
};

export default SoundsPage;
