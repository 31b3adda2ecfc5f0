import { mediaAddress } from '../core/backend';
import { logError, logged } from '../core/log';
import { createNetwork } from '../core/network';
import { createDownloads } from '../downloads/service';
import { createAudio } from '../platform/audio';
import { createNowPlaying, hasFailed } from './nowPlaying';
import { createPlayerMemory } from './playerMemory';
import { createRecovery } from './playerRecovery';
import { spanOfStep } from './rules/drill';
import { isCut } from './rules/juz';
import { ayahAt } from './rules/timings';
import { playerStrings } from './strings/player';
import { createTimings } from './timings';

/** @typedef {import('./rules/track').Track} Track */
/** @typedef {import('./rules/drill').Drill} Drill */
/** @typedef {import('../platform/audio').Report} Report */
/**
 * With no `seconds`, `ayah` or `drill`, a track starts at its saved position.
 * @typedef {object} StartOptions
 * @property {number} [seconds]
 * @property {number} [ayah]
 * @property {Drill | null} [drill] Its step is in the track, and the queue holds its other surahs.
 * @property {import('./rules/juz').PlayedJuz} [juz] The juz that the queue holds. It lasts as long as that queue does.
 * @property {boolean} [keepsPause] A paused player stays paused.
 * @property {boolean} [keepsPlace] The listener did not choose where it starts, so a later saved position is kept.
 * @property {boolean} [isIrreplaceable] If its address is dead, the next track must not play instead.
 * @property {number} [deadBefore] How many dead addresses in a row were skipped to reach it.
 */

const SAVE_EVERY_MS = 5000;
// Between two reports, only a seek from the lock screen moves this far.
const JUMP_SEC = 3;
// A pause or seek this far into a track that started by itself replaces the later position that was kept.
const REPLACES_KEPT_PLACE_SEC = 5 * 60;
const ASK_FOR_TIMINGS_EVERY_MS = 30_000;

/** @param {StartOptions} options One loading of one file. Work that waited stops if another has begun meanwhile. */
const newAttempt = (options, isDownload = false, isReconnecting = false) => ({
  options,
  isDownload,
  isReconnecting,
  /** It stands where it should start. */
  isReady: false,
  /** It has ended, and the next track is on its way. */
  isOver: false,
  askedForTimingsAt: 0,
  savedAt: 0,
});
/** @typedef {ReturnType<typeof newAttempt>} Attempt */

/**
 * Plays one file from the right position, and saves that position as it moves.
 * @param {import('../services').Services} services
 * @param {object} player
 * @param {(report: Report) => void} player.onReport Called only for a file that is ready and has not failed.
 * @param {Parameters<typeof createAudio>[1]} player.onButton
 * @param {() => boolean} player.skipDeadAddress Returns false if it stays on this track.
 * @param {() => void} player.onUntimed For a juz or a drill. Called before the file makes any sound.
 */
