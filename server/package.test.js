import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { withImports } from '../scripts/content/stamp.js';
import { appLibraries } from '../scripts/lib/libraries.js';
import { readManifest } from '../scripts/lib/manifest.js';

const { private: isPrivate, files, dependencies } = readManifest('.');
const backend = withImports(['server/cli.js', 'server/server.js', 'server/publish/publish.js']);
const app = ['src', 'assets']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /(?<!\.test)\.js$/.test(file))
  .concat('index.js');

function librariesOf(modules) {
  const imports = /(?:from |^import |import\(|require\()'(?!\.|node:)((?:@[^/]+\/)?[^/']+)/gm;
  const names = modules.flatMap((file) => [...readFileSync(file, 'utf8').matchAll(imports)].map(([, name]) => name));
  return [...new Set(names)].sort();
}

const missingFrom = (list, names) => names.filter((name) => !list.includes(name));

test('the package is private, and holds all that its command imports', () => {
  assert.equal(isPrivate, true);
  assert.deepEqual(
    backend.filter((file) => !files.some((folder) => file.startsWith(`${folder}/`))),
    [],
  );
});

test('installing the package brings the libraries that its command imports, and no other', () => {
  assert.ok(librariesOf(backend).includes('fastify'));
  assert.deepEqual(Object.keys(dependencies).sort(), librariesOf(backend));
});

test('the app imports no library of the backend, and no tool', () => {
  assert.ok(librariesOf(app).includes('react-native'));
  assert.deepEqual(missingFrom(appLibraries(), librariesOf(app)), []);
});

test("each of the app's libraries is imported, needed by one that is, or linked on a phone", () => {
  const imported = librariesOf(app);
  const needed = imported.flatMap((name) => {
    const manifest = readManifest(`node_modules/${name}`);
    return Object.keys({ ...manifest.dependencies, ...manifest.peerDependencies });
  });
  const unused = missingFrom([...imported, ...needed], appLibraries());
  assert.deepEqual(
    unused.filter((name) => !existsSync(`node_modules/${name}/android`)),
    [],
    'Remove it, or name it as a tool in scripts/lib/libraries.js',
  );
});
