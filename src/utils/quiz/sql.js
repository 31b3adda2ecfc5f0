import { addDays, dayKey } from '../core/rules/dayKeys.js';
import { TOUCH } from '../storage/sql/database.js';
import { selectRow, selectValue } from '../storage/sql/select.js';
import { LONGEST_REVIEW_INTERVAL, nextReviewDay, QUESTION_COUNTS } from './rules/quiz.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules/quiz.js').Asked} Asked */
/** @typedef {import('./rules/quiz.js').Attempt} Attempt */

export const QUIZ = 'quiz';

const ATTEMPT_COLUMNS =
  'id, surah, from_ayah AS "from", to_ayah AS "to", mode, total, correct, created_at AS createdAt';
const NEWEST_ATTEMPTS = `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempt ORDER BY created_at DESC, id DESC`;

/** A day further off than any interval was set under a wrong clock. It takes `dueDays`. */
const IS_DUE = '(due_on <= ? OR due_on > ?)';
const dueDays = (/** @type {string} */ today) => [today, addDays(today, LONGEST_REVIEW_INTERVAL + 1)];

/** @type {(db: Database, limit: number) => Promise<Attempt[]>} Newest first. */
export const listAttempts = (db, limit) => db.getAllAsync(`${NEWEST_ATTEMPTS} LIMIT ?`, [limit]);

/** @type {(db: Database, id: string) => Promise<{ attempt: Attempt, mistakes: Asked[] } | null>} */
export async function readAttempt(db, id) {
  /** @type {Attempt | undefined} */
  const attempt = await selectRow(db, `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempt WHERE id = ?`, [id]);
  if (!attempt) return null;
  /** @type {Asked[]} */
  const mistakes = await db.getAllAsync(
    `SELECT surah, ayah, word FROM quiz_attempt JOIN quiz_mistake ON attempt_id = id
     WHERE id = ? AND ayah BETWEEN from_ayah AND to_ayah ORDER BY ayah`,
    [id],
  );
  return { attempt, mistakes };
}

/** @type {(db: Database, attempt: Attempt, mistakes: Asked[]) => Promise<void>} */
export async function saveAttempt(db, { id, surah, from, to, mode, total, correct, createdAt }, mistakes) {
  await db.runAsync(
    `INSERT INTO quiz_attempt (id, surah, from_ayah, to_ayah, mode, total, correct, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, surah, from, to, mode, total, correct, createdAt],
  );
  await db.runAsync(
    `INSERT INTO quiz_mistake (attempt_id, ayah, word) SELECT ?, value ->> 'ayah', value ->> 'word' FROM json_each(?)`,
    [id, JSON.stringify(mistakes)],
  );
}

/** @type {(db: Database, asked: Asked, streak: number, dueOn: string, now: Date) => Promise<unknown>} */
const schedule = (db, { surah, ayah, word }, streak, dueOn, now) =>
  db.runAsync(
    `INSERT INTO quiz_review (surah, ayah, word, streak, due_on, updated_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET streak = excluded.streak, due_on = excluded.due_on, ${TOUCH}`,
    [surah, ayah, word, streak, dueOn, now.getTime()],
  );

/** @type {(db: Database, asked: Asked, now: Date) => Promise<unknown>} A mistake is due at once, with no streak. */
export const recordMistake = (db, asked, now) => schedule(db, asked, 0, dayKey(now), now);

/** @type {(db: Database, asked: Asked, now: Date) => Promise<void>} Puts off a mistake that was due. */
export async function recordRightAnswer(db, asked, now) {
  const dueRow = `FROM quiz_review WHERE surah = ? AND ayah = ? AND word = ? AND ${IS_DUE}`;
  const key = [asked.surah, asked.ayah, asked.word, ...dueDays(dayKey(now))];
  const streak = await selectValue(db, `SELECT streak ${dueRow}`, key);
  if (streak === undefined) return;
  const next = nextReviewDay(streak, dayKey(now));
  await (next ? schedule(db, asked, streak + 1, next, now) : db.runAsync(`DELETE ${dueRow}`, key));
}

/**
 * What the setup shows: the last test, and the review. Like the review it counts an ayah once, and it stops
 * once it is more than one review holds.
 * @type {(db: Database, today: string) => Promise<{ latest?: Attempt, due: number, nextDay: string | null }>}
 */
export async function readOverview(db, today) {
  /** @type {(Attempt & { due: number, nextDay: string | null })[]} */
  const [{ due, nextDay, ...latest }] = await db.getAllAsync(
    `SELECT * FROM (SELECT count(*) AS due FROM (SELECT DISTINCT surah, ayah FROM quiz_review WHERE ${IS_DUE} LIMIT ?))
     JOIN (SELECT min(due_on) AS nextDay FROM quiz_review)
     LEFT JOIN (${NEWEST_ATTEMPTS} LIMIT 1)`,
    [...dueDays(today), QUESTION_COUNTS.max + 1],
  );
  return { latest: latest.id === null ? undefined : latest, due, nextDay };
}

/**
 * The mistakes that have waited longest, in the mushaf's order. An ayah comes once, since a second
 * question would show the first one's answer.
 * @type {(db: Database, today: string) => Promise<Asked[]>}
 */
export const listDueMistakes = (db, today) =>
  db.getAllAsync(
    `SELECT surah, ayah, word FROM (
       SELECT surah, ayah, word, min(due_on) AS oldest FROM quiz_review WHERE ${IS_DUE}
       GROUP BY surah, ayah ORDER BY oldest, surah, ayah LIMIT ?
     ) ORDER BY surah, ayah`,
    [...dueDays(today), QUESTION_COUNTS.max],
  );
