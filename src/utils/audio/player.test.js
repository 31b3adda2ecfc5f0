import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { createAudioPlaylist, speaker } from '../../../test/expoAudio';
import { connectTo } from '../../../test/netInfo';
import { launch } from '../../../test/phone';
import { EVERYTHING } from '../core/queryClient';
import { createDownloads } from '../downloads/service';
import { createNowPlaying } from './nowPlaying';
import { createPlayer } from './player';
import { createPlayerMemory } from './playerMemory';
import { beginDrill } from './rules/drill';
import {
  listRecentRecordings,
  POSITIONS,
  putPosition,
  readLatestPosition,
  readPreferences,
  readRemembered,
} from './sql/playback';
import { createTimings } from './timings';

const recitation = (surah) => ({
  id: `recitation:1:${surah}`,
  kind: 'recitation',
  collectionId: 'recitation:1',
  title: `surah ${surah}`,
  speaker: 'reciter',
  url: `http://127.0.0.1/${surah}.mp3`,
  surah,
  timingsUrl: `http://127.0.0.1/${surah}.json`,
});
const queue = [108, 109, 110].map(recitation);
const [first, second, third] = queue;
const repeat = (from, to, rounds) => ({
  drill: beginDrill({ from: { surah: 108, ayah: from }, to: { surah: 108, ayah: to }, times: 1, rounds }),
});
const TIMINGS = [
  { ayah: 1, start_time: 2000, end_time: 20_000 },
  { ayah: 2, start_time: 20_000, end_time: 24_000 },
  { ayah: 3, start_time: 24_000, end_time: 60_300 },
];

let clock;
beforeEach(() => {
  clock = 1_800_000_000_000;
  // As under Android's locked screen, no timer fires unless a test lets it.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  // Replies over real HTTP are the browser tests' concern.
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => ({
    ok: url === first.timingsUrl,
    json: async () => TIMINGS,
  }));
});
afterEach(() => jest.useRealTimers());

const settle = () => new Promise(setImmediate);

async function listen(seconds) {
  for (let tick = 0; tick < seconds * 5; tick += 1) {
    clock += 200;
    speaker.player.tick();
    await settle();
  }
}

/** iOS says nothing of it, so there the app has to look again after a moment. */
async function breakStream() {
  await speaker.player.breakStream();
  jest.advanceTimersByTime(500);
  await settle();
}

async function press(button) {
  speaker.player.press(button);
  await settle();
}

async function open() {
  const services = await launch({ now: () => new Date(clock) });
  const player = services.get(createPlayer);
  await services.get(createDownloads).load();
  return {
    services,
    player,
    state: services.get(createNowPlaying).playback.get,
    position: () => services.get(createNowPlaying).progress.get().position,
    saved: () => services.user.read(readLatestPosition),
    play: (track, options) => (player.play(track, { queue, ...options }), settle()),
  };
}

async function openPlaying(track, seconds = 0) {
  const app = await open();
  await app.play(track);
  await listen(seconds);
  return app;
}

