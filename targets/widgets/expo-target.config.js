const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'SendaWidgets',
  displayName: config.name,
  // Appended to the app's id. WidgetSnapshot.swift removes this one component to find the App Group.
  bundleIdentifier: '.widgets',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_ENTITLEMENT]: config.ios.entitlements[APP_GROUPS_ENTITLEMENT] },
  colors: {
    accent: { light: '#A63A21', dark: '#F2A08E' },
    card: { light: '#FFFDEF', dark: '#1B2842' },
    ink: { light: '#152039', dark: '#F4F0E1' },
    meter: { light: '#367088', dark: '#83A3CD' },
    muted: { light: '#485B78', dark: '#AFC1D0' },
    tile: { light: '#D1E3F1', dark: '#263A58' },
  },
});
