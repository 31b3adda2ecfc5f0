import { getSurah } from '../../quran/rules/quran.js';
import { selectJson } from '../../storage/sql/select.js';
import { groupBySpeaker, recitationTrackId, recordingIdOf, starterIdOf } from '../rules/track.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../../storage/sql/database.js').SqlValue} SqlValue */
/** @typedef {import('../rules/track.js').Track} Track */
/** @typedef {import('../rules/track.js').Collection} Collection */
/** @typedef {Collection & { folderUrl: string, timingsUrl?: string, surahs: number[] }} Recording */
/** @typedef {Collection & { tracks: Track[] }} FullCollection */

const COLLECTIONS = 'collection c JOIN speaker s ON s.id = c.speaker_id';
const COLLECTION = `'id', c.id, 'kind', c.kind, 'speakerId', s.id, 'speaker', s.name, 'title', c.title,
  'trackCount', c.track_count, 'photoUrl', s.photo_url`;
const RECORDING = `${COLLECTION}, 'folderUrl', c.folder_url, 'timingsUrl', c.timings_url, 'surahs', json(c.surahs)`;
const TRACK = `'id', t.id, 'kind', c.kind, 'collectionId', c.id, 'title', t.title, 'speaker', s.name, 'url', t.url,
  'position', t.position, 'surah', t.surah, 'firstAyah', t.first_ayah, 'sizeBytes', t.size_bytes,
  'durationSec', t.duration_sec`;

const WITH_TRACKS = `${RECORDING}, 'tracks', json((
  SELECT json_group_array(json(track)) FROM (
    SELECT json_patch('{}', json_object(${TRACK})) AS track FROM track t WHERE t.collection_id = c.id ORDER BY t.position)))`;
const IS_LISTED = 'c.kind = ? AND c.position NOT NULL';

/** @type {<Row>(db: Database, fields: string, from: string, params: SqlValue[]) => Promise<Row[]>} Null fields are left out. */
function select(db, fields, from, params) {
  const rows = `SELECT json_patch('{}', json_object(${fields})) AS row FROM ${from}`;
  return selectJson(db, `SELECT json_group_array(json(row)) FROM (${rows})`, params);
}

/** @type {(db: Database, where: string, params: SqlValue[]) => Promise<Collection[]>} */
const selectCollections = (db, where, params) =>
  select(db, COLLECTION, `${COLLECTIONS} WHERE ${where} ORDER BY c.position`, params);

/** @type {(db: Database, where: string, params: SqlValue[], order?: string) => Promise<Track[]>} */
const selectTracks = (db, where, params, order = 't.position') =>
  select(db, TRACK, `track t JOIN ${COLLECTIONS} WHERE c.id = t.collection_id AND ${where} ORDER BY ${order}`, params);

/** @type {(recording: Recording, surah: number) => Track} */
const recitationOf = (recording, surah) => ({
  id: recitationTrackId(recording.id, surah),
  kind: 'recitation',
  collectionId: recording.id,
  title: `سورة ${getSurah(surah).name}`,
  speaker: recording.speaker,
  url: `${recording.folderUrl}${String(surah).padStart(3, '0')}.mp3`,
  surah,
  timingsUrl: recording.timingsUrl && `${recording.timingsUrl}&surah=${surah}`,
});

/** @type {(db: Database, kind: import('../rules/track.js').TrackKind) => Promise<Collection[]>} */
export const listCollections = (db, kind) => selectCollections(db, IS_LISTED, [kind]);

/** @type {(found: Recording & { tracks: Track[] }) => FullCollection} */
function withTracks(found) {
  const { folderUrl, timingsUrl, surahs, ...collection } = found;
  return folderUrl ? { ...collection, tracks: surahs.map((surah) => recitationOf(found, surah)) } : collection;
}

/**
 * A kind's collections, and the tracks too if there is only one.
 * @param {Database} db
 * @param {import('../rules/track.js').TrackKind} kind
 * @returns {Promise<{ collections: Collection[], only?: FullCollection }>}
 */
export async function readSegment(db, kind) {
  const ifAlone = `json(iif(count(*) OVER () = 1, json_object(${WITH_TRACKS}), NULL))`;
  /** @type {(Collection & { whole?: Recording & { tracks: Track[] } })[]} */
  const collections = await select(
    db,
    `${COLLECTION}, 'whole', ${ifAlone}`,
    `${COLLECTIONS} WHERE ${IS_LISTED} ORDER BY c.position`,
    [kind],
  );
  const whole = collections[0]?.whole;
  return { collections, only: whole && withTracks(whole) };
}

