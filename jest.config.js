/** What draws a screen or drives a device library. It runs as each phone, and everything else runs once. */
const ON_EACH_PHONE = [
  'src/(components|navigation|screens)/',
  'src/utils/platform/',
  'src/utils/(audio/player|storage/packs/service)',
].join('|');

/** @type {(displayName: string, platform: string, ignored: string) => object} */
const project = (displayName, platform, ignored) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  globals: { PROJECT: displayName },
  roots: ['src', 'scripts', 'test'],
  testPathIgnorePatterns: [ignored],
  setupFilesAfterEnv: ['./test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|@legendapp|standard-navigation))',
  ],
});

export default {
  projects: [
    project('ios', 'ios', `<rootDir>/(?!${ON_EACH_PHONE})`),
    project('android', 'android', `<rootDir>/(?!${ON_EACH_PHONE})`),
    project('once', 'ios', `<rootDir>/(${ON_EACH_PHONE})`),
  ],
  // The first render in a file compiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
};
