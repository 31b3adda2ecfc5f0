import { logError } from '../core/log';
import { createNetwork } from '../core/network';
import { withTimeout } from '../core/rules/withTimeout';
import { createDownloads } from '../downloads/service';
import { fitsFile, parseTimings } from './rules/timings';

/** @typedef {import('./rules/track').Track} Track */
/** @typedef {import('./rules/timings').Timings} Timings */

// Shorter than the player's limit for a silent stream, since "play from here" waits for this.
const TIMEOUT_MS = 10_000;

class Offline extends Error {}

/**
 * A recitation's ayah timings: those kept with its download, or else its publisher's.
 * @param {import('../services').Services} services
 */
export function createTimings({ get }) {
  /** @type {Map<string, Promise<Timings | null>>} */
  const known = new Map();
  /** @type {Map<string, boolean>} */
  const verdicts = new Map();

  /** @type {(trackId: string, url: string) => Promise<unknown>} */
  async function readReply(trackId, url) {
    const stored = await get(createDownloads).storedTimings(trackId);
    if (stored) return stored;
    if (!get(createNetwork).get().isOnline) throw new Offline();
    return withTimeout(TIMEOUT_MS, async (signal) => {
      const response = await fetch(url, { signal });
      if (response.status === 404) return [];
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      const reply = await response.json();
      // A server may say "busy" with status 200.
      if (!Array.isArray(reply)) throw new Error('The timings are not a list');
      return reply;
    });
  }

  /** @param {Track} track A reply is remembered, good or bad. A failed request is made again. */
  async function load({ id, surah, timingsUrl }) {
    if (!surah || !timingsUrl) return null;
    const timings = known.get(id) ?? readReply(id, timingsUrl).then((reply) => parseTimings(reply, surah));
    known.set(id, timings);
    return timings.then(
      (parsed) => {
        if (!parsed) verdicts.set(id, false);
        return parsed;
      },
      (error) => {
        if (!(error instanceof Offline)) logError('fetch timings', error);
        known.delete(id);
        return null;
      },
    );
  }

  return {
    load,
    /** @param {string} trackId Whether its timings fit its file, if this launch has found out. */
    verdictOn: (trackId) => verdicts.get(trackId),
    /** @type {(track: Track, duration: number) => Promise<Timings | null>} */
    async fitting(track, duration) {
      const timings = await load(track);
      if (timings) verdicts.set(track.id, fitsFile(timings, duration));
      if (!timings || verdicts.get(track.id)) return timings;
      known.set(track.id, Promise.resolve(null));
      return null;
    },
  };
}
