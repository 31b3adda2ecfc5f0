// A pack's additions are the sermons and videos that publishing wrote into its catalog. They are copied by column
// name, so that they can go from the catalog of any release into this one's.
import { recordingKey } from '../../core/rules/searchKey.js';
import { selectJson } from './select.js';
import { JOIN_WITH_STARTER_LISTS } from './starterLists.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {Record<string, any>} Row */
/** @typedef {{ speaker: Row[], collection: Row[], track: Row[], video: Row[] }} Additions */

/** An id names its kind and its origin, and publishing writes these. */
const IS_ADDED = ['sermon:own', 'sermon:islamhouse', 'video:own', 'video:islamhouse']
  .map((start) => `id GLOB '${start}:*'`)
  .join(' OR ');

/** @type {(db: Database) => Promise<Additions>} */
export async function readAdditions(db) {
  const select = (/** @type {string} */ from) => db.getAllAsync(`SELECT * FROM ${from}`, []);
  return {
    speaker: await select(`speaker WHERE id IN (SELECT speaker_id FROM collection WHERE ${IS_ADDED})`),
    collection: await select(`collection WHERE ${IS_ADDED}`),
    track: await db.getAllAsync(
      `SELECT t.*, c.title AS series, s.name AS speaker FROM (SELECT * FROM track WHERE ${IS_ADDED}) t
       JOIN collection c ON c.id = t.collection_id JOIN speaker s ON s.id = c.speaker_id`,
      [],
    ),
    video: await select(`video WHERE ${IS_ADDED}`),
  };
}

/** @type {(db: Database, table: string, column: string) => Promise<string[]>} */
const valuesOf = (db, table, column) => selectJson(db, `SELECT json_group_array(${column}) FROM ${table}`);

/** @type {(db: Database, table: string, rows: Row[]) => Promise<Row[]>} Those that the table lacks. */
async function newTo(db, table, rows) {
  const held = new Set(await valuesOf(db, table, 'id'));
  return rows.filter(({ id }) => !held.has(id));
}

/** @type {(db: Database, table: string, rows: Row[]) => Promise<void>} Takes the columns that both sides have. */
async function insert(db, table, rows) {
  if (rows.length === 0) return;
  const columns = (await valuesOf(db, `pragma_table_info('${table}')`, 'name')).filter((column) => column in rows[0]);
  const values = columns.map((column) => `json_extract(value, '$.${column}')`);
  await db.runAsync(`INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`, [JSON.stringify(rows)]);
}

/** @type {(rows: Row[]) => number} */
const placesTakenBy = (rows) => rows.reduce((most, { position }) => Math.max(most, position + 1), 0);

/**
 * Lists the additions before a bundled catalog's own sermons and videos. One whose id is there already is left out,
 * since the bundled row is the newer.
 * @type {(db: Database, additions: Additions) => Promise<void>}
 */
export async function writeAdditions(db, additions) {
  /** @param {'track' | 'video'} table */
  async function newFiles(table) {
    const rows = await newTo(db, table, additions[table]);
    const keyOf = (/** @type {Row} */ { title, speaker, series }) => recordingKey({ title, speaker, series });
    return rows.map((row) => /** @type {Row} */ ({ ...row, search_key: keyOf(row) }));
  }
  const [tracks, videos] = [await newFiles('track'), await newFiles('video')];
  const filled = new Set(tracks.map((track) => track.collection_id));
  const collections = (await newTo(db, 'collection', additions.collection)).filter(({ id }) => filled.has(id));

  await db.runAsync("UPDATE collection SET position = position + ? WHERE kind = 'sermon'", [
    placesTakenBy(collections),
  ]);
  await db.runAsync('UPDATE video SET position = position + ?', [placesTakenBy(videos)]);
  await insert(db, 'speaker', await newTo(db, 'speaker', additions.speaker));
  await insert(db, 'collection', collections);
  await insert(db, 'track', tracks);
  await insert(db, 'video', videos);
  for (const { id, photo_url: photo } of additions.speaker) {
    if (photo) await db.runAsync('UPDATE speaker SET photo_url = ? WHERE id = ?', [photo, id]);
  }
  await db.execAsync(JOIN_WITH_STARTER_LISTS);
}
