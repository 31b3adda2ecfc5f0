// Kills the app with SIGKILL at 200 seeded moments. `SEED=17 npm run test:kills` replays one.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import Database from 'better-sqlite3';
import { writeBackup } from '../../src/utils/storage/backup/rules/file.js';
import { MIGRATIONS } from '../../src/utils/storage/migrations/index.js';
import { serveMedia } from '../mediaServer.js';
import { addItems, addVideos, offerPack, packedDatabase, sha256 } from '../packs.js';
import { bundleApp } from './bundle.js';

const KILLS_PER_KIND = 40;
const APP = '.cache/kills/app.cjs';
const TIME = Date.UTC(2027, 5, 1);
const FORMATS = fs.readdirSync('test/fixtures');
const ONLY_SEED = process.env.SEED && Number(process.env.SEED);

await bundleApp(APP);
const root = fs.mkdtempSync(path.join(tmpdir(), 'kills-'));
const server = await serveMedia();
after(() => {
  server.close();
  fs.rmSync(root, { recursive: true });
});

const noise = (name, length) => createHash('shake256', { outputLength: length }).update(name).digest();
const fractionOf = (name) => noise(name, 4).readUInt32BE() / 2 ** 32;

/** A phone's storage: a copy of another's, or empty. */
function newPhone(original) {
  const phone = fs.mkdtempSync(path.join(root, 'phone-'));
  if (original) fs.cpSync(original, phone, { recursive: true });
  else new Database(`${phone}/storage.db`).exec('CREATE TABLE item (key TEXT PRIMARY KEY, value TEXT)').close();
  return phone;
}

function phoneWith(format) {
  const phone = newPhone();
  const read = (name) => fs.readFileSync(`test/fixtures/${format}/${name}`, 'utf8');
  new Database(`${phone}/user.db`).exec(`BEGIN; ${read('user.sql')}; COMMIT`).close();
  const storage = new Database(`${phone}/storage.db`);
  Object.entries(JSON.parse(read('storage.json'))).forEach((row) =>
    storage.prepare('INSERT INTO item VALUES (?, ?)').run(row),
  );
  storage.close();
  return phone;
}

/** Launches the app. The result gives every value that it said under a name. */
async function launch({ os = 'android', killAfterMs, ...job }) {
  const app = spawn(process.execPath, [APP, JSON.stringify({ backendUrl: server.url, time: TIME, ...job })], {
    env: { ...process.env, PHONE_OS: os },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 60_000,
  });
  const messages = [];
  createInterface(app.stdout).on('line', (line) => {
    messages.push(JSON.parse(line));
    if (!messages.at(-1).dyingIn) return;
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, killAfterMs);
    app.kill('SIGKILL');
  });
  assert.deepEqual(await once(app, 'close'), job.fatalStep ? [null, 'SIGKILL'] : [0, null]);
  const said = (name) => messages.flatMap((message) => (name in message ? [message[name]] : []));
  assert.deepEqual(said('launch'), ['ready']);
  return said;
}

const look = async (job, original) => (await launch({ ...job, mode: 'look', phone: newPhone(original) }))('found')[0];

/** What the user finds before the work and after each confirmation, when nothing is killed. */
async function statesOf(job, original) {
  const recorded = await launch({ ...job, mode: 'record', phone: newPhone(original) });
  const states = [await look(job, original), ...recorded('found')];
  states.slice(1).forEach((state, index) => assert.notDeepEqual(state, states[index]));
  return states;
}

/** Everything confirmed is there, and what was under way is there whole or not at all. */
const isOldOrNew =
  (states) =>
  (confirmed, [found]) => {
    const [old, next] = states.slice(confirmed.length);
    if (!isDeepStrictEqual(found, next)) assert.deepEqual(found, old);
    return isDeepStrictEqual(found, old) ? 'undone' : 'done but not confirmed';
  };

/** What a kill left on the disk, read without letting SQLite repair it. */
function tracesOn(phone) {
  const names = fs.readdirSync(phone, { recursive: true });
  const read = (name) => fs.readFileSync(path.join(phone, name));
  const format = names.includes('user.db') && read('user.db').length > 64 ? read('user.db').readUInt32BE(60) : 0;
  return [
    `format ${format}`,
    ...names
      .filter((name) => name.endsWith('-journal'))
      .flatMap((name) => (read(name)[0] ? [name, `hot ${name}`] : name)),
    ...(names.some((name) => name.endsWith('.part') && read(name).length > 0) ? ['partial file'] : []),
  ];
}

let seeds = 0;

/**
 * @param {string[]} mustSee Traces and outcomes that show that the kills landed inside the work.
 * @param {() => Promise<{ original: string, job?: object, judge: Function }[]>} prepare
 */
