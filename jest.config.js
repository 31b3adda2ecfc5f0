export default {
  preset: 'jest-expo',
  roots: ['src', 'scripts', 'test'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|@legendapp|standard-navigation))',
  ],
  // The first render in a file compiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
};
