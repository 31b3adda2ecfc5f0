import { createVideoSource } from '../../video/sql.js';
import { createAudioSource } from './audio.js';
import { createAyahSource } from './ayahs.js';
import { createItemSource } from './items.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/excerpts.js').Run} Run */
/** @typedef {<T>(name: 'quran' | 'catalog' | 'library', task: (db: Database) => Promise<T>) => Promise<T>} Read */
/** @typedef {Extract<import('../rules/query.js').Query, { kind: 'words' | 'noWords' | 'reference' }>} Searchable */
/** @typedef {Extract<Searchable, { kind: 'words' }>} Words */
/** @typedef {() => Promise<boolean>} Turn Lets other work run, and says whether the query is still wanted. */

/** @typedef {{ type: string, id: string, title: string }} Hit */
/** @typedef {{ id: string, excerpt: Run[], start: number, end: number, ref: import('../../quran/rules/quran.js').AyahRef }} AyahResult */
/** @typedef {{ id: string, excerpt: Run[], title: Run[], item: import('../../library/sql/texts.js').Summary }} ItemResult */
/** @typedef {AyahResult | ItemResult | import('./audio.js').AudioResult | import('../../video/sql.js').VideoResult} Result */

/**
 * The ranked results of one type. No group is empty.
 * @typedef {object} Group
 * @property {string} type
 * @property {number} total
 * @property {boolean} isCorrected It matches only if the query has a typo.
 * @property {boolean} [isNear] It lacks the typed wording, and has the nearest.
 * @property {number} [fit] One of `FIT`, in rules/ranking.js. Without it, the group follows those with a phrase.
 * @property {() => Promise<Hit[]>} list
 * @property {(start: number, end: number) => Promise<Result[]>} page
 */

/**
 * Somewhere to search.
 * @typedef {object} Source
 * @property {string[]} types
 * @property {() => Promise<unknown>} prepare
 * @property {(query: Searchable, wanted: (type: string) => boolean, turn: Turn) => Promise<Group[]>} find
 * @property {(query: Words, wanted: (type: string) => boolean, turn: Turn, limit: number) => Promise<Group[]>} [findNear]
 *   Wordings no further than `limit` from the query's.
 */

/**
 * Sources answer in this order, so the largest, which may still be installing, is the last of the texts.
 * @param {Read} read
 * @returns {Source[]}
 */
export const createSources = (read) => [
  createAyahSource(read),
  createItemSource(read, 'catalog'),
  createItemSource(read, 'library'),
  createAudioSource(read),
  createVideoSource(read),
];
