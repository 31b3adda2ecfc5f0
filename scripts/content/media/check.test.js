// The publishers' hosts are stood in for by one server on loopback.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { serveMedia } from '../../../test/mediaServer';
import { referenceTest } from '../../../test/reference';
import { ADDRESSES } from './addresses';

const SAMPLES = JSON.parse(readFileSync('content/samples.json', 'utf8'));
const pathOf = (url) => encodeURI(decodeURI(url.replace('https:/', '')));
const filesOf = (id) => SAMPLES.find(({ source, isPictures }) => source === id && !isPictures).urls;

let server, folder;
beforeEach(async () => {
  server = await serveMedia(Object.fromEntries(SAMPLES.flatMap(({ urls }) => urls.map((url) => [pathOf(url), 'ID3']))));
  folder = mkdtempSync(path.join(tmpdir(), 'check-'));
});
afterEach(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

/** In a process of its own, since the Jest preset replaces `fetch`. */
const run = (...args) =>
  new Promise((resolve) => {
    const env = { MEDIA_CHECK_URL: server.url, CONTENT_MIRROR: '../shared/data/sources' };
    execFile(process.execPath, ['--import', './test/loopbackOnly.js', ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
const check = () => run('scripts/check-media.js');
const kill = (urls, fault = { status: 404 }) => urls.forEach((url) => server.misbehave(pathOf(url), fault));

referenceTest('every host in the catalog, and every source of sermons, videos and tafsir, has a sample', () => {
  const db = new Database('content/catalog.db', { readonly: true });
  const addresses = db.prepare(ADDRESSES).pluck().all();
  db.close();
  expect(new Set(SAMPLES.map(({ host }) => host))).toEqual(new Set(addresses.map((url) => new URL(url).host)));
  expect(SAMPLES.map(({ source }) => source)).toEqual(
    expect.arrayContaining([
      ...['reciters', 'audio-tafsir', 'audio-saadi', 'audio-mukhtasar'],
      ...['haramain-sermons', 'uthaymeen', 'usaymi', 'starter-videos'],
    ]),
  );
});

referenceTest('the check asks for the start of each sample, and passes when all answer', async () => {
  const { status, stdout } = await check();
  expect([status, stdout]).toEqual([0, expect.stringContaining('uthaymeen, sounds.binothaimeen.net: 3 of 3 files')]);
  expect(server.requests.map(({ path: asked, range }) => `${asked} ${range}`).sort()).toEqual(
    SAMPLES.flatMap(({ urls }) => urls.map((url) => `${pathOf(url)} bytes=0-1023`)).sort(),
  );
});

referenceTest('it names each dead address with its fault, and the sources that fail', async () => {
  const [gone, page, misled] = filesOf('uthaymeen');
  const [cut] = filesOf('usaymi');
  kill([gone]);
  kill([page], { status: 200, type: 'audio/mpeg' });
  kill([misled], { redirect: pathOf(filesOf('audio-saadi')[0]) });
  kill([cut], { noReply: true });
  const { status, stdout, stderr } = await check();
  expect(stdout.match(/Dead: .*/g)).toEqual([
    expect.stringContaining(cut),
    `Dead: ${gone} (HTTP 404)`,
    `Dead: ${page} (it is a web page)`,
    expect.stringContaining(`${misled} (it leads to another file`),
  ]);
  expect([status, stderr]).toEqual([1, 'Dead addresses: 4. A release would refuse: uthaymeen.\n']);
});

test('a silent host is given up on', async () => {
  server.put('/host.test/a.mp3', 'ID3');
  server.misbehave('/host.test/a.mp3', { holdAt: 0 });
  writeFileSync(
    path.join(folder, 'samples.json'),
    JSON.stringify([{ source: 'a', urls: ['https://host.test/a.mp3'] }]),
  );
  const script = `import { checkMedia } from './scripts/content/media/check.js';
    console.log(await checkMedia(process.argv[1], { via: process.env.MEDIA_CHECK_URL, patience: 200, log: console.log }));`;
  expect((await run('--input-type=module', '-e', script, folder)).stdout).toMatch(/nothing came[^]*failed: \[ 'a' \]/);
});

referenceTest('a release refuses a source whose sample fails, and no other build asks', async () => {
  const build = (...flags) => run('scripts/build-content.js', '--out', folder, ...flags);
  expect([(await build()).status, (await build('--release', '--offline')).status, server.requests]).toEqual([0, 0, []]);

  kill([filesOf('audio-saadi')[0], ...SAMPLES.find(({ isPictures }) => isPictures).urls]);
  expect(await build('--release')).toMatchObject({ status: 0, stdout: expect.stringContaining('Dead: ') });
  kill(filesOf('audio-saadi'));
  expect(await build('--release')).toMatchObject({ status: 1, stderr: expect.stringMatching(/Failed: audio-saadi\./) });
});
