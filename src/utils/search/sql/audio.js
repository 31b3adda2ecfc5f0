import { filterSpeakers, queryWords } from '../../audio/rules/filter.js';
import { DEFAULT_RECORDING_ID, groupBySpeaker, recitationTrackId } from '../../audio/rules/track.js';
import { findTracks, listCollections, readTracks } from '../../audio/sql/catalog.js';
import { loadOnce } from '../../core/rules/loadOnce.js';
import { searchKey } from '../../core/rules/searchKey.js';
import { closestSurahs } from '../../quran/rules/surahFilter.js';
import { FIT } from '../rules/ranking.js';
import { fitOfName, recordingMatch } from './recordingMatch.js';

/** @typedef {import('../../audio/rules/track.js').Speaker} Speaker */
/** @typedef {{ id: string, reciter: Speaker } | { id: string, track: import('../../audio/rules/track.js').Track }} AudioResult */
/** @typedef {Omit<import('./sources.js').Group, 'page'> & { page: (start: number, end: number) => Promise<AudioResult[]> }} Group */

/** In words, with «سورة». */
const LONGEST_SURAH_NAME = 4;

/**
 * Reads the text as a surah's name, alone or on either side of a reciter's.
 * @param {(name: string) => Speaker[]} findReciters
 * @param {string} text
 * @returns {string[]} Track ids, some of which may not exist.
 */
function recitationIds(findReciters, text) {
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
    if (surahText.split(' ').length > LONGEST_SURAH_NAME) return [];
    const recordings = name
      ? findReciters(name).flatMap(({ collections }) => collections.map(({ id }) => id))
      : [DEFAULT_RECORDING_ID];
    const surahs = recordings.length > 0 ? closestSurahs(surahText) : [];
    return surahs.length === 1 ? recordings.map((id) => recitationTrackId(id, surahs[0].number)) : [];
  });
  return [...new Set(ids)];
}

/** @type {(title: string, text: string) => number} A surah is also found by part of its name, as الأعلى is by علي. */
const fitOfSurah = (title, text) =>
  queryWords(text).includes(queryWords(title).pop() ?? '') ? FIT.titled : FIT.inTitle;

/** @type {(type: string, results: AudioResult[], fit: number) => Group} */
const groupOf = (type, results, fit) => ({
  type,
  fit,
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
    groupBySpeaker(await read('catalog', (db) => listCollections(db, 'recitation'))).map((reciter) => ({
      reciter,
      name: queryWords(reciter.name),
      key: searchKey([reciter.name, ...reciter.collections.map(({ title }) => title)].join(' ')),
    })),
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
      /** @param {string} part The filter folds each name again, so it is given only those that could match. */
      function findReciters(part) {
        const words = queryWords(part);
        const typed = words.join('');
        const likely = reciters.filter(
          ({ name, key }) => words.every((word) => key.includes(word)) || name.every((word) => typed.includes(word)),
        );
        return filterSpeakers(
          likely.map(({ reciter }) => reciter),
          part,
        );
      }
      const named = wanted('reciter') && text ? findReciters(text) : [];
      const [recitations, others] = wanted('track')
        ? await read('catalog', async (db) => [
            await readTracks(db, recitationIds(findReciters, text)),
            await findTracks(db, match),
          ])
        : [[], []];
      return [
        groupOf(
          'reciter',
          named.map((reciter) => ({ id: reciter.id, reciter })),
          fitOfName(named[0]?.name ?? '', text),
        ),
        groupOf(
          'track',
          [...recitations, ...others].map((track) => ({ id: track.id, track })),
          recitations.length > 0
            ? fitOfSurah(recitations[0].title, text)
            : fitOfName(others[0]?.title ?? '', match.text),
        ),
      ].filter(({ total }) => total > 0);
    },
  };
}
