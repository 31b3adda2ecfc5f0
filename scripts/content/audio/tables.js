import { recordingKey, searchKey } from '../../../src/utils/core/rules/searchKey.js';

/**
 * @typedef {object} ImportedTrack
 * @property {string} id
 * @property {string} title
 * @property {string} url
 * @property {number} [surah]
 * @property {number} [firstAyah] Without a range, the track covers its whole surah.
 * @property {number} [lastAyah]
 * @property {string} [itemId] The text that it is a reading of.
 * @property {number} [sizeBytes]
 * @property {number} [durationSec]
 */

/**
 * A recording of the Qur'an lists its surahs, and its tracks are derived. Any other collection lists its tracks.
 * @typedef {object} ImportedCollection
 * @property {string} id
 * @property {import('../../../src/utils/audio/rules/track.js').TrackKind} kind
 * @property {{ id: string, name: string }} speaker
 * @property {string} title
 * @property {boolean} [isUnlisted] Reached only from its texts. It is stored with no position.
 * @property {number} [position] Among those of its kind that other parts write.
 * @property {ImportedTrack[]} [tracks]
 * @property {{ surahs: number[], folderUrl: string, timingsUrl?: string }} [recording]
 */

export const AUDIO_TABLES = `
  CREATE TABLE IF NOT EXISTS speaker (id TEXT PRIMARY KEY, name TEXT NOT NULL, photo_url TEXT) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS collection (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    speaker_id TEXT NOT NULL REFERENCES speaker,
    title TEXT NOT NULL,
    position INTEGER,
    track_count INTEGER NOT NULL CHECK (track_count > 0),
    folder_url TEXT,
    timings_url TEXT,
    surahs TEXT
  );
  CREATE INDEX IF NOT EXISTS collection_by_kind ON collection (kind, position, id, speaker_id, title, track_count);
  CREATE TABLE IF NOT EXISTS track (
    id TEXT PRIMARY KEY,
    collection_id TEXT NOT NULL REFERENCES collection,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    search_key TEXT NOT NULL,
    url TEXT NOT NULL,
    surah INTEGER,
    first_ayah INTEGER,
    last_ayah INTEGER,
    item_id TEXT UNIQUE,
    size_bytes INTEGER,
    duration_sec INTEGER
  );
  CREATE INDEX IF NOT EXISTS track_by_collection ON track (collection_id, position);
  CREATE INDEX IF NOT EXISTS track_by_surah ON track (surah) WHERE surah NOT NULL`;

/**
 * @param {import('better-sqlite3').Database} db
 * @param {ImportedCollection[]} collections In the order in which they are listed.
 */
export function writeCollections(db, collections) {
  const addSpeaker = db.prepare('INSERT OR IGNORE INTO speaker (id, name) VALUES (@id, @name)');
  const addCollection = db.prepare('INSERT INTO collection VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const addTrack = db.prepare('INSERT INTO track VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  collections.forEach(({ id, kind, speaker, title, isUnlisted, tracks = [], recording, ...rest }, place) => {
    const position = isUnlisted ? null : (rest.position ?? place);
    // Hundreds of rulings and supplications share one name, which would find them all.
    const keyOf = (/** @type {ImportedTrack} */ track) =>
      kind === 'sermon' || kind === 'tafsir'
        ? recordingKey({ title: track.title, speaker: speaker.name, series: title })
        : searchKey(track.title);
    const { folderUrl, timingsUrl, surahs } = recording ?? {};
    const count = (surahs ?? tracks).length;
    addSpeaker.run(speaker);
    addCollection.run(id, kind, speaker.id, title, position, count, folderUrl, timingsUrl, JSON.stringify(surahs));
    tracks.forEach((track, index) => {
      const subject = [track.surah, track.firstAyah, track.lastAyah, track.itemId];
      const file = [track.sizeBytes, track.durationSec];
      addTrack.run(track.id, id, index, track.title, keyOf(track), track.url, ...subject, ...file);
    });
  });
}

/**
 * Each source is a part of its own, so that one that is missing empties only its own segment.
 * @param {string[]} sources
 * @param {(read: import('../database.js').Read) => ImportedCollection[]} importCollections
 * @returns {import('../database.js').Part}
 */
export const audioPart = (sources, importCollections) => ({
  database: 'catalog',
  sources,
  tables: AUDIO_TABLES,
  write: (db, read) => writeCollections(db, importCollections(read)),
});
