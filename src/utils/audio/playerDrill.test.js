import { speaker } from '../../../test/expoAudio';
import { connectTo } from '../../../test/netInfo';
import { launch } from '../../../test/phone';
import { createDownloads } from '../downloads/service';
import { getSurah } from '../quran/rules/quran';
import { changeDrillReciter, resumeDrill } from './continueDrill';
import { createNowPlaying } from './nowPlaying';
import { createPlayer } from './player';
import { createPlayerMemory } from './playerMemory';
import { beginDrill } from './rules/drill';
import { restoreDrillSettings } from './rules/drillSettings';
import { readLatestPosition, readUnfinishedDrill } from './sql/playback';
import { readRecitation } from './sql/queues';

const recitation = (surah) => ({
  id: `recitation:1:${surah}`,
  kind: 'recitation',
  collectionId: 'recitation:1',
  title: `surah ${surah}`,
  speaker: 'reciter',
  url: `http://127.0.0.1/${surah}.mp3`,
  surah,
  timingsUrl: `http://127.0.0.1/${surah}`,
});
const queue = [36, 112, 113, 114].map(recitation);
const [long, ikhlas, falaq] = queue;
// The opening, as ayah 0, and each ayah last this long.
const AYAH_SEC = 3;
const timingsOf = (surah) =>
  Array.from({ length: getSurah(surah).ayahCount }, (_, at) => ({
    ayah: at + 1,
    start_time: 1000 * AYAH_SEC * (at + 1),
    end_time: 1000 * AYAH_SEC * (at + 2),
  }));

beforeEach(() => {
  // As under Android's locked screen, no timer fires.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => ({
    ok: true,
    json: async () => timingsOf(Number(url.split('/').pop())),
  }));
  for (const { url, surah } of queue) speaker.files[url] = AYAH_SEC * (getSurah(surah).ayahCount + 1);
});
afterEach(() => jest.useRealTimers());

const settle = () => new Promise(setImmediate);

/** What the phone's own player does until it stops or the time is up. A muted ayah is in brackets. */
async function listen(seconds = 600) {
  const plays = [];
  let last = 0;
  await settle();
  for (let tick = 0; tick < seconds * 5 && speaker.player.isPlaying; tick += 1) {
    const { uri, position, muted } = speaker.player;
    const ayah = `${parseInt(uri.split('/').pop(), 10)}:${Math.floor(position / AYAH_SEC)}`;
    const name = muted ? `(${ayah})` : ayah;
    if (name !== plays.at(-1)?.name || position < last) plays.push({ name, ticks: 0 });
    plays.at(-1).ticks += 1;
    last = position;
    speaker.player.tick();
    await settle();
  }
  return { order: plays.map(({ name }) => name).join(' '), seconds: plays.map(({ ticks }) => ticks / 5) };
}

async function open() {
  const services = await launch();
  const player = services.get(createPlayer);
  await services.get(createDownloads).load();
  const refOf = (id) => ({ surah: Number(id.split(':')[0]), ayah: Number(id.split(':')[1]) });
  function drill(from, to, settings) {
    const begun = beginDrill({ from: refOf(from), to: refOf(to), ...restoreDrillSettings({ times: 1, ...settings }) });
    player.play(recitation(begun.from.surah), { queue, drill: begun });
    return settle();
  }
  return { services, player, drill, state: services.get(createNowPlaying).playback.get };
}

/** A second into the silence after the first play of 112:2. */
async function openInSilence() {
  const app = await open();
  await app.drill('112:2', '112:3', { times: 2, hasSilence: true });
  expect((await listen(AYAH_SEC + 1)).order).toBe('112:2 (112:2)');
  return app;
}

