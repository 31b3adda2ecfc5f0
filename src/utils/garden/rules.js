import { wordsKey } from '../core/rules/note.js';
import { stepOf } from '../tasbih/rules/afterPrayer.js';

export const REWARDS = /** @type {const} */ (['tree', 'treasure', 'house', 'palace']);
export const UNITS = { min: 1, max: 1_000_000 };

/** @typedef {(typeof REWARDS)[number]} Reward */
/** @typedef {Record<Reward, number>} Totals */
/** @typedef {Record<string, number>} UnitsByAct */

/**
 * @typedef {object} Act
 * @property {string} id
 * @property {string} title
 * @property {'time' | 'day' | 'mosque'} unit
 * @property {Reward} reward
 * @property {number} perUnit
 * @property {number} unitsRequired
 * @property {Record<string, number>} phrases Tasbih phrases that are this act, with the units in one saying.
 */

/** @type {(act: Act, units: number) => number} */
export const rewardsOf = ({ perUnit, unitsRequired }, units) => Math.floor((units * perUnit) / unitsRequired);

/**
 * How many more units bring the act's next reward.
 * @type {(act: Act, units: number) => number}
 */
export const unitsToNext = ({ perUnit, unitsRequired }, units) =>
  Math.ceil((unitsRequired - ((units * perUnit) % unitsRequired)) / perUnit);

/**
 * Each act is rounded down by itself, so halves of two acts make no reward.
 * @param {Act[]} acts
 * @param {UnitsByAct} units
 */
export function totalRewards(acts, units) {
  const totals = { tree: 0, treasure: 0, house: 0, palace: 0 };
  for (const act of acts) totals[act.reward] += rewardsOf(act, units[act.id] ?? 0);
  return totals;
}

/** @type {WeakMap<Act[], Map<string, { actId: string, unitsPerSaying: number }>>} A history asks for every row. */
const actsByWords = new WeakMap();

/**
 * The act that a tasbih phrase is, if any.
 * @param {Act[]} acts
 * @param {string} phrase
 */
export function actOfPhrase(acts, phrase) {
  const known =
    actsByWords.get(acts) ??
    new Map(
      acts.flatMap(({ id: actId, phrases }) =>
        Object.entries(phrases).map(([words, unitsPerSaying]) => [wordsKey(words), { actId, unitsPerSaying }]),
      ),
    );
  actsByWords.set(acts, known);
  return known.get(wordsKey(phrase)) ?? null;
}

/**
 * A tasbih session as an entry of the garden, if its phrase is one of the acts. The two share their id and date.
 * @param {Act[]} acts
 * @param {import('../tasbih/rules/session.js').Session} session
 * @returns {import('./sql.js').Entry | null}
 */
export function entryOfSession(acts, session) {
  const { id, count, completedAt, updatedAt } = session;
  // The steps of a sequence are all one act.
  const match = actOfPhrase(acts, stepOf(session).phrase);
  return match && { id, actId: match.actId, units: count * match.unitsPerSaying, createdAt: completedAt ?? updatedAt };
}

/**
 * How many of a reward the garden draws: each of the first few, then equally many more for each tenfold
 * growth, until every place is taken.
 * @param {number} earned
 * @param {{ exact: number, places: number, fullAt: number }} scale
 */
export function drawnCount(earned, { exact, places, fullAt }) {
  if (earned <= exact) return earned;
  const growth = Math.log(earned / exact) / Math.log(fullAt / exact);
  return Math.min(exact + Math.ceil(growth * (places - exact)), places, earned);
}