describe('playing', () => {
  test('a track sounds in the background and on the lock screen', async () => {
    const { state } = await openPlaying(first);
    expect(state().status).toBe('playing');
    expect(speaker.player).toMatchObject({ uri: first.url, lockScreen: { title: 'surah ١٠٨', artist: 'reciter' } });
    expect(speaker.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    });
  });

  test('a stream is asked for within the tap, and sounds while the database is busy', async () => {
    const { player, services } = await open();
    services.user.read(() => new Promise(() => {}));
    player.play(first);
    expect(speaker.player.uri).toBe(first.url);
    await settle();
    expect(speaker.player.isSounding).toBe(true);
  });

  test('it goes on to the next track on the same native player, and stops after the last', async () => {
    const { state, saved } = await openPlaying(second, 61);
    expect(state()).toMatchObject({ track: third, status: 'playing' });
    expect(speaker.player.lockScreen.title).toBe('surah ١١٠');
    await listen(61);
    expect(state()).toMatchObject({ track: third, status: 'paused' });
    expect(speaker.player).toMatchObject({ isSounding: false, position: 0 });
    expect(createAudioPlaylist).toHaveBeenCalledTimes(1);
    expect(await saved()).toBeNull();
  });

  test('repeat-one plays the track again', async () => {
    const { player, state } = await openPlaying(first);
    player.setRepeatsTrack(true);
    await listen(62);
    expect(state()).toMatchObject({ track: first, status: 'playing' });
    expect(speaker.player.position).toBe(2);
  });

  test('"previous" returns to the start, and from there to the track before', async () => {
    const { player, state } = await openPlaying(second, 8);
    await player.previous();
    expect([state().track, speaker.player.position]).toEqual([second, 0]);
    await player.previous();
    expect(state().track).toBe(first);
  });

  test('of two quick taps, only the second sounds', async () => {
    const { play, state } = await open();
    await Promise.all([play(first), play(third)]);
    expect([state().track, speaker.player.uri]).toEqual([third, third.url]);
  });

  test('a pause while loading is kept', async () => {
    const { player, state } = await open();
    const playing = player.play(first);
    while (!state()) await null;
    player.pause();
    await playing;
    await settle();
    expect([state().status, speaker.player.isSounding]).toEqual(['paused', false]);
  });

  test('the lock screen pauses it and saves the position, and resumes it', async () => {
    const { state, saved } = await openPlaying(first, 13);
    speaker.player.pauseFromOutside();
    await settle();
    expect([state().status, (await saved()).position]).toEqual(['paused', 13]);
    speaker.player.press('play');
    await settle();
    expect(state().status).toBe('playing');
  });

  test('a call shows as a pause and saves the position, and its end resumes the sound at its speed', async () => {
    const { player, state, saved } = await openPlaying(first, 13);
    player.setSpeed(1.5);
    const hangUp = await speaker.player.receiveCall();
    await settle();
    expect([state().status, (await saved()).position]).toEqual(['paused', 13]);
    await hangUp();
    expect([state().status, speaker.player.isSounding, speaker.player.speed]).toEqual(['playing', true, 1.5]);
  });

  test('unplugging headphones shows as a pause, which a returning network does not end', async () => {
    const { state } = await openPlaying(first, 2);
    await speaker.player.pauseFromOutside();
    ['none', 'wifi'].forEach(connectTo);
    jest.advanceTimersByTime(60_000);
    await settle();
    expect([state().status, speaker.player.isSounding]).toEqual(['paused', false]);
  });

  test('it stays paused when the system refuses sound', async () => {
    const { play, state } = await open();
    speaker.refusesSound = true;
    await play(first);
    expect(state().status).toBe('paused');
  });

  test('the speed holds for the next track and the next launch', async () => {
    const { player } = await openPlaying(first);
    player.setSpeed(1.5);
    await settle();
    await (await open()).play(second);
    expect(speaker.player).toMatchObject({ uri: second.url, speed: 1.5 });
  });
});

