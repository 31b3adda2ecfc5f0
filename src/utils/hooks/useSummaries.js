import { readSummaries } from '../data/library';
import { sectionOf, SECTIONS } from '../domain/library';
import { useContentQuery } from './queries';
import { useServices } from './services';

/**
 * The library items whose ids the user's database holds, in that order, again after each write to the topic.
 * An item that this build lacks is left out and stays stored, since a later build may have it.
 * @param {string} topic
 * @param {(db: import('../data/database').Database) => Promise<string[]>} listIds
 */
export function useSummaries(topic, listIds) {
  const { user, content } = useServices();
  async function load() {
    const ids = await user.read(listIds);
    const found = await Promise.all(
      /** @type {const} */ (['catalog', 'library']).map((name) => {
        const held = ids.filter((id) => databaseOf(id) === name);
        return held.length > 0 ? content.read(name, (db) => readSummaries(db, held)) : [];
      }),
    );
    const byId = new Map(found.flat().map((item) => [item.id, item]));
    return ids.flatMap((id) => byId.get(id) ?? []);
  }
  return useContentQuery(topic, load, topic);
}

/** @param {string} id */
function databaseOf(id) {
  const section = sectionOf(id);
  return section && SECTIONS[section].database;
}
