import {
  deletePosition,
  PLAYER_PREFERENCES,
  POSITIONS,
  putPosition,
  putPreference,
  readStartingPoint,
} from '../data/playback';
import { isAtEnd, neighbour, resumePoint } from '../domain/playback';
import { ayahAt } from '../domain/timings';
import { playerStrings } from '../i18n/player';
import { createAudio } from '../platform/audio';
import { mediaAddress } from './backend';
import { createDownloads } from './downloads';
import { createNetwork } from './network';
import { createNowPlaying, wantsSound } from './nowPlaying';
import { createTimings } from './timings';

/** @typedef {import('../domain/track').Track} Track */
/** @typedef {import('./nowPlaying').Playback} Playback */
/** @typedef {import('./nowPlaying').AyahRepeat} AyahRepeat */
/** @typedef {{ seconds?: number, ayah?: number, repeat?: AyahRepeat }} Cue With none of these, the saved position. */

const SAVE_EVERY_MS = 5000;
const STALL_MS = 20_000;
// Reports are about twice this far apart, so a range turns at the one nearest to its end.
const TURN_EARLY_SEC = 0.12;
// Later than this, "previous" first returns to the start of the track.
const JUST_BEGUN_SEC = 5;
// A seek stops this short of the end, so that every platform then ends the track in its usual way.
const LAST_MOMENT_SEC = 0.3;
const NOTHING_SAVED = { position: 0, duration: 0, speed: 1 };

/**
 * The player's rules. Whatever must happen under a locked screen is driven by reports, never by a timer.
 * @param {import('./index').Services} services
 */
