import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { withImports } from '../scripts/content/stamp.js';
import { readManifest } from '../scripts/lib/manifest.js';

test('the package is private, and holds or depends on all that its command imports', () => {
  const { private: isPrivate, files, dependencies } = readManifest('.');
  const modules = withImports(['server/cli.js', 'server/server.js', 'server/publish/publish.js']);
  const libraries = modules.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/ from '(?!\.|node:)((?:@[^/]+\/)?[^/']+)/g)].map(([, name]) => name),
  );
  assert.equal(isPrivate, true);
  assert.ok(libraries.includes('fastify'));
  assert.deepEqual(
    modules.filter((file) => !files.some((folder) => file.startsWith(`${folder}/`))),
    [],
  );
  assert.deepEqual(
    libraries.filter((name) => !dependencies[name]),
    [],
  );
});
