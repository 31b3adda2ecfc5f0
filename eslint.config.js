import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'test/**'];

const INTERFACE = ['src/screens/**', 'src/components/**'];
/** What scripts and the server load in Node, as it is. */
const PLAIN = ['src/utils/**/{rules,sql,strings,migrations}.js', 'src/utils/**/{rules,sql,strings,migrations}/**'];
const BASE = '{core,storage,platform}';

const oneWay = 'Imports run one way: navigation → screens → components → utils.';
const throughHooks = "Screens reach data only through a feature's hooks.";
const ZONES = [
  { target: 'src/{screens,components,utils}/**', from: 'src/navigation/**', message: oneWay },
  { target: 'src/{components,utils}/**', from: 'src/screens/**', message: oneWay },
  { target: 'src/utils/**', from: 'src/components/**', message: oneWay },
  {
    target: 'src/utils/{core,storage}/**',
    from: 'src/utils/**',
    except: [`**/utils/${BASE}/**`],
    message: 'Features import core and storage, never the reverse.',
  },
  {
    target: 'src/utils/platform/**',
    from: 'src/utils/**',
    except: [`**/utils/${BASE}/**`, '**/rules.js', '**/rules/**'],
    message: 'An adapter takes nothing from a feature but its rules.',
  },
  {
    target: PLAIN,
    from: 'src/**',
    except: PLAIN.map((files) => `**/${files}`),
    message: 'Node loads rules, SQL and strings as they are, so they import only one another.',
  },
  {
    target: INTERFACE,
    from: ['src/utils/**/sql.js', 'src/utils/**/sql/**', 'src/utils/core/hooks/queries.*'],
    message: throughHooks,
  },
];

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
const rawText = { name: 'react-native', importNames: ['Text'], message: 'Use components/ui/Text.' };
const byHand = {
  name: 'react',
  importNames: ['memo', 'useMemo', 'useCallback'],
  message: 'React Compiler does the memoising.',
};
const otherLists = {
  name: 'react-native',
  importNames: ['FlatList', 'SectionList'],
  message: 'Use components/ui/List.',
};
const notInNode = {
  regex: '^(react|@react|@tanstack|node:)',
  message: 'Rules, SQL and strings run in Node and on phones.',
};
const ownData = { regex: '@tanstack|/hooks/services$', importNamePattern: '^useService$|Quer', message: throughHooks };

const restrict = (files, patterns, paths = [deviceApis, rawText]) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns, paths: [...paths, byHand, otherLists] }] },
});

export default [
  { ignores: ['android', 'ios', 'content', 'dist', 'dist-native', '.cache', '.expo', 'test-results'] },
  ...expo,
  {
    files: ['scripts/**', 'server/**', 'plugins/**', 'e2e/**', '*.config.*', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  restrict(['src/**'], [deviceLibraries]),
  restrict(INTERFACE, [deviceLibraries, ownData]),
  restrict(['src/components/ui/Text.js'], [deviceLibraries, ownData], [deviceApis]),
  restrict(['src/utils/platform/**'], [], []),
  restrict(PLAIN, [deviceLibraries, notInNode]),
  { files: PLAIN, ignores: TESTS, rules: { 'import/extensions': ['error', 'ignorePackages'] } },
  {
    files: INTERFACE,
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          "VariableDeclarator[init.callee.name='useServices'] Property > .key",
          "MemberExpression[object.callee.name='useServices'] > .property",
        ].map((taken) => ({ selector: `${taken}[name=/^(user|content|queries|get)$/]`, message: throughHooks })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      // Hermes lacks these, though Node and Chromium, where the tests run, have them.
      'no-restricted-properties': ['error', { property: 'toSorted' }, { object: 'Intl' }],
    },
  },
];
