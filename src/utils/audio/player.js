import { createNowPlaying, hasFailed, wantsSound } from './nowPlaying';
import { createDrilling } from './playerDrill';
import { createPlayerMemory } from './playerMemory';
import { createOutput } from './playerOutput';
import { spanOfStep } from './rules/drill';
import { cutsOf, spanOf } from './rules/juz';
import { isAtEnd, isPast, neighbour, within } from './rules/playback';
import { isSameSound } from './rules/track';
import { playerStrings } from './strings/player';

/** @typedef {import('./rules/track').Track} Track */
/** @typedef {import('./nowPlaying').Playback} Playback */

// Later than this, "previous" first returns to the start of the track.
const JUST_BEGUN_SEC = 5;
// After this many, the rest of the list is probably dead too.
const MOST_DEAD_IN_A_ROW = 3;

/**
 * The listener's commands, and what plays next: the queue, a juz, a drill and the sleep timer. Whatever must happen under a
 * locked screen is driven by reports, never by a timer.
 * @param {import('../services').Services} services
 */
export function createPlayer(services) {
  const { get, now, notice, settings } = services;
  const { playback, progress, update, isOn } = get(createNowPlaying);
  const output = createOutput(services, {
    onReport,
    skipDeadAddress,
    onUntimed,
    onButton: (button) => buttons[button](),
  });
  const { replayFrom } = output;
  const drilling = createDrilling(services, output);
  const buttons = { play: resume, next: goNext, previous };

  /** @param {import('../platform/audio').Report} report */
  function onReport(report) {
    const { state, position } = report;
    const last = /** @type {Playback} */ (playback.get());
    const isActive = wantsSound(last.status);
    const isSleepDue = endSleepIfDue() && isActive;
    const hasEnded = state === 'ended' && isActive;
    const isPastJuz = isActive && isPast(position, spanOf(last).end, last.speed);
    const sleepsAtEnd = isSleepDue || last.sleepAt === 'trackEnd';

    if (isPastJuz) endJuz(last, sleepsAtEnd);
    else if (hasEnded && !last.drill) endTrack(last, sleepsAtEnd);
    else if (isSleepDue) output.pause();
    else if (state === 'paused') output.showPause();
    else if (state === 'playing') update({ status: 'playing' });
    else if (state === 'waiting' && isActive) update({ status: 'loading' });
    if (last.drill) drilling.follow(last.drill, report, isOn());
  }

  /** @type {(last: Playback, isSleepDue: boolean) => void} It stands where it stopped, so "play" goes on from there. */
  function endJuz(last, isSleepDue) {
    if (isSleepDue || !last.repeatsTrack) {
      output.pause();
      update({ sleepAt: null });
    }
    if (last.repeatsTrack) replayFrom(spanOf(last).start);
    else update({ juz: null });
  }

  /** Whether timings fit a file shows only once it has loaded. */
  function onUntimed() {
    const t = playerStrings(settings.get().digits);
    const juz = playback.get()?.juz;
    output.pause();
    update({ juz: juz ? { ...juz, isWhole: true } : null, drill: null });
    notice.set({ message: juz ? t.juz.unfitting : t.drill.unfitting, action: { label: t.playSurah, run: resume } });
  }

  /** @type {(last: Playback, isSleepDue: boolean) => void} If the sleep timer is due, the next track waits paused. */
  function endTrack(last, isSleepDue) {
    const { track, queue, repeatsTrack } = last;
    const memory = get(createPlayerMemory);
    const { duration } = progress.get();
    const next = repeatsTrack ? track : neighbour(last, 1);
    if (isSleepDue || !next) {
      output.pause();
      update({ sleepAt: null });
    }
    if (next && !repeatsTrack) {
      output.attempt().isOver = true;
      output.start(next, queue, { seconds: 0, keepsPause: true, keepsPlace: true });
    } else {
      replayFrom(next ? spanOf(last).start : 0);
    }
    if (!next) update({ juz: null });
    memory.saveFinished(track, duration);
    if (next) memory.markLatest(next);
  }

  function skipDeadAddress() {
    const last = /** @type {Playback} */ (playback.get());
    const { ayah, isIrreplaceable, deadBefore = 0 } = output.attempt().options;
    const next = neighbour(last, 1);
    if (!next || ayah || last.drill || isIrreplaceable || last.juz || deadBefore + 1 >= MOST_DEAD_IN_A_ROW)
      return false;
    notice.set({ message: playerStrings(settings.get().digits).passedOver(last.track) });
    output.start(next, last.queue, { seconds: 0, keepsPlace: true, deadBefore: deadBefore + 1 });
    return true;
  }

  function endSleepIfDue() {
    const sleepAt = playback.get()?.sleepAt;
    const isDue = typeof sleepAt === 'number' && now().getTime() >= sleepAt;
    if (isDue) update({ sleepAt: null });
    return isDue;
  }

  /** Goes on after a pause, or tries again after a failure. */
  async function resume() {
    const { status, drill } = playback.get() ?? {};
    if (!status || wantsSound(status)) return;
    endSleepIfDue();
    const { isReady, isOver } = output.attempt();
    if (status !== 'paused') {
      await output.retry();
    } else if (drill && (isOver || (isReady && isAtEnd(progress.get())))) {
      update({ status: 'loading' });
      await drilling.restartStep(drill);
    } else if (isOver) {
      await step(1);
    } else {
      update({ status: isReady && progress.get().duration > 0 ? 'playing' : 'loading' });
      if (isReady && isAtEnd(progress.get())) await replayFrom(spanOf(/** @type {Playback} */ (playback.get())).start);
      else output.play();
    }
  }

  /**
   * @param {Track} track
   * @param {import('./playerOutput').StartOptions & { queue?: Track[] }} [options] Previous and next walk the queue.
   */
  async function play(track, { queue = [track], ...options } = {}) {
    endSleepIfDue();
    if (options.drill) return output.start(track, queue, options);
    if (options.juz) {
      // Repeating one track would keep it from reaching its end.
      update({ repeatsTrack: false });
      return startInJuz(track, queue, options);
    }
    const last = playback.get();
    const { isReady, isOver } = output.attempt();
    const { ayah } = options;
    const isInPlayer = last && isSameSound(last.track, track) && !isOver;
    const isRetry = hasFailed(last?.status) && !ayah && options.seconds === undefined;
    if (!isInPlayer || !(isReady || isRetry) || (ayah && !last.timings)) return output.start(track, queue, options);

    output.cancelStart();
    // A tap that only resumes, as on Home, leaves a juz or a drill playing.
    if (!(last.juz || last.drill) || ayah || options.seconds !== undefined) update({ queue, juz: null });
    if (ayah && last.timings) {
      output.moveTo(last.timings[ayah - 1].start, null);
    } else if (options.seconds !== undefined) {
      seek(options.seconds);
    }
    return options.keepsPause && last.status === 'paused' ? undefined : resume();
  }

  /** @type {typeof output.start} A saved position is ignored, and nothing before the juz plays. */
  function startInJuz(track, queue, options) {
    const ayah = Math.max(options.ayah ?? 0, cutsOf(options.juz, track).from);
    return output.start(track, queue, { ...options, ayah, seconds: 0, keepsPlace: true });
  }

  /** @type {(seconds: number, staysInStep?: boolean) => void} */
  function seek(seconds, staysInStep) {
    const last = playback.get();
    const { duration } = progress.get();
    if (!last || !output.attempt().isReady || duration === 0) return;
    const { drill, timings } = last;
    const { start, end } = staysInStep && drill && timings ? spanOfStep(drill.step, timings) : spanOf(last);
    const position = within(seconds, { start, end: Math.min(end, duration) });
    output.moveTo(position, drill && !staysInStep ? drilling.afterSeek(drill, position) : drill);
  }

  /** @param {1 | -1} direction */
  async function step(direction) {
    const last = playback.get();
    const track = last && neighbour(last, direction);
    if (!track) return;
    endSleepIfDue();
    await (last.juz ? startInJuz(track, last.queue, { juz: last.juz }) : play(track, { queue: last.queue }));
  }

  function goNext() {
    const drill = playback.get()?.drill;
    return drill ? drilling.next(drill) : step(1);
  }

  async function previous() {
    const last = playback.get();
    const hasJustBegun = !output.attempt().isReady || progress.get().position < JUST_BEGUN_SEC;
    if (last?.drill) await drilling.previous(last.drill);
    else if (last && neighbour(last, -1) && hasJustBegun) await step(-1);
    else seek(0);
  }

  return {
    play,
    pause: output.pause,
    resume,
    stop: output.stop,
    seek: (/** @type {number} */ seconds) => seek(seconds),
    /** @param {number} seconds Negative to go back. Most ayahs are shorter than a skip, so a drill keeps its step. */
    skip: (seconds) => seek(progress.get().position + seconds, true),
    next: goNext,
    previous,
    setSpeed: output.setSpeed,
    /** @param {boolean} repeatsTrack */
    setRepeatsTrack: (repeatsTrack) => update({ repeatsTrack }),
    endJuz: () => update({ juz: null }),
    endDrill: drilling.end,
    /** @param {number | 'trackEnd' | null} minutes */
    setSleep: (minutes) =>
      update({ sleepAt: typeof minutes === 'number' ? now().getTime() + minutes * 60_000 : minutes }),
  };
}
