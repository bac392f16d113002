const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

// The dev entry runs in a browser or in Expo Go, so it has no native configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