test.each([
  ['each ayah', '112:1', '112:2', { times: 2 }, '112:1 112:1 112:2 112:2'],
  ['the whole', '112:1', '112:2', { rounds: 2 }, '112:1 112:2 112:1 112:2'],
  [
    'with silences',
    '112:1',
    '112:2',
    { times: 2, hasSilence: true },
    '112:1 (112:1) '.repeat(2) + '112:2 (112:2) '.repeat(2),
  ],
  [
    'with a silence between rounds',
    '112:1',
    '112:2',
    { rounds: 2, hasRoundSilence: true },
    '112:1 112:2 (112:1) (112:2) 112:1 112:2',
  ],
  ['cumulative', '112:1', '112:3', { isCumulative: true }, '112:1 112:1 112:2 112:1 112:2 112:3'],
  [
    'cumulative with silences',
    '112:1',
    '112:2',
    { isCumulative: true, hasSilence: true },
    '112:1 (112:1) 112:1 112:2 (112:1) (112:2)',
  ],
  ['the last ayah of a file', '112:4', '112:4', { times: 2, hasSilence: true }, '112:4 (112:4) 112:4 (112:4)'],
  ['into a surah, with its basmala once', '112:4', '113:1', { times: 2 }, '112:4 112:4 113:0 113:1 113:1'],
  [
    'a silence across surahs',
    '112:4',
    '113:1',
    { rounds: 2, hasRoundSilence: true },
    '112:4 113:0 113:1 (112:4) (113:0) (113:1) 112:4 113:0 113:1',
  ],
])('under a locked screen: %s', async (_, from, to, settings, expected) => {
  const { drill, state } = await open();
  await drill(from, to, settings);
  const { order, seconds } = await listen();
  expect(order).toBe(expected.trim());
  expect(new Set(seconds)).toEqual(new Set([AYAH_SEC]));
  expect(state()).toMatchObject({ status: 'paused', drill: null });
  expect(speaker.player.muted).toBe(false);
});

test.each([0.75, 1.5])('at a speed of %s a silence is as long as what was heard', async (speed) => {
  const { drill, player } = await open();
  player.setSpeed(speed);
  await drill('112:4', '113:1', { hasSilence: true });
  const { order, seconds } = await listen();
  expect(order).toBe('112:4 (112:4) 113:0 113:1 (113:0) (113:1)');
  expect(new Set(seconds)).toEqual(new Set([AYAH_SEC / speed]));
});

test('ayahs that follow each other are played with no seek between them', async () => {
  const { drill } = await open();
  await drill('112:1', '112:3');
  const seekTo = jest.spyOn(speaker.player, 'seekTo');
  expect((await listen()).order).toBe('112:1 112:2 112:3');
  expect(seekTo).not.toHaveBeenCalled();
});

test('only ayahs of the range are ever marked', async () => {
  const { drill, services, state } = await open();
  const marked = new Set();
  services.get(createNowPlaying).playback.subscribe(() => marked.add(state().ayah));
  await drill('112:2', '112:2', { times: 3, hasSilence: true });
  await listen(5 * AYAH_SEC);
  expect(marked).toEqual(new Set([0, 2]));
});

describe('in a silence', () => {
  const press = (button) => () => speaker.player.press(button);
  test.each([
    ['"next" skips it', ({ player }) => player.next(), '112:2', true],
    ['so does the lock screen’s', press('next'), '112:2', true],
    ['the lock screen’s "previous" starts the ayah again', press('previous'), '112:2', true],
    ['a seek inside the range is heard', ({ player }) => player.seek(9.5), '112:3', true],
    ['a seek out of the range ends the drill', ({ player }) => player.seek(12.5), '112:4', false],
    ['the lock screen’s seek forwards ends only the silence', () => speaker.player.seekTo(14), '112:2', true],
    ['the lock screen’s seek backwards starts it again', () => speaker.player.seekTo(0), '(112:2)', true],
    ['a skip back stays in it', ({ player }) => player.skip(-10), '(112:2)', true],
    ['a skip forwards only cuts it short', ({ player }) => player.skip(10), '(112:2) 112:2', true],
    ['ending the drill goes on from the ayah’s start', ({ player }) => player.endDrill(), '112:2', false],
    ['"play from here" is heard', ({ player }) => player.play(ikhlas, { queue, ayah: 1 }), '112:1', false],
    ['another track is heard', ({ player }) => player.play(falaq), '113:0', false],
    ['a track after closing is heard', ({ player }) => (player.stop(), player.play(falaq)), '113:0', false],
  ])('%s', async (_, act, expected, goesOn) => {
    const app = await openInSilence();
    act(app);
    expect((await listen(AYAH_SEC - 0.6)).order).toBe(expected);
    expect(Boolean(app.state().drill)).toBe(goesOn);
  });

  test.each([
    ['the app', ({ player }) => player.pause(), ({ player }) => player.resume()],
    ['the lock screen', () => speaker.player.pauseFromOutside(), press('play')],
  ])('a pause from %s keeps the rest of it', async (_, pause, resume) => {
    const app = await openInSilence();
    await pause(app);
    expect((await listen(1)).order).toBe('');
    await resume(app);
    expect(await listen(3)).toEqual({ order: '(112:2) 112:2', seconds: [2, 1] });
  });

  test('a call keeps the rest of it, and the drill goes on once the call ends', async () => {
    const { state } = await openInSilence();
    const hangUp = await speaker.player.receiveCall();
    await settle();
    expect([state().status, (await listen(1)).order]).toEqual(['paused', '']);
    await hangUp();
    expect(await listen()).toEqual({
      order: '(112:2) 112:2 (112:2) 112:3 (112:3) 112:3 (112:3)',
      seconds: [2, 3, 3, 3, 3, 3, 3],
    });
  });

  test('a change of speed holds for its rest, and for what follows', async () => {
    const { player } = await openInSilence();
    player.setSpeed(1.25);
    expect(await listen(6.4)).toEqual({ order: '(112:2) 112:2 (112:2)', seconds: [1.6, 2.4, 2.4] });
  });

  test('a broken stream takes the drill up at the same step', async () => {
    await openInSilence();
    connectTo('none');
    await speaker.player.breakStream();
    jest.advanceTimersByTime(500);
    await settle();
    connectTo('wifi');
    expect((await listen()).order).toBe('(112:2) 112:2 (112:2) 112:3 (112:3) 112:3 (112:3)');
  });
});

