import { TOUCH } from '../../storage/sql/database.js';
import { selectJson } from '../../storage/sql/select.js';
import { knownAyahsOn, LAST_PAGE } from '../rules/known.js';
import { planDay, progressOf } from '../rules/plan.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/record.js').PageRecord} PageRecord */

/** The topic of pages and slips alike. */
export const HIFZ = 'hifz';

/** Each column of `hifz_page`, by its name in a record. */
const COLUMNS = Object.entries({
  page: 'page',
  known: 'known',
  stability: 'stability',
  difficulty: 'difficulty',
  seenOn: 'seen_on',
  interval: 'interval_days',
  grade: 'grade',
  revisions: 'revisions',
  recentLeft: 'recent_left',
  slippedOn: 'slipped_on',
  changedOn: 'changed_on',
  earlier: 'earlier',
});
const FIELDS = COLUMNS.map(([name, column]) => `'${name}', ${name === 'earlier' ? 'json(earlier)' : column}`);

/** It takes the time, and records as JSON. */
export const PUT_PAGES = `
  INSERT INTO hifz_page SELECT ${COLUMNS.map(([name]) => `value ->> '${name}'`)}, ? FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET ${COLUMNS.map(([, column]) => `${column} = excluded.${column}`)}, ${TOUCH}`;

/** @type {(db: Database, first?: number, last?: number) => Promise<PageRecord[]>} The pages of which something is known. */
export const listPages = (db, first = 1, last = LAST_PAGE) =>
  selectJson(
    db,
    `SELECT json_group_array(json_object(${FIELDS}) ORDER BY page) FROM hifz_page WHERE page BETWEEN ? AND ?`,
    [first, last],
  );

/** @type {(db: Database, pages: number[], records: PageRecord[], now: Date) => Promise<void>} A page with no record is forgotten. */
export async function putPages(db, pages, records, now) {
  const forgotten = pages.filter((page) => !records.some((record) => record.page === page));
  if (forgotten.length > 0) {
    await db.runAsync('DELETE FROM hifz_page WHERE page IN (SELECT value FROM json_each(?))', [
      JSON.stringify(forgotten),
    ]);
  }
  await db.runAsync(PUT_PAGES, [now.getTime(), JSON.stringify(records)]);
}

/**
 * Edits what is known of some pages. It gives those that changed as they were, which `putPages` can put back.
 * @param {Database} db
 * @param {number[]} all
 * @param {(page: number, record: PageRecord | undefined) => PageRecord | null} edit
 * @param {Date} now
 */
export async function changePages(db, all, edit, now) {
  const stored = new Map((await listPages(db)).map((record) => [record.page, record]));
  const changes = all
    .map((page) => ({ page, before: stored.get(page), after: edit(page, stored.get(page)) }))
    .filter(({ before, after }) => before?.known !== after?.known);
  const pages = changes.map(({ page }) => page);
  const records = changes.flatMap(({ after }) => after ?? []);
  await putPages(db, pages, records, now);
  return { pages, before: changes.flatMap(({ before }) => before ?? []) };
}

/** @type {(db: Database) => Promise<import('../rules/known.js').AyahRef[]>} In the mushaf's order. */
export const listMemorizedAyahs = async (db) =>
  (await listPages(db)).flatMap(({ page, known }) => knownAyahsOn(page, known));

/**
 * What is left of a day's list, for Home and the reminders. Null until something is memorized.
 * @type {(db: Database, settings: import('../rules/settings.js').HifzSettings, day: string) => Promise<import('../rules/plan.js').Progress | null>}
 */
export async function readProgress(db, settings, day) {
  const records = await listPages(db);
  return records.length > 0 ? progressOf(planDay(records, settings, day).tasks) : null;
}
