import { DEFAULT_RECORDING_ID } from '../../../src/utils/audio/rules/track.js';
import { importRecordings } from '../audio/mp3quran.js';
import { audioPart } from '../audio/tables.js';

const RECITERS = 'mp3quran/reciters.json';

export const part = audioPart([RECITERS], (read) => {
  const recordings = importRecordings(read(RECITERS));
  if (!recordings.some(({ id }) => id === DEFAULT_RECORDING_ID)) throw new Error('The default reciter is not listed');
  return recordings;
});
