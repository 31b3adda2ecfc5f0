import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createHash } from 'node:crypto';
import { disk } from '../../../test/blobUtil';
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
import { connectTo } from '../../../test/netInfo';
import { createNowPlaying } from '../audio/nowPlaying';

const SURAHS = [1, 2, 3, 4, 5, 6];
const launch = (system, waits) => launchOn(system, SURAHS, waits);

describe('on a locked Android phone, where no JavaScript timer fires', () => {
  beforeEach(async () => {
    await launch('android', { silence: 300 });
    jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
    moveApp('background');
  });

  test('a queue gets past a cut, a busy host, a silent one and one that gives no reply', async () => {
    const faults = [{ cutAt: 400 }, { status: 503 }, { holdAt: 400 }, { noReply: true }];
    faults.forEach((fault, index) => server.misbehave(pathOfSurah(index + 1), { ...fault, times: 2 }));
    await enqueue(...SURAHS);
    for (const surah of SURAHS) await expectDone(surah);
  });

  test('a download goes on once there is room, and its timings are asked for again', async () => {
    server.put('/timings', '[{"ayah":1}]');
    server.misbehave('/timings', { status: 503, times: 2 });
    disk.capacity = 5000;
    await app.downloads.enqueue([{ ...trackOn(server, 1), timingsUrl: `${server.url}/timings` }]);
    await reaches({ problem: 'space' });
    disk.capacity = Infinity;
    await expectDone();
    await eventually(() => expect(readFileSync(onDisk(`${rowOf().file}.timings`), 'utf8')).toBe('[{"ayah":1}]'));
  });
});

describe('on a locked iPhone', () => {
  /** Surah 1 has 400 of its 1,000 bytes. The next request meets this fault. */
  async function startDownload(fault, waits) {
    await launch('ios', waits);
    await stopMidway();
    server.misbehave(PATH, { ...fault, times: 1 });
  }
  const lock = () => ['inactive', 'background'].forEach(moveApp);
  async function lockMidway(waits) {
    await startDownload({ holdAt: 700 }, waits);
    lock();
    await reaches({ bytes: 700 });
  }

  test('the system fetches the rest, over Wi-Fi only, with no time-out and through an unlock', async () => {
    await lockMidway({ silence: 1000 });
    await sleep(1200);
    moveApp('active');
    lock();
    expect(disk.backgroundRequests()).toMatchObject([{ wifiOnly: true }]);
    server.release();
    await expectDone();
    expect([ranges(), filesOnDisk().length]).toEqual([[undefined, 'bytes=400-'], 1]);
  });

  test.each([
    ['an error page', { status: 503 }],
    ['a page that claims to be the rest', { status: 206, type: 'audio/mpeg' }],
    ['the whole file', { ignoreRange: true }],
    ["another surah's file of the same length", { redirect: pathOfSurah(2) }],
    ['a cut', { cutAt: 700 }],
  ])('if the system gets %s, none of it is kept and the start is', async (_, fault) => {
    await startDownload(fault);
    lock();
    await expectDone();
    expect([ranges().at(-1), rowOf().failures]).toEqual(['bytes=400-', 0]);
  });

  test('a file replaced by one of the same length is fetched again whole', async () => {
    await startDownload();
    server.put(PATH, soundOf('new'));
    lock();
    await expectDone(1, soundOf('new'));
  });

  test.each([
    ['a kill', restart],
    ['20 s of silence with the app open', () => moveApp('active')],
    ['being offline', () => ['none', 'wifi'].forEach(connectTo)],
  ])('after %s it resumes from where the system took over', async (_, happen) => {
    await lockMidway({ silence: 1000 });
    await happen();
    await expectDone();
    expect(ranges()).toEqual([undefined, 'bytes=400-', 'bytes=400-']);
  });

  test('the system is told when Wi-Fi only changes', async () => {
    await lockMidway();
    server.misbehave(PATH, { holdAt: 700 });
    app.services.changeSettings({ wifiOnly: false });
    await eventually(() => expect(disk.backgroundRequests()).toMatchObject([{ wifiOnly: false }]));
  });

  test('an app that is playing stays awake, so the system takes over only when the sound stops', async () => {
    await startDownload({ holdAt: 700 });
    const { playback } = app.services.get(createNowPlaying);
    playback.set({ status: 'playing' });
    lock();
    await sleep(100);
    expect(server.requests).toHaveLength(1);
    playback.set({ status: 'paused' });
    await eventually(() => expect(disk.backgroundRequests()).toHaveLength(1));
  });
});

describe.each(['android', 'ios'])('on %s, what an earlier release left unfinished', (system) => {
  const etag = `"${createHash('sha1').update(soundOf(1)).digest('hex')}"`;
  const start = soundOf(1).subarray(0, 400);

  test.each([
    ['resumes', start, { version: etag, totalBytes: 1000 }, 'bytes=400-'],
    [
      'loses only its unchecked end',
      Buffer.from([...start, 60]),
      { version: etag, totalBytes: 1000, upTo: 400 },
      'bytes=400-',
    ],
    ['starts again without its note', start, null, undefined],
  ])('%s', async (_, part, note, range) => {
    await launch(system);
    await app.services.user.read((db) =>
      db.runAsync(
        `INSERT INTO download (track_id, track, file, position, state, bytes, total_bytes, failures)
         VALUES ('31:1', ?, 'old.mp3', 1, 'queued', 400, 1000, 0)`,
        [JSON.stringify(trackOn(server, 1))],
      ),
    );
    await app.kill();
    mkdirSync(onDisk(''), { recursive: true });
    writeFileSync(onDisk('old.mp3.part'), part);
    if (note) writeFileSync(onDisk('old.mp3.note'), JSON.stringify(note));
    await relaunch();
    await expectDone();
    expect([ranges(), filesOnDisk().length]).toEqual([[range], 1]);
  });
});
