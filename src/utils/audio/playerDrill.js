import { createNowPlaying } from './nowPlaying';
import { createPlayerMemory } from './playerMemory';
import { spanOfStep, stepAt, stepOn } from './rules/drill';
import { isPast } from './rules/playback';
import { ayahAt } from './rules/timings';

/** @typedef {import('./rules/drill').Drill} Drill */
/** @typedef {import('./rules/drill').DrillStep} DrillStep */
/** @typedef {import('./nowPlaying').Playback} Playback */

// Only the lock screen's seek bar lands this far outside a step.
const STRAY_SEC = 2;

/**
 * Takes the player through a drill's steps. A silence is its ayah played muted, so the reports that end it keep
 * coming under a locked screen, and it follows the speed and a pause like any other step.
 * @param {import('../services').Services} services
 * @param {ReturnType<typeof import('./playerOutput').createOutput>} output
 */
export function createDrilling({ get }, output) {
  const { playback, update } = get(createNowPlaying);
  const current = () => /** @type {Playback} */ (playback.get());
  const memory = get(createPlayerMemory);
  /** @type {DrillStep | undefined} */
  let savedStep;
  /** @type {number | undefined} The index of a step that was sought again, until the player is seen inside it. */
  let returningTo;

  // It stays saved when something else takes the player, so that only its end or the listener forgets it.
  playback.subscribe(() => {
    const { track, drill } = playback.get() ?? {};
    if (track && drill && drill.step !== savedStep) memory.saveDrill(track, drill);
    savedStep = drill?.step;
  });

  /** @type {(drill: Drill, step: DrillStep | null) => Promise<void>} A paused player stays paused. */
  async function goTo(drill, step) {
    const { track, queue, timings, sleepAt } = current();
    const { isReady, isOver } = output.attempt();
    const next = step && queue.find(({ surah }) => surah === step.surah);
    if (!step || !next) {
      output.pause();
      update({ drill: null, sleepAt: sleepAt === 'trackEnd' ? null : sleepAt });
      memory.saveDrill(track, null);
    } else if (next.id === track.id && isReady && !isOver && timings) {
      output.replayFrom(spanOfStep(step, timings).start, { ...drill, step });
    } else {
      output.leave();
      update({ drill: { ...drill, step } });
      await output.start(next, queue, { drill: { ...drill, step }, keepsPause: true });
    }
  }

  return {
    /** @type {(drill: Drill, report: import('../platform/audio').Report, isActive: boolean) => void} */
    follow(drill, { state, position }, isActive) {
      const { timings, speed } = current();
      if (!timings) return;
      const { step } = drill;
      const { start, end } = spanOfStep(step, timings);
      if (isActive && (state === 'ended' || isPast(position, end, speed))) {
        const next = stepAt(drill, step.index + 1);
        const isAdjacent = next?.surah === step.surah && next.ayah === step.ayah + 1 && next.isSilent === step.isSilent;
        // A seek would be heard as a break.
        const flowsOn = isAdjacent && state !== 'ended' && position < end + STRAY_SEC;
        if (flowsOn) update({ drill: { ...drill, step: next }, ayah: next.ayah });
        else goTo(drill, next);
      } else if (position >= start - STRAY_SEC && position <= end + STRAY_SEC) {
        returningTo = undefined;
      } else if (returningTo !== step.index) {
        // Only once, since a player whose seeks land wide would otherwise seek for ever.
        returningTo = step.index;
        goTo(drill, step);
      }
    },
    restartStep: (/** @type {Drill} */ drill) => goTo(drill, drill.step),
    next: (/** @type {Drill} */ drill) => goTo(drill, stepAt(drill, drill.step.skipsTo)),
    /** @param {Drill} drill To the start of this stage or, from its first step, of the one before. */
    previous(drill) {
      const before = stepAt(drill, drill.step.index - 1) ?? drill.step;
      return goTo(drill, stepAt(drill, before.stageStart));
    },
    /** @type {(drill: Drill, position: number) => Drill | null} A seek is heard, and ends the drill if it leaves the range. */
    afterSeek(drill, position) {
      const { timings } = current();
      const step = timings && stepOn(drill, { surah: drill.step.surah, ayah: ayahAt(timings, position) });
      return step && { ...drill, step };
    },
    /** The recitation goes on, but not from the middle of an ayah that was silent. */
    end() {
      const { track, drill, timings } = playback.get() ?? {};
      if (track && drill) memory.saveDrill(track, null);
      const isInFile = timings && output.attempt().isReady && !output.attempt().isOver;
      if (drill?.step.isSilent && isInFile) output.moveTo(spanOfStep(drill.step, timings).start, null);
      else update({ drill: null });
    },
  };
}