describe('the lock screen', () => {
  const pause = ({ player }) => player.pause();
  const play = (track, seconds, then) => async (app) => {
    await app.play(track);
    await listen(seconds);
    await then?.(app);
  };

  describe.each([
    ['the app', ({ player }, button) => (player[button](), settle())],
    ['the lock screen', (_, button) => press(button)],
  ])('has the same buttons as the app. In %s', (_, tap) => {
    test.each([
      ['next', 'plays the next track', play(first, 8), [second, 0, true]],
      ['next', 'plays it after a pause', play(first, 8, pause), [second, 0, true]],
      ['next', 'ignores repeat-one', play(first, 8, (app) => app.player.setRepeatsTrack(true)), [second, 0, true]],
      ['next', 'resumes a saved position', play(second, 30, play(first, 8)), [second, 30, true]],
      ['next', 'leaves the last track playing', play(third, 8), [third, 8, true]],
      ['next', 'leaves the last track paused', play(third, 8, pause), [third, 8, false]],
      ['previous', 'restarts the track after 5 s', play(second, 8), [second, 0, true]],
      ['previous', 'restarts a paused track silently', play(second, 8, pause), [second, 0, false]],
      ['previous', 'plays the track before within 5 s', play(second, 4), [first, 0, true]],
      ['previous', 'restarts the first track', play(first, 4), [first, 0, true]],
    ])('%s %s', async (button, _name, arrange, [track, position, isSounding]) => {
      const app = await open();
      await arrange(app);
      await tap(app, button);
      expect(app.state()).toMatchObject({ track, status: isSounding ? 'playing' : 'paused' });
      expect(speaker.player).toMatchObject({ uri: track.url, position, isSounding });
    });

    test.each(['silent', 'broken'])('next leaves a track that is %s', async (file) => {
      const app = await open();
      speaker.files[first.url] = file;
      await app.play(first);
      await tap(app, 'next');
      expect(speaker.player).toMatchObject({ uri: second.url, isSounding: true });
    });
  });

  test('its play button starts the last track again once the list has ended', async () => {
    const app = await open();
    await play(third, 61)(app);
    await press('play');
    await listen(1);
    expect([app.state().status, speaker.player.uri, speaker.player.position]).toEqual(['playing', third.url, 1]);
  });

  test('its play button retries as often as it is pressed, and closing leaves no native player', async () => {
    const app = await open();
    speaker.files[first.url] = 'broken';
    await app.play(first);
    await press('play');
    await press('play');
    expect([app.state().status, speaker.player.lockScreen.title]).toEqual(['failed', 'surah ١٠٨']);
    delete speaker.files[first.url];
    await press('play');
    expect(speaker.player).toMatchObject({ uri: first.url, isSounding: true });
    app.player.stop();
    expect(speaker.unreleased.size).toBe(0);
  });

  test('next, pressed again and again on the last track, keeps its place', async () => {
    const app = await open();
    await play(third, 30)(app);
    for (let times = 0; times < 3; times += 1) await press('next');
    expect([speaker.player.position, (await app.saved()).position]).toEqual([30, 30]);
  });

  test('a last track that is shorter than it claims does not loop at its end', async () => {
    const app = await openPlaying(third);
    speaker.player.realDuration = 50;
    await listen(52);
    expect([app.state().status, speaker.player.isSounding]).toEqual(['paused', false]);
  });
});

