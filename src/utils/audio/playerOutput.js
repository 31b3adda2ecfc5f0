import { mediaAddress } from '../core/backend';
import { logError, logged } from '../core/log';
import { createNetwork } from '../core/network';
import { createDownloads } from '../downloads/service';
import { createAudio } from '../platform/audio';
import { isDeadAddress } from './deadAddress';
import { createNowPlaying, hasFailed, wantsSound } from './nowPlaying';
import { createPlayerMemory } from './playerMemory';
import { ayahAt } from './rules/timings';
import { playerStrings } from './strings/player';
import { createTimings } from './timings';

/** @typedef {import('./rules/track').Track} Track */
/** @typedef {import('../platform/audio').Report} Report */
/**
 * How to begin. With no `seconds`, `ayah` or `repeat`, at the saved position.
 * @typedef {object} Cue
 * @property {number} [seconds]
 * @property {number} [ayah]
 * @property {import('./nowPlaying').AyahRepeat & { round?: number }} [repeat]
 * @property {boolean} [keepsPause] A paused player stays silent.
 * @property {boolean} [keepsPlace] The listener did not choose this beginning, so a later saved position stays.
 * @property {boolean} [isIrreplaceable] If its address is dead, the next track is no answer.
 * @property {number} [deadBefore] How many dead addresses in a row have led to it.
 */

const SAVE_EVERY_MS = 5000;
// Between two reports, only a seek from the lock screen goes this far.
const JUMP_SEC = 3;
// Whoever pauses or seeks this far into a track that began by itself is listening to it afresh.
const TAKEN_UP_SEC = 5 * 60;
const ASK_FOR_TIMINGS_EVERY_MS = 30_000;
// Reports are at most half a second apart, so this is a wait for bytes.
const HESITATION_MS = 2000;
const STALL_MS = 20_000;
// A stream that breaks again this near to its last break would only loop if it were reconnected.
const SAME_PLACE_SEC = 1;
// A longer silence is not broken unasked: the listener has turned to something else.
const RESUME_WITHIN_MS = 5 * 60_000;

/**
 * A run is one loading of one file. It is cued once it stands where it should begin, and over once the queue is
 * moving on from it. Work that was waiting gives up when it finds another run in its place.
 * @param {Cue} cue
 */
const newRun = (cue, isDownload = false) => ({
  cue,
  isDownload,
  isCued: false,
  isOver: false,
  isReconnecting: false,
  askedForTimingsAt: 0,
  savedAt: 0,
});

/**
 * Gets one file to sound from the right place, keeps that place, and comes back to it when the stream breaks.
 * @param {import('../services').Services} services
 * @param {(report: Report) => void} onReport Hears of a file that is cued and has not failed.
 * @param {() => boolean} onDead Hears of a dead address while its sound is wanted, and says whether it has moved on.
 */
