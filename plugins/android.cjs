const { AndroidConfig, withAppBuildGradle, withPlugins, withStringsXml } = require('expo/config-plugins');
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

/** @type {Plugin} */
module.exports = (config) => withPlugins(config, [withArabicName, withUnsignedRelease]);
