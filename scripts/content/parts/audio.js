import { importRecordings } from '../audio/mp3quran.js';
import { audioPart } from '../audio/tables.js';

const RECITERS = 'mp3quran/reciters.json';

export const part = audioPart([RECITERS], (read) => importRecordings(read(RECITERS)));