export function createOutput({ get, notice, settings, now }, onReport, onDead) {
  const { playback, progress, update } = get(createNowPlaying);
  const downloads = get(createDownloads);
  const network = get(createNetwork);
  const memory = get(createPlayerMemory);
  const audio = createAudio(hear);
  let run = newRun({});
  let requests = 0;
  let brokeAt = 0;
  /** Until when a returning network starts the sound again. */
  let resumeBy = 0;
  /** @type {ReturnType<typeof setTimeout>[]} */
  let stallTimers = [];

  const strings = () => playerStrings(settings.get().digits);
  const isOn = () => wantsSound(playback.get()?.status);
  /** @type {(time: number, ms: number) => boolean} The clock may also have been set back. */
  const isOlderThan = (time, ms) => Math.abs(now().getTime() - time) >= ms;

  function isDownloaded() {
    const track = playback.get()?.track;
    return Boolean(track && downloads.has(track));
  }
  /** The track began as a stream, and has been downloaded since. */
  const canTurnToFile = () => isDownloaded() && !run.isDownload && !run.isOver && !run.isReconnecting;

  network.subscribe(() => network.get().isOnline && now().getTime() < resumeBy && retry());
  downloads.subscribe(() => {
    if (!canTurnToFile()) return;
    if (playback.get()?.status === 'loading') fail();
    else if (now().getTime() < resumeBy) retry();
  });

  /**
   * Nothing is awaited that is already known, so a stream is usually asked for, and told to play, within the tap.
   * @type {(track: Track, queue: Track[], cue: Cue) => Promise<void>}
   */
  async function start(track, queue, cue) {
    const request = ++requests;
    const mayBeLocal = !downloads.get().value || downloads.has(track);
    const file = mayBeLocal ? await downloads.localSource(track.id).catch(logged('open a download', null)) : null;
    if (request !== requests) return;
    const isDownload = downloads.has(track);
    const source = isDownload ? file : null;
    const isReachable = Boolean(source) || network.get().isOnline;
    if (!isReachable && !run.isOver && !run.isReconnecting) {
      // Whatever is playing goes on.
      notice.set({ message: isDownload ? strings().failed : strings().offline });
      return;
    }

    const loaded =
      isReachable &&
      audio.load(source ?? mediaAddress(track.url), { title: strings().titleOf(track), artist: track.speaker });
    if (isOn()) savePosition();
    run = newRun(cue, isDownload);
    resumeBy = 0;
    const kept = { speed: 1, repeatsTrack: false, sleepAt: null, ...playback.get() };
    if (track !== kept.track) brokeAt = 0;
    // A retry leaves the seek bar where it is.
    if (track !== kept.track || !cue.seconds) progress.set({ position: 0, duration: 0 });
    const status = cue.keepsPause && kept.status === 'paused' ? 'paused' : 'loading';
    playback.set({ ...kept, track, queue, status, timings: null, ayah: 0, repeat: null, savedPlace: 0 });
    if (loaded) await cueUp(track, loaded);
    else fail();
  }

  /** @type {(track: Track, loaded: Promise<number>) => Promise<void>} */
  async function cueUp(track, loaded) {
    const mine = run;
    const { cue } = run;
    watchForStall();
    if (memory.reading()) await memory.reading();
    const ayah = cue.repeat?.from ?? cue.ayah;
    const timings = ayah ? await findTimings(track, await loaded, mine) : null;
    const saved = memory.resumePoint(track);
    const asked = ayah ? (timings?.[ayah - 1].start ?? 0) : cue.seconds;
    // iOS may drop a seek in a file that has not loaded.
    const duration = (asked ?? saved) > 0 ? await loaded : 0;
    if (run !== mine) return;
    // The file may have been replaced by a shorter one.
    const seconds = asked ?? (saved < duration ? saved : 0);

    const lacksTimings = Boolean(ayah) && !timings;
    if (lacksTimings) notice.set({ message: strings().noTimings });
    update({
      speed: memory.speed(),
      repeat: timings && cue.repeat ? { round: 1, ...cue.repeat } : null,
      savedPlace: cue.keepsPlace || lacksTimings ? saved : 0,
    });
    audio.setSpeed(memory.speed());
    if (seconds > 0) {
      progress.set({ position: seconds, duration });
      await moveTo(seconds);
      if (run !== mine) return;
    }
    mine.isCued = true;
    if (isOn()) sound();
    else if (seconds > 0) savePosition();
  }

  /** @type {(track: Track, duration: number, mine: typeof run) => Promise<import('./rules/timings').Timings | null>} */
  async function findTimings(track, duration, mine) {
    mine.askedForTimingsAt = now().getTime();
    const timings = await get(createTimings).fitting(track, duration);
    if (run === mine) update({ timings });
    return timings;
  }

  function sound() {
    watchForStall();
    if (run.isCued)
      audio.play().catch((error) => {
        logError('start the sound', error);
        pause();
      });
  }

  function pause() {
    resumeBy = 0;
    if (!isOn()) return;
    // Between two tracks, the next one must not start.
    if (run.isOver) requests += 1;
    update({ status: 'paused' });
    audio.pause();
    savePosition({ isChosen: true });
  }

  /** @param {number} position */
  function moveTo(position) {
    show({ ...progress.get(), position });
    savePosition({ isChosen: true });
    return audio.seek(position);
  }

  /** @param {import('./rules/playback').Progress} next */
  function show(next) {
    progress.set(next);
    const { timings, repeat } = playback.get() ?? {};
    if (timings) update({ ayah: Math.min(ayahAt(timings, next.position), repeat?.to ?? Infinity) });
  }

  /** @param {Report} report */
  function hear(report) {
    const { state, position, duration } = report;
    const last = playback.get();
    if (!last || run.isOver) return;
    if (hasFailed(last.status)) {
      // The lock screen's play button is a retry.
      if (state !== 'playing') return;
      audio.pause();
      retry();
    } else if (state === 'failed') {
      const hasNotLoaded = !run.isDownload && progress.get().duration === 0;
      fail();
      if (hasNotLoaded && playback.get()?.status === 'failed') judgeAddress(last.track);
    } else if (run.isCued) {
      const distance = Math.abs(position - progress.get().position);
      const hasMoved = state === 'playing' && distance > 0;
      if (hasMoved) watchForStall();
      show({ position, duration });
      // Neither of these holds up the first sound.
      const wantsTimings = !last.timings && isOlderThan(run.askedForTimingsAt, ASK_FOR_TIMINGS_EVERY_MS);
      if (position > 0 && wantsTimings) findTimings(last.track, duration, run);
      if (distance >= JUMP_SEC || (hasMoved && isOlderThan(run.savedAt, SAVE_EVERY_MS))) savePosition();
      onReport(report);
    }
  }

  /** Neither a browser nor iOS reports a stream that merely stops arriving. */
  function watchForStall() {
    stallTimers.forEach(clearTimeout);
    stallTimers = [
      setTimeout(() => isOn() && (canTurnToFile() ? fail() : update({ status: 'loading' })), HESITATION_MS),
      setTimeout(() => isOn() && fail(), STALL_MS),
    ];
  }

  /** The native player stays, since Android could not make another from the background. */
  function fail() {
    const { repeat, sleepAt, savedPlace } = playback.get() ?? {};
    const { position, duration } = progress.get();
    const { isOnline } = network.get();
    const wasOn = isOn();
    const isMidway = run.isCued && duration > 0;
    const isReconnecting =
      canTurnToFile() || (wasOn && isOnline && isMidway && Math.abs(position - brokeAt) >= SAME_PLACE_SEC);
    if (isMidway) brokeAt = position;
    savePosition();
    const cue = isMidway
      ? { ...(repeat ? { repeat } : { seconds: position }), keepsPlace: Boolean(savedPlace) }
      : run.cue;
    run = { ...newRun(cue, run.isDownload), isReconnecting };
    audio.pause();
    if (wasOn) resumeBy = Math.min(now().getTime() + RESUME_WITHIN_MS, Number(sleepAt) || Infinity);
    if (isReconnecting) retry();
    else update({ status: isOnline || isDownloaded() ? 'failed' : 'offline' });
  }

  /** @param {Track} track */
  async function judgeAddress(track) {
    const [mine, request] = [run, requests];
    if (!(await isDeadAddress(track.url)) || run !== mine || request !== requests) return;
    const isWanted = now().getTime() < resumeBy;
    resumeBy = 0;
    if (!isWanted || !onDead()) update({ status: 'dead' });
  }

  async function retry() {
    const last = playback.get();
    if (last) await start(last.track, last.queue, { ...run.cue, keepsPause: true, deadBefore: 0 });
  }

  /** @param {{ isChosen?: boolean }} [how] By a pause or a seek. */
  function savePosition({ isChosen } = {}) {
    const { track, savedPlace = 0 } = playback.get() ?? {};
    const { position, duration } = progress.get();
    if (!track || !run.isCued || run.isOver || duration === 0) return;
    const isFirst = run.savedAt === 0;
    run.savedAt = now().getTime();
    if (isFirst && track.kind === 'recitation') memory.saveRecording(track);
    if (position >= savedPlace || (isChosen && position >= TAKEN_UP_SEC)) {
      update({ savedPlace: 0 });
      memory.savePosition(track, { position, duration });
    } else if (isFirst) {
      memory.markLatest(track);
    }
  }

  return {
    run: () => run,
    start,
    retry,
    sound,
    pause,
    moveTo,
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
      resumeBy = 0;
      run = newRun({});
      stallTimers.forEach(clearTimeout);
      audio.unload();
      playback.set(null);
    },
  };
}
