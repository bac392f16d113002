import { Platform } from 'react-native';

/** The browser's Lottie player would fetch its WebAssembly from a CDN; this bundles it instead. */
export function serveLottieLocally() {
  if (Platform.OS === 'web') {
    const { setWasmUrl } = require('@lottiefiles/dotlottie-react');
    setWasmUrl(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'));
  }
}
