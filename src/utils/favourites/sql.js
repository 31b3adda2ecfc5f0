/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {'content' | 'track' | 'reciter' | 'video'} FavouriteType */

export const FAVOURITES = 'favourites';

/**
 * @param {Database} db
 * @param {FavouriteType} type
 * @returns {Promise<string[]>} Ids, newest first.
 */
export async function listFavourites(db, type) {
  /** @type {{ id: string }[]} */
  const rows = await db.getAllAsync('SELECT item_id AS id FROM favourite WHERE type = ? ORDER BY created_at DESC', [
    type,
  ]);
  return rows.map((row) => row.id);
}

/** @type {(db: Database) => Promise<Set<string>>} Each favourite's type and id, with a space between. */
export async function readFavouriteKeys(db) {
  /** @type {{ keys: string }[]} */
  const [{ keys }] = await db.getAllAsync("SELECT json_group_array(type || ' ' || item_id) AS keys FROM favourite", []);
  return new Set(JSON.parse(keys));
}

/** @type {(db: Database, type: FavouriteType, id: string, createdAt: number) => Promise<unknown>} */
export const addFavourite = (db, type, id, createdAt) =>
  db.runAsync('INSERT OR IGNORE INTO favourite (type, item_id, created_at) VALUES (?, ?, ?)', [type, id, createdAt]);

/** @type {(db: Database, type: FavouriteType, id: string) => Promise<number | undefined>} When it had been added. */
export async function removeFavourite(db, type, id) {
  /** @type {{ created_at: number }[]} */
  const [removed] = await db.getAllAsync('DELETE FROM favourite WHERE type = ? AND item_id = ? RETURNING created_at', [
    type,
    id,
  ]);
  return removed?.created_at;
}