describe('the position', () => {
  test('is saved every 5 s, with the reciter', async () => {
    const { saved, services } = await openPlaying(first, 14);
    expect(await saved()).toEqual({ trackId: first.id, position: 10, duration: 60 });
    expect(await services.user.read(readPreferences)).toEqual({ recording: 'recitation:1' });
  });

  test.each([
    [10, 0],
    [11, 11],
    [49, 49],
    [50, 0],
  ])('paused at %i s of 60, it resumes at %i s after a kill', async (pausedAt, resumedAt) => {
    const { player } = await openPlaying(first, pausedAt);
    player.pause();
    await settle();
    await (await open()).play(first);
    expect(speaker.player).toMatchObject({ position: resumedAt, isSounding: true });
  });

  test.each([
    ['the seek bar', ({ player }) => player.seek(2610)],
    ['the lock screen', () => speaker.player.seekTo(2610)],
  ])('is saved at once after a seek by %s', async (_, seek) => {
    const app = await open();
    speaker.files[first.url] = 7200;
    await app.play(first);
    await listen(1);
    seek(app);
    await listen(1);
    await (await open()).play(first);
    expect(speaker.player.position).toBe(2610);
  });

  test('is the latest even after the clock was set back', async () => {
    const { play, saved } = await openPlaying(first, 1);
    await play(third);
    clock -= 86_400_000;
    await listen(1);
    expect((await saved()).trackId).toBe(third.id);
  });

  test('is not used in a file that has become shorter than it', async () => {
    const { play, player } = await openPlaying(first, 41);
    player.stop();
    speaker.files[first.url] = 30;
    await play(first);
    expect(speaker.player).toMatchObject({ uri: first.url, position: 0, isSounding: true });
  });

  describe('of a track that begins by itself', () => {
    /** `second` was left at 50:05, and has now followed `first` for 7 s. */
    async function arrive() {
      const app = await open();
      speaker.files[second.url] = 7200;
      await app.services.user.write(EVERYTHING, (db) =>
        putPosition(db, second.id, { position: 3005, duration: 7200 }, 1),
      );
      await app.play(first);
      await listen(67);
      expect(speaker.player).toMatchObject({ uri: second.url, position: 7 });
      return app;
    }

    test.each([
      ['ten minutes of playing', () => listen(600), 3005],
      ['a pause', ({ player }) => player.pause(), 3005],
      ['going back to the track before', ({ player }) => player.previous().then(player.previous), 3005],
      ['a reconnection', () => breakStream().then(() => listen(6)), 3005],
      ['a pause after five minutes', ({ player }) => listen(300).then(player.pause), 307],
      ['a seek far into it', ({ player }) => player.seek(1200), 1200],
      ['playing past it', () => speaker.player.seekTo(3002).then(() => listen(5.2)), 3007],
    ])('is right after %s', async (_, happen, position) => {
      const app = await arrive();
      await happen(app);
      await settle();
      const { positions } = await app.services.user.read(readRemembered);
      expect(positions).toContainEqual({ trackId: second.id, position, duration: 7200 });
    });

    test('is offered by the player and by Home', async () => {
      const { saved, state } = await arrive();
      expect(state().savedPlace).toBe(3005);
      expect(await saved()).toMatchObject({ trackId: second.id, position: 3005 });
    });
  });

  test('outlasts a "play from here" that had to begin at the start', async () => {
    const { play, player, saved } = await openPlaying(second, 31);
    await play(first);
    await play(second, { ayah: 2 });
    await listen(6);
    player.pause();
    expect([speaker.player.position, await saved()]).toEqual([6, { trackId: second.id, position: 31, duration: 60 }]);
  });

  test('is kept to by a tap that comes before it has been read', async () => {
    const services = await launch();
    await services.get(createDownloads).load();
    await services.user.write(POSITIONS, (db) => putPosition(db, first.id, { position: 30, duration: 60 }, 1));
    services.get(createPlayer).play(first);
    expect(speaker.player).toMatchObject({ uri: first.url, wantsSound: false });
    await settle();
    expect(speaker.player).toMatchObject({ position: 30, isSounding: true });
  });

  test('follows another track, an import and clearing', async () => {
    const { play, services } = await openPlaying(first, 22);
    await play(second);
    await play(first);
    expect(speaker.player.position).toBe(22);
    await services.user.write(EVERYTHING, (db) => putPosition(db, third.id, { position: 30, duration: 60 }, 1));
    await play(third);
    expect(speaker.player.position).toBe(30);
    await services.clearAllData();
    await play(first);
    expect(speaker.player.position).toBe(0);
  });

  test('is not saved after stop, so cleared data stays cleared', async () => {
    const { player, services, saved, state } = await openPlaying(first, 20);
    player.play(second);
    player.stop();
    await services.clearAllData();
    await listen(10);
    expect([state(), await saved()]).toEqual([null, null]);
    expect(speaker.player).toMatchObject({ isSounding: false, isReleased: true, lockScreen: null });
  });

  test('that cannot be saved is mentioned once, and the track plays on', async () => {
    const { play, services, state } = await open();
    await services.user.read((db) => db.execAsync('PRAGMA query_only = 1'));
    const notices = jest.fn();
    services.notice.subscribe(notices);
    await play(first);
    await listen(16);
    expect(notices).toHaveBeenCalledTimes(1);
    expect(state().status).toBe('playing');
  });
});

