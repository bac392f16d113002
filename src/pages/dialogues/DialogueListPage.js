import AppText from '../../components/AppText';
import DialogueRow from '../../components/DialogueRow';
import PageFrame from '../../components/page/PageFrame';
import PageList from '../../components/page/PageList';
import { outline } from '../../course/outline';
import { useStrings } from '../../strings/useStrings';

const DialogueListPage = () => {
  const strings = useStrings();

  const renderItem = ({ item }) => (
    <DialogueRow
      dialogue={item}
      subtitle={strings.content.chapter(outline.chapterById.get(item.chapterId).order)}
    />
  );

  return (
    <PageFrame title={strings.dialogues.title}>
      <PageList
        header={<AppText color="muted">{strings.dialogues.intro}</AppText>}
        data={outline.dialogues}
        renderItem={renderItem}
      />
    </PageFrame>
  );
};

export default DialogueListPage;
