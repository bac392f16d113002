import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { files } from '../device/files';
import { listDeviceLanguages } from '../device/languages';
import { storage } from '../device/storage';
import LazyLottieView from './lottie/LazyLottieView';
import { browserFiles } from './standIns/browserFiles';
import { createAdjustableClock } from './standIns/createAdjustableClock';
import { createLocalBilling } from './standIns/createLocalBilling';
import { createLocalMailer } from './standIns/createLocalMailer';
import { createMemorySecrets } from './standIns/createMemorySecrets';
import { createMemoryWidgets } from './standIns/createMemoryWidgets';

/** Returns the stand-in `services`, and the `controls` store through which the dev panel steers them. */
export function createDevServices() {
  const controls = createStore(() => ({ store: 'success', mail: 'off', writes: 'succeed' }));
  const billing = createLocalBilling();
  const mailer = createLocalMailer();

  controls.subscribe(({ store, mail }) => {
    billing.setAnswer(store);
    mailer.setAvailable(mail !== 'off');
    mailer.setFailure(mail === 'refused' ? 'authentication' : null);
    mailer.setResult(mail === 'unconfirmed' ? 'unconfirmed' : 'sent');
  });

  const setItem = async (key, value) => {
    if (controls.getState().writes === 'fail') {
      throw new Error(`Simulated write failure for ${key}`);
    }
    await storage.setItem(key, value);
  };

  const services = {
    billing,
    clock: createAdjustableClock(),
    createComposerMailer: () => mailer,
    createSmtpMailer: () => mailer,
    editorAddress: '',
    files: Platform.OS === 'web' ? browserFiles : files,
    listDeviceLanguages,
    LottieView: LazyLottieView,
    secrets: createMemorySecrets(),
    storage: { ...storage, setItem },
    widgets: createMemoryWidgets(),
  };
  return { services, controls };
}
