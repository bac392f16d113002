import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import LottieView from 'lottie-react-native';

import App from './App';
import { clock } from './device/clock';
import { createComposerMailer } from './device/composerMailer';
import { files } from './device/files';
import { listDeviceLanguages } from './device/languages';
import { secrets } from './device/secrets';
import { createSmtpMailer } from './device/smtpMailer';
import { storage } from './device/storage';
import { widgets } from './device/widgets';

// A store build adds `billing` here; see docs/release.md.
const services = {
  clock,
  createComposerMailer,
  createSmtpMailer,
  editorAddress: Constants.expoConfig.extra.editorAddress,
  files,
  listDeviceLanguages,
  LottieView,
  secrets,
  storage,
  widgets,
};

const ReleaseApp = () => <App services={services} />;

registerRootComponent(ReleaseApp);
