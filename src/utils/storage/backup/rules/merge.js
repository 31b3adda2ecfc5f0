import { byKey } from './choices.js';

/** @typedef {import('./choices.js').Row} Row */
/** @typedef {import('./choices.js').Choose} Choose */
/** @typedef {import('../sql.js').Tables} Tables */
/** @typedef {import('../../../quran/rules/readingPlace.js').ReadingPlace} ReadingPlace */
/** @typedef {{ tables: Tables, readingPlace: ReadingPlace | null }} Holdings */
/**
 * A feature's rules for an import.
 * @typedef {object} MergeRules
 * @property {Record<string, [key: string[], join: import('./choices.js').Join]>} tables The columns that make two rows
 *   of a table the same, and which row then stays.
 * @property {(device: Tables, file: Tables, choose: Choose) => Tables} [prepare] Rewrites the file's tables first.
 * @property {(device: ReadingPlace | null, file: ReadingPlace | null, choose: Choose) => ReadingPlace | null} [joinPlaces]
 */

/** @type {(a: Row, b: Row, ignored?: string) => boolean} */
const isSameRow = (a, b, ignored) =>
  a === b || Object.keys(a).every((column) => column === ignored || a[column] === b[column]);

/**
 * Works out an import without making it. Both sides are in the current format.
 * @param {MergeRules[]} rules
 * @param {Holdings} device
 * @param {Holdings} file
 * @param {{ now: number, choices?: Record<string, import('./choices.js').Side> }} options `choices` are by conflict.
 */
export function mergeBackup(rules, device, file, { now, choices = {} }) {
  /** @type {import('./choices.js').Conflict[]} */
  const conflicts = [];
  /** @type {Choose} */
  function choose(conflict, suggested) {
    const kept = choices[conflict.id] ?? suggested;
    conflicts.push({ ...conflict, kept });
    return kept;
  }
  let { readingPlace } = device;
  const incoming = { ...file.tables };
  for (const { prepare, joinPlaces } of rules) {
    if (joinPlaces) readingPlace = joinPlaces(readingPlace, file.readingPlace, choose);
    Object.assign(incoming, prepare?.(device.tables, file.tables, choose));
  }

  /** @type {Tables} The rows to store. */
  const rows = {};
  /** @type {Record<string, number>} How many of them are new, or say something else. */
  const gains = {};
  for (const [table, [key, join]] of rules.flatMap(({ tables }) => Object.entries(tables))) {
    const keyOf = (/** @type {Row} */ row) => key.map((column) => row[column]).join('\0');
    const stored = byKey(device.tables[table], keyOf);
    [rows[table], gains[table]] = [[], 0];
    for (const row of incoming[table] ?? []) {
      const mine = stored.get(keyOf(row));
      const kept = mine ? join(mine, row, { now, choose }) : row;
      if (!mine || !isSameRow(mine, kept)) rows[table].push(kept);
      if (!mine || !isSameRow(mine, kept, 'updated_at')) gains[table] += 1;
    }
  }
  return { rows, gains, readingPlace, conflicts };
}
