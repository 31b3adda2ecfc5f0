import { queryWords } from '../domain/audioFilter.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {'teaching' | 'advice' | 'lesson'} VideoSection */

/**
 * @typedef {object} Video
 * @property {string} id
 * @property {string} title Any digits in it are Western: show it through `n`.
 * @property {string | null} speaker
 * @property {string} url
 * @property {string | null} thumbUrl
 * @property {number | null} durationSec
 */

/** Keys are matched anywhere in a title, so fewer letters would match nearly all. */
const SHORTEST_QUERY = 3;

/**
 * All the rows come as one JSON text, which a browser's worker passes far faster.
 * @type {(db: Database, from: string, params: import('./database.js').SqlValue[]) => Promise<Video[]>}
 */
async function selectVideos(db, from, params) {
  /** @type {{ json: string }[]} */
  const [{ json }] = await db.getAllAsync(
    `SELECT json_group_array(json_object('id', id, 'title', title, 'speaker', speaker, 'url', url,
      'thumbUrl', thumb_url, 'durationSec', duration_sec)) AS json FROM (SELECT video.* FROM ${from})`,
    params,
  );
  return JSON.parse(json);
}

/** @type {(db: Database, section: VideoSection, limit: number) => Promise<Video[]>} */
export const listVideos = (db, section, limit) =>
  selectVideos(db, 'video WHERE section = ? ORDER BY position LIMIT ?', [section, limit]);

/** @type {(db: Database, ids: string[]) => Promise<Video[]>} In the order asked for, without those that the catalog lacks. */
export async function readVideos(db, ids) {
  const found = await selectVideos(db, 'video WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  const byId = new Map(found.map((video) => [video.id, video]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** @type {(db: Database, id: string) => Promise<Video | null>} */
export const readVideo = async (db, id) => (await readVideos(db, [id]))[0] ?? null;

/**
 * The search's source of videos: those whose titles hold every word, the shortest title first.
 * @param {import('./search.js').Read} read
 */
export const createVideoSource = (read) => ({
  types: ['video'],
  prepare: async () => {},
  /** @type {(query: import('./search.js').Searchable, wanted: (type: string) => boolean) => Promise<VideoGroup[]>} */
  async find(query, wanted) {
    const words = queryWords(query.kind === 'words' ? query.words.map(({ spelling }) => spelling).join(' ') : '');
    if (!wanted('video') || words.join('').length < SHORTEST_QUERY) return [];
    const matching = `video WHERE ${words.map(() => 'instr(search_key, ?)').join(' AND ')}`;
    /** @type {{ total: number }[]} */
    const [{ total }] = await read('catalog', (db) =>
      db.getAllAsync(`SELECT count(*) AS total FROM ${matching}`, words),
    );
    if (total === 0) return [];
    const ranked = `${matching} ORDER BY length(title), position LIMIT ? OFFSET ?`;
    /** @type {(start: number, end: number) => Promise<Video[]>} */
    const slice = (start, end) => read('catalog', (db) => selectVideos(db, ranked, [...words, end - start, start]));
    return [
      {
        type: 'video',
        total,
        isCorrected: false,
        list: async () => (await slice(0, total)).map(({ id, title }) => ({ type: 'video', id, title })),
        page: async (start, end) => (await slice(start, end)).map((video) => ({ id: video.id, video })),
      },
    ];
  },
});

/** @typedef {{ id: string, video: Video }} VideoResult */
/** @typedef {Omit<import('./search.js').Group, 'page'> & { page: (start: number, end: number) => Promise<VideoResult[]> }} VideoGroup */
