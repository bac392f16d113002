import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { describe, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { mergePermissions } from './androidPermissions.mjs';
import { findUndefinedResources } from './androidResources.mjs';
import { ANDROID_WIDGET_DIRECTORY, listFiles, queryAutolinking, readSources } from './project.mjs';

const { AndroidConfig, XML } = configPlugins;

const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const EXPECTED_RECEIVERS = [
  {
    name: 'app.senda.widgets.WordWidgetProvider',
    actions: ['android.appwidget.action.APPWIDGET_UPDATE'],
    providerInfo: '@xml/widget_word_info',
  },
  {
    name: 'app.senda.widgets.GoalWidgetProvider',
    actions: ['android.appwidget.action.APPWIDGET_UPDATE'],
    providerInfo: '@xml/widget_goal_info',
  },
  {
    name: 'app.senda.widgets.WidgetRefreshReceiver',
    actions: [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ],
    providerInfo: undefined,
  },
];

const readXml = (filePath) => XML.readXMLAsync({ path: filePath });
const getName = (element) => element.$['android:name'];
const findMetaData = (element, name) =>
  element['meta-data']?.find((item) => getName(item) === name)?.$;

function summarizeReceiver(receiver) {
  return {
    name: getName(receiver),
    actions: receiver['intent-filter'].flatMap((filter) => filter.action).map(getName),
    providerInfo: findMetaData(receiver, 'android.appwidget.provider')?.['android:resource'],
  };
}

function listExpoProjects(projectDirectory) {
  const { modules } = queryAutolinking(projectDirectory, 'resolve', 'android');
  return modules.flatMap(({ projects }) => projects ?? []);
}

/** Lists the release manifests of React Native and of every autolinked npm package. */
function listLibraryManifests(projectDirectory) {
  const { reactNativePath, dependencies } = queryAutolinking(
    projectDirectory,
    'react-native-config',
    'android',
  );
  const sourceDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...listExpoProjects(projectDirectory).map(({ sourceDir }) => sourceDir),
  ];
  return sourceDirectories
    .flatMap((directory) => listFiles(directory, '.xml'))
    .filter((filePath) => /src\/(main|release)\/AndroidManifest\w*\.xml$/.test(filePath));
}

/** Defines the checks of the Android project that prebuild generated in `projectDirectory`. */
export function defineAndroidChecks(projectDirectory, appConfig) {
  describe('Android', async () => {
    const appDirectory = path.join(projectDirectory, 'android/app/src/main');
    const appManifest = await readXml(path.join(appDirectory, 'AndroidManifest.xml'));
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
    const kotlinSource = readSources(ANDROID_WIDGET_DIRECTORY, '.kt');
    const xmlPaths = listFiles(ANDROID_WIDGET_DIRECTORY, '.xml');

    test('the manifest declares both widgets and the refresh receiver', () => {
      assert.deepEqual(application.receiver.map(summarizeReceiver), EXPECTED_RECEIVERS);
    });

    test('no receiver is exported', () => {
      const exportedReceivers = application.receiver.filter(
        ({ $ }) => $['android:exported'] !== 'false',
      );
      assert.deepEqual(exportedReceivers.map(getName), []);
    });

    test('each receiver has a Kotlin class', () => {
      const missingClassNames = application.receiver
        .map((receiver) => getName(receiver).split('.').at(-1))
        .filter((className) => !kotlinSource.includes(`class ${className} `));
      assert.deepEqual(missingClassNames, []);
    });

    test('the widget module is autolinked', () => {
      const classNames = listExpoProjects(projectDirectory)
        .flatMap(({ modules }) => modules)
        .map(({ classifier }) => classifier);
      assert.ok(classNames.includes('app.senda.widgets.SendaWidgetsModule'));
    });

    test('the app and its libraries request exactly the expected permissions', async () => {
      const libraryManifests = await Promise.all(
        listLibraryManifests(projectDirectory).map(readXml),
      );
      assert.ok(libraryManifests.length > 0, 'Autolinking yielded no library manifest.');
      assert.deepEqual(mergePermissions(appManifest, libraryManifests), EXPECTED_PERMISSIONS);
    });

    test('the app opens the scheme that the widgets link to', () => {
      assert.ok(AndroidConfig.Scheme.hasScheme(appConfig.scheme, appManifest));
    });

    test('predictive back is off, so that the system Back reaches React Navigation', () => {
      assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
    });

    test('MainActivity unlocks rotation on tablets', () => {
      assert.match(readSources(appDirectory, 'MainActivity.kt'), /SCREEN_ORIENTATION_FULL_USER/);
    });

    test('over-the-air updates are off', () => {
      assert.equal(
        findMetaData(application, 'expo.modules.updates.ENABLED')['android:value'],
        'false',
      );
    });

    test("the module's XML files are well-formed", async () => {
      for (const xmlPath of xmlPaths) {
        await assert.doesNotReject(readXml(xmlPath), `${xmlPath} is not well-formed.`);
      }
    });

    test('every resource that the module or its receivers refer to is defined', () => {
      const xmlSource = readSources(ANDROID_WIDGET_DIRECTORY, '.xml');
      const source = [kotlinSource, xmlSource, JSON.stringify(application.receiver)].join('\n');
      assert.deepEqual(findUndefinedResources(source, xmlPaths), []);
    });

    test('the Kotlin sources pass ktlint', () => {
      const result = spawnSync('ktlint', listFiles(ANDROID_WIDGET_DIRECTORY, '.kt'), {
        encoding: 'utf8',
      });
      assert.ok(!result.error, `Could not run ktlint from PATH (${result.error?.code}).`);
      assert.equal(result.status, 0, result.stdout + result.stderr);
    });
  });
}
