import assert from 'node:assert/strict';
import { test } from 'node:test';

import plist from 'plist';

import { listFontFiles, readProjectFile } from './project.mjs';

const infoPlist = plist.parse(readProjectFile('ios/Cassis/Info.plist'));
const xcodeProject = readProjectFile('ios/Cassis.xcodeproj/project.pbxproj');
const fontFiles = listFontFiles('src/assets/fonts');

test('both iOS configurations are entitled to read tags', () => {
  const readerFormats = Array.from(
    xcodeProject.matchAll(/CODE_SIGN_ENTITLEMENTS = (.+);/g),
    ([, filePath]) =>
      plist.parse(readProjectFile('ios', filePath))[
        'com.apple.developer.nfc.readersession.formats'
      ],
  );

  assert.deepEqual(readerFormats, [['TAG'], ['TAG']]);
});

test('iOS declares why it uses NFC', () => {
  assert.match(infoPlist.NFCReaderUsageDescription, /NFC/);
});

for (const language of ['en', 'pl', 'ro']) {
  test(`iOS localises the NFC usage description for ${language}`, () => {
    const filePath = `Cassis/${language}.lproj/InfoPlist.strings`;

    assert.match(
      readProjectFile('ios', filePath),
      /^"NFCReaderUsageDescription" = ".+";$/m,
    );
    assert.ok(xcodeProject.includes(filePath));
  });
}

test('iOS installs on a phone without NFC', () => {
  assert.deepEqual(infoPlist.UIRequiredDeviceCapabilities, ['arm64']);
});

test('an iOS release has no App Transport Security exception', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
  });
});

test("iOS excludes the database driver's directory from backups", () => {
  const [, directoryName] = readProjectFile(
    'src/native/databaseDriver.js',
  ).match(/location: '(\w+)'/);
  const appDelegate = readProjectFile('ios/Cassis/AppDelegate.swift');

  assert.ok(appDelegate.includes(`appendingPathComponent("${directoryName}"`));
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  assert.match(appDelegate, /^ +excludeDatabaseFromBackups\(\)$/m);
});

test('iOS bundles every font', () => {
  assert.deepEqual(
    fontFiles.filter(name => !xcodeProject.includes(`${name} in Resources`)),
    [],
  );
});

test("iOS registers every font, and the one from Ionicons' pod", () => {
  assert.deepEqual(
    infoPlist.UIAppFonts.toSorted(),
    [...fontFiles, 'Ionicons.ttf'].sort(),
  );
});