describe('failures', () => {
  test('offline, a track that is not downloaded says so and leaves the present one playing', async () => {
    const { play, services, state } = await openPlaying(first);
    connectTo('none');
    await play(second);
    expect(services.notice.get().message).toBe('غير متاح دون اتصال');
    expect(state()).toMatchObject({ track: first, status: 'playing' });
    await listen(61);
    expect(state()).toMatchObject({ track: second, status: 'offline' });
    connectTo('wifi');
    await settle();
    expect(speaker.player).toMatchObject({ uri: second.url, isSounding: true });
  });

  /** Four seconds of sound, and then an error. */
  async function breakOff({ play }, network = 'wifi', cue = {}) {
    await play(first, cue);
    await listen(4);
    connectTo(network);
    await breakStream();
    await settle();
  }

  test('a stream that breaks is reconnected by itself, on a new native player only where the old one is unusable', async () => {
    const app = await open();
    await breakOff(app);
    expect(app.state().status).toBe('playing');
    expect(speaker.player).toMatchObject({ position: 4, isSounding: true });
    expect(createAudioPlaylist).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
  });

  test('a reconnected stream keeps its speed', async () => {
    const app = await open();
    app.player.setSpeed(1.5);
    await breakOff(app);
    expect(speaker.player).toMatchObject({ speed: 1.5, isSounding: true });
  });

  test.each([
    ['the button', ({ player }) => player.resume()],
    ['a tap on its row', ({ play }) => play(first)],
    ['the lock screen', () => speaker.player.press('play')],
    ['a change of network', () => connectTo('cellular')],
  ])('one that breaks again at once has failed, and %s goes on from there', async (_, retry) => {
    const app = await open();
    await breakOff(app);
    await breakStream();
    await settle();
    expect([app.state().status, speaker.player.isSounding]).toEqual(['failed', false]);
    retry(app);
    await settle();
    expect([app.state().status, speaker.player.position]).toEqual(['playing', 4]);
  });

  test.each([
    ['goes on after four minutes', 4, () => {}, 'playing'],
    ['stays silent after six minutes', 6, () => {}, 'offline'],
    ['stays silent once a video has asked for a pause', 1, (player) => player.pause(), 'offline'],
    ['stays silent once it is closed', 1, (player) => player.stop(), undefined],
  ])('when the network returns, it %s', async (_, minutes, meanwhile, status) => {
    const app = await open();
    await breakOff(app, 'none');
    expect(app.state().status).toBe('offline');
    meanwhile(app.player);
    clock += minutes * 60_000;
    connectTo('cellular');
    await settle();
    expect(app.state()?.status).toBe(status);
    expect([app.position(), speaker.player.isSounding]).toEqual([4, status === 'playing']);
    if (status === 'playing') expect(speaker.player.position).toBe(4);
  });

  test('a returning network wakes nobody whose sleep timer has run out', async () => {
    const app = await openPlaying(first);
    app.player.setSleep(15);
    clock += 14 * 60_000;
    await breakOff(app, 'none');
    clock += 2 * 60_000;
    connectTo('wifi');
    await settle();
    expect(speaker.player.isSounding).toBe(false);
  });

  test('a repeat that always breaks at one place does not loop', async () => {
    const app = await open();
    await breakOff(app, 'wifi', repeat(3, 3, 3));
    expect(speaker.player).toMatchObject({ position: 24, isSounding: true });
    await listen(4);
    await breakStream();
    expect(app.state().status).toBe('failed');
  });

  test('a repeat that breaks keeps its round', async () => {
    const app = await open();
    await breakOff(app, 'none', repeat(2, 2, 3));
    connectTo('wifi');
    await settle();
    expect([app.state().drill.step.round, speaker.player.position]).toEqual([2, 20]);
  });

  test('a stream that stops arriving is shown to be waiting', async () => {
    const { state } = await openPlaying(first, 2);
    jest.advanceTimersByTime(2000);
    expect(state().status).toBe('loading');
    await listen(1);
    expect(state().status).toBe('playing');
  });

  test('a file that fails to load keeps its saved position', async () => {
    const { play, player, saved, state } = await openPlaying(first, 30);
    await play(second);
    await listen(1);
    player.stop();
    speaker.files[first.url] = 'broken';
    await play(first);
    expect(state().status).toBe('failed');
    delete speaker.files[first.url];
    await player.resume();
    await listen(0.2);
    expect(await saved()).toMatchObject({ trackId: first.id, position: 30 });
  });

  test('a silent server fails after 20 s, but a long pause does not', async () => {
    const { play, player, state } = await openPlaying(first);
    player.pause();
    jest.advanceTimersByTime(60_000);
    expect(state().status).toBe('paused');
    speaker.files[second.url] = 'silent';
    await play(second);
    jest.advanceTimersByTime(19_000);
    expect(state().status).toBe('loading');
    jest.advanceTimersByTime(1000);
    expect(state().status).toBe('failed');
  });
});

