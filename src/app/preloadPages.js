import { SCREENS } from './screens';

/** Evaluates one page's module in each idle period, so that no first opening pays for it. */
export function preloadPages([screen, ...laterScreens] = Object.values(SCREENS)) {
  // Safari has no requestIdleCallback. There a page is evaluated when it first opens.
  if (screen && globalThis.requestIdleCallback) {
    requestIdleCallback(() => {
      screen.getComponent();
      preloadPages(laterScreens);
    });
  }
}
