import { selectRow } from '../storage/sql/select.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('../quran/rules/quran.js').AyahRef & { id: string, note: string, createdAt: number }} Bookmark */

const BOOKMARKS = 'SELECT id, surah, ayah, note, created_at AS createdAt FROM bookmark';

/**
 * @param {Database} db
 * @returns {Promise<Bookmark[]>} Newest first.
 */
export const listBookmarks = (db) => db.getAllAsync(`${BOOKMARKS} ORDER BY created_at DESC`, []);

/** @type {(db: Database, ref: import('../quran/rules/quran.js').AyahRef) => Promise<Bookmark | undefined>} */
export const findBookmark = (db, { surah, ayah }) =>
  selectRow(db, `${BOOKMARKS} WHERE surah = ? AND ayah = ?`, [surah, ayah]);

/**
 * An ayah has one bookmark, so this replaces any that it had.
 * @param {Database} db
 * @param {Bookmark} bookmark
 */
export const putBookmark = (db, { id, surah, ayah, note, createdAt }) =>
  db.runAsync('INSERT OR REPLACE INTO bookmark (id, surah, ayah, note, created_at) VALUES (?, ?, ?, ?, ?)', [
    id,
    surah,
    ayah,
    note,
    createdAt,
  ]);

/**
 * @param {Database} db
 * @param {string} id
 */
export const deleteBookmark = (db, id) => db.runAsync('DELETE FROM bookmark WHERE id = ?', [id]);
