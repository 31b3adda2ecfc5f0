import { addDays, dayKey } from '../core/rules/dayKeys.js';
import { cleanLine } from '../core/rules/note.js';
import { TOUCH } from '../storage/sql/database.js';
import { selectColumn, selectValue } from '../storage/sql/select.js';
import { daysToKeep, isDone, isSamePlan, MAX_DEEDS, plannedOn, planOn, plansAfterEdit, VALUES } from './rules/deeds.js';
import { linkByTitle, SUGGESTED_TITLES, USUAL_FAST_DAYS } from './rules/suggestions.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules/deeds.js').Deed} Deed */
/** @typedef {import('./rules/deeds.js').DatedPlan} DatedPlan */
/** @typedef {import('./rules/suggestions.js').Suggestion} Suggestion */

export const DEEDS = 'deeds';

const PLANS =
  'SELECT json_group_array(json_array(since, target, weekdays, archived) ORDER BY since DESC) FROM deed_plan';
const LATEST_DAY = '(SELECT max(since) FROM deed_plan WHERE deed_id = id)';

/** @type {(json: string) => DatedPlan[]} */
const toPlans = (json) =>
  /** @type {[string, number | null, number | null, number][]} */ (JSON.parse(json)).map(
    ([since, target, weekdays, archived]) => ({
      since,
      target,
      weekdays,
      archived: archived === 1,
    }),
  );

/**
 * Every deed in the user's order, with the plans and entries that touch a span of days. Each is found
 * by its primary key, so the cost does not grow with the years.
 * @param {Database} db
 * @param {string} from
 * @param {string} to
 * @param {string} today A deed that was added or edited under a clock that ran ahead shows today as it was left.
 * @returns {Promise<import('./rules/deeds.js').DeedRecord[]>}
 */
export async function readDeedRecords(db, from, to, today) {
  /** @type {(import('./rules/deeds.js').Named & { plans: string, ahead: string, entries: string })[]} */
  const rows = await db.getAllAsync(
    `WITH span (first_day, last_day, today) AS (VALUES (?, ?, ?))
     SELECT id, title, suggestion,
       (${PLANS} WHERE deed_id = id AND since <= last_day AND since >= coalesce(
          (SELECT max(since) FROM deed_plan WHERE deed_id = id AND since <= first_day), first_day)) AS plans,
       (${PLANS} WHERE deed_id = id AND since = ${LATEST_DAY} AND since > today) AS ahead,
       (SELECT json_group_object(day, json_object('value', value, 'ticked', ticked)) FROM deed_entry
        WHERE deed_id = id AND day BETWEEN first_day AND last_day) AS entries
     FROM deed, span ORDER BY position, id`,
    [from, to, today],
  );
  return linkByTitle(rows).map(({ id, title, suggestion, ...row }) => {
    const entries = JSON.parse(row.entries);
    const ahead = entries[today] ? [] : toPlans(row.ahead).map((plan) => ({ ...plan, since: today }));
    return { id, title, suggestion, plans: [...ahead, ...toPlans(row.plans)], entries };
  });
}

/**
 * @param {Database} db
 * @returns {Promise<Deed[]>} Every deed in the user's order, as last edited. CROSS keeps SQLite from scanning every plan.
 */
