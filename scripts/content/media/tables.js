import { fold } from '../../../src/utils/core/rules/arabic.js';
import { recordingKey, searchKey } from '../../../src/utils/core/rules/searchKey.js';
import { JOIN_WITH_STARTER_LISTS } from '../../../src/utils/storage/sql/starterLists.js';
import { AUDIO_TABLES, writeCollections } from '../audio/tables.js';
import { sha256 } from '../sha256.js';

/** @typedef {import('better-sqlite3').Database} Database */
/** @typedef {'teaching' | 'advice' | 'lesson'} VideoSection */

/**
 * A sermon or a video.
 * @typedef {object} Recording
 * @property {string} key Unique within its origin. Favourites and downloads store the id that is made from it.
 * @property {'sermon' | VideoSection} section
 * @property {string} title
 * @property {string} url
 * @property {string} [speaker] Every sermon has one.
 * @property {string} [series] Groups a speaker's sermons, or his videos in one section.
 * @property {string} [thumbUrl]
 * @property {string} [photoUrl]
 * @property {number} [sizeBytes]
 * @property {number} [durationSec]
 */

export const RECORDING_SCHEMA = `${AUDIO_TABLES};
  CREATE TABLE IF NOT EXISTS video (
    id TEXT PRIMARY KEY,
    section TEXT NOT NULL CHECK (section IN ('teaching', 'advice', 'lesson')),
    title TEXT NOT NULL,
    search_key TEXT NOT NULL,
    speaker TEXT,
    url TEXT NOT NULL,
    thumb_url TEXT,
    duration_sec INTEGER,
    position INTEGER NOT NULL,
    series_id TEXT,
    series TEXT,
    size_bytes INTEGER
  );
  CREATE INDEX IF NOT EXISTS video_by_section ON video (section, position);
  CREATE INDEX IF NOT EXISTS video_by_series ON video (series_id, position) WHERE series_id NOT NULL`;

const SINGLES_TITLE = 'خطب ومحاضرات';

/** Letters, marks and digits of other alphabets than the Arabic and the Latin. There, a mark can make another letter. */
const OTHER_LETTERS = /(?![ء-يa-z\d٠-٩۰-۹\u0300-\u036f])[\p{L}\p{M}\p{N}]/u;

/**
 * One key for all the ways of typing a name.
 * @param {string} name
 */
function keyOf(name) {
  const letters = fold(name).toLowerCase();
  const key = OTHER_LETTERS.test(letters) ? letters : searchKey(name);
  return sha256(key || name).slice(0, 12);
}

/** @type {(db: Database, origin: string, sermons: Recording[]) => void} */
function writeSermons(db, origin, sermons) {
  /** @type {Map<string, import('../audio/tables.js').ImportedCollection>} */
  const collections = new Map();
  for (const { key, speaker: name = '', series = SINGLES_TITLE, title, url, sizeBytes, durationSec } of sermons) {
    const id = `sermon:${origin}:${keyOf(name)}-${keyOf(series)}`;
    const speaker = { id: `speaker:${keyOf(name)}`, name };
    if (!collections.has(id)) collections.set(id, { id, kind: 'sermon', speaker, title: series, tracks: [] });
    collections.get(id)?.tracks?.push({ id: `sermon:${origin}:${key}`, title, url, sizeBytes, durationSec });
  }
  db.prepare("UPDATE collection SET position = position + ? WHERE kind = 'sermon'").run(collections.size);
  writeCollections(db, [...collections.values()]);
}

/** @type {(db: Database, origin: string, videos: Recording[]) => void} */
function writeVideos(db, origin, videos) {
  db.prepare('UPDATE video SET position = position + ?').run(videos.length);
  const add = db.prepare('INSERT INTO video VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  videos.forEach((video, position) => {
    const { key, section, title, speaker, series, url, thumbUrl, durationSec, sizeBytes } = video;
    const seriesId = series && `series:${origin}:${section}-${keyOf(speaker ?? '')}-${keyOf(series)}`;
    const listing = [section, title, recordingKey(video), speaker];
    add.run(`video:${origin}:${key}`, ...listing, url, thumbUrl, durationSec, position, seriesId, series, sizeBytes);
  });
}

/**
 * Lists sermons and videos before those that are there.
 * @param {Database} db
 * @param {'starter' | 'islamhouse' | 'own'} origin
 * @param {Recording[]} recordings
 */
export function addRecordings(db, origin, recordings) {
  const sermons = recordings.filter(({ section }) => section === 'sermon');
  const videos = recordings.filter(({ section }) => section !== 'sermon');
  writeSermons(db, origin, sermons);
  writeVideos(db, origin, videos);

  const setPhoto = db.prepare('UPDATE speaker SET photo_url = ? WHERE id = ?');
  for (const { speaker, photoUrl } of recordings) {
    if (speaker && photoUrl) setPhoto.run(photoUrl, `speaker:${keyOf(speaker)}`);
  }
}

/**
 * Replaces one origin's sermons and videos, and doubles nothing in the starter lists.
 * @param {Database} db
 * @param {'islamhouse' | 'own'} origin
 * @param {Recording[]} recordings
 */
export function writeRecordings(db, origin, recordings) {
  db.exec(`
    DELETE FROM video WHERE id LIKE 'video:${origin}:%';
    DELETE FROM track WHERE id LIKE 'sermon:${origin}:%';
    DELETE FROM collection WHERE id LIKE 'sermon:${origin}:%';
    DELETE FROM speaker WHERE id NOT IN (SELECT speaker_id FROM collection)`);
  addRecordings(db, origin, recordings);
  db.exec(JOIN_WITH_STARTER_LISTS);
}