describe('what is remembered', () => {
  test('a finished track keeps its duration for the next launch, and begins again from its start', async () => {
    const { saved } = await openPlaying(third, 61);
    expect(await saved()).toBeNull();
    const next = await open();
    expect(next.services.get(createPlayerMemory).progressOf(third).duration).toBe(60);
    await next.play(third);
    expect(speaker.player.position).toBe(0);
  });

  test('a finished track is offered again when it is the next in its list', async () => {
    const { play, player, saved } = await openPlaying(third, 61);
    await play(second);
    player.setSleep('trackEnd');
    await listen(61);
    expect(await saved()).toEqual({ trackId: third.id, position: 0, duration: 60 });
  });

  test('a pause in the last second has not finished a track, and a later video does not displace it', async () => {
    const { player, saved, services } = await openPlaying(first);
    speaker.player.duration = 60.9;
    await listen(60.4);
    player.pause();
    services.get(createPlayerMemory).savePosition({ id: 'video:starter:1' }, { position: 30, duration: 90 });
    expect(await saved()).toMatchObject({ trackId: first.id });
  });

  test('the three latest recordings are recent, finished or not', async () => {
    const { play, services } = await open();
    for (const number of [5, 6, 7, 60, 6]) {
      const collectionId = `recitation:${number}`;
      const track = { ...first, id: `${collectionId}:108`, collectionId };
      await play(track, { queue: [track] });
      await listen(number === 7 ? 61 : 1);
    }
    expect(await services.user.read(listRecentRecordings)).toEqual(['recitation:6', 'recitation:60', 'recitation:7']);
  });
});

describe('a dead address', () => {
  function kill(tracks, status = 404) {
    tracks.forEach(({ url }) => (speaker.files[url] = 'broken'));
    globalThis.fetch.mockResolvedValue({ status });
  }

  test('is named, and the list moves on', async () => {
    const { play, state, services } = await open();
    kill([first]);
    await play(first);
    expect(state()).toMatchObject({ track: second, status: 'playing' });
    expect(services.notice.get().message).toBe('رابط «surah ١٠٨» لا يعمل، فانتقلنا إلى ما بعده.');
  });

  test('stops the list if it is the third in a row, and a returning network does not try it again', async () => {
    const { play, state } = await open();
    const longer = [...queue, recitation(111)];
    kill(queue);
    await play(first, { queue: longer });
    expect(state()).toMatchObject({ track: third, status: 'dead' });
    connectTo('none');
    connectTo('wifi');
    await settle();
    expect(state()).toMatchObject({ track: third, status: 'dead' });
  });

  test.each([
    ['an ayah was asked for', { ayah: 2 }, 404, 'dead'],
    ['no other track would do', { isIrreplaceable: true }, 410, 'dead'],
    ['the host is only busy', {}, 503, 'failed'],
  ])('plays nothing else where %s', async (_, cue, reply, status) => {
    const { play, state } = await open();
    kill([first], reply);
    await play(first, cue);
    expect(state()).toMatchObject({ track: first, status });
  });

  test.each([
    ['opened a video', (player) => player.pause(), { track: first, status: 'dead' }],
    ['chosen another track', (player) => player.play(third), { track: third, status: 'playing' }],
  ])('moves nothing on for a listener who has meanwhile %s', async (_, act, expected) => {
    const { play, player, state } = await open();
    kill([first]);
    let answer;
    globalThis.fetch.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await play(first);
    act(player);
    answer({ status: 404 });
    await settle();
    expect(state()).toMatchObject(expected);
  });
});

