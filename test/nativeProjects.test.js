import { readFileSync } from 'node:fs';

const read = (file) => readFileSync(file, 'utf8');
const readPlist = (name) => read(`ios/MuslimQuranCompanion/${name}`).replace(/>\s+</g, '><');
const { version } = JSON.parse(read('package.json'));

test('the Android project has the name, forces right to left, and asks only for what it uses', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch('"app_name">رفيق المسلم<');
  expect(read('android/app/src/main/java/app/muslimqurancompanion/MainApplication.kt')).toMatch(
    /super.onCreate\(\)\s+\S+I18nUtil.instance.forceRTL\(this, true\)\n/,
  );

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
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  // Without this, React Native ignores `forceRTL`.
  expect(manifest).toMatch('android:supportsRtl="true"');
  expect(manifest).toMatch(/android:configChanges="[^"]*\|locale\|layoutDirection"/);
  expect(manifest).toMatch('android:allowBackup="false"');

  const gradle = read('android/app/build.gradle');
  expect(gradle).toMatch(`versionName "${version}"`);
});

test('reminders are local: neither project can register for push, and none counts steps or sets a badge', () => {
  expect(readPlist('MuslimQuranCompanion.entitlements')).not.toMatch('aps-environment');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toMatch('"firebase_messaging_auto_init_enabled" android:value="false"');
  expect(read('android/app/build.gradle')).not.toMatch('google-services');
  const removed = manifest.match(/[\w.]+(?=" tools:node="remove")/g);
  const libraryManifest = read('node_modules/expo-notifications/android/src/main/AndroidManifest.xml');
  expect(removed).toEqual(
    expect.arrayContaining([
      `expo.modules.notifications${libraryManifest.match(/<service\s+android:name="(.*)"/)[1]}`,
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_APP_BADGE',
    ]),
  );
  // The library sets its alarms again after a restart or an update.
  expect(libraryManifest).toMatch(/permission.RECEIVE_BOOT_COMPLETED.*action.BOOT_COMPLETED.*MY_PACKAGE_REPLACED/s);
  expect(removed.join()).not.toMatch(/BOOT_COMPLETED|POST_NOTIFICATIONS/);
});

test("an Android release is signed by the owner's settings alone, and a debug build by the debug key", () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle.match(/\w+ \{\s+signingConfig .*|signingConfig .*/g)).toEqual([
    expect.stringMatching(/^debug \{\s+signingConfig signingConfigs.debug$/),
  ]);
  expect(gradle).toMatch(/\napply from: 'signing.gradle'\n$/);
  expect(read('android/app/signing.gradle')).toBe(read('plugins/signing.gradle'));
  expect(read('android/gradle.properties')).not.toMatch('RELEASE_');
});

test('the iOS project has the name, forces right to left, and asks only for what it uses', () => {
  const plist = readPlist('Info.plist');
  expect(plist).toMatch('<key>CFBundleDisplayName</key><string>رفيق المسلم</string>');
  expect(plist).toMatch(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  expect(plist).toMatch('<key>CFBundleLocalizations</key><array><string>ar</string></array>');
  expect(read('ios/MuslimQuranCompanion/AppDelegate.swift')).toMatch(
    /didFinishLaunching.*RCTI18nUtil\.sharedInstance\(\)\?\.forceRTL\(true\)\n.*ExpoReactNativeFactory\(/s,
  );
  // The App Store wants a sentence for each call that a library links. Only the second is ever made.
  expect(plist.match(/\w+UsageDescription/g)).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(plist).toMatch(/<key>NSPhotoLibraryUsageDescription<\/key><string>لا يطّلع التطبيق على صورك/);
  expect(plist).toMatch(/<key>NSLocationWhenInUseUsageDescription<\/key><string>[^<]*أقرب مدينة/);
  expect(plist).not.toMatch(/UsageDescription<\/key><string>[^<]*[a-z]/i);
  expect(plist).toMatch('<key>GADDelayAppMeasurementInit</key><true/>');
  expect(plist).toMatch('<key>UIBackgroundModes</key><array><string>audio</string></array>');
  expect(read('ios/MuslimQuranCompanion/AppDelegate.swift')).toMatch('isExcludedFromBackup = true');
});

test("iOS starts the app in a scene, whose delegate is Expo's, which hands links to React Native", () => {
  const plist = readPlist('Info.plist');
  expect(plist).toMatch('<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
  expect(plist).toMatch('<key>CFBundleURLSchemes</key><array><string>qurancompanion</string>');
  expect(read('ios/MuslimQuranCompanion.xcodeproj/project.pbxproj')).toMatch('SceneDelegate.swift in Sources');

  const scene = read('ios/MuslimQuranCompanion/SceneDelegate.swift');
  expect(scene).toMatch('class SceneDelegate: ExpoAppSceneDelegate');
  // An override of `scene(_:…)` would take the links away from Expo's delegate.
  expect(scene).not.toMatch('func scene(');
  // Expo's delegate stops the app unless this gives it React Native.
  expect(read('ios/MuslimQuranCompanion/AppDelegate.swift')).toMatch(
    'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
});

test('the iOS app carries a privacy manifest with a reason for each API that Apple asks about', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  expect(manifest).toMatch('<key>NSPrivacyTracking</key><false/>');
  expect(manifest.match(/(?<=APICategory)\w+/g)).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
  expect(read('ios/MuslimQuranCompanion.xcodeproj/project.pbxproj')).toMatch('PrivacyInfo.xcprivacy in Resources');
});
