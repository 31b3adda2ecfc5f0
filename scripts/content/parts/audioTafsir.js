import { importTafsir } from '../audio/mp3quran.js';
import { audioPart } from '../audio/tables.js';

const TAFSIR = 'mp3quran/tafsir-1.json';

export const part = audioPart([TAFSIR], (read) => [importTafsir(read(TAFSIR))]);
