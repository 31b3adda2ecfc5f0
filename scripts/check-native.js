// Runs the steps of a phone build that need no SDK: generating the projects, autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './lib/expo.js';
import { appLibraries } from './lib/libraries.js';
import { readManifest } from './lib/manifest.js';

/** @param {string[]} args */
const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
/** @param {string[]} args */
const autolink = (...args) => JSON.parse(node('node_modules/expo/bin/autolinking', ...args, '--json'));

/** The committed files that regenerating would change. It works on a copy, to spare a developer's builds. */
function staleFiles() {
  const copy = mkdtempSync(path.join(tmpdir(), 'projects-'));
  for (const input of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(input, path.join(copy, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  runExpo(['prebuild', copy, '--no-install']);
  const status = ['--no-optional-locks', '--work-tree', copy, 'status', '--porcelain', '-uall', 'android', 'ios'];
  const changes = execFileSync('git', status, { encoding: 'utf8' });
  rmSync(copy, { recursive: true });
  return changes.split('\n').filter(Boolean);
}

assert.deepEqual(staleFiles(), [], 'Run `npm run generate:native`, and commit android/ and ios/');
console.log('android/ and ios/ are what app.json and the plugins generate');

/** @type {string[]} The icon library would only add its whole font. The content build makes a smaller one. */
const unlinked = readManifest('.').expo.autolinking.exclude;
const libraries = appLibraries().filter((name) => name !== 'react-native' && !unlinked.includes(name));
const codegenOf = (/** @type {string} */ name) => readManifest(`node_modules/${name}`).codegenConfig;
const specs = libraries.flatMap((name) => codegenOf(name)?.name ?? []);
assert.notEqual(specs.length, 0, 'No library declares a codegen spec');

for (const platform of ['android', 'ios']) {
  /** @type {{ packageName: string }[]} */
  const expoModules = autolink('resolve', '--platform', platform === 'ios' ? 'apple' : platform).modules;
  const { dependencies } = autolink('react-native-config', '--platform', platform);
  const linked = [...expoModules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
  assert.deepEqual(
    linked.filter((name) => unlinked.includes(name)),
    [],
    `Linked for ${platform}`,
  );
  const native = libraries.filter((name) => existsSync(`node_modules/${name}/${platform}`));
  assert.deepEqual(
    native.filter((name) => !linked.includes(name)),
    [],
    `Not linked for ${platform}`,
  );

  const output = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  node('node_modules/react-native/scripts/generate-codegen-artifacts.js', '-p', '.', '-t', platform, '-o', output);
  // Codegen skips a library that ships its generated code.
  const shipped = libraries
    .filter((name) => codegenOf(name)?.includesGeneratedCode)
    .map((name) => `node_modules/${name}/${platform}`);
  const generated = [output, ...shipped]
    .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    .map((file) => path.basename(file));
  rmSync(output, { recursive: true });
  assert.deepEqual(
    specs.filter((spec) => !generated.includes(`${spec}.h`)),
    [],
    `No codegen for ${platform}`,
  );

  console.log(`${platform}: ${linked.length} modules linked, ${specs.length} specs generated`);
}
