import { selectColumn, selectJson, selectValue } from '../storage/sql/select.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {'content' | 'track' | 'reciter' | 'video'} FavouriteType */

export const FAVOURITES = 'favourites';

/**
 * @param {Database} db
 * @param {FavouriteType} type
 * @returns {Promise<string[]>} Ids, newest first.
 */
export const listFavourites = (db, type) =>
  selectColumn(db, 'SELECT item_id FROM favourite WHERE type = ? ORDER BY created_at DESC', [type]);

/** @type {(db: Database) => Promise<Set<string>>} Each favourite's type and id, with a space between. */
export const readFavouriteKeys = async (db) =>
  new Set(await selectJson(db, "SELECT json_group_array(type || ' ' || item_id) FROM favourite"));

/** @type {(db: Database, type: FavouriteType, id: string, createdAt: number) => Promise<unknown>} */
export const addFavourite = (db, type, id, createdAt) =>
  db.runAsync('INSERT OR IGNORE INTO favourite (type, item_id, created_at) VALUES (?, ?, ?)', [type, id, createdAt]);

/** @type {(db: Database, type: FavouriteType, id: string) => Promise<number | undefined>} When it had been added. */
export const removeFavourite = (db, type, id) =>
  selectValue(db, 'DELETE FROM favourite WHERE type = ? AND item_id = ? RETURNING created_at', [type, id]);
