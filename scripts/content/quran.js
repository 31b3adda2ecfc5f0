import { indexAyahs } from './searchAyahs.js';
import { readVerified, SOURCES } from './sources.js';

/** @typedef {{ number: number, name: string, revelationType: string, versesCount: number }} SourceSurah */

const AYAH_TABLE = `CREATE TABLE ayah (
  encoding TEXT NOT NULL,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (encoding, surah, ayah)
)`;

/** @param {{ file: string, sha256: string }} source */
const readJson = (source) => JSON.parse(readVerified(source).toString('utf8'));

/** The database of ayahs, and the small outline that screens use without opening it. */
export async function buildQuran() {
  /** @type {string[]} */
  const displayTexts = readJson(SOURCES.displayText);
  /** @type {string[]} */
  const plainTexts = readJson(SOURCES.everydayText);
  /** @type {{ surah: number, ayah: number, text: string }[]} */
  const verses = readJson(SOURCES.copyText);
  /** @type {SourceSurah[]} */
  const surahs = readJson(SOURCES.surahs);
  readVerified(SOURCES.divisions);
  const { HizbQuarterList, JuzList, PageList, SajdaList } = await import('quran-meta/hafs');

  const rows = [
    ...verses.map(({ surah, ayah }, index) => ({ encoding: 'kingFahd', surah, ayah, text: displayTexts[index] })),
    ...verses.map(({ surah, ayah, text }) => ({ encoding: 'tanzil', surah, ayah, text })),
  ];

  /** @param {readonly number[]} ids Counted from 1 through the whole Qur'an. */
  const toPairs = (ids) =>
    // quran-meta pads its lists with 0 and with one past the last ayah.
    ids.filter((id) => id >= 1 && id <= verses.length).map((id) => [verses[id - 1].surah, verses[id - 1].ayah]);

  return {
    /** @param {import('better-sqlite3').Database} db */
    write(db) {
      db.exec(AYAH_TABLE);
      const insert = db.prepare('INSERT INTO ayah VALUES (@encoding, @surah, @ayah, @text)');
      rows.forEach((row) => insert.run(row));
      indexAyahs(
        db,
        verses.map(({ text }, at) => ({ plain: plainTexts[at], shown: displayTexts[at], copied: text })),
      );
    },
    outline: {
      basmala: displayTexts[0],
      surahs: surahs.map((surah) => ({
        number: surah.number,
        name: surah.name,
        ayahCount: surah.versesCount,
        meccan: surah.revelationType === 'Meccan',
      })),
      juzStarts: toPairs(JuzList),
      quarterStarts: toPairs(HizbQuarterList),
      pageStarts: toPairs(PageList),
      sajdas: toPairs(SajdaList),
    },
  };
}