describe('the sleep timer', () => {
  test('pauses on time, tracks later, while every timer is frozen', async () => {
    const { play, player, state } = await open();
    queue.forEach(({ url }) => (speaker.files[url] = 400));
    await play(first);
    player.setSleep(15);
    await listen(899);
    expect(state()).toMatchObject({ track: third, status: 'playing' });
    await listen(1);
    expect(state()).toMatchObject({ status: 'paused', sleepAt: null });
    expect(speaker.player.isSounding).toBe(false);
  });

  test('that ran out during a pause does not stop the next listening', async () => {
    const { player, state } = await openPlaying(first);
    player.setSleep(15);
    player.pause();
    await settle();
    clock += 3_600_000;
    speaker.player.press('play');
    await listen(2);
    expect(state()).toMatchObject({ status: 'playing', sleepAt: null });
  });

  test.each([
    ['waits for the end of the track', 'trackEnd'],
    ['runs out just as the track ends', 1],
  ])('that %s leaves the next one ready, also after a kill', async (_, sleep) => {
    const { player, saved, state } = await openPlaying(first);
    player.setSleep(sleep);
    await listen(62);
    expect(state()).toMatchObject({ track: second, status: 'paused', sleepAt: null });
    expect(speaker.player).toMatchObject({ isSounding: false, position: 0 });
    expect(await saved()).toMatchObject({ trackId: second.id, position: 0 });
    await player.resume();
    await settle();
    expect(speaker.player).toMatchObject({ uri: second.url, isSounding: true });
  });

  test('stops a repeating track at its start, and remembers it', async () => {
    const { player, saved, state } = await openPlaying(first);
    player.setRepeatsTrack(true);
    player.setSleep('trackEnd');
    await listen(62);
    expect(state()).toMatchObject({ track: first, status: 'paused' });
    expect(await saved()).toMatchObject({ trackId: first.id, position: 0 });
  });
});

