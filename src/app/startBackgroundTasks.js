import { AppState } from 'react-native';

import { startWidgetSync } from '../widgets/startWidgetSync';

// Polling notices midnight, a new time zone and a changed clock alike.
const DATE_POLL_INTERVAL_MS = 2000;

/** Loads `store` and keeps it in step with the clock, billing and widgets. Returns a stop function. */
export function startBackgroundTasks(store, { billing, widgets }) {
  const { actions } = store.getState();
  actions.loadProgress();

  // Picks up a purchase that completed while the app was closed. A store error changes nothing.
  billing?.isPremium().then(
    (isPremium) => isPremium && actions.unlockPremium(),
    () => {},
  );

  const widgetSync = startWidgetSync(store, widgets);
  const datePoll = setInterval(actions.refreshToday, DATE_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    actions.refreshToday();
    // Timers stop in the background, so pending work is flushed now.
    if (appState !== 'active') {
      actions.flushWrites();
      widgetSync.flushSnapshot();
    }
  });

  return () => {
    subscription.remove();
    clearInterval(datePoll);
    widgetSync.stopSync();
  };
}
