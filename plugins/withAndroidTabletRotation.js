const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const UNLOCK_ROTATION_SOURCE = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/**
 * Config plugin: lets Android tablets rotate. `orientation: "portrait"` exempts iPads, but the
 * Android manifest has one orientation for all screen sizes.
 */
module.exports = function withAndroidTabletRotation(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: UNLOCK_ROTATION_SOURCE,
      tag: 'senda-tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
