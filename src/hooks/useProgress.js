import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

export const ProgressStoreContext = createContext(null);

export function useProgressStore() {
  return useContext(ProgressStoreContext);
}

export function useProgress(selector) {
  return useStore(useProgressStore(), selector);
}

export function useActions() {
  return useProgressStore().getState().actions;
}

/** Returns the whole state. A screen that is covered skips updates until it regains focus. */
export function useScreenProgress() {
  const store = useProgressStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (listener) => {
      const removeFocusListener = navigation.addListener('focus', listener);
      const unsubscribe = store.subscribe(() => navigation.isFocused() && listener());
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
