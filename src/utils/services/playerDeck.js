import { ayahAt } from '../domain/timings';
import { playerStrings } from '../i18n/player';
import { createAudio } from '../platform/audio';
import { mediaAddress } from './backend';
import { createDownloads } from './downloads';
import { createNetwork } from './network';
import { createNowPlaying, hasFailed, wantsSound } from './nowPlaying';
import { createPlayerMemory } from './playerMemory';
import { createTimings } from './timings';

/** @typedef {import('../domain/track').Track} Track */
/** @typedef {import('../platform/audio').Report} Report */
/**
 * Where to begin. With none of these, at the saved position.
 * @typedef {{ seconds?: number, ayah?: number, repeat?: import('./nowPlaying').AyahRepeat & { round?: number } }} Cue
 */

const SAVE_EVERY_MS = 5000;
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
const newRun = (cue) => ({ cue, isCued: false, isOver: false, hasAskedForTimings: false, savedAt: 0 });

/**
 * Gets one file to sound from the right place, keeps that place, and comes back to it when the stream breaks.
 * @param {import('./index').Services} services
 * @param {(report: Report) => void} onReport Hears of a file that is cued and has not failed.
 */
export function createDeck({ get, notice, settings, now }, onReport) {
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

  network.subscribe(() => network.get().isOnline && now().getTime() < resumeBy && retry());

  /**
   * Nothing is awaited that is already known, so a stream is usually asked for, and told to play, within the tap.
   * @type {(track: Track, queue: Track[], cue: Cue) => Promise<void>}
   */
  async function start(track, queue, cue) {
    const request = ++requests;
    const mayBeLocal = !downloads.get().value || downloads.find(track.id)?.state === 'done';
    const source = mayBeLocal ? await downloads.localSource(track.id).catch(() => null) : null;
    if (request !== requests) return;
    const isReachable = Boolean(source) || network.get().isOnline;
    if (!isReachable && !run.isOver) {
      // Whatever is playing goes on.
      notice.set({ message: strings().offline });
      return;
    }

    const loaded =
      isReachable &&
      audio.load(source ?? mediaAddress(track.url), { title: strings().titleOf(track), artist: track.speaker });
    if (isOn()) savePosition();
    run = newRun(cue);
    resumeBy = 0;
    const kept = { speed: 1, repeatsTrack: false, sleepAt: null, ...playback.get() };
    if (track !== kept.track) brokeAt = 0;
    // A retry leaves the seek bar where it is.
    if (track !== kept.track || !cue.seconds) progress.set({ position: 0, duration: 0 });
    playback.set({ ...kept, track, queue, status: 'loading', timings: null, ayah: 0, repeat: null });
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
    const seconds = ayah ? (timings?.[ayah - 1].start ?? 0) : (cue.seconds ?? memory.resumePoint(track));
    // iOS may drop a seek in a file that has not loaded.
    const duration = seconds > 0 ? await loaded : 0;
    if (run !== mine) return;

    if (ayah && !timings) notice.set({ message: strings().noTimings });
    update({ speed: memory.speed(), repeat: timings && cue.repeat ? { round: 1, ...cue.repeat } : null });
    audio.setSpeed(memory.speed());
    if (seconds > 0) {
      progress.set({ position: seconds, duration });
      await moveTo(seconds);
      if (run !== mine) return;
    }
    mine.isCued = true;
    if (isOn()) sound();
  }

  /** @type {(track: Track, duration: number, mine: typeof run) => Promise<import('../domain/timings').Timings | null>} */
  async function findTimings(track, duration, mine) {
    mine.hasAskedForTimings = true;
    const timings = await get(createTimings).fitting(track, duration);
    if (run === mine) update({ timings });
    return timings;
  }

  function sound() {
    watchForStall();
    if (run.isCued) audio.play().catch(pause);
  }

  function pause() {
    resumeBy = 0;
    if (!isOn()) return;
    // Between two tracks, the next one must not start.
    if (run.isOver) requests += 1;
    update({ status: 'paused' });
    audio.pause();
    savePosition();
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
      fail();
    } else if (run.isCued) {
      const hasMoved = state === 'playing' && position !== progress.get().position;
      if (hasMoved) watchForStall();
      show({ position, duration });
      // Neither of these holds up the first sound.
      if (position > 0 && !run.hasAskedForTimings) findTimings(last.track, duration, run);
      if (hasMoved && Math.abs(now().getTime() - run.savedAt) >= SAVE_EVERY_MS) savePosition();
      onReport(report);
    }
  }

  /** Neither a browser nor iOS reports a stream that merely stops arriving. */
  function watchForStall() {
    stallTimers.forEach(clearTimeout);
    stallTimers = [
      setTimeout(() => isOn() && update({ status: 'loading' }), HESITATION_MS),
      setTimeout(() => isOn() && fail(), STALL_MS),
    ];
  }

  /** The native player stays, since Android could not make another from the background. */
  function fail() {
    const { repeat, sleepAt } = playback.get() ?? {};
    const { position, duration } = progress.get();
    const { isOnline } = network.get();
    const wasOn = isOn();
    const isMidway = run.isCued && duration > 0;
    const isWorthReconnecting = wasOn && isOnline && isMidway && Math.abs(position - brokeAt) >= SAME_PLACE_SEC;
    if (isMidway) brokeAt = position;
    savePosition();
    run = newRun(isMidway ? (repeat ? { repeat } : { seconds: position }) : run.cue);
    audio.pause();
    if (wasOn) resumeBy = Math.min(now().getTime() + RESUME_WITHIN_MS, Number(sleepAt) || Infinity);
    if (isWorthReconnecting) retry();
    else update({ status: isOnline ? 'failed' : 'offline' });
  }

  async function retry() {
    const last = playback.get();
    if (last) await start(last.track, last.queue, run.cue);
  }

  function savePosition() {
    const track = playback.get()?.track;
    if (!track || !run.isCued || run.isOver || progress.get().duration === 0) return;
    if (run.savedAt === 0 && track.kind === 'recitation') memory.saveRecording(track);
    run.savedAt = now().getTime();
    memory.savePosition(track, progress.get());
  }

  return {
    run: () => run,
    start,
    retry,
    sound,
    pause,
    moveTo,
    savePosition,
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
