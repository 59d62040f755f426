import assert from 'node:assert/strict';
import { test } from 'node:test';

import { XMLParser } from 'fast-xml-parser';

import { listFontFiles, readProjectFile } from './project.mjs';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name =>
    ['exclude', 'uses-feature', 'uses-permission'].includes(name),
});

const readXml = filePath =>
  parser.parse(readProjectFile('android/app/src/main', filePath));

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;

test('Android requests the network, NFC and vibration', () => {
  assert.deepEqual(
    manifest['uses-permission'].map(({ name }) => name),
    [
      'android.permission.INTERNET',
      'android.permission.NFC',
      'android.permission.VIBRATE',
    ],
  );
});

test('Android installs on a phone without NFC', () => {
  assert.deepEqual(manifest['uses-feature'], [
    { name: 'android.hardware.nfc', required: 'false' },
  ]);
});

test('an Android release allows no cleartext and no user CA', () => {
  assert.equal(application.usesCleartextTraffic, 'false');
  assert.equal(application.networkSecurityConfig, undefined);
});

test('Android backups are off', () => {
  assert.equal(application.allowBackup, 'false');
});

for (const channel of ['cloud-backup', 'device-transfer']) {
  test(`Android excludes all app storage from ${channel}`, () => {
    const rules = readXml(
      `res/${application.dataExtractionRules.slice(1)}.xml`,
    );

    assert.deepEqual(
      rules['data-extraction-rules'][channel].exclude,
      ['root', 'database', 'file', 'sharedpref'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  });
}

test('an Android release is never signed with the debug key', () => {
  const [releaseBuildType] = readProjectFile('android/app/build.gradle')
    .split('buildTypes')[1]
    .match(/release \{[^}]*\}/);

  assert.doesNotMatch(releaseBuildType, /debug/);
});

test('Android bundles every font', () => {
  assert.deepEqual(
    listFontFiles('android/app/src/main/assets/fonts'),
    listFontFiles('src/assets/fonts'),
  );
});
