import { useDeferredValue } from 'react';

/** Renders `children` just after the screen's first paint. For content below the fold. */
const Deferred = ({ children }) => (useDeferredValue(true, false) ? children : null);

export default Deferred;
