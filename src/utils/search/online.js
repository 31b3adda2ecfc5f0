import { logError } from '../core/log';
import { PREVIEW_SIZE } from './service';
import { mergeGroup } from './sql/onlineHits';

/** @typedef {Omit<import('./service').ShownGroup, 'list'>} ShownGroup */

/**
 * Adds the service's hits after the device's own results, so that nothing on the screen changes its order.
 * @param {import('./sql/sources').Read} read
 * @param {import('./rules/query').TypedWord[]} words
 * @param {import('./service').ShownGroup[]} groups
 * @param {import('./sql/onlineRequest').OnlineHit[]} hits
 * @returns {Promise<ShownGroup[]>}
 */
export async function addHits(read, words, groups, hits) {
  /** @param {string} type */
  async function extend(type) {
    const local = groups.find((group) => group.type === type);
    try {
      const merged = await mergeGroup(read, words, { type, local, hits });
      if (merged) return { ...merged, serial: local?.serial ?? 0, preview: await merged.page(0, PREVIEW_SIZE) };
    } catch (error) {
      logError('search online', error);
      // What the device cannot read, it cannot open either. The local search has already said so.
    }
    return local;
  }

  const shown = [];
  for (const type of new Set([...groups, ...hits].map((either) => either.type))) shown.push(await extend(type));
  return shown.flatMap((group) => group ?? []);
}
