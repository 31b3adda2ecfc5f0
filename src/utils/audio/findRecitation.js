import { logError } from '../core/log';
import { createNetwork } from '../core/network';
import { isDiskFull } from '../core/rules/diskFull';
import { DISK_FULL } from '../core/strings/diskFull';
import { createDownloads } from '../downloads/service';
import { DEFAULT_RECORDING_ID, tracksOfSurahs } from './rules/track';
import { readCollection } from './sql/catalog';
import { playerStrings } from './strings/player';
import { createTimings } from './timings';

/** @typedef {import('./rules/track').Track} Track */

/**
 * Some surahs by the first reciter who has them all: the chosen one, the default, or offline one who is downloaded.
 * @param {import('../services').Services} services
 * @param {string | null | undefined} chosenId
 * @param {import('./rules/track').Surahs} surahs
 * @param {(track: Track) => boolean} needsTimings
 * @returns {Promise<{ queue: Track[], recording: Track[], isStandIn: boolean, isTimed: boolean } | null>}
 */
export async function findRecitation({ get, content }, chosenId, surahs, needsTimings) {
  const wantedId = chosenId ?? DEFAULT_RECORDING_ID;
  const { isOnline } = get(createNetwork).get();
  const downloads = get(createDownloads);
  if (!isOnline) await downloads.load();
  const downloadedIds = isOnline ? [] : (downloads.get().value ?? []).map(({ track }) => track.collectionId);
  for (const id of new Set([wantedId, DEFAULT_RECORDING_ID, ...downloadedIds])) {
    const recording = (await content.read('catalog', (db) => readCollection(db, id)))?.tracks ?? [];
    const queue = tracksOfSurahs(recording, surahs);
    if (!queue || !(isOnline || queue.every((track) => downloads.has(track)))) continue;
    const timings = await Promise.all(queue.filter(needsTimings).map((track) => get(createTimings).load(track)));
    return { queue, recording, isStandIn: id !== wantedId, isTimed: timings.every(Boolean) };
  }
  return null;
}

/** @type {(services: import('../services').Services, task: string) => (error: unknown) => void} For an unreadable catalog. */
export const reportUnfound =
  ({ notice, settings }, task) =>
  (error) => {
    logError(task, error);
    notice.set({ message: isDiskFull(error) ? DISK_FULL.open : playerStrings(settings.get().digits).noCatalog });
  };
