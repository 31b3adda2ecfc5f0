import { selectJson, selectRow } from '../storage/sql/select.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules.js').Act} Act */
/** @typedef {{ id: string, actId: string, units: number, createdAt: number }} Entry */
/** @typedef {{ reference: string, grading: string, text: string }} Evidence */

export const PARADISE = 'paradise';

const ENTRIES = 'SELECT id, act_id AS actId, units, created_at AS createdAt FROM paradise_entry';

/** @type {(catalog: Database) => Promise<Act[]>} */
export async function listActs(catalog) {
  /** @type {(Omit<Act, 'phrases'> & { phrases: string })[]} */
  const rows = await catalog.getAllAsync(
    `SELECT id, title, unit, reward, per_unit AS perUnit, units_required AS unitsRequired, phrases
     FROM paradise_act ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({ ...row, phrases: JSON.parse(row.phrases) }));
}

/** @type {(catalog: Database, actId: string) => Promise<Evidence[]>} */
export const listEvidence = (catalog, actId) =>
  catalog.getAllAsync('SELECT reference, grading, text FROM paradise_evidence WHERE act_id = ? ORDER BY rowid', [
    actId,
  ]);

/** @type {(db: Database) => Promise<import('./rules.js').UnitsByAct>} */
export const sumUnits = (db) =>
  selectJson(
    db,
    'SELECT json_group_object(act_id, units) FROM (SELECT act_id, total(units) AS units FROM paradise_entry GROUP BY act_id)',
  );

/** @type {(db: Database, limit: number) => Promise<Entry[]>} */
export const listEntries = (db, limit) => db.getAllAsync(`${ENTRIES} ORDER BY created_at DESC, id LIMIT ?`, [limit]);

/** @type {(db: Database, id: string) => Promise<Entry | null>} */
export const findEntry = async (db, id) => (await selectRow(db, `${ENTRIES} WHERE id = ?`, [id])) ?? null;

/**
 * Saving an id again replaces its entry, so a double tap or a longer tasbih session counts once.
 * @type {(db: Database, entry: Entry) => Promise<unknown>}
 */
export const saveEntry = (db, { id, actId, units, createdAt }) =>
  db.runAsync('INSERT OR REPLACE INTO paradise_entry (id, act_id, units, created_at) VALUES (?, ?, ?, ?)', [
    id,
    actId,
    units,
    createdAt,
  ]);

/** @type {(db: Database, id: string) => Promise<unknown>} */
export const removeEntry = (db, id) => db.runAsync('DELETE FROM paradise_entry WHERE id = ?', [id]);

/** @type {(db: Database, entry: Pick<Entry, 'id' | 'units'>) => Promise<unknown>} Lowers an entry to these units, if it has more. */
export const lowerEntry = (db, { id, units }) =>
  units > 0
    ? db.runAsync('UPDATE paradise_entry SET units = min(units, ?) WHERE id = ?', [units, id])
    : removeEntry(db, id);
