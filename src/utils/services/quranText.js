import { readSurah } from '../data/ayahs';
import { createConnection } from './connection';
import { createQueue } from './queue';

/** @typedef {import('../data/ayahs').Encoding} Encoding */

const FILE = 'quran.db';

/**
 * The one way to the Qur'an's text.
 * @param {import('./index').Device['sqlite']} sqlite
 */
export function createQuranText(sqlite) {
  const connection = createConnection(sqlite, FILE);
  const inTurn = createQueue();
  /** @type {Record<Encoding, (string[] | undefined)[]>} */
  const loaded = { kingFahd: [], tanzil: [] };

  /** @type {(surah: number, encoding: Encoding) => Promise<string[]>} */
  async function read(surah, encoding) {
    const db = await connection.get();
    try {
      return await readSurah(db, surah, encoding);
    } catch {
      // A first launch, a new edition and a half-copied file all end here, and have one cure.
      await connection.deleteFile();
      await sqlite.installQuran(FILE);
      return readSurah(await connection.get(), surah, encoding);
    }
  }

  return {
    /** @type {(surah: number) => string[] | undefined} */
    peek: (surah) => loaded.kingFahd[surah],
    /** @type {(surah: number, encoding?: Encoding) => Promise<string[]>} */
    load: (surah, encoding = 'kingFahd') =>
      inTurn(async () => (loaded[encoding][surah] ??= await read(surah, encoding))),
  };
}
