import { getSurah, SURAHS } from '../domain/quran.js';

/** @typedef {import('./database.js').Database} Database */

/** @typedef {'kingFahd' | 'tanzil'} Encoding Tanzil's is for copying: other fonts draw King Fahd's tanween wrongly. */

/**
 * How many ayahs come before a surah.
 * @param {number} surah
 */
export const firstAyahOf = (surah) => SURAHS.slice(0, surah - 1).reduce((sum, { ayahCount }) => sum + ayahCount, 0);

/**
 * The everyday spelling. It is stored once, as the run of numbered words that search reads.
 * @param {Database} db
 */
export async function readWordsOfAyahs(db) {
  /** @type {{ ayah_lengths: Uint8Array, spellings: string, text: Uint8Array }[]} */
  const [row] = await db.getAllAsync('SELECT ayah_lengths, spellings, text FROM ayah_index', []);
  const ayahStarts = new Uint32Array(row.ayah_lengths.length + 1);
  row.ayah_lengths.forEach((length, ayah) => (ayahStarts[ayah + 1] = ayahStarts[ayah] + length));
  return { ayahStarts, spellings: row.spellings.split(' '), text: new Uint16Array(new Uint8Array(row.text).buffer) };
}

/**
 * @param {Database} db
 * @param {number} surah
 */
async function readPlainSurah(db, surah) {
  const { ayahStarts, spellings, text } = await readWordsOfAyahs(db);
  const starts = ayahStarts.subarray(firstAyahOf(surah));
  return Array.from({ length: getSurah(surah).ayahCount }, (_, at) =>
    Array.from(text.subarray(starts[at], starts[at + 1]), (word) => spellings[word]).join(' '),
  );
}

/**
 * Reads one surah's ayahs, and throws unless they are all there.
 * @param {Database} db
 * @param {number} surah
 * @param {Encoding | 'plain'} encoding `plain` is the everyday spelling without vowels or pause marks, for screen readers.
 */
export async function readSurah(db, surah, encoding) {
  if (encoding === 'plain') return readPlainSurah(db, surah);
  /** @type {{ text: string }[]} */
  const rows = await db.getAllAsync('SELECT text FROM ayah WHERE encoding = ? AND surah = ? ORDER BY ayah', [
    encoding,
    surah,
  ]);
  if (rows.length !== getSurah(surah).ayahCount) throw new Error(`Surah ${surah} is not whole`);
  return rows.map((row) => row.text);
}

/**
 * Every ayah as it is displayed. They come as one row, since a browser is slow to pass many.
 * @param {Database} db
 */
export async function readAllAyahs(db) {
  /** @type {{ texts: string }[]} */
  const [{ texts }] = await db.getAllAsync(
    `SELECT group_concat(text, char(10)) AS texts
     FROM (SELECT text FROM ayah WHERE encoding = 'kingFahd' ORDER BY surah, ayah)`,
    [],
  );
  const ayahs = texts.split('\n');
  if (ayahs.length !== firstAyahOf(SURAHS.length + 1)) throw new Error("The Qur'an is not whole");
  return ayahs;
}