test('"next" and "previous" move by an ayah, also between surahs, and leave a paused drill paused', async () => {
  const { drill, player, state } = await open();
  await drill('112:4', '113:2', { times: 3 });
  player.pause();
  const visited = [];
  for (const button of ['next', 'next', 'previous', 'previous', 'previous']) {
    await player[button]();
    await settle();
    visited.push(`${state().track.surah} at ${speaker.player.position}, ${state().status}`);
  }
  expect(visited).toEqual(['113 at 0', '113 at 6', '113 at 0', '112 at 12', '112 at 12'].map((at) => `${at}, paused`));
  await player.resume();
  expect((await listen(7)).order).toBe('112:4 112:4 112:4');
});

test.each([
  ['before', '36:2'],
  ['after', '36:40'],
])('a drill %s the saved place leaves it, and Home’s last track, alone', async (_, ayah) => {
  const { drill, player, services } = await open();
  await player.play(long, { seconds: 60 });
  await player.play(falaq, { seconds: 5 });
  player.pause();
  await drill(ayah, ayah, { times: 3 });
  await listen(4);
  player.pause();
  player.resume();
  await listen();
  player.stop();
  expect(services.get(createPlayerMemory).resumePoint(long)).toBe(60);
  expect(await services.user.read(readLatestPosition)).toMatchObject({ trackId: falaq.id });
});

test('a surah whose timings do not fit its file is not played, and the drill says why it ended', async () => {
  const { drill, services, state } = await open();
  speaker.files[falaq.url] = 40;
  await drill('112:4', '113:2', { hasSilence: true });
  expect((await listen()).order).toBe('112:4 (112:4)');
  expect(state()).toMatchObject({ track: falaq, status: 'paused', drill: null });
  await services.notice.get().action.run();
  expect((await listen(1)).order).toBe('113:0');
});

test('offline, a surah that is not downloaded holds the drill until the network returns', async () => {
  const { drill, state } = await open();
  await drill('112:4', '113:1');
  connectTo('none');
  expect((await listen()).order).toBe('112:4');
  expect(state().status).toBe('offline');
  connectTo('wifi');
  expect((await listen()).order).toBe('113:0 113:1');
});

test('a player whose seeks land early plays on into the step', async () => {
  const { drill, state } = await open();
  await drill('112:3', '112:3', { times: 2 });
  const seekTo = speaker.player.seekTo.bind(speaker.player);
  let seeks = 0;
  // The tenth lands, so that a loop fails the test and does not hang it.
  speaker.player.seekTo = (seconds) => seekTo(++seeks < 10 ? seconds - AYAH_SEC : seconds);
  expect((await listen()).order).toBe('112:3 112:2 112:3');
  expect(state().drill).toBeNull();
});

