import { lazy, Suspense } from 'react';

// On a phone the player is native code. In a browser it is 500 kB of JavaScript, loaded on first
// use; if the dev server is gone by then, the seal appears without its animation.
const OfflineLottieView = lazy(() =>
  import('./OfflineLottieView').catch(() => ({ default: () => null })),
);

const LazyLottieView = (props) => (
  <Suspense>
    <OfflineLottieView {...props} />
  </Suspense>
);

export default LazyLottieView;
