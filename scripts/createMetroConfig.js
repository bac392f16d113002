const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Returns the Metro config for `projectRoot`, which is the repository or a directory inside it. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  // Inline requires defer a module with named exports until its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Escaped, each character of the packed course would take six bytes of a minified bundle.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
}

module.exports = { createMetroConfig };
