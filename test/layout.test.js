import { execFileSync } from 'node:child_process';

/** The file that the code is said to be in, the code, and a part of what ESLint must say. */
const BREACHES = [
  ['utils/deeds/hooks', "export { List } from '../../components/ui/List';", 'Imports run one way'],
  ['components/ui/List', "export { MeScreen } from '../../screens/me/MeScreen';", 'Imports run one way'],
  ['screens/me/MeScreen', "export { TABS } from '../../navigation/routes';", 'Imports run one way'],
  ['utils/storage/content', "export { SURAHS } from '../quran/rules/quran';", 'Features import core'],
  ['utils/platform/device', "export { createTasbih } from '../tasbih/service';", 'An adapter takes nothing'],
  ['utils/deeds/sql', "export { logged } from '../core/log.js';", 'Node loads rules'],
  ['utils/deeds/rules/deeds', "export { useState } from 'react';", 'run in Node'],
  ['screens/me/MeScreen', "export { listDeeds } from '../../utils/deeds/sql';", "through a feature's hooks"],
  ['screens/me/MeScreen', "export { useService } from '../../utils/core/hooks/services';", "through a feature's hooks"],
  ['screens/me/MeScreen', 'export const useIt = (useServices) => useServices().user;', "through a feature's hooks"],
  ['screens/me/MeScreen', 'export const { content } = useServices();', "through a feature's hooks"],
  ['utils/deeds/hooks', "export { Platform } from 'react-native';", 'Only utils/platform'],
  ['screens/me/MeScreen', "export { useMemo } from 'react';", 'React Compiler'],
];

// Jest cannot load ESLint's settings, which are an ES module.
const LINT = `
  import { ESLint } from 'eslint';
  const eslint = new ESLint();
  const said = [];
  for (const [file, code] of JSON.parse(process.argv[1])) {
    const [{ messages }] = await eslint.lintText(code, { filePath: 'src/' + file + '.js' });
    said.push(messages.map(({ message }) => message).join());
  }
  console.log(JSON.stringify(said));`;

test('ESLint refuses each breach of the layout', () => {
  const said = execFileSync(process.execPath, ['--input-type=module', '-e', LINT, JSON.stringify(BREACHES)]);
  expect(JSON.parse(said)).toEqual(BREACHES.map(([, , message]) => expect.stringContaining(message)));
});
