const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The Kotlin package of modules/senda-widgets. It is independent of `android.package`.
const MODULE_PACKAGE = 'app.senda.widgets';

// Broadcasts after which the midnight alarm is lost or set for the wrong instant.
const REFRESH_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

function createReceiver(className, actions, attributes = {}) {
  return {
    $: {
      'android:name': `${MODULE_PACKAGE}.${className}`,
      'android:exported': 'false',
      ...attributes,
    },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

function createWidgetReceiver({ className, label, providerInfo }) {
  return {
    ...createReceiver(className, ['android.appwidget.action.APPWIDGET_UPDATE'], {
      'android:label': label,
    }),
    'meta-data': [
      { $: { 'android:name': 'android.appwidget.provider', 'android:resource': providerInfo } },
    ],
  };
}

/** Replaces the module's receivers in `manifest`, so that a second prebuild adds no duplicates. */
function setWidgetReceivers(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherReceivers = (application.receiver ?? []).filter(
    (receiver) => !receiver.$['android:name'].startsWith(`${MODULE_PACKAGE}.`),
  );
  application.receiver = [
    ...otherReceivers,
    createWidgetReceiver({
      className: 'WordWidgetProvider',
      label: '@string/widget_word_name',
      providerInfo: '@xml/widget_word_info',
    }),
    createWidgetReceiver({
      className: 'GoalWidgetProvider',
      label: '@string/widget_goal_name',
      providerInfo: '@xml/widget_goal_info',
    }),
    createReceiver('WidgetRefreshReceiver', REFRESH_ACTIONS),
  ];
}

/** Config plugin: declares the receivers of modules/senda-widgets and their one permission. */
module.exports = function withAndroidWidgets(config) {
  const configWithPermission = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
  return withAndroidManifest(configWithPermission, (modConfig) => {
    setWidgetReceivers(modConfig.modResults);
    return modConfig;
  });
};