export function createPlayer({ get, user, notice, settings, now, reportFailedSave }) {
  const { playback, progress } = get(createNowPlaying);
  const downloads = get(createDownloads);
  const network = get(createNetwork);
  const audio = createAudio(onReport);
  /** One loading of one file. Work that was waiting gives up when it finds another in its place. */
  let run = newRun({});
  let requests = 0;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let stallTimer;

  const strings = () => playerStrings(settings.get().digits);

  /** @param {Partial<Playback>} change */
  function update(change) {
    const last = playback.get();
    const keys = /** @type {(keyof Playback)[]} */ (Object.keys(change));
    if (last && keys.some((key) => change[key] !== last[key])) playback.set({ ...last, ...change });
  }

  /**
   * @param {Track} track
   * @param {Track[]} queue
   * @param {Cue} cue
   */
  async function start(track, queue, cue) {
    const request = ++requests;
    const [source] = await Promise.all([downloads.localSource(track.id).catch(() => null), network.known]);
    if (request !== requests) return;
    const last = playback.get();
    const isReachable = Boolean(source) || network.get().isOnline;
    if (!isReachable && !run.isOver) {
      // Whatever is playing goes on.
      notice.set({ message: strings().offline });
      return;
    }

    // Asked for first, or it would wait behind the write.
    const startingPoint = user.read((db) => readStartingPoint(db, track.id)).catch(() => NOTHING_SAVED);
    if (wantsSound(last?.status)) savePosition();
    const mine = (run = newRun(cue));
    const loaded =
      isReachable &&
      audio.load(source ?? mediaAddress(track.url), { title: strings().titleOf(track), artist: track.speaker });
    const kept = { speed: 1, repeatsTrack: false, sleepAt: null, ...last };
    progress.set({ position: 0, duration: 0 });
    playback.set({ ...kept, track, queue, status: 'loading', timings: null, ayah: 0, repeat: null });
    if (!loaded) {
      fail();
      return;
    }
    watchForStall();

    const timed = loaded.then((duration) => get(createTimings).fitting(track, duration));
    timed.then((timings) => run === mine && update({ timings }));
    const saved = await startingPoint;
    const ayah = cue.repeat?.from ?? cue.ayah;
    const timings = ayah ? await timed : null;
    const seconds = ayah ? (timings?.[ayah - 1].start ?? 0) : (cue.seconds ?? resumePoint(saved));
    // iOS may drop a seek in a file that has not loaded.
    const duration = seconds > 0 ? await loaded : 0;
    if (run !== mine) return;

    if (ayah && !timings) notice.set({ message: strings().noTimings });
    update({ speed: saved.speed, repeat: timings && cue.repeat ? { ...cue.repeat, round: 1 } : null });
    audio.setSpeed(saved.speed);
    if (seconds > 0) {
      progress.set({ position: seconds, duration });
      await moveTo(seconds);
      if (run !== mine) return;
    }
    mine.isCued = true;
    if (wantsSound(playback.get()?.status)) sound();
  }

  function sound() {
    watchForStall();
    audio.play().catch(pause);
  }

  /** @param {number} position */
  function moveTo(position) {
    show({ ...progress.get(), position });
    return audio.seek(position);
  }

  /** @param {import('../domain/playback').Progress} next */
  function show(next) {
    progress.set(next);
    const { timings, repeat } = playback.get() ?? {};
    if (timings) update({ ayah: Math.min(ayahAt(timings, next.position), repeat?.to ?? Infinity) });
  }

  /** @param {import('../platform/audio').Report} report */
  function onReport({ state, position, duration }) {
    const last = playback.get();
    if (!last || run.isOver) return;
    if (state === 'failed') fail();
    if (state === 'failed' || !run.isCued) return;

    const { repeat, timings } = last;
    const isActive = wantsSound(last.status);
    const isAsleep = endSleepIfDue() && isActive;
    const hasEnded = state === 'ended' && isActive;
    const isPastRange = repeat && timings && position >= timings[repeat.to - 1].end - TURN_EARLY_SEC;
    if (state === 'playing' && position !== progress.get().position) watchForStall();
    show({ position, duration });

    if (isAsleep || state === 'paused') pause();
    else if (repeat && timings && (hasEnded || (isPastRange && isActive))) endRound(repeat, timings);
    else if (hasEnded) endTrack(last);
    else if (state === 'playing') keepPlaying();
    else if (state === 'waiting' && isActive) update({ status: 'loading' });
  }

  function keepPlaying() {
    update({ status: 'playing' });
    if (Math.abs(now().getTime() - run.savedAt) >= SAVE_EVERY_MS) savePosition();
  }

  /**
   * @param {NonNullable<Playback['repeat']>} repeat
   * @param {import('../domain/timings').Timings} timings
   */
  function endRound(repeat, timings) {
    if (repeat.round >= repeat.times) {
      pause();
      update({ repeat: null });
    } else {
      update({ repeat: { ...repeat, round: repeat.round + 1 }, ayah: repeat.from });
      replayFrom(timings[repeat.from - 1].start);
    }
  }

  /** @param {Playback} last */
  function endTrack(last) {
    const { track, queue, repeatsTrack, sleepAt } = last;
    const next = neighbour(last, 1);
    write(POSITIONS, (db) => deletePosition(db, track.id));
    if (sleepAt === 'trackEnd' || !(repeatsTrack || next)) {
      update({ status: 'paused', sleepAt: null });
      audio.pause();
      moveTo(0);
    } else if (next && !repeatsTrack) {
      run.isOver = true;
      start(next, queue, { seconds: 0 });
    } else {
      replayFrom(0);
    }
  }

  /** @param {number} seconds */
  async function replayFrom(seconds) {
    const mine = run;
    await moveTo(seconds);
    // A player that reached the end of its file has stopped.
    if (run === mine && wantsSound(playback.get()?.status)) sound();
  }

  function endSleepIfDue() {
    const sleepAt = playback.get()?.sleepAt;
    const isDue = typeof sleepAt === 'number' && now().getTime() >= sleepAt;
    if (isDue) update({ sleepAt: null });
    return isDue;
  }

  /** Neither a browser nor iOS reports a stream that merely stops arriving. */
  function watchForStall() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => wantsSound(playback.get()?.status) && fail(), STALL_MS);
  }

  function fail() {
    savePosition();
    const isMidway = run.isCued && progress.get().duration > 0 && !playback.get()?.repeat;
    unload(isMidway ? { seconds: progress.get().position } : run.cue);
    update({ status: network.get().isOnline ? 'failed' : 'offline' });
  }

  /** @param {Cue} cue Where a retry would begin. */
  function unload(cue) {
    run = newRun(cue);
    clearTimeout(stallTimer);
    audio.unload();
  }

  function savePosition() {
    const track = playback.get()?.track;
    const reached = progress.get();
    if (!track || !run.isCued || run.isOver || reached.duration === 0) return;
    const time = now().getTime();
    if (run.savedAt === 0 && track.kind === 'recitation') {
      write(PLAYER_PREFERENCES, (db) => putPreference(db, 'recording', track.collectionId));
    }
    run.savedAt = time;
    write(POSITIONS, (db) => putPosition(db, track.id, reached, time));
  }

  /** @type {(...args: Parameters<typeof user.write>) => void} A full disk is mentioned once a track, not at each save. */
  function write(topic, task) {
    const mine = run;
    user.write(topic, task).catch(() => {
      if (!mine.hasWarned) reportFailedSave();
      mine.hasWarned = true;
    });
  }

  function pause() {
    if (!wantsSound(playback.get()?.status)) return;
    // Between two tracks, the next one must not start.
    if (run.isOver) requests += 1;
    update({ status: 'paused' });
    audio.pause();
    savePosition();
  }

  /** Goes on after a pause, or tries again after a failure. */
  async function resume() {
    const last = playback.get();
    if (!last || wantsSound(last.status)) return;
    endSleepIfDue();
    if (last.status !== 'paused') {
      await start(last.track, last.queue, run.cue);
    } else if (run.isOver) {
      await step(1);
    } else {
      update({ status: run.isCued && progress.get().duration > 0 ? 'playing' : 'loading' });
      if (!run.isCued) watchForStall();
      else if (isAtEnd(progress.get())) await replayFrom(0);
      else sound();
    }
  }

  /**
   * @param {Track} track
   * @param {Cue & { queue?: Track[] }} [options] Previous and next walk the queue.
   */
  async function play(track, { queue = [track], ...cue } = {}) {
    endSleepIfDue();
    const last = playback.get();
    const isLoaded = last?.track.id === track.id && run.isCued && !run.isOver;
    const ayah = cue.repeat?.from ?? cue.ayah;
    if (!isLoaded || (ayah && !last.timings)) return start(track, queue, cue);

    requests += 1;
    update({ queue });
    if (ayah && last.timings) {
      run.cue = cue;
      update({ repeat: cue.repeat ? { ...cue.repeat, round: 1 } : null });
      moveTo(last.timings[ayah - 1].start);
    } else if (cue.seconds !== undefined) {
      seek(cue.seconds);
    }
    return resume();
  }

  /** @param {number} seconds */
  function seek(seconds) {
    const last = playback.get();
    const { duration } = progress.get();
    if (!last || !run.isCued || duration === 0) return;
    const position = Math.min(Math.max(seconds, 0), duration - LAST_MOMENT_SEC);
    const ayah = last.timings ? ayahAt(last.timings, position) : 0;
    if (last.repeat && (ayah < last.repeat.from || ayah > last.repeat.to)) update({ repeat: null });
    moveTo(position);
    if (last.status === 'paused') savePosition();
  }

  /** @param {1 | -1} direction */
  async function step(direction) {
    const last = playback.get();
    const track = last && neighbour(last, direction);
    if (track) await play(track, { queue: last.queue });
  }

  return {
    play,
    pause,
    resume,
    seek,
    /** @param {number} seconds Negative to go back. */
    skip: (seconds) => seek(progress.get().position + seconds),
    next: () => step(1),
    async previous() {
      const last = playback.get();
      const hasJustBegun = !run.isCued || progress.get().position < JUST_BEGUN_SEC;
      if (last && neighbour(last, -1) && hasJustBegun) await step(-1);
      else seek(0);
    },
    /** Forgets the track, and saves nothing. */
    stop() {
      requests += 1;
      unload({});
      playback.set(null);
    },
    /** @param {number} speed */
    setSpeed(speed) {
      update({ speed });
      audio.setSpeed(speed);
      user.write(PLAYER_PREFERENCES, (db) => putPreference(db, 'speed', String(speed))).catch(reportFailedSave);
    },
    /** @param {boolean} repeatsTrack */
    setRepeatsTrack: (repeatsTrack) => update({ repeatsTrack }),
    endRepeat: () => update({ repeat: null }),
    /** @param {number | 'trackEnd' | null} minutes */
    setSleep: (minutes) =>
      update({ sleepAt: typeof minutes === 'number' ? now().getTime() + minutes * 60_000 : minutes }),
  };
}

/**
 * A run is cued once it stands where it should begin, and over once the queue is moving on from it.
 * @param {Cue} cue
 */
const newRun = (cue) => ({ cue, isCued: false, isOver: false, savedAt: 0, hasWarned: false });
