import PageFrame from '../../components/page/PageFrame';
import PageList from '../../components/page/PageList';
import Prose from '../../components/Prose';
import { useStrings } from '../../strings/useStrings';

/** A page of the language section: a list under `intro`, which defaults to the topic's summary. */
const TopicList = ({ topic, intro, ...listProps }) => {
  const { title, summary } = useStrings().language[topic];

  return (
    <PageFrame title={title}>
      <PageList
        header={<Prose text={intro ?? summary} color="muted" isTappable={false} />}
        initialNumToRender={4}
        {...listProps}
      />
    </PageFrame>
  );
};

export default TopicList;
