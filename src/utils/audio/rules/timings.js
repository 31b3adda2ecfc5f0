import { getSurah } from '../../quran/rules/quran.js';

/** @typedef {{ start: number, end: number }[]} Timings In seconds. Ayah 1 is at index 0. */

// A file may trail off in silence, but it cannot end much before its last ayah does.
const LONGEST_TAIL_SEC = 5;
const LONGEST_SHORTFALL_SEC = 1.5;
// A seek lands on a frame, which may begin just before the ayah.
const SEEK_ERROR_SEC = 0.05;

/**
 * Reads a reply of mp3quran's `ayat_timing`. Its ayahs must run from 1 to the surah's last, and its times must rise.
 * @param {unknown} reply
 * @param {number} surah
 * @returns {Timings | null}
 */
export function parseTimings(reply, surah) {
  if (!Array.isArray(reply)) return null;
  // Ayah 0 is the opening before the first ayah.
  const rows = reply[0]?.ayah === 0 ? reply.slice(1) : reply;
  const isSound = rows.every(
    (row, index) =>
      row?.ayah === index + 1 &&
      Number.isFinite(row.start_time) &&
      Number.isFinite(row.end_time) &&
      row.start_time >= (rows[index - 1]?.end_time ?? 0) &&
      row.end_time > row.start_time,
  );
  if (!isSound || rows.length !== getSurah(surah).ayahCount) return null;
  return rows.map((row) => ({ start: row.start_time / 1000, end: row.end_time / 1000 }));
}

/**
 * Timings made for another edit of the recording end at another time.
 * @param {Timings} timings
 * @param {number} duration
 */
export function fitsFile(timings, duration) {
  const tail = duration - timings[timings.length - 1].end;
  return tail >= -LONGEST_SHORTFALL_SEC && tail <= LONGEST_TAIL_SEC;
}

/**
 * The last ayah to have begun, or 0 during the opening.
 * @param {Timings} timings
 * @param {number} position
 */
export function ayahAt(timings, position) {
  const next = timings.findIndex(({ start }) => start > position + SEEK_ERROR_SEC);
  return next < 0 ? timings.length : next;
}

/**
 * How much of an ayah's time has passed, from 0 to 1.
 * @param {Timings[number]} ayah
 * @param {number} position
 */
export const shareOf = ({ start, end }, position) => Math.min(Math.max((position - start) / (end - start), 0), 1);
