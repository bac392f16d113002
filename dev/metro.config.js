const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// See lottie/OfflineLottieView.js.
config.resolver.assetExts.push('wasm');

module.exports = config;
