const { appendFileSync, copyFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withMainApplication,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');
const { replaceOnce } = require('./replaceOnce.cjs');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

const SIGNING = 'signing.gradle';

/** What ShortcutBadger, which expo-notifications brings, asks of each maker's launcher. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** @type {Plugin} `name` stays Latin for the projects' folders; the launcher shows the Arabic one. */
const withArabicName = (config) =>
  withStringsXml(config, (mod) => {
    const name = { $: { name: 'app_name' }, _: config.ios?.infoPlist?.CFBundleDisplayName };
    mod.modResults = AndroidConfig.Strings.setStringItem([name], mod.modResults);
    return mod;
  });

/** @type {Plugin} JavaScript's `forceRTL` would apply only from the second launch. */
const withRightToLeft = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = replaceOnce(
      mod.modResults.contents,
      /( *)super\.onCreate\(\)\n/,
      '$&$1com.facebook.react.modules.i18nmanager.I18nUtil.instance.forceRTL(this, true)\n',
    );
    return mod;
  });

/** @type {Plugin} The app is Arabic in any language, so a change of the phone's need not restart its screen. */
const withoutRestartForLanguage = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:configChanges'] += '|locale|layoutDirection';
    return mod;
  });

/** @type {Plugin} The template signs releases with a debug key that anyone has. */
const withOwnersKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    copyFileSync(path.join(__dirname, SIGNING), path.join(path.dirname(mod.modResults.path), SIGNING));
    const unsigned = replaceOnce(
      mod.modResults.contents,
      /(release \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n/,
      '$1',
    );
    mod.modResults.contents = `${unsigned}\napply from: '${SIGNING}'\n`;
    return mod;
  });

/** @type {Plugin} Shrinking would strip the ad consent form's classes. */
const withConsentKept = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const rules = path.join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      appendFileSync(rules, '\n-keep class com.google.android.gms.internal.consent_sdk.** { *; }\n');
      return mod;
    },
  ]);

/** @type {Plugin} */
const withoutBadges = (config) => AndroidConfig.Permissions.withBlockedPermissions(config, BADGE_PERMISSIONS);

/** @type {Plugin} expo-notifications links Firebase, which must neither register the phone nor receive anything. */
const withoutPush = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    const receiver = 'expo.modules.notifications.service.ExpoFirebaseMessagingService';
    (application.service ??= []).push({ $: { 'android:name': receiver, 'tools:node': 'remove' } });
    return mod;
  });

/** @type {Plugin} */
module.exports = (config) =>
  withPlugins(config, [
    withArabicName,
    withRightToLeft,
    withoutRestartForLanguage,
    withOwnersKey,
    withConsentKept,
    withoutBadges,
    withoutPush,
  ]);
