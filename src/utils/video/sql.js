import { starterIdOf } from '../audio/rules/track.js';
import { fitOfName, recordingMatch } from '../search/sql/recordingMatch.js';
import { selectJson, selectValue } from '../storage/sql/select.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {'teaching' | 'advice' | 'lesson'} VideoSection */

/**
 * @typedef {object} Video
 * @property {string} id
 * @property {string} title Any digits in it are Western: show it through `n`.
 * @property {string | null} speaker
 * @property {string} url
 * @property {string | null} thumbUrl
 * @property {number | null} durationSec
 * @property {number | null} sizeBytes
 * @property {string | null} seriesId
 * @property {string | null} series
 */

/** @typedef {Pick<Video, 'id' | 'title' | 'speaker' | 'thumbUrl'> & { partCount: number }} Series Pictured by its first part. */
/** @typedef {Series & { parts: Video[] }} FullSeries */

const VIDEO = `'id', id, 'title', title, 'speaker', speaker, 'url', url, 'thumbUrl', thumb_url,
  'durationSec', duration_sec, 'sizeBytes', size_bytes, 'seriesId', series_id, 'series', series`;
const IN_ITS_SERIES = 'FROM video part WHERE part.series_id = video.series_id';

/** @type {<Row = Video>(db: Database, from: string, params: import('../storage/sql/database.js').SqlValue[], fields?: string) => Promise<Row[]>} */
const selectVideos = (db, from, params, fields = VIDEO) =>
  selectJson(db, `SELECT json_group_array(json_object(${fields})) FROM (SELECT video.* FROM ${from}) video`, params);

/** @type {(first: Video, partCount: number) => Series} */
const seriesOf = ({ seriesId, series, speaker, thumbUrl }, partCount) => ({
  id: String(seriesId),
  title: String(series),
  speaker,
  thumbUrl,
  partCount,
});

/** @type {(db: Database, id: string) => Promise<FullSeries | null>} */
export async function readSeries(db, id) {
  const parts = await selectVideos(db, 'video WHERE series_id = ? ORDER BY position', [id]);
  return parts.length > 0 ? { ...seriesOf(parts[0], parts.length), parts } : null;
}

/** @type {(db: Database, section: VideoSection, limit: number) => Promise<(Series | Video)[]>} Its series and single videos. */
export async function listSection(db, section, limit) {
  /** @type {(Video & { partCount: number })[]} */
  const firsts = await selectVideos(
    db,
    `video WHERE section = ? AND (series_id IS NULL OR position = (SELECT min(position) ${IN_ITS_SERIES}))
     ORDER BY position LIMIT ?`,
    [section, limit],
    `${VIDEO}, 'partCount', (SELECT count(*) ${IN_ITS_SERIES})`,
  );
  return firsts.map(({ partCount, ...video }) => (partCount > 1 ? seriesOf(video, partCount) : video));
}

/** @type {(db: Database, ids: string[]) => Promise<Video[]>} In the order asked for, without those that the catalog lacks. */
export async function readVideos(db, ids) {
  const asked = JSON.stringify([...ids, ...ids.map(starterIdOf)]);
  const found = await selectVideos(db, 'video WHERE id IN (SELECT value FROM json_each(?))', [asked]);
  const byId = new Map(found.map((video) => [video.id, video]));
  return ids.flatMap((id) => {
    const video = byId.get(id) ?? byId.get(starterIdOf(id));
    return video ? { ...video, id } : [];
  });
}

/** @type {(db: Database, id: string) => Promise<Video | null>} */
export const readVideo = async (db, id) => (await readVideos(db, [id]))[0] ?? null;

/** @type {(db: Database, id: string) => Promise<Video | null>} */
export async function readNextPart(db, id) {
  const from = `video played JOIN video ON video.series_id = played.series_id AND video.position > played.position
    WHERE played.id IN (?, ?) ORDER BY video.position LIMIT 1`;
  return (await selectVideos(db, from, [id, starterIdOf(id)]))[0] ?? null;
}

/**
 * The search's source of videos.
 * @param {import('../search/sql/sources.js').Read} read
 */
export const createVideoSource = (read) => ({
  types: ['video'],
  prepare: async () => {},
  /** @type {(query: import('../search/sql/sources.js').Searchable, wanted: (type: string) => boolean) => Promise<VideoGroup[]>} */
  async find(query, wanted) {
    const match = recordingMatch(query, 'video');
    if (!wanted('video') || !match) return [];
    const { words, where, rank } = match;
    const total = await read('catalog', (db) => selectValue(db, `SELECT count(*) FROM video WHERE ${where}`, words));
    if (total === 0) return [];
    const ranked = `video WHERE ${where} ORDER BY ${rank}, position LIMIT ? OFFSET ?`;
    /** @type {(start: number, end: number) => Promise<Video[]>} */
    const slice = (start, end) =>
      read('catalog', (db) => selectVideos(db, ranked, [...words, ...words, end - start, start]));
    const [first] = await slice(0, 1);
    return [
      {
        type: 'video',
        fit: fitOfName(first.title, match.text),
        total,
        isCorrected: false,
        list: async () => (await slice(0, total)).map(({ id, title }) => ({ type: 'video', id, title })),
        page: async (start, end) => (await slice(start, end)).map((video) => ({ id: video.id, video })),
      },
    ];
  },
});

/** @typedef {{ id: string, video: Video }} VideoResult */
/** @typedef {Omit<import('../search/sql/sources.js').Group, 'page'> & { page: (start: number, end: number) => Promise<VideoResult[]> }} VideoGroup */