export async function listDeeds(db) {
  /** @type {(Omit<Deed, 'archived'> & { archived: number })[]} */
  const rows = await db.getAllAsync(
    `SELECT id, title, suggestion, target, weekdays, archived FROM deed
     CROSS JOIN deed_plan ON deed_id = id AND since = ${LATEST_DAY}
     ORDER BY position, id`,
    [],
  );
  return linkByTitle(rows).map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** @type {(db: Database, key: Suggestion) => Promise<Deed | undefined>} */
export const findSuggested = async (db, key) => (await listDeeds(db)).find(({ suggestion }) => suggestion === key);

/** @type {(db: Database, id: string) => Promise<DatedPlan[]>} From the newest to the oldest. */
const readPlans = async (db, id) => toPlans(await selectValue(db, `${PLANS} WHERE deed_id = ?`, [id]));

/** @type {(db: Database, from: string) => Promise<string[]>} The days on which any deed has an entry. */
const listRecordedDays = (db, from) =>
  selectColumn(
    db,
    'SELECT DISTINCT day FROM deed CROSS JOIN deed_entry ON deed_id = id AND day >= ? WHERE value + ticked > 0 ORDER BY day',
    [from],
  );

/** @type {(db: Database, id: string, wanted: import('./rules/deeds.js').Plan, keptDays: string[], now: Date) => Promise<void>} */
async function applyPlan(db, id, wanted, keptDays, now) {
  const today = dayKey(now);
  const plans = await readPlans(db, id);
  const next = plansAfterEdit(plans, wanted, today, keptDays);
  const laterTimes = await selectColumn(
    db,
    'DELETE FROM deed_plan WHERE deed_id = ? AND since >= ? RETURNING updated_at + 1',
    [id, today],
  );
  await db.runAsync(
    `INSERT INTO deed_plan (deed_id, since, target, weekdays, archived, updated_at)
     SELECT ?, value ->> 'since', value ->> 'target', value ->> 'weekdays', value ->> 'archived', ? FROM json_each(?)`,
    [id, Math.max(now.getTime(), ...laterTimes), JSON.stringify(next)],
  );
  // A number that had reached its target is done as a yes or no too.
  const reached = next[0].target === null && planOn(plans, today)?.target;
  if (reached) {
    await db.runAsync('UPDATE deed_entry SET ticked = 1 WHERE deed_id = ? AND day = ? AND value >= ?', [
      id,
      today,
      reached,
    ]);
  }
}

/**
 * Adds, edits, archives or restores a deed, from today on. A new name alone leaves its plans as they are.
 * @param {Database} db
 * @param {Deed} deed
 * @param {Date} now
 */
export async function saveDeed(db, deed, now) {
  await db.runAsync(
    `INSERT INTO deed (id, title, suggestion, position, updated_at)
     VALUES (?, ?, ?, (SELECT coalesce(max(position), 0) + 1 FROM deed), ?) ON CONFLICT (id)
     DO UPDATE SET title = excluded.title, suggestion = coalesce(suggestion, excluded.suggestion), ${TOUCH}
     WHERE title != excluded.title`,
    [deed.id, cleanLine(deed.title), deed.suggestion ?? null, now.getTime()],
  );
  const [latest] = await readPlans(db, deed.id);
  if (isSamePlan(latest, deed)) return;
  await applyPlan(db, deed.id, deed, daysToKeep(dayKey(now), await listRecordedDays(db, dayKey(now))), now);
}

/**
 * Adds those that the user lacks, and restores any that is archived.
 * @type {(db: Database, keys: Suggestion[], newId: () => string, now: Date) => Promise<boolean>} false, with nothing
 *   added, if there is no room for them.
 */
export async function addSuggested(db, keys, newId, now) {
  const deeds = await listDeeds(db);
  const wanted = keys.map(
    (key) =>
      deeds.find(({ suggestion }) => suggestion === key) ?? {
        id: newId(),
        title: SUGGESTED_TITLES[key],
        suggestion: key,
        target: null,
        weekdays: key === 'fast' ? USUAL_FAST_DAYS : null,
      },
  );
  if (new Set([...deeds, ...wanted]).size > Math.max(MAX_DEEDS, deeds.length)) return false;
  for (const deed of wanted) await saveDeed(db, { ...deed, archived: false }, now);
  return true;
}

/**
 * Moves a deed past its neighbour that is not archived.
 * @param {Database} db
 * @param {string} id
 * @param {1 | -1} step
 */
export async function moveDeed(db, id, step) {
  const ids = (await listDeeds(db)).filter((deed) => !deed.archived).map((deed) => deed.id);
  const from = ids.indexOf(id);
  if (from === -1 || ids[from + step] === undefined) return;
  [ids[from], ids[from + step]] = [ids[from + step], id];
  // All are numbered again: deeds merged from a backup may share a position.
  await db.runAsync('UPDATE deed SET position = moved.key FROM json_each(?) AS moved WHERE deed.id = moved.value', [
    JSON.stringify(ids),
  ]);
}

/** @type {(db: Database, id: string) => Promise<void>} */
export async function deleteDeed(db, id) {
  await db.runAsync('DELETE FROM deed_entry WHERE deed_id = ?', [id]);
  await db.runAsync('DELETE FROM deed_plan WHERE deed_id = ?', [id]);
  await db.runAsync('DELETE FROM deed WHERE id = ?', [id]);
}

/** @type {(db: Database, id: string) => Promise<number>} */
export const countRecordedDays = (db, id) =>
  selectValue(db, 'SELECT count(*) FROM deed_entry WHERE deed_id = ? AND value + ticked > 0', [id]);

/**
 * The plan that the screen shows for a day. One that is dated ahead moves to today with today's first entry.
 * @type {(db: Database, id: string, day: string, now: Date) => Promise<DatedPlan | undefined>}
 */
async function planForEntry(db, id, day, now) {
  const plans = await readPlans(db, id);
  const plan = planOn(plans, day);
  if (day !== dayKey(now) || isSamePlan(plan, plans[0])) return plan;
  const entries = await db.getAllAsync('SELECT 1 FROM deed_entry WHERE deed_id = ? AND day = ?', [id, day]);
  if (entries.length > 0) return plan;
  await applyPlan(db, id, plans[0], await listRecordedDays(db, addDays(day, 1)), now);
  return plans[0];
}

/** @type {(db: Database, id: string, day: string, value: number, now: Date) => Promise<void>} A yes is 1. */
export async function setEntry(db, id, day, value, now) {
  const isTick = (await planForEntry(db, id, day, now))?.target === null;
  const column = isTick ? 'ticked' : 'value';
  await db.runAsync(
    `INSERT INTO deed_entry (deed_id, day, value, ticked, updated_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET ${column} = excluded.${column}, ${TOUCH}`,
    [id, day, isTick ? 0 : value, Number(isTick && value > 0), now.getTime()],
  );
}

/**
 * A number is raised to its target.
 * @type {(db: Database, id: string, day: string, now: Date) => Promise<{ id: string, day: string, value: number } | undefined>}
 *   What the entry was, if it has changed.
 */
export async function completeDeed(db, id, day, now) {
  const deed = plannedOn(await readDeedRecords(db, day, day, dayKey(now)), day).find((each) => each.id === id);
  if (!deed || isDone(deed)) return undefined;
  await setEntry(db, id, day, deed.target ?? 1, now);
  return { id, day, value: deed.value };
}

/**
 * It adds in SQL, so that no quick tap is lost.
 * @type {(db: Database, id: string, day: string, now: Date) => Promise<void>}
 */
export async function addOneToEntry(db, id, day, now) {
  await planForEntry(db, id, day, now);
  await db.runAsync(
    `INSERT INTO deed_entry (deed_id, day, value, updated_at) VALUES (?, ?, 1, ?)
     ON CONFLICT DO UPDATE SET value = min(value + 1, ?), ${TOUCH}`,
    [id, day, now.getTime(), VALUES.max],
  );
}
