import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { mergePermissions } from '../../scripts/native/androidPermissions.mjs';
import { findUndefinedResources } from '../../scripts/native/androidResources.mjs';
import { findDevelopmentSources } from '../../scripts/native/releaseSources.mjs';
import { findSwiftErrorLine } from '../../scripts/native/swiftSyntax.mjs';

describe('mergePermissions', () => {
  const createManifest = (name, attributes) => ({
    manifest: { 'uses-permission': [{ $: { 'android:name': name, ...attributes } }] },
  });

  test("a library's permission is added to the app's", () => {
    const permissions = mergePermissions(createManifest('VIBRATE'), [createManifest('CAMERA')]);
    assert.deepEqual(permissions, ['CAMERA', 'VIBRATE']);
  });

  test("the app can remove a library's permission", () => {
    const appManifest = createManifest('CAMERA', { 'tools:node': 'remove' });
    assert.deepEqual(mergePermissions(appManifest, [createManifest('CAMERA')]), []);
  });
});

describe('findUndefinedResources', () => {
  test('undefined references are found in Kotlin and in XML', () => {
    const source = 'show(R.id.title) <TextView android:text="@string/name" />';
    assert.deepEqual(findUndefinedResources(source, []), ['id/title', 'string/name']);
  });

  test('files, values and new ids are definitions', () => {
    const source = 'R.layout.card, R.id.title, @color/ink "@+id/title" <color name="ink">';
    assert.deepEqual(findUndefinedResources(source, ['res/layout/card.xml']), []);
  });

  test('framework resources need no definition', () => {
    assert.deepEqual(findUndefinedResources('android.R.id.list "@android:id/list"', []), []);
  });
});

describe('findSwiftErrorLine', () => {
  test('valid Swift has no error line', () => {
    assert.equal(findSwiftErrorLine('struct Day {\n  let date: String\n}\n'), null);
  });

  test('a syntax error is reported with its line', () => {
    assert.equal(findSwiftErrorLine('let first = 1\nlet second = (2))\n'), 2);
  });
});

describe('findDevelopmentSources', () => {
  test('modules in dev/ and test/ are found', () => {
    const sources = ['/index.js', '/dev/panel.js', '/test/fixtures/save.json'];
    assert.deepEqual(findDevelopmentSources({ sources }), [
      '/dev/panel.js',
      '/test/fixtures/save.json',
    ]);
  });

  test("device/ and a package's own dev directory are allowed", () => {
    const sources = ['/index.js', '/device/clock.js', '/node_modules/library/dev/index.js'];
    assert.deepEqual(findDevelopmentSources({ sources }), []);
  });

  test('a source map without the release entry is an error', () => {
    assert.throws(() => findDevelopmentSources({ sources: ['dev/panel.js'] }), /release entry/);
  });
});
