import { DEFAULT_RECORDING_ID, recitationTrackId, starterIdOf } from '../rules/track.js';
import { listTafsirsAt, readCollectionOf } from './catalog.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/track.js').Track} Track */
/** @typedef {{ track: Track, queue: Track[] }} Queued A track, and the list that previous and next walk. */

/** @type {(db: Database, trackId: string) => Promise<Queued | null>} */
export async function readQueued(db, trackId) {
  const tracks = (await readCollectionOf(db, trackId))?.tracks ?? [];
  const queue = tracks.map((track) => (track.id === starterIdOf(trackId) ? { ...track, id: trackId } : track));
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

/**
 * The audio tafsirs at an ayah, and the track to play: the chosen work's, or where that has a gap the first that has none.
 * @param {Database} db
 * @param {import('../../quran/rules/quran.js').AyahRef} ref
 * @param {string | null} chosenId
 */
export async function readTafsir(db, ref, chosenId) {
  const works = await listTafsirsAt(db, ref);
  const chosen = works.find(({ id }) => id === chosenId) ?? works.at(0);
  const trackId = chosen?.trackId ?? works.find((work) => work.trackId)?.trackId;
  return { works, chosen, queued: trackId ? await readQueued(db, trackId) : null };
}
