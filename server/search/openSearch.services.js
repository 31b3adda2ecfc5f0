import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { openContent, openSearch } from '../../scripts/lib/searchContent.js';
import { readSurah } from '../../src/utils/quran/sql.js';
import { parseQuery } from '../../src/utils/search/rules/query.js';
import { stemOf } from '../../src/utils/search/rules/stems.js';
import { keyOf } from '../../src/utils/search/rules/words.js';
import { askService, HITS_PER_TYPE } from '../../src/utils/search/sql/onlineRequest.js';
import { mp3Of, operator } from '../../test/backend.js';
import { startOpenSearch } from '../../test/openSearch.js';
import { publish } from '../publish/publish.js';
import { startServer } from '../server.js';
import { rebuild } from './rebuild.js';
import { connect } from './service.js';

let cluster;
let searchUrl;
let service;

const runIndexer = (...args) =>
  promisify(execFile)(process.execPath, ['server/search/index.js', ...args], {
    env: { ...process.env, EXPO_PUBLIC_SEARCH_URL: searchUrl, SEARCH_ADMIN_KEY: '' },
  });

/** Through the app's own request. */
async function find(text, wanted = 'ayah') {
  const hits = await askService({ searchUrl }, parseQuery(text).words);
  return hits.filter(({ type }) => type === wanted).map(({ id }) => id);
}

const indices = async () => Object.keys(await service.call('GET', 'companion-*/_alias'));

before(async () => {
  cluster = await startOpenSearch();
  searchUrl = `${cluster.url}/companion`;
  service = connect(searchUrl);
  await runIndexer();
});
after(() => cluster?.stop());

const quran = openContent('quran');
const SURAH_NUMBERS = Array.from({ length: 114 }, (_, at) => at + 1);
const plain = await Promise.all(SURAH_NUMBERS.map((surah) => readSurah(quran, surah, 'plain')));
const ayahsWith = (word) =>
  plain.flatMap((texts, surah) =>
    texts.flatMap((text, ayah) => (text.split(' ').includes(word) ? `${surah + 1}:${ayah + 1}` : [])),
  );

for (const [word, known, otherwise] of [
  ['الصلاة', '2:3', 'الصَّلاه'],
  ['الرحمن', '55:1', 'الرَّحْمَٰنِ'],
  ['إبراهيم', '2:124', 'ابراهیم'],
]) {
  test(`${word} finds every ayah that has it, however it is typed`, async () => {
    const expected = ayahsWith(word);
    assert.ok(expected.includes(known));
    for (const typed of [word, otherwise]) {
      const found = await find(typed);
      assert.deepEqual(
        expected.filter((id) => !found.includes(id)),
        [],
      );
    }
  });
}

test('an ayah pasted in either Uthmani text finds itself, even the longest', async () => {
  for (const encoding of ['kingFahd', 'tanzil']) {
    const texts = await readSurah(quran, 2, encoding);
    for (const ayah of [3, 43, 124, 255, 282]) assert.ok((await find(texts[ayah - 1])).includes(`2:${ayah}`));
  }
});

test('الذين is no stop word, and الله is not له', async () => {
  for (const word of ['الذين', 'الله']) {
    const found = await find(word);
    assert.equal(found.length, HITS_PER_TYPE);
    const holding = ayahsWith(word);
    assert.ok(found.every((id) => holding.includes(id)));
  }
});

test("stems add to the device's results, after the word itself", async () => {
  const [local] = await openSearch().find('الصابرون', 'ayah');
  const [found, exact] = [await find('الصابرون'), ayahsWith('الصابرون')];
  assert.deepEqual(found.slice(0, exact.length).sort(), exact.sort());
  assert.ok(found.includes('2:153'));
  assert.ok((await local.list()).every(({ id }) => id !== '2:153'));
});

test('the app marks by the same stems as the service finds by', async () => {
  const words = [...new Set(plain[1].join(' ').split(' '))];
  const { tokens } = await service.call('POST', 'companion/_analyze', { analyzer: 'stems', text: words.join(' ') });
  assert.deepEqual(
    words.map((word) => stemOf(keyOf(word))),
    tokens.map(({ token }) => token),
  );
});

test('a refused document, a lost one or a failing source leaves the old index serving, and no other', async () => {
  const serving = await indices();
  const good = { type: 'video', id: '1', title: 'عنوان', body: '' };
  async function* failing() {
    yield good;
    throw new Error('The disk failed');
  }
  await assert.rejects(rebuild(service, [good, { ...good, id: '2', title: { a: 1 } }]), /video\/2 was refused/);
  await assert.rejects(rebuild(service, [good, good]), /2 documents were sent, but the index holds 1/);
  await assert.rejects(rebuild(service, failing()), /The disk failed\ncompanion is as it was/);
  assert.deepEqual(await indices(), serving);
  assert.ok((await find('الرحمن')).includes('55:1'));
});

test('an index that the command did not make loses the alias, and is kept', async () => {
  await service.call('PUT', 'by-hand', { aliases: { other: {} } });
  const { index } = await rebuild(connect(`${cluster.url}/other`), [{ type: 'video', id: '1', title: '', body: '' }]);
  assert.deepEqual(Object.keys(await service.call('GET', '_alias/other')), [index]);
  assert.equal((await service.call('GET', 'by-hand/_count')).count, 0);
});

test('a published pack replaces the index with no gap, and a damaged one does not', async (t) => {
  const disk = operator(t, { 'a.mp3': mp3Of(1) });
  const backend = await startServer(disk);
  t.after(backend.close);
  await assert.rejects(runIndexer('--pack', backend.url), /has published no pack/);
  disk.list('a.mp3,تسجيل للتجربة,sermon,متحدث');
  await publish(disk);

  const [old] = await indices();
  let isDone = false;
  const indexing = runIndexer('--pack', backend.url).finally(() => (isDone = true));
  while (!isDone) assert.deepEqual(await find('الصمد'), ['112:2']);
  await indexing;
  assert.match((await find('تسجيل للتجربة', 'track')).join(), /^sermon:own:[^,]+$/);
  const now = await indices();
  assert.ok(now.length === 1 && now[0] !== old);

  appendFileSync(path.join(disk.mediaDir, 'packs/1/catalog.db'), 'x');
  await assert.rejects(runIndexer('--pack', backend.url), /is not the file that the pack names/);
  assert.deepEqual(await indices(), now);
});