describe('ayahs', () => {
  /** The ayahs in the order heard, with each round of a repeat. */
  function record({ services, state }) {
    const heard = [];
    services.get(createNowPlaying).playback.subscribe(() => {
      const { ayah, drill, status } = state();
      const entry = `${ayah}/${drill?.step.round}`;
      if (drill && status === 'playing' && heard.at(-1) !== entry) heard.push(entry);
    });
    return heard;
  }

  test('"play from here" begins at the ayah', async () => {
    const { play, state } = await open();
    await play(first, { ayah: 2 });
    expect([state().ayah, speaker.player.position]).toEqual([2, 20]);
    await listen(5);
    expect(state().ayah).toBe(3);
  });

  test('timings for a file of another length are refused, and no offset is guessed', async () => {
    const { play, state, services } = await open();
    speaker.files[first.url] = 75;
    await play(first, { ayah: 2 });
    expect(state()).toMatchObject({ timings: null, ayah: 0, status: 'playing' });
    expect(speaker.player.position).toBe(0);
    expect(services.notice.get().message).toMatch('لذا تبدأ السورة من أولها');
    expect(await services.get(createTimings).load(first)).toBeNull();
  });

  test.each([
    ['a 503', { ok: false, status: 503 }],
    ['"busy"', { ok: true, json: async () => ({ message: 'busy' }) }],
  ])('timings that met %s are asked for again while the surah plays', async (_, reply) => {
    const { play, services, state } = await open();
    fetch.mockResolvedValueOnce(reply);
    await play(first);
    await listen(29);
    expect(state().ayah).toBe(0);
    await listen(2);
    expect(state().ayah).toBe(3);
    expect(await services.log.read()).toMatchObject([{ task: 'fetch timings' }]);
  });

  test('timings that the publisher lacks are asked for once', async () => {
    const { play } = await open();
    fetch.mockResolvedValue({ ok: false, status: 404 });
    await play(first);
    await listen(45);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test('another reciter takes over at the ayah, and a paused player stays silent', async () => {
    const { play, player, saved, state } = await open();
    const other = { ...first, id: 'recitation:2:108', url: 'http://127.0.0.1/other/108.mp3' };
    await play(first, { ayah: 2 });
    player.pause();
    for (const track of [first, other]) {
      await play(track, { ayah: 2, keepsPause: true });
      expect(state()).toMatchObject({ track, status: 'paused', ayah: 2 });
      expect(speaker.player).toMatchObject({ uri: track.url, position: 20, isSounding: false });
    }
    expect(await saved()).toMatchObject({ trackId: other.id, position: 20 });
    await player.resume();
    await play(first, { ayah: 2, keepsPause: true });
    expect(speaker.player).toMatchObject({ uri: first.url, isSounding: true });
  });

  test('one ayah is repeated three times, and then it pauses', async () => {
    const app = await open();
    const heard = record(app);
    await app.play(first, repeat(2, 2, 3));
    await listen(20);
    expect(heard).toEqual(['2/1', '2/2', '2/3']);
    expect(app.state()).toMatchObject({ status: 'paused', drill: null });
    expect(speaker.player.position).toBe(24);
  });

  test('a range that ends with the file is repeated too', async () => {
    const app = await open();
    const heard = record(app);
    await app.play(first, repeat(2, 3, 2));
    await listen(90);
    expect(heard).toEqual(['2/1', '3/1', '2/2', '3/2']);
    expect(app.state()).toMatchObject({ track: first, status: 'paused' });
    await app.player.resume();
    await listen(1);
    expect(speaker.player.isSounding).toBe(true);
  });

  test('a seek out of the range ends the repeat', async () => {
    const { play, player, state } = await open();
    await play(first, repeat(2, 2, 3));
    player.seek(22);
    expect(state().drill).not.toBeNull();
    player.seek(32);
    await listen(1);
    expect(state()).toMatchObject({ drill: null, ayah: 3, status: 'playing' });
  });
});

test('whatever is pressed, and however fast, what is shown is what sounds', async () => {
  const { player, state } = await open();
  queue.forEach(({ url }) => (speaker.files[url] = 60));
  speaker.files[third.url] = 'broken';
  const actions = [
    ...queue.map((track) => () => player.play(track, { queue })),
    () => player.play(first, { queue, ayah: 3 }),
    () => player.play(first, { queue, ...repeat(3, 3, 2) }),
    () => player.play(first, { queue, drill: beginDrill({ ...repeat(2, 3, 2).drill, hasSilence: true }) }),
    ...['pause', 'resume', 'stop', 'next', 'previous', 'endDrill'].map((name) => player[name]),
    () => player.play(second, { queue, keepsPause: true }),
    () => player.setSleep('trackEnd'),
    () => player.seek(59.7),
    () => speaker.player?.tick(),
    () => speaker.player?.pauseFromOutside(),
    ...['play', 'next', 'previous'].map((button) => () => speaker.player?.lockScreen && speaker.player.press(button)),
    () => connectTo('none'),
    () => connectTo('wifi'),
  ];
  const steps = fc.array(fc.tuple(fc.nat(actions.length - 1), fc.constantFrom(0, 1, 3, 10, 200)), { maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(steps, async (pressed) => {
      player.stop();
      for (const [action, delay] of pressed) {
        actions[action]();
        for (let turn = 0; turn < delay; turn += 1) await null;
      }
      await settle();
      expect(state()?.status).not.toBe('loading');
      expect(speaker.player?.isSounding ? speaker.player.uri : null).toBe(
        state()?.status === 'playing' && !state().drill?.step.isSilent ? state().track.url : null,
      );
    }),
    { numRuns: 1000 },
  );
});
