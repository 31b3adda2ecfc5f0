const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Gradle and Xcode bundle a release with this command, and a release must have every book.
if (process.argv.includes('export:embed')) {
  execFileSync(process.execPath, ['scripts/build-content.js', '--release'], { cwd: __dirname, stdio: 'inherit' });
}

// Every bundle is made through this file, after Expo has read .env.
if (process.env.EXPO_PUBLIC_SEARCH_URL || process.env.EXPO_PUBLIC_SEARCH_KEY) {
  execFileSync(process.execPath, ['server/search/guard.js'], { cwd: __dirname, stdio: 'inherit' });
}

const config = getDefaultConfig(__dirname);

// Metro's cache holds these values inlined, and would otherwise bundle the key or address of an earlier build.
const bundled = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion += bundled.sort().join();

config.resolver.assetExts.push('wasm');

// expo-sqlite's browser worker gets SQLite's API through a file that repairs it.
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/sqlite-api'
    ? { type: 'sourceFile', filePath: require.resolve('./src/utils/platform/sqliteRepairs.web.js') }
    : context.resolveRequest(context, name, platform);

// A module runs at its first use, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
