import { useDeferredValue } from 'react';

/** Mounts `children` at once. Unless `isUrgent`, updates them just after the screen's next paint. */
const DeferredUpdate = ({ isUrgent = false, children }) => {
  const deferredChildren = useDeferredValue(children);
  return isUrgent ? children : deferredChildren;
};

export default DeferredUpdate;
