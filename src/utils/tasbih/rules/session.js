import { dayKey } from '../../core/rules/dayKeys.js';
import { typedLength } from '../../core/rules/note.js';
import { isInRange } from '../../core/rules/range.js';

/** @typedef {{ phrase: string, target: number, sequence?: 'afterPrayer' | null }} Goal A sequence's phrase is its title. */
/** @typedef {Goal & { id: string, count: number, startedAt: number, updatedAt: number, completedAt: number | null }} Session */

export const TARGETS = { min: 1, max: 10_000 };
export const USUAL_TARGETS = [33, 99, 100];
export const MAX_PHRASE_LENGTH = 80;
export const MAX_COUNT = 100_000;

/** @param {Pick<Session, 'count' | 'target'>} session */
export const isComplete = ({ count, target }) => count >= target;

/** @type {(goal: Goal, id: string, now: number) => Session} */
export const newSession = ({ phrase, target, sequence = null }, id, now) => ({
  id,
  phrase,
  target,
  sequence,
  count: 0,
  startedAt: now,
  updatedAt: now,
  completedAt: null,
});

/**
 * A session is dated by the tap that completed it.
 * @type {(session: Session, count: number, now: number) => Session}
 */
export const withCount = (session, count, now) => ({
  ...session,
  count,
  updatedAt: now,
  completedAt: count >= session.target ? (session.completedAt ?? now) : null,
});

/**
 * Whether the next tap belongs to a new session. A sequence does not count on past its end.
 * @type {(session: Session, now: Date) => boolean}
 */
export const isOver = ({ count, completedAt, sequence }, now) =>
  count === MAX_COUNT || (completedAt !== null && (Boolean(sequence) || dayKey(new Date(completedAt)) !== dayKey(now)));

/**
 * @param {any} value
 * @returns {Session | null} null unless the database would take it.
 */
export function restoreSession(value) {
  const isSound =
    typeof value?.id === 'string' &&
    typeof value.phrase === 'string' &&
    isInRange(typedLength(value.phrase), { min: 1, max: MAX_PHRASE_LENGTH }) &&
    isInRange(value.target, TARGETS) &&
    [undefined, null, 'afterPrayer'].includes(value.sequence) &&
    isInRange(value.count, { min: 0, max: MAX_COUNT }) &&
    [value.startedAt, value.updatedAt, value.completedAt ?? 0].every(Number.isSafeInteger);
  return isSound ? withCount(value, value.count, value.updatedAt) : null;
}
