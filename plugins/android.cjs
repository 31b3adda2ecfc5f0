const { appendFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');
const { replaceOnce } = require('./replaceOnce.cjs');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

/** @type {Plugin} `name` stays Latin for the projects' folders; the launcher shows the Arabic one. */
const withArabicName = (config) =>
  withStringsXml(config, (mod) => {
    const name = { $: { name: 'app_name' }, _: config.ios?.infoPlist?.CFBundleDisplayName };
    mod.modResults = AndroidConfig.Strings.setStringItem([name], mod.modResults);
    return mod;
  });

/** @type {Plugin} The template signs releases with a debug key that anyone has. */
const withUnsignedRelease = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = replaceOnce(
      mod.modResults.contents,
      /(release \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n/,
      '$1',
    );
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
module.exports = (config) => withPlugins(config, [withArabicName, withUnsignedRelease, withConsentKept]);
