import { sourcesOf } from '../sources.js';
import { ADDRESSES } from './addresses.js';
import { RECORDING_SCHEMA } from './tables.js';

/** @typedef {import('../database.js').Part} Part */
/** @typedef {{ source: string, host: string, isPictures: boolean, urls: string[] }} Sample */

export const SAMPLES_FILE = 'samples.json';

/**
 * The first, middle and last of a source's files on each host, and the same of its pictures.
 * @type {(source: string, addresses: string[]) => Sample[]}
 */
function samplesOf(source, addresses) {
  /** @type {Map<string, Sample>} */
  const samples = new Map();
  for (const url of addresses) {
    const { host, pathname } = new URL(url);
    const isPictures = /\.(jpe?g|png|webp|gif)$/i.test(pathname);
    const sample = samples.get(host + isPictures) ?? { source, host, isPictures, urls: [] };
    sample.urls.push(url);
    samples.set(host + isPictures, sample);
  }
  return [...samples.values()].map(({ urls, ...sample }) => ({
    ...sample,
    urls: [...new Set([0, urls.length >> 1, urls.length - 1].map((at) => urls[at]))],
  }));
}

/**
 * The same parts, which also fill `samples` from the addresses that each adds to the catalog. So a new source is
 * checked without being listed anywhere else.
 * @param {Part[]} parts
 */
export function sampling(parts) {
  /** @type {Sample[]} */
  const samples = [];
  const seen = new Set();
  /** @type {(part: Part) => Part} */
  const watched = (part) => ({
    ...part,
    write(db, read) {
      db.exec(RECORDING_SCHEMA);
      part.write(db, read);
      const all = new Set(/** @type {string[]} */ (db.prepare(ADDRESSES).pluck().all()));
      const added = [...all].filter((url) => !seen.has(url));
      added.forEach((url) => seen.add(url));
      const names = sourcesOf(part.sources).map(({ id }) => id);
      samples.push(...samplesOf(names.join(' + '), added));
    },
  });
  return { samples, parts: parts.map((part) => (part.database === 'catalog' ? watched(part) : part)) };
}
