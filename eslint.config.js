import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'test/**'];

const layers = (...names) => ({
  regex: `^\\.\\.?/(.*/)?(${names.join('|')})(/|$)`,
  message: 'Imports run one way: navigation → screens → components → utils.',
});
const deviceLibraries = {
  regex:
    '^(expo($|-)|react-native-(blob-util|localize|google-mobile-ads|video)|@react-native-(async-storage|clipboard|community)/)',
  message: 'Only utils/platform imports a device library.',
};
const deviceApis = {
  name: 'react-native',
  importNames: [
    'Platform',
    'AccessibilityInfo',
    'AppState',
    'Appearance',
    'Linking',
    'Share',
    'StatusBar',
    'Vibration',
    'I18nManager',
    'useColorScheme',
  ],
  message: 'Only utils/platform talks to the device or asks which it is.',
};
const rawText = { name: 'react-native', importNames: ['Text'], message: 'Use components/Text.' };
const impure = {
  regex: '^(react|@react|node:)|/(platform|services|hooks)(/|$)',
  message: 'Node loads this layer as it is: no React, device or service.',
};

const restrict = (files, patterns, paths = [deviceApis, rawText]) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});
const aboveUtils = layers('navigation', 'screens', 'components');

export default [
  { ignores: ['android', 'ios', 'content', 'dist', 'dist-native', '.cache', '.expo', 'test-results'] },
  ...expo,
  {
    files: ['scripts/**', 'server/**', 'plugins/**', 'e2e/**', '*.config.*', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  restrict(['src/navigation/**'], [deviceLibraries]),
  restrict(['src/screens/**'], [deviceLibraries, layers('navigation')]),
  restrict(['src/components/**'], [deviceLibraries, layers('navigation', 'screens')]),
  restrict(['src/components/ui/Text.js'], [deviceLibraries, layers('navigation', 'screens')], [deviceApis]),
  restrict(['src/utils/**'], [deviceLibraries, aboveUtils]),
  restrict(['src/utils/platform/**'], [aboveUtils], []),
  restrict(['src/utils/{domain,data,i18n}/**'], [deviceLibraries, aboveUtils, impure]),
  {
    files: ['src/utils/{domain,data,i18n}/**'],
    ignores: TESTS,
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      // Hermes lacks these, though Node and Chromium, where the tests run, have them.
      'no-restricted-properties': ['error', { property: 'toSorted' }, { object: 'Intl' }],
    },
  },
];
