import { ExtensionStorage } from '@bacons/apple-targets';
import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';
// Must equal `storageKey` in targets/widgets/WidgetSnapshot.swift.
const IOS_STORAGE_KEY = 'widgetSnapshot';

function writeIosSnapshot(snapshotJson) {
  const [appGroup] = Constants.expoConfig.ios.entitlements[APP_GROUPS_ENTITLEMENT];
  new ExtensionStorage(appGroup).set(IOS_STORAGE_KEY, snapshotJson);
  ExtensionStorage.reloadWidget();
}

function writeAndroidSnapshot(snapshotJson) {
  return requireNativeModule('SendaWidgets').writeSnapshot(snapshotJson);
}

/** @type {import('../src/services/widgets').Widgets} */
export const widgets = {
  async writeSnapshot(snapshot) {
    const writeSnapshotJson = Platform.OS === 'ios' ? writeIosSnapshot : writeAndroidSnapshot;
    await writeSnapshotJson(JSON.stringify(snapshot));
  },
};
