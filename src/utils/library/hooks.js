import { useEffect, useEffectEvent, useState } from 'react';
import { useContentQuery } from '../core/hooks/queries';
import { useServices } from '../core/hooks/services';
import { sectionOf, SECTIONS } from './rules/library';
import { readSummaries } from './sql/texts';

/** A screenful, which is shown before the rest are read. */
const FIRST_READ = 10;

/**
 * The library items whose ids the user's database holds, in that order, again after each write to the topic.
 * An item that this build lacks is left out and stays stored, since a later build may have it.
 * @param {string} topic
 * @param {(db: import('../storage/sql/database').Database) => Promise<string[]>} listIds
 */
export function useSummaries(topic, listIds) {
  const { user, content } = useServices();
  const [known] = useState(() => /** @type {Map<string, import('./sql/texts').Summary | null>} */ (new Map()));
  useEffect(() => content.watch(() => known.clear()), [content, known]);

  /** @param {string[]} ids */
  async function find(ids) {
    const found = await Promise.all(
      /** @type {const} */ (['catalog', 'library']).map((name) => {
        const unread = ids.filter((id) => !known.has(id) && databaseOf(id) === name);
        return unread.length > 0 ? content.read(name, (db) => readSummaries(db, unread)) : [];
      }),
    );
    for (const id of ids) known.set(id, known.get(id) ?? null);
    for (const item of found.flat()) known.set(item.id, item);
    return ids.flatMap((id) => known.get(id) ?? []);
  }

  async function load() {
    const ids = await user.read(listIds);
    const first = known.size === 0 && ids.length > FIRST_READ ? await find(ids.slice(0, FIRST_READ)) : [];
    return first.length > 0 ? { items: first, isPart: true } : { items: await find(ids), isPart: false };
  }

  const query = useContentQuery(topic, load, topic);
  const readRest = useEffectEvent(query.reload);
  useEffect(() => {
    if (query.value?.isPart) readRest();
  }, [query.value]);
  return { ...query, value: query.value?.items };
}

/** @param {string} id */
function databaseOf(id) {
  const section = sectionOf(id);
  return section && SECTIONS[section].database;
}
