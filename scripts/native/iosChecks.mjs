import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';

import { IOS_WIDGET_DIRECTORY, listFiles, queryAutolinking } from './project.mjs';
import { findSwiftErrorLine } from './swiftSyntax.mjs';

const WIDGET_TARGET_NAME = 'SendaWidgets';

function getReleaseSettings(target) {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

/** Defines the checks of the iOS project that prebuild generated in `projectDirectory`. */
export function defineIosChecks(projectDirectory, appConfig) {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const { bundleIdentifier } = appConfig.ios;
  const xcodeProject = XcodeProject.open(
    path.join(iosDirectory, `${appConfig.name}.xcodeproj/project.pbxproj`),
  );

  function getTarget(name) {
    const target = xcodeProject.rootObject.props.targets.find(({ props }) => props.name === name);
    assert.ok(target, `The Xcode project has no target named ${name}.`);
    return target;
  }

  function readPlist(relativePath) {
    return plist.parse(readFileSync(path.join(iosDirectory, relativePath), 'utf8'));
  }

  function readTargetPlist(targetName, settingName) {
    return readPlist(getReleaseSettings(getTarget(targetName))[settingName]);
  }

  describe('iOS', () => {
    test('the widget target is a WidgetKit extension', () => {
      const { NSExtension } = readTargetPlist(WIDGET_TARGET_NAME, 'INFOPLIST_FILE');
      assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');
    });

    test('the widget target builds the files in targets/widgets', () => {
      const groups = getTarget(WIDGET_TARGET_NAME).props.fileSystemSynchronizedGroups;
      assert.deepEqual(
        groups.map(({ props }) => props.path),
        ['widgets'],
      );
    });

    test('the app embeds the widget extension', () => {
      const embeddedPaths = getTarget(appConfig.name)
        .props.buildPhases.filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
        .flatMap(({ props }) => props.files)
        .map(({ props }) => props.fileRef.props.path);
      assert.deepEqual(embeddedPaths, [`${WIDGET_TARGET_NAME}.appex`]);
    });

    test("the widget's bundle id is the app's plus one component", () => {
      const settings = getReleaseSettings(getTarget(WIDGET_TARGET_NAME));
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${bundleIdentifier}.widgets`);
    });

    test('the widgets support the same iOS versions as the app', () => {
      assert.equal(
        getReleaseSettings(getTarget(WIDGET_TARGET_NAME)).IPHONEOS_DEPLOYMENT_TARGET,
        getReleaseSettings(getTarget(appConfig.name)).IPHONEOS_DEPLOYMENT_TARGET,
      );
    });

    for (const targetName of [appConfig.name, WIDGET_TARGET_NAME]) {
      test(`the only entitlement of ${targetName} is the App Group named after the bundle id`, () => {
        assert.deepEqual(readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS'), {
          'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
        });
      });

      test(`${targetName} declares no usage description or background mode`, () => {
        const keys = Object.keys(readTargetPlist(targetName, 'INFOPLIST_FILE'));
        assert.deepEqual(
          keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
          [],
        );
      });
    }

    test('the app opens the scheme that the widgets link to', () => {
      const { CFBundleURLTypes } = readTargetPlist(appConfig.name, 'INFOPLIST_FILE');
      const schemes = CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
      assert.ok(schemes.includes(appConfig.scheme));
    });

    test('over-the-air updates are off', () => {
      assert.equal(readPlist(`${appConfig.name}/Supporting/Expo.plist`).EXUpdatesEnabled, false);
    });

    test('the module that writes to the App Group is autolinked', () => {
      const { modules } = queryAutolinking(projectDirectory, 'resolve', 'apple');
      const podNames = modules.flatMap(({ pods }) => pods).map(({ podName }) => podName);
      assert.ok(podNames.includes('ExtensionStorage'));
    });

    for (const filePath of listFiles(IOS_WIDGET_DIRECTORY, '.swift')) {
      test(`${path.basename(filePath)} has no syntax error`, () => {
        const errorLine = findSwiftErrorLine(readFileSync(filePath, 'utf8'));
        assert.equal(errorLine, null, `${filePath}:${errorLine}: syntax error`);
      });
    }
  });
}
