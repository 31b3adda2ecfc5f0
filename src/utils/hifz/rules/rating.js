import { FSRS6_DEFAULT_WEIGHTS, FSRS6_MODEL_BOUNDS, FSRS6Algorithm } from 'ts-fsrs/models/fsrs-6';
import { daysBetween } from '../../core/rules/dayKeys.js';
import { earlierOf, GRADES, RECENT_REVISIONS } from './record.js';
import { LONGEST_GAPS } from './settings.js';

/** @typedef {import('./record.js').PageRecord} PageRecord */

const RETENTION = 0.9;
/** The longest wait after each grade. To FSRS a hard recall is still a success, which it would put off for longer. */
const LONGEST_WAITS = { 1: 1, 2: 7, 3: LONGEST_GAPS.max, 4: LONGEST_GAPS.max };

const fsrs = new FSRS6Algorithm([...FSRS6_DEFAULT_WEIGHTS], false, FSRS6_MODEL_BOUNDS);

/**
 * A page after today's recital. A second rating on one day takes the place of the first.
 * @type {(record: PageRecord, grade: import('./record.js').Grade, hasSlipped: boolean, today: string) => PageRecord}
 */
export function rated(record, grade, hasSlipped, today) {
  const earlier = earlierOf(record, today);
  // A page that gained ayahs today starts again as a new one.
  const memory = earlier?.known === record.known ? earlier : null;
  // Bounded, so that a wrong clock cannot pass for years of remembering.
  const elapsed = Math.min(Math.max(daysBetween(memory?.seenOn ?? today, today), 0), LONGEST_GAPS.max);
  const { stability, difficulty } = fsrs.next_state(memory, elapsed, grade);
  return {
    ...record,
    stability,
    difficulty,
    seenOn: today,
    interval: Math.min(fsrs.next_interval(stability, RETENTION), LONGEST_WAITS[grade]),
    grade,
    revisions: (earlier?.revisions ?? 0) + 1,
    recentLeft: memory ? Math.max(memory.recentLeft - Number(grade > GRADES.again), 0) : RECENT_REVISIONS,
    slippedOn: hasSlipped ? today : null,
    changedOn: today,
    earlier,
  };
}
