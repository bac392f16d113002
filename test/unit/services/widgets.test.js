import { Platform } from 'react-native';

import appJson from '../../../app.json';
import { createMemoryWidgets } from '../../../dev/standIns/createMemoryWidgets';
import { widgets as deviceWidgets } from '../../../device/widgets';
import snapshot from '../../fixtures/widgetSnapshot.json';

// Models the native side: `displayedJson` changes only when the widgets are told to redraw.
const mockNative = { appGroup: `group.${appJson.expo.ios.bundleIdentifier}`, displayedJson: null };

jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));

jest.mock('@bacons/apple-targets', () => {
  const userDefaults = new Map();
  class ExtensionStorage {
    constructor(appGroup) {
      this.appGroup = appGroup;
    }
    set(key, value) {
      userDefaults.set(`${this.appGroup}/${key}`, value);
    }
    static reloadWidget() {
      mockNative.displayedJson = userDefaults.get(`${mockNative.appGroup}/widgetSnapshot`);
    }
  }
  return { ExtensionStorage };
});

const mockAndroidModule = {
  writeSnapshot: jest.fn(async (snapshotJson) => {
    mockNative.displayedJson = snapshotJson;
  }),
};

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ SendaWidgets: mockAndroidModule })[name],
}));

function setUpDevice(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNative.displayedJson = null;
  mockAndroidModule.writeSnapshot.mockClear();
  return {
    widgets: deviceWidgets,
    getDisplayedSnapshot: () => JSON.parse(mockNative.displayedJson),
  };
}

function setUpStandIn() {
  const widgets = createMemoryWidgets();
  return { widgets, getDisplayedSnapshot: widgets.getSnapshot };
}

describe.each([
  ['stand-in', setUpStandIn],
  ['iOS', () => setUpDevice('ios')],
  ['Android', () => setUpDevice('android')],
])('Widgets contract: %s', (_name, setUp) => {
  test('a written snapshot is displayed unchanged', async () => {
    const { widgets, getDisplayedSnapshot } = setUp();
    await widgets.writeSnapshot(snapshot);
    expect(getDisplayedSnapshot()).toEqual(snapshot);
  });

  test('a later snapshot replaces an earlier one', async () => {
    const { widgets, getDisplayedSnapshot } = setUp();
    const laterSnapshot = { ...snapshot, days: snapshot.days.slice(1) };
    await Promise.all([widgets.writeSnapshot(snapshot), widgets.writeSnapshot(laterSnapshot)]);
    expect(getDisplayedSnapshot()).toEqual(laterSnapshot);
  });

  test('mutating a snapshot after the write has no effect', async () => {
    const { widgets, getDisplayedSnapshot } = setUp();
    const writtenSnapshot = { ...snapshot };
    await widgets.writeSnapshot(writtenSnapshot);
    writtenSnapshot.days = [];
    expect(getDisplayedSnapshot()).toEqual(snapshot);
  });
});

describe('device widgets', () => {
  test('iOS does not call the Android module', async () => {
    await setUpDevice('ios').widgets.writeSnapshot(snapshot);
    expect(mockAndroidModule.writeSnapshot).not.toHaveBeenCalled();
  });

  test('a failed write on Android rejects', async () => {
    const { widgets } = setUpDevice('android');
    mockAndroidModule.writeSnapshot.mockRejectedValueOnce(new Error('Disk full'));
    await expect(widgets.writeSnapshot(snapshot)).rejects.toThrow('Disk full');
  });
});

describe('memory widgets', () => {
  test('there is no snapshot before the first write', () => {
    expect(createMemoryWidgets().getSnapshot()).toBeNull();
  });

  test('a listener receives each written snapshot', async () => {
    const widgets = createMemoryWidgets();
    const listener = jest.fn();
    widgets.subscribe(listener);
    await widgets.writeSnapshot(snapshot);
    expect(listener.mock.calls).toEqual([[snapshot]]);
  });

  test('an unsubscribed listener is not called', async () => {
    const widgets = createMemoryWidgets();
    const listener = jest.fn();
    const unsubscribe = widgets.subscribe(listener);
    unsubscribe();
    await widgets.writeSnapshot(snapshot);
    expect(listener).not.toHaveBeenCalled();
  });
});
