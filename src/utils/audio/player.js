import { createNowPlaying, hasFailed, wantsSound } from './nowPlaying';
import { createPlayerMemory } from './playerMemory';
import { createOutput } from './playerOutput';
import { cutsOf, spanOf } from './rules/juz';
import { isAtEnd, neighbour } from './rules/playback';
import { ayahAt } from './rules/timings';
import { isSameSound } from './rules/track';
import { playerStrings } from './strings/player';

/** @typedef {import('./rules/track').Track} Track */
/** @typedef {import('./nowPlaying').Playback} Playback */

// Half the time between reports, so that a repeat or a juz ends at the report nearest to its last ayah's end.
const END_EARLY_SEC = 0.12;
// Later than this, "previous" first returns to the start of the track.
const JUST_BEGUN_SEC = 5;
// A seek stops this short of the end, so that every platform then ends the track in its usual way.
const LAST_MOMENT_SEC = 0.3;
// After this many, the rest of the list is probably dead too.
const MOST_DEAD_IN_A_ROW = 3;

/**
 * The listener's commands, and what plays next: the queue, a juz, repeats and the sleep timer. Whatever must happen under a
 * locked screen is driven by reports, never by a timer.
 * @param {import('../services').Services} services
 */
export function createPlayer(services) {
  const { get, now, notice, settings } = services;
  const { playback, progress, update, isOn } = get(createNowPlaying);
  const output = createOutput(services, {
    onReport,
    skipDeadAddress,
    onUntimedJuz,
    onButton: (button) => buttons[button](),
  });
  const buttons = { play: resume, next: () => step(1), previous };

  /** @param {import('../platform/audio').Report} report */
  function onReport({ state, position }) {
    const last = /** @type {Playback} */ (playback.get());
    const { repeat, timings } = last;
    const isActive = wantsSound(last.status);
    const isSleepDue = endSleepIfDue() && isActive;
    const hasEnded = state === 'ended' && isActive;
    const isPastRange = repeat && timings && position >= timings[repeat.to - 1].end - END_EARLY_SEC;
    const isPastJuz = isActive && position >= spanOf(last).end - END_EARLY_SEC;
    const sleepsAtEnd = isSleepDue || last.sleepAt === 'trackEnd';

    if (isPastJuz) endJuz(last, sleepsAtEnd);
    else if (hasEnded && !repeat) endTrack(last, sleepsAtEnd);
    else if (isSleepDue) output.pause();
    else if (state === 'paused') output.showPause();
    else if (repeat && timings && (hasEnded || (isPastRange && isActive))) endRound(repeat, timings);
    else if (state === 'playing') update({ status: 'playing' });
    else if (state === 'waiting' && isActive) update({ status: 'loading' });
  }

  /** @type {(repeat: NonNullable<Playback['repeat']>, timings: import('./rules/timings').Timings) => void} */
  function endRound(repeat, timings) {
    if (repeat.round >= repeat.times) {
      output.pause();
      update({ repeat: null });
    } else {
      update({ repeat: { ...repeat, round: repeat.round + 1 }, ayah: repeat.from });
      replayFrom(timings[repeat.from - 1].start);
    }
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

  /** @param {import('./rules/juz').PlayedJuz} juz Whether timings fit a file shows only once it has loaded. */
  function onUntimedJuz(juz) {
    const t = playerStrings(settings.get().digits);
    output.pause();
    update({ juz: { ...juz, isWhole: true } });
    notice.set({ message: t.juz.unfitting, action: { label: t.playSurah, run: resume } });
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
    const { ayah, repeat, isIrreplaceable, deadBefore = 0 } = output.attempt().options;
    const next = neighbour(last, 1);
    if (!next || ayah || repeat || isIrreplaceable || last.juz || deadBefore + 1 >= MOST_DEAD_IN_A_ROW) return false;
    notice.set({ message: playerStrings(settings.get().digits).passedOver(last.track) });
    output.start(next, last.queue, { seconds: 0, keepsPlace: true, deadBefore: deadBefore + 1 });
    return true;
  }

  /** @param {number} seconds */
  async function replayFrom(seconds) {
    const attempt = output.attempt();
    await output.moveTo(seconds);
    // A player that reached the end of its file has stopped.
    if (output.attempt() === attempt && isOn()) output.play();
  }

  function endSleepIfDue() {
    const sleepAt = playback.get()?.sleepAt;
    const isDue = typeof sleepAt === 'number' && now().getTime() >= sleepAt;
    if (isDue) update({ sleepAt: null });
    return isDue;
  }

  /** Goes on after a pause, or tries again after a failure. */
  async function resume() {
    const status = playback.get()?.status;
    if (!status || wantsSound(status)) return;
    endSleepIfDue();
    const { isReady, isOver } = output.attempt();
    if (status !== 'paused') {
      await output.retry();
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
    if (options.juz) {
      // Repeating one track would keep it from reaching its end.
      update({ repeatsTrack: false });
      return startInJuz(track, queue, options);
    }
    const last = playback.get();
    const { isReady, isOver } = output.attempt();
    const ayah = options.repeat?.from ?? options.ayah;
    const isInPlayer = last && isSameSound(last.track, track) && !isOver;
    const isRetry = hasFailed(last?.status) && !ayah && options.seconds === undefined;
    if (!isInPlayer || !(isReady || isRetry) || (ayah && !last.timings)) return output.start(track, queue, options);

    output.cancelStart();
    // A tap that only resumes, as on Home, leaves a juz playing.
    if (!last.juz || ayah || options.seconds !== undefined) update({ queue, juz: null });
    if (ayah && last.timings) {
      update({ repeat: options.repeat ? { round: 1, ...options.repeat } : null });
      output.moveTo(last.timings[ayah - 1].start);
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

  /** @param {number} seconds */
  function seek(seconds) {
    const last = playback.get();
    const { duration } = progress.get();
    if (!last || !output.attempt().isReady || duration === 0) return;
    const { start, end } = spanOf(last);
    const position = Math.min(Math.max(seconds, start), Math.min(end, duration) - LAST_MOMENT_SEC);
    const ayah = last.timings ? ayahAt(last.timings, position) : 0;
    if (last.repeat && (ayah < last.repeat.from || ayah > last.repeat.to)) update({ repeat: null });
    output.moveTo(position);
  }

  /** @param {1 | -1} direction */
  async function step(direction) {
    const last = playback.get();
    const track = last && neighbour(last, direction);
    if (!track) return;
    endSleepIfDue();
    await (last.juz ? startInJuz(track, last.queue, { juz: last.juz }) : play(track, { queue: last.queue }));
  }

  async function previous() {
    const last = playback.get();
    const hasJustBegun = !output.attempt().isReady || progress.get().position < JUST_BEGUN_SEC;
    if (last && neighbour(last, -1) && hasJustBegun) await step(-1);
    else seek(0);
  }

  return {
    play,
    pause: output.pause,
    resume,
    stop: output.stop,
    seek,
    /** @param {number} seconds Negative to go back. */
    skip: (seconds) => seek(progress.get().position + seconds),
    next: buttons.next,
    previous,
    setSpeed: output.setSpeed,
    /** @param {boolean} repeatsTrack */
    setRepeatsTrack: (repeatsTrack) => update({ repeatsTrack }),
    endJuz: () => update({ juz: null }),
    endRepeat: () => update({ repeat: null }),
    /** @param {number | 'trackEnd' | null} minutes */
    setSleep: (minutes) =>
      update({ sleepAt: typeof minutes === 'number' ? now().getTime() + minutes * 60_000 : minutes }),
  };
}
