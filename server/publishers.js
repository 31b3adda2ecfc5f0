import { unescape } from 'node:querystring';
import { ADDRESSES } from '../scripts/content/media/addresses.js';
import { readCatalog, readPack, withDatabase } from './packs.js';

/** @param {Buffer} catalog */
function addressesByKey(catalog) {
  const urls = /** @type {string[]} */ (withDatabase(catalog, (db) => db.prepare(ADDRESSES).pluck().all()));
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