export function createOutput(services, { onReport, onButton, skipDeadAddress, onUntimed }) {
  const { get, notice, settings, now } = services;
  const { playback, progress, update, isOn } = get(createNowPlaying);
  const downloads = get(createDownloads);
  const memory = get(createPlayerMemory);
  const network = get(createNetwork);
  const audio = createAudio(handleReport, onButton);
  let attempt = newAttempt({});
  let requests = 0;
  const recovery = createRecovery(services, {
    attempt: () => attempt,
    requests: () => requests,
    abandon,
    retry,
    skipDeadAddress,
  });

  // Nothing else mutes or unmutes, so the player cannot stay muted once a silence is over, however it ends.
  playback.subscribe(() => audio.setMuted(Boolean(playback.get()?.drill?.step.isSilent)));

  const strings = () => playerStrings(settings.get().digits);
  const metadataOf = (/** @type {Track} */ track) => ({ title: strings().titleOf(track), artist: track.speaker });
  /** @type {(time: number, ms: number) => boolean} The clock may also have been set back. */
  const isOlderThan = (time, ms) => Math.abs(now().getTime() - time) >= ms;

  /**
   * It awaits nothing that is already known, so that a stream is usually requested within the tap.
   * @type {(track: Track, queue: Track[], options: StartOptions) => Promise<void>}
   */
  async function start(track, queue, options) {
    const request = ++requests;
    const mayBeLocal = !downloads.get().value || downloads.has(track);
    const file = mayBeLocal ? await downloads.localSource(track.id).catch(logged('open a download', null)) : null;
    if (request !== requests) return;
    const isDownload = downloads.has(track);
    const source = isDownload ? file : null;
    const isReachable = Boolean(source) || network.get().isOnline;
    if (!isReachable && !attempt.isOver && !attempt.isReconnecting) {
      // Whatever is playing goes on.
      notice.set({ message: isDownload ? strings().failed : strings().offline });
      return;
    }

    const loaded = isReachable && audio.load(source ?? mediaAddress(track.url), metadataOf(track));
    if (isOn()) savePosition();
    attempt = newAttempt(options, isDownload);
    recovery.cancelResume();
    const kept = { speed: 1, repeatsTrack: false, sleepAt: null, ...playback.get() };
    // A retry leaves the seek bar where it is.
    if (track !== kept.track || !options.seconds) progress.set({ position: 0, duration: 0 });
    const status = options.keepsPause && kept.status === 'paused' ? 'paused' : 'loading';
    const { drill = null } = options;
    const juz = (queue === kept.queue && !drill ? kept.juz : options.juz) ?? null;
    playback.set({ ...kept, track, queue, juz, drill, status, timings: null, ayah: 0, savedPlace: 0 });
    if (loaded) await prepare(track, loaded);
    else recovery.fail();
  }

  /** @type {(track: Track, loaded: Promise<number>) => Promise<void>} Moves to where it should start, and plays. */
  async function prepare(track, loaded) {
    const mine = attempt;
    const { options } = attempt;
    recovery.watchForStall();
    if (memory.reading()) await memory.reading();
    const { step } = options.drill ?? {};
    const ayah = step?.ayah ?? options.ayah;
    const juz = playback.get()?.juz;
    const timings = ayah || isCut(juz, track) ? await findTimings(track, await loaded, mine) : null;
    const saved = memory.resumePoint(track);
    const span = ayah && timings && (step ? spanOfStep(step, timings) : timings[ayah - 1]);
    const asked = span ? span.start : ayah ? 0 : options.seconds;
    const duration = (asked ?? saved) > 0 ? await loaded : 0;
    if (attempt !== mine) return;
    // The file may have been replaced by a shorter one.
    const seconds = asked ?? (saved < duration ? saved : 0);

    const lacksTimings = Boolean(ayah) && !timings;
    if ((step || isCut(juz, track)) && !timings) onUntimed();
    else if (lacksTimings) notice.set({ message: strings().noTimings });
    update({ speed: memory.speed(), savedPlace: options.keepsPlace || step || lacksTimings ? saved : 0 });
    audio.setSpeed(memory.speed());
    if (seconds > 0) {
      progress.set({ position: seconds, duration });
      await moveTo(seconds);
      if (attempt !== mine) return;
    }
    mine.isReady = true;
    if (isOn()) play();
    else if (seconds > 0) savePosition();
  }

  /** @type {(track: Track, duration: number, mine: Attempt) => Promise<import('./rules/timings').Timings | null>} */
  async function findTimings(track, duration, mine) {
    mine.askedForTimingsAt = now().getTime();
    const timings = await get(createTimings).fitting(track, duration);
    if (attempt === mine) update({ timings });
    return timings;
  }

  function play() {
    recovery.watchForStall();
    if (!attempt.isReady || attempt.isOver) return;
    audio.play().catch((error) => {
      logError('start the sound', error);
      pause();
    });
  }

  /** For a pause that the system made. Pausing the native player too would stop Android resuming after a call. */
  function showPause() {
    recovery.cancelResume();
    if (!isOn()) return;
    // Between two tracks, the next one must not start.
    if (attempt.isOver) requests += 1;
    update({ status: 'paused' });
    savePosition({ isChosen: true });
  }

  function pause() {
    showPause();
    audio.pause();
  }

  /** @type {(position: number, drill?: Drill | null) => Promise<void>} `drill` is where the drill then stands. */
  function moveTo(position, drill) {
    // The seek comes first, or the end of a silence would sound the place that is being left.
    const moved = audio.seek(position);
    showProgress({ ...progress.get(), position }, drill);
    savePosition({ isChosen: true });
    return moved;
  }

  /** @param {import('./rules/playback').Progress} next */
  function showProgress(next, drill = playback.get()?.drill ?? null) {
    progress.set(next);
    const timings = playback.get()?.timings;
    if (!timings) return;
    const ayah = ayahAt(timings, next.position);
    // A drill turns just before or after an ayah's end, and its neighbour must not be marked for that moment.
    update({ drill, ayah: drill && !(drill.step.hasOpening && ayah === 0) ? drill.step.ayah : ayah });
  }

  /** @param {Report} report */
  function handleReport(report) {
    const { state, position, duration } = report;
    const last = playback.get();
    if (!last || attempt.isOver || hasFailed(last.status)) return;
    if (state === 'failed') return void recovery.failAndCheckAddress(last.track);
    if (!attempt.isReady) return;
    const distance = Math.abs(position - progress.get().position);
    const hasMoved = state === 'playing' && distance > 0;
    if (hasMoved) recovery.watchForStall();
    showProgress({ position, duration });
    // Timings and saving wait for the first sound, so that they do not delay it.
    const wantsTimings = !last.timings && isOlderThan(attempt.askedForTimingsAt, ASK_FOR_TIMINGS_EVERY_MS);
    if (position > 0 && wantsTimings) findTimings(last.track, duration, attempt);
    if (distance >= JUMP_SEC || (hasMoved && isOlderThan(attempt.savedAt, SAVE_EVERY_MS))) savePosition();
    onReport(report);
  }

  /** @type {(track: Track, options: StartOptions, isReconnecting: boolean) => void} `retry` will use these options. */
  function abandon(track, options, isReconnecting) {
    savePosition();
    attempt = newAttempt(options, attempt.isDownload, isReconnecting);
    audio.pause();
    if (!isReconnecting) audio.close(metadataOf(track));
  }

  async function retry() {
    const last = playback.get();
    if (last)
      await start(last.track, last.queue, { ...attempt.options, drill: last.drill, keepsPause: true, deadBefore: 0 });
  }

  /** @param {{ isChosen?: boolean }} [how] `isChosen` is for a pause or a seek. */
  function savePosition({ isChosen } = {}) {
    const { track, drill, savedPlace = 0 } = playback.get() ?? {};
    const { position, duration } = progress.get();
    if (!track || !attempt.isReady || attempt.isOver || duration === 0) return;
    const isFirst = attempt.savedAt === 0;
    attempt.savedAt = now().getTime();
    if (isFirst && track.kind === 'recitation') memory.saveRecording(track);
    if (drill) return;
    if (position >= savedPlace || (isChosen && position >= REPLACES_KEPT_PLACE_SEC)) {
      update({ savedPlace: 0 });
      memory.savePosition(track, { position, duration });
    } else if (isFirst) {
      memory.markLatest(track);
    }
  }

  return {
    attempt: () => attempt,
    start,
    retry,
    play,
    pause,
    showPause,
    moveTo,
    /** @type {typeof moveTo} A player that reached the end of its file has stopped, so this starts it again. */
    async replayFrom(position, drill) {
      const mine = attempt;
      await moveTo(position, drill);
      if (attempt === mine && isOn()) play();
    },
    /** Closes the file before its end, for another that is on its way. */
    leave() {
      const last = playback.get();
      attempt.isOver = true;
      if (last) audio.close(metadataOf(last.track));
    },
    /** Drops a start that is still looking for its file. */
    cancelStart: () => void (requests += 1),
    /** @param {number} speed */
    setSpeed(speed) {
      update({ speed });
      audio.setSpeed(speed);
      memory.saveSpeed(speed);
    },
    /** Forgets the track, and saves nothing. */
    stop() {
      requests += 1;
      attempt = newAttempt({});
      recovery.stop();
      audio.unload();
      playback.set(null);
    },
  };
}
