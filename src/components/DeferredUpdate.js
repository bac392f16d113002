import { useDeferredValue } from 'react';

/** Mounts `children` at once, and updates them just after the paint of the rest of the screen. */
const DeferredUpdate = ({ children }) => useDeferredValue(children);

export default DeferredUpdate;
