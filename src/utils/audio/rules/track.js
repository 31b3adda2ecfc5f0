import { splitAddress } from '../../storage/transfer/rules.js';

/** @typedef {'recitation' | 'sermon' | 'tafsir' | 'supplication' | 'ruling'} TrackKind */

/**
 * Everything that playing or downloading one file needs, as plain JSON.
 * @typedef {object} Track
 * @property {string} id
 * @property {TrackKind} kind
 * @property {string} collectionId Its recording, or the series that it is part of.
 * @property {string} title Any digits in it are Western: show it through `n`.
 * @property {string} speaker
 * @property {string} url
 * @property {number} [position] In its series. A recording is in the order of its surahs.
 * @property {number} [surah]
 * @property {number} [firstAyah] Of a tafsir track that covers only part of its surah.
 * @property {string} [timingsUrl] Where a recitation's ayah timings may be.
 * @property {number} [sizeBytes]
 * @property {number} [durationSec]
 */

/**
 * A reciter's recording of the Qur'an, or any other series of tracks by one speaker.
 * @typedef {object} Collection
 * @property {string} id
 * @property {TrackKind} kind
 * @property {string} speakerId
 * @property {string} speaker
 * @property {string} title A recording's is its riwaya and style.
 * @property {number} trackCount
 * @property {string} [photoUrl] The speaker's.
 */

/** @typedef {{ id: string, name: string, collections: Collection[] }} Speaker */

/**
 * Each speaker takes the place of their first collection.
 * @param {Collection[]} collections
 */
export function groupBySpeaker(collections) {
  /** @type {Map<string, Speaker>} */
  const speakers = new Map();
  for (const collection of collections) {
    const { speakerId: id, speaker: name } = collection;
    const speaker = speakers.get(id) ?? { id, name, collections: [] };
    speaker.collections.push(collection);
    speakers.set(id, speaker);
  }
  return [...speakers.values()];
}

/**
 * Whether two entries for one track, from different catalogs, name the same sound. The backend names a file by its
 * bytes, and a publisher that moves a file keeps its name.
 * @type {(one: Track, other: Track) => boolean}
 */
export const isSameSound = (one, other) =>
  one.id === other.id &&
  splitAddress(one.url).name === splitAddress(other.url).name &&
  (!one.sizeBytes || !other.sizeBytes || one.sizeBytes === other.sizeBytes);

/** @typedef {{ first: number, last: number }} Surahs */

/** @type {(recording: Track[], surahs: Surahs) => Track[] | null} null if the recording lacks one of them. */
export function tracksOfSurahs(recording, { first, last }) {
  const tracks = recording.filter(({ surah = 0 }) => surah >= first && surah <= last);
  return tracks.length === last - first + 1 ? tracks : null;
}

/** Al-Husary's murattal: complete, in Hafs, and with sound timings for every surah. */
export const DEFAULT_RECORDING_ID = 'recitation:118';

/** @type {(recordingId: string, surah: number) => string} */
export const recitationTrackId = (recordingId, surah) => `${recordingId}:${surah}`;

/** @param {string} trackId A recitation's. */
export const recordingIdOf = (trackId) => trackId.replace(/:\d+$/, '');

/**
 * Before the starter lists had an item of IslamHouse's, a pack may have brought it, and the user stored that id.
 * @param {string} id A track's or a video's.
 */
export const starterIdOf = (id) => id.replace(':islamhouse:', ':starter:');