function killDuring(kind, mustSee, prepare) {
  const all = Array.from({ length: KILLS_PER_KIND }, () => (seeds += 1));
  const chosen = all.filter((seed) => !ONLY_SEED || seed === ONLY_SEED);
  test(`kills during ${kind}`, { concurrency: 3, skip: chosen.length === 0 }, async (t) => {
    const cases = await prepare();
    for (const each of cases) {
      [each.steps] = (await launch({ ...each.job, kind, mode: 'run', phone: newPhone(each.original) }))('steps');
    }
    const seen = {};
    async function killAndRecover(seed) {
      const { original, job, judge, steps } = cases[all.indexOf(seed) % cases.length];
      const phone = newPhone(original);
      const run = { ...job, kind, phone, os: fractionOf(`os ${seed}`) < 0.5 ? 'android' : 'ios' };
      // Each seed has its own stretch of the work, so that together they cover all of it.
      const fatalStep = 1 + Math.floor((steps * (all.indexOf(seed) + fractionOf(`step ${seed}`))) / all.length);
      const killed = await launch({ ...run, mode: 'run', fatalStep, killAfterMs: fractionOf(`wait ${seed}`) ** 2 * 3 });
      const traces = tracesOn(phone);
      const next = await launch({ ...run, mode: 'recover' });
      assert.deepEqual([next('integrity'), next('leftovers').flat()], [['ok'], []], `killed in ${killed('dyingIn')}`);
      const outcome = judge(killed('confirmed'), next('found'));
      for (const trace of [...traces, outcome]) seen[trace] = (seen[trace] ?? 0) + 1;
      fs.rmSync(phone, { recursive: true });
    }
    await Promise.all(chosen.map((seed) => t.test(`seed ${seed}`, () => killAndRecover(seed))));
    if (server.requests.splice(0).some(({ range }) => range)) seen.resumed = true;
    t.diagnostic(JSON.stringify(seen));
    if (!ONLY_SEED) mustSee.forEach((trace) => assert.ok(seen[trace], `No kill left: ${trace}`));
  });
}

killDuring('writes', ['user.db-journal', 'undone'], async () => {
  const original = phoneWith(FORMATS.at(-1));
  return [{ original, judge: isOldOrNew(await statesOf({ kind: 'writes' }, original)) }];
});

const EVERY_FORMAT = [0, ...MIGRATIONS.map((_, index) => index + 1)].map((format) => `format ${format}`);

killDuring('migration', ['user.db-journal', ...EVERY_FORMAT], () =>
  Promise.all(
    [newPhone(), ...FORMATS.map(phoneWith)].map(async (original) => ({
      original,
      judge: isOldOrNew(await statesOf({ kind: 'migration' }, original)),
    })),
  ),
);

killDuring('import', ['hot user.db-journal', 'undone', 'done but not confirmed'], async () => {
  const { data } = JSON.parse(fs.readFileSync('test/fixtures/format-4/backup.json', 'utf8'));
  const [entry] = data.tables.paradise_entry;
  data.tables.paradise_entry = Array.from({ length: 3000 }, (_, index) => ({ ...entry, id: `entry-${index}` }));
  data.settings = { ...data.settings, fontSize: 40, theme: 'light' };
  data.readingPlace = { surah: 36, ayah: 5, updatedAt: TIME };
  const job = { kind: 'import', backup: path.join(root, 'backup.json') };
  fs.writeFileSync(job.backup, await writeBackup(data, sha256));
  const original = phoneWith(FORMATS[0]);
  // Migrated, so that every kill lands in the import.
  await launch({ ...job, mode: 'look', phone: original });
  const states = await statesOf(job, original);
  const place = { ...data.readingPlace, earlier: [states[0].place] };
  assert.deepEqual([states[1].tables.paradise_entry, states[1].place], [data.tables.paradise_entry, place]);
  return [{ original, job, judge: isOldOrNew(states) }];
});

killDuring('download', ['partial file', 'resumed', 'some done'], async () => {
  const whole = {};
  const tracks = ['a', 'b', 'c', 'd'].map((id) => {
    const sound = Buffer.concat([Buffer.from('ID3'), noise(id, 2_000_000)]);
    server.put(`/${id}.mp3`, sound);
    whole[id] = sha256(sound);
    return { id, kind: 'recitation', collectionId: '1', title: id, url: `${server.url}/${id}.mp3` };
  });
  function judge([queued, ...done], [found, finished]) {
    for (const [id, state] of Object.entries(found)) {
      if (done.includes(id) || state !== 'pending') assert.equal(state, whole[id]);
    }
    if (queued || Object.keys(found).length > 0) assert.deepEqual(finished, whole);
    return done.length > 0 ? 'some done' : 'none done';
  }
  const original = newPhone();
  await launch({ kind: 'download', mode: 'look', phone: original });
  return [{ original, job: { tracks }, judge }];
});

const STAGES = ['both old', 'catalog new', 'both new'];

killDuring('update', ['partial file', 'resumed', 'library.db-journal', ...STAGES], async () => {
  function offer(version) {
    const files = [
      packedDatabase('catalog', version, `${addVideos(version)}; DELETE FROM track; VACUUM`),
      packedDatabase('library', version, addItems(version * 4000)),
    ];
    offerPack(server, version, files, [version - 1]);
    const [catalog, library] = files.map(({ bytes }) => sha256(bytes.subarray(100)));
    return { version, catalog, library };
  }
  const [old, next] = [offer(1), offer(2)];
  const original = newPhone();
  await launch({ kind: 'update', mode: 'run', phone: original, time: TIME / 2 });
  const states = [old, { ...old, catalog: next.catalog }, { ...next, version: 1 }, next];
  function judge(_confirmed, [found, finished]) {
    const stage = states.findIndex((state) => isDeepStrictEqual(state, found));
    assert.notEqual(stage, -1, `Half updated: ${JSON.stringify(found)}`);
    assert.deepEqual(finished, next);
    return STAGES[stage] ?? 'updated';
  }
  return [{ original, judge }];
});
