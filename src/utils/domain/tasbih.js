import { fold } from './arabic.js';
import { cleanNote } from './note.js';
import { isInRange } from './range.js';

/** @typedef {{ phrase: string, target: number }} Goal */
/** @typedef {Goal & { id: string, count: number, startedAt: number, updatedAt: number }} Session */

export const TARGETS = { min: 1, max: 10_000 };
export const USUAL_TARGETS = [33, 99, 100];
export const MAX_PHRASE_LENGTH = 80;
export const MAX_COUNT = 100_000;

/** @param {string} typed */
export const cleanPhrase = (typed) => cleanNote(typed).replace(/\s+/g, ' ');

/**
 * Equal for the same words, whatever their vowels, spacing and punctuation.
 * @param {string} phrase
 */
export const phraseKey = (phrase) => fold(phrase).replace(/[.,،؛!«»"()]/g, '');

/** @param {Session} session */
export const isComplete = ({ count, target }) => count >= target;

/**
 * The session that follows another. One in which nothing was counted is reused, so it leaves no row behind.
 * @param {Session} previous
 * @param {Partial<Goal>} change
 * @param {{ id: string, now: number }} fresh
 * @returns {Session}
 */
export function nextSession(previous, change, { id, now }) {
  // The last one started is the current one, even if the clock has been set back.
  const startedAt = Math.max(now, previous.startedAt + 1);
  return {
    ...previous,
    ...change,
    id: previous.count === 0 ? previous.id : id,
    count: 0,
    startedAt,
    updatedAt: startedAt,
  };
}

/**
 * @param {Session} session
 * @param {1 | -1} step
 * @param {number} now
 * @returns {Session}
 */
export const counted = (session, step, now) => ({
  ...session,
  count: Math.max(session.count + step, 0),
  // Of two copies of a session, the one updated last is kept.
  updatedAt: Math.max(now, session.updatedAt + 1),
});

/**
 * @param {any} value
 * @returns {value is Session}
 */
export const isSession = (value) =>
  typeof value?.id === 'string' &&
  typeof value.phrase === 'string' &&
  isInRange([...value.phrase].length, { min: 1, max: MAX_PHRASE_LENGTH }) &&
  isInRange(value.target, TARGETS) &&
  isInRange(value.count, { min: 0, max: MAX_COUNT }) &&
  [value.startedAt, value.updatedAt].every(Number.isSafeInteger);
