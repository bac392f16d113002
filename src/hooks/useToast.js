import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, detail)`. */
export function useToast() {
  return useContext(ToastContext);
}