/**
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<import('../rules/track.js').Speaker[]>} In the order asked for, without those that the catalog lacks.
 */
export async function readSpeakers(db, ids) {
  const isAsked = 's.id IN (SELECT value FROM json_each(?)) AND c.position NOT NULL';
  const collections = await selectCollections(db, isAsked, [JSON.stringify(ids)]);
  return groupBySpeaker(collections).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** @type {(db: Database, surah: number, isTimed?: boolean) => Promise<Collection[]>} Those that have it, complete Hafs ones first. */
export const listRecordings = (db, surah, isTimed) =>
  selectCollections(db, `? IN (SELECT value FROM json_each(c.surahs))${isTimed ? ' AND c.timings_url NOT NULL' : ''}`, [
    surah,
  ]);

/** @type {(db: Database, id: string, params: SqlValue[]) => Promise<FullCollection | null>} `id` is SQL. */
async function selectFullCollection(db, id, params) {
  /** @type {(Recording & { tracks: Track[] })[]} */
  const [found] = await select(db, WITH_TRACKS, `${COLLECTIONS} WHERE c.id = ${id}`, params);
  return found ? withTracks(found) : null;
}

/** @type {(db: Database, id: string) => Promise<FullCollection | null>} */
export const readCollection = (db, id) => selectFullCollection(db, '?', [id]);

/** @type {(db: Database, trackId: string) => Promise<FullCollection | null>} The one that would hold the track. */
export const readCollectionOf = (db, trackId) =>
  selectFullCollection(db, 'ifnull((SELECT collection_id FROM track WHERE id IN (?, ?)), ?)', [
    trackId,
    starterIdOf(trackId),
    recordingIdOf(trackId),
  ]);

/** @type {(db: Database, ids: string[]) => Promise<Collection[]>} */
export const readCollections = (db, ids) =>
  selectCollections(db, 'c.id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);

/**
 * @param {Database} db
 * @param {string[]} ids
 * @returns {Promise<Track[]>} In the order asked for, without those that the catalog lacks.
 */
export async function readTracks(db, ids) {
  const asked = [JSON.stringify([...ids, ...ids.map(starterIdOf)])];
  const stored = await selectTracks(db, 't.id IN (SELECT value FROM json_each(?))', asked);
  /** @type {Recording[]} */
  const recordings = await select(
    db,
    RECORDING,
    `${COLLECTIONS} WHERE c.surahs NOT NULL AND c.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids.map(recordingIdOf))],
  );
  const derived = recordings.flatMap((recording) => recording.surahs.map((surah) => recitationOf(recording, surah)));
  const byId = new Map([...stored, ...derived].map((track) => [track.id, track]));
  return ids.flatMap((id) => {
    const track = byId.get(id) ?? byId.get(starterIdOf(id));
    return track ? { ...track, id } : [];
  });
}

/**
 * Each audio tafsir, with the id of its track that explains an ayah. It has none where it has a gap.
 * @param {Database} db
 * @param {import('../../quran/rules/quran.js').AyahRef} ref
 * @returns {Promise<{ id: string, title: string, trackId?: string, firstAyah?: number }[]>}
 */
export const listTafsirsAt = (db, { surah, ayah }) =>
  select(
    db,
    `'id', c.id, 'title', c.title, 'trackId', t.id, 'firstAyah', t.first_ayah`,
    `collection c LEFT JOIN track t ON t.collection_id = c.id AND t.surah = ?
      AND (t.first_ayah IS NULL OR ? BETWEEN t.first_ayah AND t.last_ayah) WHERE ${IS_LISTED} ORDER BY c.position`,
    [surah, ayah, 'tafsir'],
  );

/**
 * The recordings of text items, such as supplications or fatwas, by the item's id.
 * @type {(db: Database, itemIds: string[]) => Promise<Record<string, Track | undefined>>}
 */
export async function readTracksOfItems(db, itemIds) {
  /** @type {(Track & { itemId: string })[]} */
  const tracks = await select(
    db,
    `${TRACK}, 'itemId', t.item_id`,
    `track t JOIN ${COLLECTIONS} WHERE c.id = t.collection_id AND t.item_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
  return Object.fromEntries(tracks.map(({ itemId, ...track }) => [itemId, track]));
}

/**
 * Stored tracks, ranked.
 * @type {(db: Database, match: { words: string[], where: string, rank: string }) => Promise<Track[]>}
 */
export const findTracks = (db, { words, where, rank }) =>
  selectTracks(db, `c.position NOT NULL AND ${where}`, [...words, ...words], `${rank}, c.position, t.position`);
