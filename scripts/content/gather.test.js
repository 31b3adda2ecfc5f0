import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { sha256 } from './sha256.js';

let cache, server, reply, requests;

beforeEach(async () => {
  cache = mkdtempSync(path.join(tmpdir(), 'sources-'));
  requests = [];
  reply = (response) => response.end('[1]');
  server = createServer((request, response) => {
    requests.push(request.url);
    reply(response, request.url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(cache, { recursive: true });
});

/** In a process of its own, since the Jest preset replaces `fetch`. */
async function gather(options = {}, isLive = false, hash = sha256('[1]')) {
  const folder = `http://127.0.0.1:${server.address().port}/`;
  const source = {
    id: 'book',
    folder,
    files: [{ file: 'one.json', sha256: hash, ...(isLive && { liveUrl: `${folder}live` }) }],
  };
  const script = `import { gather } from './scripts/content/gather.js';
    const [source, options] = JSON.parse(process.argv[1]);
    const { files } = await gather([source], { ...options, log: console.log, check: (_, bytes) => JSON.parse(bytes).at(0) });
    console.log('Got', [...files.values()].join() || 'nothing');`;
  const args = ['--input-type=module', '-e', script, JSON.stringify([source, { cache, ...options }])];
  return (await promisify(execFile)(process.execPath, args)).stdout;
}

test('a file is downloaded once, with progress, and then serves offline', async () => {
  expect(await gather()).toBe('Downloading book: file 1 of 1\nGot [1]\n');
  expect(await gather()).toBe('Got [1]\n');
  expect(await gather({ offline: true })).toBe('Got [1]\n');
  expect(requests).toEqual(['/one.json']);
});

test('a damaged cached file is downloaded again', async () => {
  writeFileSync(path.join(cache, 'one.json'), '[');
  expect(await gather()).toContain('Got [1]');
});

test('a download with another hash stops the build, is named and is not kept', async () => {
  reply = (response) => response.end('[2]');
  await expect(gather()).rejects.toThrow('one.json has sha256');
  expect(readdirSync(cache)).toEqual([]);
});

test('a file with no hash is taken, and kept, only if the build can use it', async () => {
  reply = (response) => response.end('<html>');
  await expect(gather({}, false, null)).rejects.toThrow('one.json cannot be used');
  expect(readdirSync(cache)).toEqual([]);
  reply = (response) => response.end('[2]');
  expect(await gather({}, false, null)).toContain('Got [2]');
  expect(await gather({ offline: true }, false, null)).toBe('Got [2]\n');
  writeFileSync(path.join(cache, 'one.json'), '[');
  await expect(gather({ mirror: cache }, false, null)).rejects.toThrow('one.json cannot be used');
  expect(await gather({}, false, null)).toContain('Got [2]');
});

test.each([
  ['an error', (response) => response.writeHead(503).end(), {}],
  ['a cut connection', (response) => response.write('[', () => response.destroy()), {}],
  ['silence', (response) => response.write('['), { patience: 200 }],
])('after %s the source is named as missing, and a release refuses', async (_, failure, options) => {
  reply = failure;
  expect(await gather(options)).toMatch(/Not installed: book \(http.*one.json: .+\)\nGot nothing/);
  await expect(gather({ ...options, release: true })).rejects.toThrow('Missing: book');
  expect(readdirSync(cache)).toEqual([]);
});

test('an offline build and a mirror never make a request', async () => {
  expect(await gather({ offline: true })).toContain('Not installed: book');
  expect(await gather({ mirror: cache })).toContain('Not installed: book');
  writeFileSync(path.join(cache, 'one.json'), '[1]');
  expect(await gather({ mirror: cache, release: true }, true)).toBe('Got [1]\n');
  expect(requests).toEqual([]);
});

const gatherLive = (text, options) => {
  reply = (response, url) =>
    url === '/live' && !text ? response.destroy() : response.end(url === '/live' ? text : '[1]');
  return gather(options, true);
};

test.each(['{"message":"busy"}', '<html>', null])(
  'after a live reply of %s the pinned recording serves, and the next build asks again',
  async (text) => {
    expect(await gatherLive(text)).toMatch(/live list failed.*pinned recording[^]*Got \[1\]/);
    expect(await gatherLive('[2]', { offline: true })).toBe('Got [1]\n');
    expect(await gatherLive('[2]')).toBe('Got [2]\n');
  },
);

test('a good live list is kept until a release finds a newer good one', async () => {
  expect(await gatherLive('[2]')).toBe('Got [2]\n');
  expect(await gatherLive('[3]')).toBe('Got [2]\n');
  expect(await gatherLive('{}', { release: true })).toMatch(/last good one.*\nGot \[2\]/);
  expect(await gatherLive('[3]', { release: true })).toBe('Got [3]\n');
});

test('a bad reply that an earlier build kept does no harm', async () => {
  mkdirSync(path.join(cache, 'live'));
  ['one.json', 'live/one.json'].forEach((file) => writeFileSync(path.join(cache, file), '{"message":"busy"}'));
  expect(await gatherLive(null)).toContain('Got [1]');
});
