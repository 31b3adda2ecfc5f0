import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import editions from '../content/editions.js';
import { basisOf } from '../scripts/content/edition.js';
import { readSearchRules } from '../scripts/content/searchRules.js';
import { withImports } from '../scripts/content/stamp.js';
import { readManifest } from '../scripts/lib/manifest.js';
import { mp3Of, operator, query } from '../test/backend.js';
import { PACK_KEY, readCatalog, readPack } from './packs.js';
import { publish } from './publish/publish.js';
import { folderStore } from './store.js';

const { version: release } = readManifest('.');

function basisAfter(sql, searchRules = readSearchRules()) {
  const db = new Database(readFileSync('content/catalog.db')).exec(`DROP TABLE edition; ${sql}`);
  return basisOf(db, { release, searchRules });
}

test("the schema follows the search index's rules, and not their comments", (t) => {
  const { root } = operator(t);
  function schemaAfter(file, from, to) {
    const modules = withImports(['scripts/content/searchIndex.js', 'src/utils/core/rules/searchKey.js']);
    modules.forEach((name) => cpSync(name, path.join(root, name)));
    const source = readFileSync(file, 'utf8');
    assert.ok(source.includes(from));
    writeFileSync(path.join(root, file), source.replace(from, to));
    return basisAfter('', readSearchRules(root)).schema;
  }
  assert.equal(schemaAfter('src/utils/core/rules/arabic.js', '/** ', '/** Reworded. '), editions.catalog.schema);
  assert.notEqual(schemaAfter('src/utils/core/rules/arabic.js', "'ك'", "'ق'"), editions.catalog.schema);
  assert.notEqual(schemaAfter('src/utils/search/rules/varints.js', '>>= 7', '>>= 6'), editions.catalog.schema);
  assert.notEqual(
    schemaAfter('src/utils/core/rules/searchKey.js', 'toLowerCase', 'toUpperCase'),
    editions.catalog.schema,
  );
});

test("the books' hash follows the texts, and not the lists of recordings", () => {
  assert.equal(basisAfter('DELETE FROM track').books, editions.catalog.books);
  const item = "INSERT INTO item (id, section, category_id, title, body) VALUES ('x', '', '', '', '')";
  assert.notEqual(basisAfter(item).books, editions.catalog.books);
});

test('a pack names its release, is made again by a later one, and is not replaced from an earlier one', async (t) => {
  const disk = operator(t, { 'a.mp3': mp3Of(1) });
  const store = folderStore(disk.mediaDir);
  const warn = t.mock.method(console, 'warn', () => {});
  disk.list('a.mp3,ع,sermon,خطيب');
  const first = await publish(disk);
  assert.deepEqual(query(await readCatalog(store, first), 'SELECT release, books FROM edition'), [
    [release, editions.catalog.books],
  ]);
  async function publishAfter(change) {
    const databases = first.databases.map((file) => ({ ...file, ...change }));
    await store.replace(PACK_KEY, new Blob([JSON.stringify({ version: 1, databases })]));
    return publish(disk);
  }

  for (const earlier of [undefined, '0.5.9']) {
    const { isNew, databases } = await publishAfter({ release: earlier, books: 'other' });
    assert.deepEqual([isNew, ...databases.map((file) => file.release)], [true, release, release]);
  }
  await assert.rejects(publishAfter({ release: '99.0.0' }), /Publish from 99.0.0 or later/);
  assert.deepEqual([(await readPack(store)).version, warn.mock.callCount()], [1, 0]);
  await publishAfter({ edition: 'other', books: 'other' });
  assert.match(warn.mock.calls[0].arguments[0], /books have changed within version/);
});
