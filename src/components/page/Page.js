import PageFrame from './PageFrame';
import PageScroll from './PageScroll';

/** A screen whose content is one scrolling column. */
const Page = ({ hasColumns, children, ...frameProps }) => (
  <PageFrame {...frameProps}>
    <PageScroll hasColumns={hasColumns}>{children}</PageScroll>
  </PageFrame>
);

export default Page;
