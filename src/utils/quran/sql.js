import { selectJson, selectValue } from '../storage/sql/select.js';
import { firstAyahOf, getSurah, SURAHS } from './rules/quran.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */

/** @typedef {'kingFahd' | 'tanzil'} Encoding Tanzil's is for copying: other fonts draw King Fahd's tanween wrongly. */

/**
 * The everyday spelling. It is stored once, as the run of numbered words that search reads.
 * @param {Database} db
 */
export async function readWordsOfAyahs(db) {
  /** @type {{ ayah_lengths: Uint8Array, spellings: string, text: Uint8Array, shown_at: Uint8Array }[]} */
  const [row] = await db.getAllAsync('SELECT ayah_lengths, spellings, text, shown_at FROM ayah_index', []);
  const ayahStarts = new Uint32Array(row.ayah_lengths.length + 1);
  row.ayah_lengths.forEach((length, ayah) => (ayahStarts[ayah + 1] = ayahStarts[ayah] + length));
  const text = new Uint16Array(new Uint8Array(row.text).buffer);
  return { ayahStarts, spellings: row.spellings.split(' '), text, shownAt: row.shown_at };
}

/**
 * An ayah in the everyday spelling, without vowels or pause marks. `from` and `to` pick a part as they would slice
 * the displayed text split at its spaces.
 * @typedef {(ref: import('./rules/quran.js').AyahRef, from?: number, to?: number) => string} PlainText
 */

/** @type {(db: Database) => Promise<PlainText>} */
export async function readPlainText(db) {
  const { ayahStarts, spellings, text, shownAt } = await readWordsOfAyahs(db);
  return ({ surah, ayah }, from = 0, to = Infinity) => {
    const [start, end] = ayahStarts.subarray(firstAyahOf(surah) + ayah - 1);
    return Array.from(text.subarray(start, end), (word) => spellings[word])
      .filter((_, at) => shownAt[start + at] >= from && shownAt[start + at] < to)
      .join(' ');
  };
}

/**
 * Reads one surah's ayahs, and throws unless they are all there.
 * @param {Database} db
 * @param {number} surah
 * @param {Encoding | 'plain'} encoding
 */
export async function readSurah(db, surah, encoding) {
  if (encoding === 'plain') {
    const plainText = await readPlainText(db);
    return Array.from({ length: getSurah(surah).ayahCount }, (_, at) => plainText({ surah, ayah: at + 1 }));
  }
  return readAyahs(db, encoding, surah, surah);
}

/**
 * Every ayah as it is displayed.
 * @param {Database} db
 */
export const readAllAyahs = (db) => readAyahs(db, 'kingFahd', 1, SURAHS.length);

/**
 * All that the printed pages need, so that no turn or jump waits for the database.
 * @type {(db: Database) => Promise<import('./rules/page.js').Mushaf>}
 */
export async function readMushaf(db) {
  const [ayahs, lines] = await Promise.all([
    readAllAyahs(db),
    selectValue(db, 'SELECT group_concat(lines, char(10)) FROM (SELECT lines FROM page ORDER BY number)'),
  ]);
  return { ayahs, lines: lines.split('\n') };
}

/**
 * The ayahs come as one row, since a browser is slow to pass many.
 * @type {(db: Database, encoding: Encoding, firstSurah: number, lastSurah: number) => Promise<string[]>}
 */
async function readAyahs(db, encoding, firstSurah, lastSurah) {
  const texts = await selectValue(
    db,
    `SELECT group_concat(text, char(10))
     FROM (SELECT text FROM ayah WHERE encoding = ? AND surah BETWEEN ? AND ? ORDER BY surah, ayah)`,
    [encoding, firstSurah, lastSurah],
  );
  const ayahs = texts?.split('\n') ?? [];
  if (ayahs.length !== firstAyahOf(lastSurah + 1) - firstAyahOf(firstSurah)) throw new Error('Ayahs are missing');
  return ayahs;
}

/** @type {(db: Database, refs: import('./rules/quran.js').AyahRef[]) => Promise<Record<string, string>>} By id. */
export const readChosenAyahs = (db, refs) =>
  selectJson(
    db,
    `SELECT json_group_object(surah || ':' || ayah, text)
     FROM json_each(?) CROSS JOIN ayah WHERE encoding = 'kingFahd' AND surah = value ->> 0 AND ayah = value ->> 1`,
    [JSON.stringify(refs.map(({ surah, ayah }) => [surah, ayah]))],
  );
