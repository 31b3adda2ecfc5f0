import { readTracks } from '../../audio/sql/catalog.js';
import { parseSection, SECTIONS } from '../../library/rules/library.js';
import { readSearched, readSummaries } from '../../library/sql/texts.js';
import { ayahId, firstAyahOf, parseAyahRef } from '../../quran/rules/quran.js';
import { readAllAyahs } from '../../quran/sql.js';
import { readVideos } from '../../video/sql.js';
import { createStemMarker } from '../rules/stems.js';
import { HITS_PER_TYPE } from './onlineRequest.js';

/** @typedef {import('./sources.js').Read} Read */
/** @typedef {import('./sources.js').Result} Result */
/** @typedef {ReturnType<typeof createStemMarker>} Marker */
/** @typedef {(() => Promise<Result>)[]} Found A result's text is read only when its page is shown. */

/** @type {(read: Read, ids: string[], marker: Marker) => Promise<Found>} */
async function findAyahs(read, ids, marker) {
  const texts = await read('quran', readAllAyahs);
  return ids.flatMap((id) => {
    const [surah, ayah] = id.split(':');
    const { ref } = parseAyahRef(surah, ayah);
    if (!ref || id !== ayahId(ref)) return [];
    return async () => ({ id, ref, ...marker.ayah(texts[firstAyahOf(ref.surah) + ref.ayah - 1]) });
  });
}

/** @type {(read: Read, section: import('../../library/rules/library.js').Section, ids: string[], marker: Marker) => Promise<Found>} */
async function findItems(read, section, ids, marker) {
  const { database } = SECTIONS[section];
  const summaries = await read(database, (db) => readSummaries(db, ids));
  return ids
    .flatMap((id) => summaries.filter((item) => item.id === id && item.section === section))
    .map((item) => async () => {
      const [{ text }] = await read(database, (db) => readSearched(db, 'id', [item.id]));
      return { id: item.id, item, title: marker.prose(item.title), excerpt: marker.prose(text) };
    });
}

/** @type {(read: Read, type: string, ids: string[], marker: Marker) => Promise<Found>} */
async function findOnDevice(read, type, ids, marker) {
  const section = parseSection(type);
  if (section) return findItems(read, section, ids, marker);
  if (type === 'ayah') return findAyahs(read, ids, marker);
  if (type === 'track') {
    return (await read('catalog', (db) => readTracks(db, ids))).map((track) => async () => ({ id: track.id, track }));
  }
  if (type === 'video') {
    return (await read('catalog', (db) => readVideos(db, ids))).map((video) => async () => ({ id: video.id, video }));
  }
  return [];
}

/**
 * A type's local results, then those of the service's hits that are new and that this device holds.
 * @param {Read} read
 * @param {import('../rules/query.js').TypedWord[]} words
 * @param {{ type: string, local?: import('./sources.js').Group, hits: import('./onlineRequest.js').OnlineHit[] }} sides
 * @returns {Promise<Omit<import('./sources.js').Group, 'list'> | null>} Null where the service adds nothing.
 */
export async function mergeGroup(read, words, { type, local, hits }) {
  const ids = new Set(hits.flatMap((hit) => (hit.type === type ? [hit.id] : [])).slice(0, HITS_PER_TYPE));
  if (ids.size > 0) (await local?.list())?.forEach(({ id }) => ids.delete(id));
  const added = ids.size > 0 ? await findOnDevice(read, type, [...ids], createStemMarker(words)) : [];
  if (added.length === 0) return null;

  const own = local?.total ?? 0;
  return {
    type,
    total: own + added.length,
    isCorrected: local?.isCorrected ?? false,
    isNear: local?.isNear,
    page: async (start, end) => [
      ...(local && start < own ? await local.page(start, end) : []),
      ...(await Promise.all(added.slice(Math.max(start - own, 0), Math.max(end - own, 0)).map((load) => load()))),
    ],
  };
}
