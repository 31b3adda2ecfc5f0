import { DEFAULT_RECORDING_ID, recitationTrackId } from '../domain/track.js';
import { readCollection, readCollectionOf } from './audioCatalog.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/track.js').Track} Track */
/** @typedef {{ track: Track, queue: Track[] }} Queued A track, and the list that previous and next walk. */

/** @type {(db: Database, track: Track | null) => Promise<Queued | null>} */
export const queueOf = async (db, track) =>
  track && { track, queue: (await readCollection(db, track.collectionId))?.tracks ?? [track] };

/** @type {(db: Database, trackId: string) => Promise<Queued | null>} */
export async function readQueued(db, trackId) {
  const queue = (await readCollectionOf(db, trackId))?.tracks ?? [];
  const track = queue.find(({ id }) => id === trackId);
  return track ? { track, queue } : null;
}

/**
 * A surah in the chosen recording, or in the default one if that lacks it.
 * @type {(db: Database, recordingId: string | null, surah: number) => Promise<Queued | null>}
 */
export const readRecitation = async (db, recordingId, surah) =>
  (await readQueued(db, recitationTrackId(recordingId ?? DEFAULT_RECORDING_ID, surah))) ??
  readQueued(db, recitationTrackId(DEFAULT_RECORDING_ID, surah));
