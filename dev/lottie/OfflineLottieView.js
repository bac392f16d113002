import LottieView from 'lottie-react-native';
import { Platform } from 'react-native';

// The browser's player would fetch its WebAssembly from a CDN; this serves the bundled copy.
if (Platform.OS === 'web') {
  const { setWasmUrl } = require('@lottiefiles/dotlottie-react');
  setWasmUrl(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'));
}

export default LottieView;
