import { filterSpeakers } from '../../audio/rules/filter.js';
import { DEFAULT_RECORDING_ID, groupBySpeaker, recitationTrackId } from '../../audio/rules/track.js';
import { findTracks, listCollections, readTracks } from '../../audio/sql/catalog.js';
import { loadOnce } from '../../core/rules/loadOnce.js';
import { closestSurahs } from '../../quran/rules/surahFilter.js';
import { recordingMatch } from './recordingMatch.js';

/** @typedef {import('../../audio/rules/track.js').Speaker} Speaker */
/** @typedef {{ id: string, reciter: Speaker } | { id: string, track: import('../../audio/rules/track.js').Track }} AudioResult */
/** @typedef {Omit<import('./sources.js').Group, 'page'> & { page: (start: number, end: number) => Promise<AudioResult[]> }} Group */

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
    return head
      ? [
          [head, tail],
          [tail, head],
        ]
      : [[tail, '']];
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

/** @type {(type: string, results: AudioResult[]) => Group} */
const groupOf = (type, results) => ({
  type,
  total: results.length,
  isCorrected: false,
  list: async () =>
    results.map((hit) => ({ type, id: hit.id, title: 'track' in hit ? hit.track.title : hit.reciter.name })),
  page: async (start, end) => results.slice(start, end),
});

/**
 * Reciters by name or riwaya, and tracks by title, series or speaker.
 * @param {import('./sources.js').Read} read
 */
export function createAudioSource(read) {
  const loadReciters = loadOnce(async () =>
    groupBySpeaker(await read('catalog', (db) => listCollections(db, 'recitation'))),
  );
  return {
    types: ['reciter', 'track'],
    prepare: loadReciters,
    /** @type {(query: import('./sources.js').Searchable, wanted: (type: string) => boolean) => Promise<Group[]>} */
    async find(query, wanted) {
      const match = recordingMatch(query, 't');
      if (!match) return [];
      // Reciters and surahs have only Arabic names.
      const text = query.kind === 'words' ? query.words.map(({ spelling }) => spelling).join(' ') : '';
      const reciters = await loadReciters();
      const named = wanted('reciter') && text ? filterSpeakers(reciters, text) : [];
      const tracks = wanted('track')
        ? await read('catalog', async (db) => [
            ...(await readTracks(db, recitationIds(reciters, text))),
            ...(await findTracks(db, match)),
          ])
        : [];
      return [
        groupOf(
          'reciter',
          named.map((reciter) => ({ id: reciter.id, reciter })),
        ),
        groupOf(
          'track',
          tracks.map((track) => ({ id: track.id, track })),
        ),
      ].filter(({ total }) => total > 0);
    },
  };
}
