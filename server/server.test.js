import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sha256 } from '../scripts/content/sha256.js';
import { get, mp3Of, operator, query } from '../test/backend.js';
import { checkMediaContract } from '../test/mediaContract.js';
import { readBundled } from './packs.js';
import { publish } from './publish/publish.js';
import { startServer } from './server.js';

const SOUND = mp3Of(20, 7);

async function serve(t, options) {
  const { url, close } = await startServer(options);
  t.after(close);
  return url;
}

/** Sends the path as it is written, which fetch does not. */
async function statusOf(url, rawPath) {
  const [response] = await once(request(url, { path: rawPath }).end(), 'response');
  return response.resume().statusCode;
}

test('/catalog gives a newer pack, whose files match it, as soon as it is published', async (t) => {
  const disk = operator(t, { 'a.mp3': SOUND });
  const url = await serve(t, disk);
  assert.match(url, /^http:\/\/127\.0\.0\.1:/);
  assert.equal((await get(`${url}/catalog?since=0`)).status, 204);

  disk.list('a.mp3,الأولى,sermon,خطيب');
  await publish(disk);
  const pack = JSON.parse((await get(`${url}/catalog?since=0`)).body);
  assert.deepEqual([pack.version, ...pack.databases.map(({ name }) => name)], [1, 'catalog', 'library']);
  for (const file of pack.databases) {
    const { body } = await get(`${url}/media/${file.key}`);
    assert.deepEqual([body.length, sha256(body)], [file.size, file.sha256]);
    assert.deepEqual(query(body, 'SELECT version, pack FROM edition'), [[file.edition, 1]]);
  }
  assert.equal((await get(`${url}/catalog`)).status, 200);
  for (const since of ['1', '2']) assert.equal((await get(`${url}/catalog?since=${since}`)).status, 204);
  for (const since of ['', '-1', '1.5', '1e3', 'x', '9'.repeat(30), '1&since=2']) {
    assert.equal((await get(`${url}/catalog?since=${since}`)).status, 400, since);
  }
});

test('media is served with Range, If-Range, ETag, HEAD and CORS, whatever its name', async (t) => {
  const name = 'files/خطبة 100%.mp3';
  const url = await serve(t, { mediaDir: operator(t, { [name]: SOUND }).folder });
  await checkMediaContract(`${url}/media/${encodeURI(name)}`, SOUND);
});

test('listeners at once each get their own bytes, while others leave midway', async (t) => {
  const files = [randomBytes(6e6), randomBytes(7e6), Buffer.alloc(0)];
  const url = await serve(t, { mediaDir: operator(t, files).folder });
  const listeners = Array.from({ length: 24 }, async (_, listener) => {
    const [leaving] = await once(request(`${url}/media/0`).end(), 'response');
    leaving.destroy();
    return (await get(`${url}/media/${listener % 3}`)).body.equals(files[listener % 3]);
  });
  assert.deepEqual(await Promise.all(listeners), Array(24).fill(true));
});

test('nothing hidden, and nothing outside the media folder, is served', async (t) => {
  const disk = operator(t, { 'a/b.mp3': SOUND, '.draft': 'x', '../outside.txt': 'x', '../files-old/c.mp3': 'x' });
  symlinkSync(path.join(disk.root, 'outside.txt'), path.join(disk.folder, 'link.mp3'));
  symlinkSync(path.join(disk.root, 'files-old'), path.join(disk.folder, 'old'));
  const url = await serve(t, { mediaDir: disk.folder });
  assert.equal(await statusOf(url, '/media/a/b.mp3'), 200);
  const refused = ['', 'a', 'a/', 'a/b.mp3/', '.draft', 'link.mp3', 'old/c.mp3', 'a/b.mp3%00', 'x'.repeat(5000)];
  const climbing = ['../outside.txt', '..%2foutside.txt', '%2e%2e/outside.txt', `${disk.root}/outside.txt`];
  for (const key of [...refused, ...climbing]) assert.equal(await statusOf(url, `/media/${key}`), 404, key);
  assert.equal(await statusOf(url, '/media/%E0%A4%A'), 400);
});

test("a catalogued file redirects to its publisher unless it is held, and a recording's missing surah does not", async (t) => {
  const db = new Database(await readBundled('catalog'));
  db.exec(`
    INSERT INTO speaker (id, name) VALUES ('s', 's');
    INSERT INTO collection VALUES ('c', 'recitation', 's', 't', 0, 2, 'https://audio.test/r/', '', '[1,2]');
    INSERT INTO video VALUES ('v', 'advice', 't', 't', NULL, 'https://video.test/${encodeURI('درس 1')}.mp4', NULL, 1, 0, NULL, NULL, NULL)`);
  const disk = operator(t, { 'audio.test/r/002.mp3': SOUND, 'packs/1/catalog.db': db.serialize() });
  const url = await serve(t, { mediaDir: disk.folder });
  const answer = async (key) => {
    const { status, headers } = await get(`${url}/media/${key}`);
    return headers.location ?? status;
  };
  assert.equal(await answer('audio.test/r/001.mp3'), 404);

  disk.put('catalog.json', JSON.stringify({ version: 1, databases: [{ name: 'catalog', key: 'packs/1/catalog.db' }] }));
  assert.equal(await answer('audio.test/r/001.mp3'), 'https://audio.test/r/001.mp3');
  assert.equal(await answer('video.test/درس 1.mp4'), encodeURI('https://video.test/درس 1.mp4'));
  assert.equal(await answer('audio.test/r/002.mp3'), 200);
  assert.equal(await answer('audio.test/r/003.mp3'), 404);
  assert.equal(await answer('other.test/r/001.mp3'), 404);
});

test('the browser app is told its backend, on every route and in the page that it caches', async (t) => {
  const disk = operator(t, { 'index.html': '<title>t</title>', 'assets/node_modules/a.wasm': 'x' });
  const url = await serve(t, { mediaDir: disk.mediaDir, appDir: disk.folder });
  for (const route of ['/', '/index.html', '/surah/2', '/item/bukhari:1:1']) {
    assert.match(String((await get(url + route)).body), /appConfig = \{ backendUrl: location.origin/, route);
  }
  assert.equal((await get(`${url}/assets/node_modules/a.wasm`)).headers['content-type'], 'application/wasm');
  for (const missing of ['/gone.js', '/media/gone']) assert.equal((await get(url + missing)).status, 404);
});

test('the command logs nothing of a request, even one that fails', async (t) => {
  const { folder } = operator(t, { 'catalog.json': '{', 'a.mp3': SOUND });
  const env = { PORT: '0', MEDIA_DIR: folder };
  const child = spawn(process.execPath, ['server/cli.js', '--no-app'], { env });
  t.after(() => child.kill());
  const [url] = /http:\S+/.exec((await once(child.stdout, 'data'))[0]);
  let log = '';
  [child.stdout, child.stderr].forEach((output) => output.on('data', (chunk) => (log += chunk)));

  assert.equal((await get(`${url}/media/a.mp3`)).status, 200);
  assert.equal((await get(`${url}/catalog?since=12345`)).status, 500);
  const second = spawnSync(process.execPath, ['server/cli.js', '--no-app'], { env: { PORT: new URL(url).port } });
  assert.deepEqual([second.status, /already in use/.test(second.stderr)], [1, true]);
  child.kill();
  await once(child, 'close');
  assert.match(log, /^\/catalog failed: [^\n]*\n$/);
  assert.doesNotMatch(log, /127\.0\.0\.1|12345/);
});
