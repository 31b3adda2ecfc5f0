import { countDueSlips } from '../hifz/sql/slips.js';
import { selectRow } from '../storage/sql/select.js';
import { QUESTION_COUNTS } from './rules/quiz.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules/quiz.js').Asked} Asked */
/** @typedef {import('./rules/quiz.js').Attempt} Attempt */

export const QUIZ = 'quiz';

const ATTEMPT_COLUMNS =
  'id, kind, surah, range_start AS "from", range_end AS "to", mode, total, correct, created_at AS createdAt';

/** @type {(db: Database, limit: number) => Promise<Attempt[]>} Newest first. */
export const listAttempts = (db, limit) =>
  db.getAllAsync(`SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempt ORDER BY created_at DESC, id DESC LIMIT ?`, [limit]);

/** @type {(db: Database, id: string) => Promise<{ attempt: Attempt, mistakes: Asked[] } | null>} */
export async function readAttempt(db, id) {
  /** @type {Attempt | undefined} */
  const attempt = await selectRow(db, `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempt WHERE id = ?`, [id]);
  if (!attempt) return null;
  /** @type {Asked[]} */
  const mistakes = await db.getAllAsync(
    'SELECT surah, ayah, word FROM quiz_mistake WHERE attempt_id = ? ORDER BY surah, ayah',
    [id],
  );
  return { attempt, mistakes };
}

/** @type {(db: Database, attempt: Attempt, mistakes: Asked[]) => Promise<void>} */
export async function saveAttempt(db, attempt, mistakes) {
  const { id, kind = 'surah', surah, from, to, mode, total, correct, createdAt } = attempt;
  const row = [id, kind, surah, from, to, mode, total, correct, createdAt];
  await db.runAsync('INSERT INTO quiz_attempt VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', row);
  await db.runAsync(
    `INSERT INTO quiz_mistake SELECT ?, value ->> 'surah', value ->> 'ayah', value ->> 'word' FROM json_each(?)`,
    [id, JSON.stringify(mistakes)],
  );
}

/**
 * What the setup shows: the last test, and the review, which is counted until it is more than one review holds.
 * @type {(db: Database, today: string) => Promise<{ latest?: Attempt, due: number, nextDay: string | null }>}
 */
export async function readOverview(db, today) {
  const [[latest], slips] = await Promise.all([listAttempts(db, 1), countDueSlips(db, today, QUESTION_COUNTS.max + 1)]);
  return { latest, ...slips };
}
