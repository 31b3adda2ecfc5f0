import { unescape } from 'node:querystring';
import { readCatalog, readPack, withDatabase } from './packs.js';

const ADDRESSES = `
  SELECT url FROM track
  UNION ALL SELECT folder_url || format('%03d.mp3', value) FROM collection, json_each(surahs)
  UNION ALL SELECT url FROM video
  UNION ALL SELECT thumb_url FROM video
  UNION ALL SELECT photo_url FROM speaker`;

/** @param {Buffer} catalog */
function addressesByKey(catalog) {
  const urls = /** @type {string[]} */ (
    withDatabase(catalog, (db) => db.prepare(`SELECT * FROM (${ADDRESSES}) WHERE url LIKE 'http%'`).pluck().all())
  );
  return new Map(urls.map((url) => [unescape(url.replace(/^\w+:\/\/|[?#].*/g, '')), url]));
}

/**
 * A publisher's file has its address, less the scheme, as its key.
 * @param {import('./store.js').Store} store
 * @returns {(key: string) => Promise<string | undefined>} The address, if the current catalog lists it.
 */
export function createPublishers(store) {
  /** @type {{ version?: number, addresses: Promise<Map<string, string>> } | undefined} */
  let known;
  return async (key) => {
    const pack = await readPack(store);
    if (!known || known.version !== pack?.version) {
      known = { version: pack?.version, addresses: readCatalog(store, pack).then(addressesByKey) };
      known.addresses.catch(() => (known = undefined));
    }
    const url = (await known.addresses).get(key);
    return url && new URL(url).href;
  };
}
