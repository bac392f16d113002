import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, test } from 'node:test';

import {
  ANDROID_WIDGET_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
  PROJECT_ROOT,
  readSources,
} from '../../scripts/native/project.mjs';

const require = createRequire(import.meta.url);
const appConfig = require('../../app.json').expo;
const createTargetConfig = require('../../targets/widgets/expo-target.config.js');
const snapshot = require('../fixtures/widgetSnapshot.json');

const swiftSource = readSources(IOS_WIDGET_DIRECTORY, '.swift');
const kotlinSource = readSources(ANDROID_WIDGET_DIRECTORY, '.kt');

const JSON_TYPES = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  JSONArray: 'array',
  '[WidgetDay]': 'array',
};

function getFixtureTypes(object) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      Array.isArray(value) ? 'array' : typeof value,
    ]),
  );
}

function getSwiftTypes(structName) {
  const [, body] = swiftSource.match(new RegExp(`struct ${structName}: Decodable {([^}]*)}`));
  const properties = [...body.matchAll(/let (\w+): (\S+)/g)];
  return Object.fromEntries(properties.map(([, key, type]) => [key, JSON_TYPES[type]]));
}

function getKotlinTypes(variableName) {
  const calls = [
    ...kotlinSource.matchAll(new RegExp(`\\b${variableName}\\.get(\\w+)\\("(\\w+)"\\)`, 'g')),
  ];
  return Object.fromEntries(calls.map(([, type, key]) => [key, JSON_TYPES[type]]));
}

/** Returns the translatable values of an Android resource file, by name. */
function readAndroidValues(directoryName, fileName) {
  const xml = readSources(path.join(ANDROID_WIDGET_DIRECTORY, 'res', directoryName), fileName);
  const elements = [...xml.matchAll(/ name="(\w+)">([^<]+)</g)];
  return Object.fromEntries(elements.map(([, name, value]) => [name, value]));
}

describe('snapshot format', () => {
  test("Swift decodes exactly the fixture's top-level keys, with their types", () => {
    assert.deepEqual(getSwiftTypes('WidgetSnapshot'), getFixtureTypes(snapshot));
  });

  test("Swift decodes exactly the keys of the fixture's rows, with their types", () => {
    for (const day of snapshot.days) {
      assert.deepEqual(getSwiftTypes('WidgetDay'), getFixtureTypes(day));
    }
  });

  test("Kotlin reads exactly the fixture's top-level keys, with their types", () => {
    assert.deepEqual(getKotlinTypes('snapshot'), getFixtureTypes(snapshot));
  });

  test("Kotlin reads exactly the keys of the fixture's rows, with their types", () => {
    for (const day of snapshot.days) {
      assert.deepEqual(getKotlinTypes('day'), getFixtureTypes(day));
    }
  });

  test("both platforms support the fixture's version", () => {
    assert.ok(swiftSource.includes(`supportedVersion = ${snapshot.version}\n`));
    assert.ok(kotlinSource.includes(`SUPPORTED_VERSION = ${snapshot.version}\n`));
  });

  test('Swift reads the storage key that JavaScript writes', () => {
    const deviceSource = readSources(path.join(PROJECT_ROOT, 'device'), 'widgets.js');
    const [, writtenKey] = deviceSource.match(/IOS_STORAGE_KEY = '(\w+)'/);
    const [, readKey] = swiftSource.match(/storageKey = "(\w+)"/);
    assert.equal(readKey, writtenKey);
  });
});

describe('native strings', () => {
  const { strings } = JSON.parse(readSources(IOS_WIDGET_DIRECTORY, 'Localizable.xcstrings'));

  for (const language of ['en', 'de', 'it', 'fr']) {
    test(`both platforms have the same strings in ${language}`, () => {
      const iosEntries = Object.entries(strings).map(([key, { localizations }]) => [
        key,
        localizations[language].stringUnit.value,
      ]);
      const directoryName = language === 'en' ? 'values' : `values-${language}`;
      assert.deepEqual(
        readAndroidValues(directoryName, 'strings.xml'),
        Object.fromEntries(iosEntries),
      );
    });
  }

  test('Swift uses exactly the keys of the string catalog', () => {
    const usedKeys = swiftSource.match(/(?<=LocalizedStringKey\(")\w+/g);
    assert.deepEqual(new Set(usedKeys), new Set(Object.keys(strings)));
  });
});

describe('native colours', () => {
  const { colors } = createTargetConfig(appConfig);

  for (const [scheme, directoryName] of Object.entries({ light: 'values', dark: 'values-night' })) {
    test(`both platforms have the same ${scheme} colours`, () => {
      const iosEntries = Object.entries(colors).map(([name, color]) => [
        `widget_${name}`,
        color[scheme],
      ]);
      assert.deepEqual(
        readAndroidValues(directoryName, 'colors.xml'),
        Object.fromEntries(iosEntries),
      );
    });
  }

  test('Swift uses exactly the colours of the target config', () => {
    const usedNames = swiftSource.match(/(?<=Color\(")\w+/g);
    assert.deepEqual(new Set(usedNames), new Set(Object.keys(colors)));
  });
});