test('the sleep timer pauses a drill where it is, and "at the end" is spent by its end', async () => {
  const { drill, player, state } = await open();
  await drill('112:1', '112:2', { times: 2 });
  player.setSleep(15);
  await listen(AYAH_SEC + 1);
  jest.setSystemTime(Date.now() + 15 * 60_000);
  await listen();
  expect(state()).toMatchObject({ status: 'paused', drill: { step: { ayah: 1, play: 2 } } });
  player.setSleep('trackEnd');
  await player.resume();
  expect((await listen()).order).toBe('112:1 112:2 112:2');
  expect(state().sleepAt).toBeNull();
});

test.each([
  ['a kill', () => {}, true],
  ['closing the player', ({ player }) => player.stop(), true],
  ['another track', ({ player }) => player.play(falaq), true],
  ['a seek out of the range', ({ player }) => player.seek(0), true],
  ['its end', () => listen(), false],
  ['ending it', ({ player }) => player.endDrill(), false],
  ['"clear all"', ({ services }) => services.clearAllData(), false],
])('after %s, the next launch knows whether a drill is unfinished', async (_, act, isKept) => {
  const app = await openInSilence();
  const { drill } = app.state();
  await act(app);
  await settle();
  expect(await (await launch()).user.read(readUnfinishedDrill)).toEqual(isKept ? drill : null);
});

describe('with the catalog’s reciters', () => {
  const [HUSARY, SHURAIM] = ['recitation:118', 'recitation:31'];
  const untimed = { ok: false, status: 404 };
  beforeEach(() => {
    speaker.files = new Proxy({}, { get: (_, url) => (url.endsWith?.('112.mp3') ? 5 * AYAH_SEC : undefined) });
    fetch.mockImplementation(async () => ({ ok: true, json: async () => timingsOf(112) }));
  });

  /** In the silence after the second play of 112:2. */
  async function openWithShuraim() {
    const app = await open();
    const { track, queue: all } = await app.services.content.read('catalog', (db) => readRecitation(db, SHURAIM, 112));
    const [from, to] = [2, 3].map((ayah) => ({ surah: 112, ayah }));
    await app.player.play(track, {
      queue: all,
      drill: beginDrill({ from, to, times: 2, rounds: 1, hasSilence: true }),
    });
    await listen(3 * AYAH_SEC + 1);
    return app;
  }
  const REST = '112:2 (112:2) 112:3 (112:3) 112:3 (112:3)';

  test('another reciter takes over at the same play, aloud', async () => {
    const { services, state } = await openWithShuraim();
    await changeDrillReciter(services, HUSARY, state().drill);
    expect([state().track.collectionId, (await listen()).order]).toEqual([HUSARY, REST]);
  });

  test('another reciter leaves a paused drill paused', async () => {
    const { services, player, state } = await openWithShuraim();
    player.pause();
    await changeDrillReciter(services, HUSARY, state().drill);
    expect([state().track.collectionId, state().status, (await listen()).order]).toEqual([HUSARY, 'paused', '']);
  });

  test('a reciter without timings is refused, and the drill goes on', async () => {
    const { services, state } = await openWithShuraim();
    fetch.mockResolvedValue(untimed);
    await changeDrillReciter(services, HUSARY, state().drill);
    expect(services.notice.get().message).toContain('بقي القارئ');
    expect([state().track.collectionId, (await listen()).order]).toEqual([SHURAIM, REST.replace('112:2 ', '')]);
  });

  test('after a restart it goes on at the same play, in the same voice', async () => {
    await openWithShuraim();
    const { services, state } = await open();
    await resumeDrill(services, await services.user.read(readUnfinishedDrill));
    expect([state().track.collectionId, (await listen()).order]).toEqual([SHURAIM, REST]);
  });

  test.each([
    ['offline', () => connectTo('none'), 'دون اتصال'],
    ['without timings', () => fetch.mockResolvedValue(untimed), 'توقيت'],
  ])('after a restart %s it says why it cannot go on, and is kept', async (_, happen, reason) => {
    await openWithShuraim();
    const { services, state } = await open();
    happen();
    const drill = await services.user.read(readUnfinishedDrill);
    await resumeDrill(services, drill);
    expect([state(), services.notice.get().message]).toEqual([null, expect.stringContaining(reason)]);
    expect(await services.user.read(readUnfinishedDrill)).toEqual(drill);
  });
});
