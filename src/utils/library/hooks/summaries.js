import { useData } from '../../core/hooks/queries';
import { sectionOf, SECTIONS } from '../rules/library';
import { BOOK_PLACES, listBookPlaces } from '../sql/bookPlaces';
import { readSummaries } from '../sql/texts';

/** @typedef {import('../sql/texts').Summary} Summary */

/** @param {string} id */
function databaseOf(id) {
  const section = sectionOf(id);
  return section && SECTIONS[section].database;
}

/**
 * The first `limit` of these items that this build has, in their order.
 * @type {(content: import('../../services').Services['content'], ids: string[], limit?: number) => Promise<Summary[]>}
 */
export async function loadSummaries(content, ids, limit = ids.length) {
  const asked = ids.slice(0, limit);
  if (asked.length === 0) return [];
  const found = await Promise.all(
    /** @type {const} */ (['catalog', 'library']).map((name) => {
      const held = asked.filter((id) => databaseOf(id) === name);
      return held.length > 0 ? content.read(name, (db) => readSummaries(db, held)) : [];
    }),
  );
  const byId = new Map(found.flat().map((item) => [item.id, item]));
  const items = asked.flatMap((id) => byId.get(id) ?? []);
  return [...items, ...(await loadSummaries(content, ids.slice(limit), limit - items.length))];
}

/** @param {string[]} ids */
export const useSummaries = (ids) =>
  useData(['summaries', ids], ['catalog', 'library'], ({ content }) => loadSummaries(content, ids)).data;

/**
 * Where the reader stopped in one work, or else in the section's book that was read last.
 * @param {import('../rules/library').Section} section
 * @param {string} [work]
 */
export const useBookPlace = (section, work) =>
  useData(['book place', section, work], [BOOK_PLACES, SECTIONS[section].database], async ({ user, content }) => {
    const places = (await user.read(listBookPlaces)).filter(({ book, id }) =>
      work ? book === work : sectionOf(id) === section,
    );
    return loadSummaries(
      content,
      places.map(({ id }) => id),
      1,
    );
  }).data?.[0];
