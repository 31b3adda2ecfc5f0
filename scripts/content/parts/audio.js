import { importRecordings, importTafsir } from '../audio/mp3quran.js';
import { writeCollections } from '../audio/tables.js';

const RECITERS = 'mp3quran/reciters.json';
const TAFSIR = 'mp3quran/tafsir-1.json';

/** @type {import('../database.js').Part} */
export const part = {
  database: 'catalog',
  sources: [RECITERS, TAFSIR],
  write: (db, read) => writeCollections(db, [...importRecordings(read(RECITERS)), importTafsir(read(TAFSIR))]),
};
