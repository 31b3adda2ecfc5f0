import { filterSpeakers, queryWords } from '../domain/audioFilter.js';
import { closestSurahs } from '../domain/surahFilter.js';
import { DEFAULT_RECORDING_ID, groupBySpeaker, recitationTrackId } from '../domain/track.js';
import { findTracks, listCollections, readTracks } from './audioCatalog.js';

/** @typedef {import('../domain/track.js').Speaker} Speaker */

const SHORTEST_QUERY = 2;

/**
 * Reads the text as a surah's name, alone or on either side of a reciter's.
 * @param {Speaker[]} reciters
 * @param {string} text
 * @returns {string[]} Track ids, some of which may not exist.
 */
function recitationIds(reciters, text) {
  const words = text.trim().split(/\s+/);
  const splits = words.flatMap((_, index) => {
    const [head, tail] = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
    return head ? [[head, tail], [tail, head]] : [[tail, '']];
  });
  const ids = splits.flatMap(([surahText, name]) => {
    const surahs = closestSurahs(surahText);
    if (surahs.length !== 1) return [];
    const recordings = name
      ? filterSpeakers(reciters, name).flatMap(({ collections }) => collections.map(({ id }) => id))
      : [DEFAULT_RECORDING_ID];
    return recordings.map((id) => recitationTrackId(id, surahs[0].number));
  });
  return [...new Set(ids)];
}

/**
 * Reciters by name or riwaya, and tracks by title, each best first.
 * @param {import('./database.js').Database} db
 * @param {string} text
 * @returns {Promise<{ reciters: Speaker[], tracks: import('../domain/track.js').Track[] }>}
 */
export async function searchAudio(db, text) {
  const words = queryWords(text);
  if (words.join('').length < SHORTEST_QUERY) return { reciters: [], tracks: [] };
  const reciters = groupBySpeaker(await listCollections(db, 'recitation'));
  const recitations = await readTracks(db, recitationIds(reciters, text));
  return { reciters: filterSpeakers(reciters, text), tracks: [...recitations, ...(await findTracks(db, words))] };
}
