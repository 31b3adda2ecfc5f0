const { IOSConfig, withAppDelegate, withPlugins, withXcodeProject } = require('expo/config-plugins');
const { replaceOnce } = require('./replaceOnce.cjs');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

const FORCE_RIGHT_TO_LEFT = `
    // JavaScript's forceRTL would apply only from the second launch.
    RCTI18nUtil.sharedInstance()?.forceRTL(true)
`;

const KEEP_OUT_OF_BACKUPS = `
    // Personal data stays on the device, so the databases are left out of iCloud backups.
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    var backupPolicy = URLResourceValues()
    backupPolicy.isExcludedFromBackup = true
    try? databases.setResourceValues(backupPolicy)

`;

/** Apple's codes for: room for a download, the app's own files, measuring time, and the app's own settings. */
const API_REASONS = { DiskSpace: 'E174.1', FileTimestamp: 'C617.1', SystemBootTime: '35F9.1', UserDefaults: 'CA92.1' };

/** @type {Plugin} Runs both before React Native starts. */
const withLaunchSteps = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = replaceOnce(
      mod.modResults.contents,
      /\n( *let delegate = ReactNativeDelegate\(\))/,
      `${FORCE_RIGHT_TO_LEFT}${KEEP_OUT_OF_BACKUPS}$1`,
    );
    return mod;
  });

/** @type {Plugin} `ios.privacyManifests` would give the file random ids, so that each generation differed. */
const withPrivacyManifest = (config) =>
  withXcodeProject(config, (mod) => {
    let ids = 0;
    mod.modResults.generateUuid = () => String(++ids).padStart(24, 'A');
    IOSConfig.PrivacyInfo.setPrivacyInfo(mod, {
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    });
    return mod;
  });

/** @type {Plugin} */
module.exports = (config) => withPlugins(config, [withLaunchSteps, withPrivacyManifest]);
