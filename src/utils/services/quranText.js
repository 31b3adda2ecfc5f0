import { readSurah } from '../data/ayahs';
import { createConnection } from './connection';
import { createQueue } from './queue';

/** @typedef {import('../domain/quran').Ayah} Ayah */

const FILE = 'quran.db';

/**
 * The one way to the Qur'an's text.
 * @param {import('./index').Device['sqlite']} sqlite
 */
export function createQuranText(sqlite) {
  const connection = createConnection(sqlite, FILE);
  const inTurn = createQueue();
  /** @type {Map<number, Ayah[]>} */
  const loaded = new Map();

  /** @param {number} surah */
  async function read(surah) {
    const db = await connection.get();
    try {
      return await readSurah(db, surah);
    } catch {
      // A first launch, a new edition and a half-copied file all end here, and have one cure.
      await connection.deleteFile();
      await sqlite.installQuran(FILE);
      return readSurah(await connection.get(), surah);
    }
  }

  return {
    /** @param {number} surah */
    peek: (surah) => loaded.get(surah),
    /** @param {number} surah */
    load: (surah) =>
      inTurn(async () => {
        const ayahs = loaded.get(surah) ?? (await read(surah));
        loaded.set(surah, ayahs);
        return ayahs;
      }),
  };
}
