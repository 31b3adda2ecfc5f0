const { withAppDelegate } = require('expo/config-plugins');
const { replaceOnce } = require('./replaceOnce.cjs');

const KEEP_OUT_OF_BACKUPS = `
    // Personal data stays on the device, so the databases are left out of iCloud backups.
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    var backupPolicy = URLResourceValues()
    backupPolicy.isExcludedFromBackup = true
    try? databases.setResourceValues(backupPolicy)

`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = replaceOnce(
      mod.modResults.contents,
      /\n( *let delegate = ReactNativeDelegate\(\))/,
      `${KEEP_OUT_OF_BACKUPS}$1`,
    );
    return mod;
  });
