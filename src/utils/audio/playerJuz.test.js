import { speaker } from '../../../test/expoAudio';
import { launch } from '../../../test/phone';
import { createDownloads } from '../downloads/service';
import { getSurah } from '../quran/rules/quran';
import { createNowPlaying } from './nowPlaying';
import { createPlayer } from './player';
import { createPlayerMemory } from './playerMemory';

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
// Juz 21 runs from 29:46 to 33:30. Here each ayah lasts a second, so that is from 45 s in the first to 30 s in the last.
const queue = [29, 30, 31, 32, 33].map(recitation);
const [first, last] = [queue[0], queue[4]];
const timingsOf = (surah) =>
  Array.from({ length: getSurah(surah).ayahCount }, (_, at) => ({
    ayah: at + 1,
    start_time: 1000 * at,
    end_time: 1000 * (at + 1),
  }));

beforeEach(() => {
  // As under Android's locked screen, no timer fires.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => ({
    ok: !url.endsWith('.mp3'),
    status: url.endsWith('.mp3') ? 404 : 200,
    json: async () => timingsOf(Number(url.split('/').pop())),
  }));
  for (const { url, surah } of queue) speaker.files[url] = getSurah(surah).ayahCount;
});
afterEach(() => jest.useRealTimers());

const settle = () => new Promise(setImmediate);

/** Listens until the sound stops or the time is up. Gives each surah that sounded, with its first and last second. */
async function listen(seconds = 300) {
  const heard = {};
  await settle();
  for (let tick = 0; tick < seconds * 5 && speaker.player.isSounding; tick += 1) {
    const { uri, position } = speaker.player;
    const surah = parseInt(uri.split('/').pop(), 10);
    heard[surah] = [heard[surah]?.[0] ?? position, Math.round(10 * position + 2) / 10];
    speaker.player.tick();
    await settle();
  }
  return heard;
}

async function open() {
  const services = await launch();
  const player = services.get(createPlayer);
  await services.get(createDownloads).load();
  return {
    services,
    player,
    state: services.get(createNowPlaying).playback.get,
    playJuz: (track = first, juz = {}) => (
      player.play(track, { queue: [...queue], juz: { number: 21, ...juz } }),
      settle()
    ),
  };
}

test('under a locked screen a juz plays from its first ayah to its last, whatever was saved or repeating', async () => {
  const { services, player, playJuz, state } = await open();
  await player.play(queue[2]);
  player.setRepeatsTrack(true);
  services.get(createPlayerMemory).savePosition(first, { position: 20, duration: 69 });
  services.get(createPlayerMemory).savePosition(last, { position: 50, duration: 73 });
  await playJuz();
  expect(state().juz).toEqual({ number: 21 });
  expect(await listen()).toEqual({ 29: [45, 69], 30: [0, 60], 31: [0, 34], 32: [0, 30], 33: [0, 30] });
  expect(state()).toMatchObject({ track: last, status: 'paused', juz: null });

  await player.resume();
  expect(await listen(2)).toEqual({ 33: [30, 32] });
});

test('next, previous and seeking stay inside it', async () => {
  const { services, player, playJuz } = await open();
  services.get(createPlayerMemory).savePosition(queue[1], { position: 20, duration: 60 });
  await playJuz();
  player.skip(-10);
  expect(await listen(1)).toEqual({ 29: [45, 46] });
  speaker.player.press('next');
  expect(await listen(1)).toEqual({ 30: [0, 1] });
  speaker.player.press('previous');
  expect(await listen(1)).toEqual({ 29: [45, 46] });

  await playJuz(last);
  player.seek(60);
  expect((await listen())[33][1]).toBeLessThanOrEqual(30.1);
});

test("it outlasts a broken stream and a resume from Home, but not another ayah's play", async () => {
  const { player, playJuz, state } = await open();
  await playJuz(last);
  await listen(5);
  await speaker.player.breakStream();
  jest.advanceTimersByTime(500);
  await listen(5);
  player.pause();
  await player.play(last, { queue });
  expect(await listen()).toEqual({ 33: [10, 30] });

  await playJuz(last);
  await player.play(last, { queue, ayah: 29 });
  expect([await listen(4), state().juz]).toEqual([{ 33: [28, 32] }, null]);
});

test('repeating the track repeats only its part of the juz', async () => {
  const { player, playJuz } = await open();
  await playJuz();
  player.setRepeatsTrack(true);
  await listen(24);
  expect(await listen(1)).toEqual({ 29: [45, 46] });
  await playJuz(last);
  player.setRepeatsTrack(true);
  await listen(30);
  expect(await listen(1)).toEqual({ 33: [0, 1] });
});

test.each([
  ['first', first, {}],
  ['last', last, { 29: [45, 69], 30: [0, 60], 31: [0, 34], 32: [0, 30] }],
])('timings that do not fit the %s file stop it there, and the whole surah is offered', async (_, track, heard) => {
  const { services, playJuz, state } = await open();
  speaker.files[track.url] = 100;
  await playJuz();
  expect(await listen()).toEqual(heard);
  expect(state()).toMatchObject({ track, status: 'paused', juz: { number: 21, isWhole: true } });
  services.notice.get().action.run();
  expect(await listen(50)).toEqual({ [track.surah]: [0, 50] });
});

test('its whole surahs need no timings, and it ends with the last', async () => {
  const { playJuz, state } = await open();
  fetch.mockResolvedValue({ status: 404 });
  await playJuz(first, { isWhole: true });
  expect(await listen()).toMatchObject({ 29: [0, 69], 33: [0, 73] });
  expect(state()).toMatchObject({ status: 'paused', juz: null });
});

test('a surah whose address is dead is not passed over', async () => {
  const { playJuz, state } = await open();
  speaker.files[queue[1].url] = 'broken';
  await playJuz();
  await listen();
  await jest.advanceTimersByTimeAsync(5000);
  await settle();
  expect(state()).toMatchObject({ track: queue[1], status: 'dead', juz: { number: 21 } });
});
