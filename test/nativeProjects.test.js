import { readFileSync } from 'node:fs';

const read = (file) => readFileSync(file, 'utf8');
const { version } = JSON.parse(read('package.json'));

test('the Android project has the name, forces right to left, and asks only for what it uses', () => {
  const strings = read('android/app/src/main/res/values/strings.xml');
  expect(strings).toMatch('"app_name">رفيق المسلم<');
  expect(strings).toMatch(/"ExpoLocalization_forcesRTL"[^>]*>true</);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(
    manifest
      .match(/<uses-permission[^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => tag.match(/permission\.(\w+)/)[1]),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(manifest).toMatch('android:allowBackup="false"');

  const gradle = read('android/app/build.gradle');
  expect(gradle).toMatch(`versionName "${version}"`);
  expect(gradle.slice(gradle.indexOf('release {'))).not.toMatch('signingConfigs.debug');
});

test('the iOS project has the name, forces right to left, and asks only for what it uses', () => {
  const plist = read('ios/MuslimQuranCompanion/Info.plist').replace(/>\s+</g, '><');
  expect(plist).toMatch('<key>CFBundleDisplayName</key><string>رفيق المسلم</string>');
  expect(plist).toMatch(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  expect(plist).toMatch('<key>ExpoLocalization_forcesRTL</key><true/>');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(plist).toMatch('<key>GADDelayAppMeasurementInit</key><true/>');
  expect(plist).toMatch('<key>UIBackgroundModes</key><array><string>audio</string></array>');
  expect(read('ios/MuslimQuranCompanion/AppDelegate.swift')).toMatch('isExcludedFromBackup = true');
});
