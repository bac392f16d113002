import { useDeferredValue } from 'react';

/** Renders `children` just after the paint that follows its mount. For content below the fold. */
const Deferred = ({ children }) => (useDeferredValue(true, false) ? children : null);

export default Deferred;
