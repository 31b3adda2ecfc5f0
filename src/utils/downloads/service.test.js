import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import BlobUtil from 'react-native-blob-util';
import { disk, requireNativeModule } from '../../../test/blobUtil';
import {
  app,
  enqueue,
  expectDone,
  launchOn,
  onDisk,
  PATH,
  ranges,
  reaches,
  relaunch,
  restart,
  rowOf,
  server,
  stopMidway,
} from '../../../test/downloadQueue';
import { eventually, filesOnDisk, moveApp, pathOfSurah, sleep, soundOf, trackOn } from '../../../test/downloads';
import { closeAll, pathOf } from '../../../test/expoSqlite';
import { serveMedia } from '../../../test/mediaServer';
import { connectTo } from '../../../test/netInfo';
import { SPARE_BYTES } from '../storage/transfer/service';

const SURAHS = [1, 2, 3, 4, 5, 41, 42, 43];
let track;

const message = () => app.services.notice.get()?.message;

async function expectRefused(problem) {
  await reaches({ state: 'failed', problem });
  expect(await app.downloads.localSource(track.id)).toBeNull();
}

describe.each(['android', 'ios'])('on %s', (system) => {
  beforeEach(async () => {
    await launchOn(system, SURAHS);
    track = trackOn(server, 1);
  });

  test('a launch lists the folder once', async () => {
    await enqueue(1);
    await expectDone();
    const list = jest.spyOn(BlobUtil.fs, 'ls');
    await restart();
    expect(list).toHaveBeenCalledTimes(1);
  });

  test('a download and its timings outlast a restart with no network and a move of the documents', async () => {
    server.put('/timings?surah=1', '[{"ayah":1}]');
    const timed = { ...track, timingsUrl: `${server.url}/timings?surah=1` };
    await app.downloads.enqueue([timed, timed]);
    await expectDone();
    expect([...disk.excludedFromBackup]).toEqual(system === 'ios' ? [`file://${disk.documents()}/downloads`] : []);
    connectTo('none');
    disk.moveDocuments();
    await restart();
    await expectDone();
    expect(await app.downloads.storedTimings(track.id)).toEqual([{ ayah: 1 }]);
    expect(rowOf().track).toEqual(timed);
    expect(filesOnDisk()).toHaveLength(2);
  });

  test('missing timings cost the recitation nothing', async () => {
    await app.downloads.enqueue([{ ...track, timingsUrl: `${server.url}/none` }]);
    await expectDone();
    expect(await app.downloads.storedTimings(track.id)).toBeNull();
  });

  describe('timings', () => {
    const TIMINGS = '/timings?surah=1';
    const enqueueTimed = () => app.downloads.enqueue([{ ...track, timingsUrl: server.url + TIMINGS }]);
    const asked = () => server.requests.filter(({ path }) => path === TIMINGS).length;
    const expectKept = () =>
      eventually(() => expect(readFileSync(onDisk(`${rowOf().file}.timings`), 'utf8')).toBe('[{"ayah":1}]'));
    beforeEach(() => server.put(TIMINGS, '[{"ayah":1}]'));

    test('that meet a 503 are fetched afterwards', async () => {
      server.misbehave(TIMINGS, { status: 503, times: 1 });
      await enqueueTimed();
      await expectDone();
      await expectKept();
    });

    test.each([
      ['the next launch', restart],
      ['a change of network', () => ['none', 'wifi'].forEach(connectTo)],
    ])('that stay "busy" are left alone after three retries, until %s', async (_, happen) => {
      server.put(TIMINGS, '{"message":"busy"}');
      await enqueueTimed();
      await eventually(() => expect([asked(), filesOnDisk().length]).toEqual([4, 1]));
      await sleep(100);
      expect(asked()).toBe(4);
      server.put(TIMINGS, '[{"ayah":1}]');
      await happen();
      await expectKept();
    });

    test('that an earlier release stored as "busy" are replaced once they are wanted', async () => {
      await enqueueTimed();
      await expectDone();
      writeFileSync(onDisk(`${rowOf().file}.timings`), '{"message":"busy"}');
      expect(await app.downloads.storedTimings(track.id)).toBeNull();
      await expectKept();
    });

    test('that the publisher lacks are not asked for at every launch', async () => {
      server.misbehave(TIMINGS, { status: 404 });
      await enqueueTimed();
      await expectDone();
      await restart();
      await sleep(100);
      expect(asked()).toBe(1);
    });
  });

  test('a link that drops every 400 KB finishes 2.5 MB', async () => {
    const sound = soundOf(1, 2_500_000);
    server.put(PATH, sound);
    server.misbehave(PATH, { cutAfter: 400_000 });
    await enqueue(1);
    await expectDone(1, sound);
    expect(server.requests.length).toBeGreaterThanOrEqual(7);
  });

  test('a server that cuts every reply and never resumes still fails', async () => {
    server.misbehave(PATH, { cutAt: 400, ignoreRange: true });
    await enqueue(1);
    await expectRefused('connection');
  });

  test('Wi-Fi that leads nowhere spends no retry, and only the first three keep asking', async () => {
    SURAHS.forEach((surah) => server.misbehave(pathOfSurah(surah), { noReply: true }));
    await restart({ unreachable: 50 });
    await enqueue(...SURAHS);
    await eventually(() => expect(server.requests.length).toBeGreaterThan(4 * SURAHS.length - 1));
    expect(app.downloads.get().value.map(({ failures }) => failures)).toEqual(SURAHS.map(() => 0));
    expect(new Set(server.requests.map(({ path }) => path)).size).toBe(3);
    SURAHS.forEach((surah) => server.misbehave(pathOfSurah(surah), {}));
    for (const surah of SURAHS) await expectDone(surah);
  });

  test('a host that gives no reply holds up no other, and spends a retry while that one delivers', async () => {
    const dead = await serveMedia();
    [2, 3, 4].forEach((surah) => dead.misbehave(pathOfSurah(surah), { noReply: true }));
    await restart({ unreachable: 60_000 });
    await app.downloads.enqueue([...[2, 3, 4].map((surah) => trackOn(dead, surah)), track]);
    await expectDone();
    await app.downloads.remove(['31:1', '31:3', '31:4']);
    await restart({ networkReport: 2000, retries: [60_000] });
    await enqueue(5);
    await expectDone(5);
    await eventually(() => expect(rowOf(2).failures).toBeGreaterThan(0)).finally(dead.close);
  });

  test('an error of the device is logged, and blamed on neither the connection nor the space', async () => {
    const move = jest.spyOn(requireNativeModule(), 'mv').mockImplementation((_from, _to, done) => done('EACCES'));
    await enqueue(1);
    await expectRefused('unexpected').finally(() => move.mockRestore());
    expect(message()).toBe('تعذّر تنزيل سورة ١: حدث خطأ غير متوقع');
    expect(await app.services.log.read()).toMatchObject([
      { task: 'transfer a file', error: expect.stringContaining('EACCES') },
    ]);
  });

  test('400 of 1,000 bytes is never done: three retries, then failed, and a retry by hand resumes', async () => {
    server.misbehave(PATH, { cutAt: 400 });
    await enqueue(1);
    await expectRefused('connection');
    expect(server.requests).toHaveLength(4);
    expect(message()).toBe('تعذّر تنزيل سورة ١: انقطع الاتصال بالخادم');
    await restart();
    await expectRefused('connection');
    server.misbehave(PATH, {});
    await enqueue(1);
    await expectDone();
    expect(ranges().at(-1)).toBe('bytes=400-');
  });

  test('with no stated length, a body well short of the size in the catalog is never done', async () => {
    server.misbehave(PATH, { cutAt: 400, noLength: true });
    await app.downloads.enqueue([{ ...track, sizeBytes: 1005 }]);
    await expectRefused('connection');
    server.misbehave(PATH, { noLength: true });
    await app.downloads.enqueue([{ ...track, sizeBytes: 1005 }]);
    await expectDone();
  });

  test.each([
    ['HTML with status 200', { status: 200 }],
    ['HTML labelled as audio', { status: 200, type: 'audio/mpeg' }],
    ["a redirect to another surah's file", { redirect: pathOfSurah(2) }],
    ["a redirect to another reciter's file", { redirect: '/hudhaifi/001.mp3' }],
  ])('%s leaves nothing on the disk', async (_, fault) => {
    server.put('/hudhaifi/001.mp3', soundOf('hudhaifi'));
    server.misbehave(PATH, fault);
    await enqueue(1);
    await expectRefused('wrongFile');
    expect(filesOnDisk()).toEqual([]);
  });

  test('an empty file is refused', async () => {
    server.put(PATH, '');
    await enqueue(1);
    await expectRefused('wrongFile');
  });

  test('a move to another host is followed, but not on from there to another reciter', async () => {
    const cdn = await serveMedia({ '/saud/r1/001.mp3': soundOf(1), '/other/r1/002.mp3': soundOf('other') });
    server.misbehave(PATH, { redirect: `${cdn.url}/saud/r1/001.mp3` });
    server.misbehave(pathOfSurah(2), { redirect: `${cdn.url}/saud/r1/002.mp3` });
    cdn.misbehave('/saud/r1/002.mp3', { redirect: '/other/r1/002.mp3' });
    await enqueue(1, 2);
    await Promise.all([expectDone(), reaches({ state: 'failed', problem: 'wrongFile' }, 2)]).finally(cdn.close);
  });

  test('after a kill it asks only for the rest', async () => {
    await stopMidway();
    await restart();
    await expectDone();
    expect(ranges()).toEqual([undefined, 'bytes=400-']);
    expect(filesOnDisk()).toHaveLength(1);
  });

  test('a server that ignores Range on a resume still gives the right bytes', async () => {
    await stopMidway();
    server.misbehave(PATH, { ignoreRange: true });
    await restart();
    await expectDone();
  });

  test.each([1000, 1500, 300])('a file replaced by one of %i bytes is fetched again whole', async (length) => {
    await stopMidway();
    server.put(PATH, soundOf('new', length));
    await restart();
    await expectDone(1, soundOf('new', length));
  });

  test('an error page in answer to a resume neither joins the file nor costs its start', async () => {
    await stopMidway();
    server.misbehave(PATH, { status: 503, times: 1 });
    await restart();
    await expectDone();
    expect(ranges()).toEqual([undefined, 'bytes=400-', 'bytes=400-']);
  });

  test('when 42 is a 404, 41 and 43 finish', async () => {
    server.misbehave(pathOfSurah(42), { status: 404 });
    await enqueue(41, 42, 43);
    await Promise.all([expectDone(41), expectDone(43), reaches({ state: 'failed', problem: 'notFound' }, 42)]);
  });

  test('a silent server is given up on and asked again', async () => {
    await restart({ silence: 300 });
    server.misbehave(PATH, { holdAt: 400, times: 1 });
    await enqueue(1);
    await expectDone();
  });

  test('a disk that fills midway says so, spends no retry, and resumes when there is room', async () => {
    await stopMidway();
    disk.capacity = 700;
    server.release();
    await reaches({ state: 'queued', problem: 'space', failures: 0 });
    expect(message()).toContain('لا توجد مساحة تخزين كافية');
    await sleep(100);
    expect([rowOf().failures, server.requests.length]).toEqual([0, 1]);
    disk.capacity = Infinity;
    await expectDone();
    expect(ranges()[1]).toMatch(/^bytes=\d+-$/);
  });

  test('a known size that does not fit beside 50 MB is not even asked for', async () => {
    disk.capacity = SPARE_BYTES + 999;
    await app.downloads.enqueue([{ ...track, sizeBytes: 1000 }]);
    await reaches({ state: 'queued', problem: 'space' });
    expect(server.requests).toEqual([]);
  });

  test('three downloads do not each count the same free space', async () => {
    await restart({ space: 60_000 });
    disk.capacity = SPARE_BYTES + 250_000;
    for (const surah of [1, 2, 3]) {
      server.put(pathOfSurah(surah), soundOf(surah, 100_000));
      server.misbehave(pathOfSurah(surah), { holdAt: 10, times: 1 });
    }
    await enqueue(1, 2, 3);
    const waiting = () => [1, 2, 3].filter((surah) => rowOf(surah).problem === 'space');
    await eventually(() => expect(waiting()).toHaveLength(1));
    const [last] = waiting();
    const others = [1, 2, 3].filter((surah) => surah !== last);
    server.release();
    for (const surah of others) await expectDone(surah, soundOf(surah, 100_000));
    await app.downloads.remove([`31:${others[0]}`]);
    await expectDone(last, soundOf(last, 100_000));
  });

  test('a network that drops midway, and says so only afterwards, spends no retry', async () => {
    await restart({ networkReport: 60_000 });
    await stopMidway();
    server.dropConnections();
    await sleep(50);
    connectTo('none');
    await reaches({ state: 'queued', failures: 0, problem: null, bytes: 400 });
    connectTo('wifi');
    await expectDone();
    expect(ranges()).toEqual([undefined, 'bytes=400-']);
  });

  test('a connection that the system broke in the background spends no retry', async () => {
    await stopMidway();
    server.misbehave(PATH, { holdAt: 600 });
    moveApp('background');
    server.dropConnections();
    await reaches({ state: 'downloading', bytes: 600, failures: 0 });
  });

  test('under Wi-Fi only it waits on cellular, also at launch, and stops when Wi-Fi goes', async () => {
    connectTo('cellular');
    server.misbehave(PATH, { holdAt: 400, times: 1 });
    await enqueue(1);
    expect(message()).toBe('سيبدأ التنزيل عند الاتصال بشبكة واي فاي');
    await restart();
    await sleep(50);
    expect([rowOf().state, server.requests]).toEqual(['queued', []]);
    connectTo('wifi');
    await reaches({ state: 'downloading', bytes: 400 });
    connectTo('cellular');
    await reaches({ state: 'queued', failures: 0 });
    app.services.changeSettings({ wifiOnly: false });
    await expectDone();
  });

  test('three run at once, in order; cancelling one removes its files and starts the next', async () => {
    SURAHS.forEach((surah) => server.misbehave(pathOfSurah(surah), { holdAt: 400 }));
    await enqueue(5, 4, 3, 2, 1);
    const states = () => app.downloads.get().value.map(({ track: { surah }, bytes }) => `${surah}: ${bytes}`);
    await eventually(() => expect(states()).toEqual(['5: 400', '4: 400', '3: 400', '2: 0', '1: 0']));
    const { file } = rowOf(4);
    await app.downloads.remove(['31:4']);
    await eventually(() => expect(states()).toEqual(['5: 400', '3: 400', '2: 400', '1: 0']));
    expect(filesOnDisk().join()).not.toContain(file);
    await restart();
    expect(app.downloads.get().value.map(({ track: { surah } }) => surah)).toEqual([5, 3, 2, 1]);
  });

  test('a file that has gone or shrunk is not offered, and can be fetched again', async () => {
    await enqueue(1, 2);
    await Promise.all([expectDone(1), expectDone(2)]);
    rmSync(onDisk(rowOf(2).file));
    writeFileSync(onDisk(rowOf(1).file), 'ID3');
    writeFileSync(onDisk('stray.mp3'), 'ID3');
    await restart();
    expect(rowOf(2)).toMatchObject({ state: 'failed', problem: 'lost' });
    expect(await app.downloads.localSource(track.id)).toBeNull();
    await enqueue(1, 2);
    await Promise.all([expectDone(1), expectDone(2)]);
    expect(filesOnDisk()).toHaveLength(2);
  });

  test('clearing stops what runs and leaves no file', async () => {
    await stopMidway();
    await app.downloads.clear();
    await app.services.clearAllData();
    server.release();
    await app.downloads.load();
    expect([app.downloads.get().value, filesOnDisk()]).toEqual([[], []]);
    await enqueue(1);
    await expectDone();
  });

  test('with user.db damaged the files are kept and a new download is refused, yet clearing removes them', async () => {
    await enqueue(1);
    await expectDone();
    await app.kill();
    closeAll();
    writeFileSync(pathOf('user.db'), 'not a database, and long enough to be read as one'.repeat(50));
    await relaunch();
    await enqueue(2);
    expect([app.downloads.get().error, message()]).toEqual([expect.anything(), expect.stringContaining('تعذّر')]);
    expect(filesOnDisk()).toHaveLength(1);
    await app.downloads.clear();
    expect(filesOnDisk()).toEqual([]);
  });
});
