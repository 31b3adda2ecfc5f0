import { isFinished, knownDuration, resumePoint } from '../../../audio/rules/playback.js';
import { MAX_NOTE_LENGTH, typedLength } from '../../../core/rules/note.js';
import { joinDeeds } from '../../../deeds/rules/merge.js';
import { stillCounts } from '../../../library/rules/adhkarTime.js';
import { FIRST_AYAH, isSameAyah } from '../../../quran/rules/quran.js';
import { prepareTasbih } from '../../../tasbih/rules/merge.js';
import { byKey, laterSide, versionOf } from './choices.js';

/** @typedef {import('./choices.js').Row} Row */
/** @typedef {import('./choices.js').Choose} Choose */
/** @typedef {import('../sql.js').Tables} Tables */
/** @typedef {import('../../../quran/rules/readingPlace.js').ReadingPlace} ReadingPlace */
/** @typedef {{ tables: Tables, readingPlace: ReadingPlace | null }} Holdings */
/** @typedef {(device: Row, file: Row, context: { now: number, choose: Choose }) => Row} Join */

/** @type {Join} */
const devices = (device) => device;
/** @type {Join} */
const files = (_device, file) => file;
/** @type {Join} */
const later = (device, file) => (laterSide(device, file) === 'file' ? file : device);
/** @type {(column: string) => Join} */
const larger = (column) => (device, file) => (file[column] > device[column] ? file : device);

/** @type {Join} Both notes stay, one under the other, if they fit. */
function joinBookmarks(device, file, { choose }) {
  if (device.note.includes(file.note)) return device;
  if (file.note.includes(device.note)) return { ...device, note: file.note };
  const both = `${device.note}\n${file.note}`;
  if (typedLength(both) <= MAX_NOTE_LENGTH) return { ...device, note: both };
  const side = choose({ id: `note ${device.id}`, kind: 'note', device, file }, 'device');
  return side === 'file' ? { ...device, note: file.note } : device;
}

/** @type {Join} A count whose occasion is under way beats one whose is over. */
function joinDhikrCounts(device, file, context) {
  const [mine, theirs] = [device, file].map((row) => (stillCounts(row.ends_at, context.now) ? row.count : 0));
  return theirs > mine ? file : device;
}

/** @type {Join} */
function joinBookPlaces(device, file, context) {
  if (device.item_id === file.item_id) return larger('position')(device, file, context);
  const conflict = /** @type {const} */ ({ id: `book ${device.book}`, kind: 'bookPlace', device, file });
  return versionOf(context.choose(conflict, laterSide(device, file)), device, file);
}

/** @type {Join} A track that was only begun never outranks a place further in, and a known duration is never lost. */
function joinPositions(device, file, context) {
  const progressOf = (/** @type {Row} */ row) => ({ position: row.position_sec, duration: row.duration_sec });
  const sides = [device, file].map(progressOf);
  const [mine, theirs] = sides.map(({ position }) => resumePoint({ position, duration: Infinity }) > 0);
  const kept = mine === theirs || sides.some(isFinished) ? later(device, file, context) : theirs ? file : device;
  if (knownDuration(progressOf(kept)) || isFinished(progressOf(kept))) return kept;
  return { ...kept, duration_sec: Math.max(device.duration_sec, file.duration_sec) };
}

/** @type {Record<string, [key: string[], join: Join]>} What makes two rows of a table the same, and what then stays. */
export const MERGE_RULES = {
  bookmark: [['surah', 'ayah'], joinBookmarks],
  favourite: [['type', 'item_id'], devices],
  dhikr_count: [['item_id'], joinDhikrCounts],
  book_place: [['book'], joinBookPlaces],
  playback_position: [['track_id'], joinPositions],
  player_preference: [['name'], files],
  tasbih_session: [['id'], larger('count')],
  paradise_entry: [['id'], larger('units')],
  quiz_attempt: [['id'], devices],
  quiz_mistake: [['attempt_id', 'ayah'], devices],
  quiz_review: [['surah', 'ayah', 'word'], later],
  // These come already joined with the device's.
  tasbih_current: [['slot'], files],
  deed: [['id'], files],
  deed_plan: [['deed_id', 'since'], files],
  deed_entry: [['deed_id', 'day'], files],
};

/** @type {(device: ReadingPlace | null, file: ReadingPlace | null, choose: Choose) => ReadingPlace | null} */
function joinReadingPlaces(device, file, choose) {
  if (!device || !file) return device ?? file;
  if (isSameAyah(file, device) || isSameAyah(file, FIRST_AYAH)) return device;
  if (isSameAyah(device, FIRST_AYAH)) return file;
  // A surah's first ayah is where the Reader opens, so nobody need have read up to it.
  const isFileBetter =
    (device.ayah === 1) === (file.ayah === 1) ? file.updatedAt > device.updatedAt : device.ayah === 1;
  const side = choose({ id: 'place', kind: 'readingPlace', device, file }, isFileBetter ? 'file' : 'device');
  return side === 'file' ? file : { ...device, updatedAt: Math.max(device.updatedAt, file.updatedAt) };
}

/** @type {(a: Row, b: Row, ignored?: string) => boolean} */
const isSameRow = (a, b, ignored) =>
  a === b || Object.keys(a).every((column) => column === ignored || a[column] === b[column]);

/**
 * Works out an import without making it. Both sides are in the current format.
 * @param {Holdings} device
 * @param {Holdings} file
 * @param {{ now: number, choices?: Record<string, import('./choices.js').Side> }} options `choices` are by conflict.
 */
export function mergeBackup(device, file, { now, choices = {} }) {
  /** @type {import('./choices.js').Conflict[]} */
  const conflicts = [];
  /** @type {Choose} */
  function choose(conflict, suggested) {
    const kept = choices[conflict.id] ?? suggested;
    conflicts.push({ ...conflict, kept });
    return kept;
  }
  const readingPlace = joinReadingPlaces(device.readingPlace, file.readingPlace, choose);
  const incoming = {
    ...file.tables,
    ...prepareTasbih(device.tables, file.tables),
    ...joinDeeds(device.tables, file.tables, choose),
  };

  /** @type {Tables} The rows to store. */
  const rows = {};
  /** @type {Record<string, number>} How many of them are new, or say something else. */
  const gains = {};
  for (const [table, [key, join]] of Object.entries(MERGE_RULES)) {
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
