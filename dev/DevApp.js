import { useEffect, useState } from 'react';

import App from '../App';
import { createDevServices } from './createDevServices';
import { takeLaunchOptions } from './launchOptions';
import { loadSampleLearner } from './loadSampleLearner';
import DevPanel from './panel/DevPanel';

const { services, controls } = createDevServices();
const launchOptions = takeLaunchOptions();

/** The app on stand-ins. It is unmounted while a sample learner replaces the stored data. */
const DevApp = () => {
  const [pendingSample, setPendingSample] = useState(launchOptions);

  useEffect(() => {
    if (pendingSample) {
      loadSampleLearner(pendingSample, services.clock).then(() => setPendingSample(null));
    }
  }, [pendingSample]);

  return pendingSample ? null : (
    <App services={services}>
      <DevPanel controls={controls} onLoadSample={setPendingSample} />
    </App>
  );
};

export default DevApp;
