import { setTimeout as sleep } from 'node:timers/promises';
import { InputError } from '../../lib/inputError.js';

/**
 * @typedef {{ order?: number | string, size?: string, extension_type?: string, description?: string | null, url?: string }} Attachment
 * @typedef {object} Item
 * @property {number} id
 * @property {string | null} title
 * @property {string | null} [image]
 * @property {{ title: string | null, kind?: string }[] | null} [prepared_by]
 * @property {Attachment[] | null} [attachments]
 */

const PER_PAGE = 50;
const MAX_PAGES = 2000;
const RETRY_DELAYS = [500, 2000];

/** @param {{ key: string, url?: string }} settings */
export function createIslamHouseApi({ key, url = 'https://api3.islamhouse.com/v3' }) {
  /** @param {string} path */
  async function fetchPage(path) {
    const response = await fetch(`${url.replace(/\/$/, '')}/${encodeURIComponent(key)}/main/${path}/${PER_PAGE}/json`, {
      headers: { 'user-agent': 'muslim-quran-companion' },
      signal: AbortSignal.timeout(20_000),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return Object(JSON.parse(text));
  }

  /** @type {(path: string, attempt?: number) => Promise<{ data?: unknown, links?: { pages_number?: number } }>} */
  const readPage = (path, attempt = 0) =>
    fetchPage(path).catch(async (error) => {
      // A parser's message quotes the reply, and an address holds the key.
      const detail = error instanceof SyntaxError ? 'the reply is not JSON' : (error.cause?.code ?? error.message);
      const reason = String(detail).replaceAll(encodeURIComponent(key), '…');
      if (attempt === RETRY_DELAYS.length || /^HTTP 40[134]/.test(reason)) {
        throw new InputError(`IslamHouse, ${path}: ${reason}`);
      }
      await sleep(RETRY_DELAYS[attempt]);
      return readPage(path, attempt + 1);
    });

  /** @param {string} path */
  async function readList(path) {
    /** @type {Item[]} */
    const items = [];
    for (let page = 1, pages = 1; page <= pages; page += 1) {
      const { data, links } = await readPage(`${path}/ar/ar/${page}`);
      // An empty list comes as a message, but a list that stops short would remove what users have saved.
      if (!Array.isArray(data) && page === 1) break;
      if (!Array.isArray(data)) throw new InputError(`IslamHouse, ${path}: page ${page} of ${pages} is missing`);
      pages = Number(links?.pages_number ?? 1);
      if (pages > MAX_PAGES) throw new InputError(`IslamHouse, ${path}: over ${MAX_PAGES} pages`);
      items.push(...data);
    }
    return items;
  }

  return {
    /** @param {'audios' | 'khotab' | 'videos'} type */
    list: (type) => readList(type),
    /** @param {number} id */
    listCategory: (id) => readList(`get-category-items/${id}/showall`),
  };
}
