import { findNamedBook } from '../rules/namedBook.js';
import { FEWEST_WORDS, MARGIN } from '../rules/nearness.js';
import { favour, FIT, fitOf, isExact, rankGroups } from '../rules/ranking.js';

/** @typedef {import('./sources.js').Group} Group */
/** @typedef {import('./sources.js').Searchable} Searchable */
/** @typedef {(type: string) => boolean} Wanted */

/**
 * A query's groups in the order shown. Near wordings are sought only if no source has the exact one.
 * @param {import('./sources.js').Source[]} sources
 * @param {Searchable} query
 * @param {Wanted} [wanted]
 * @param {import('./sources.js').Turn} [turn]
 * @returns {Promise<Group[]>}
 */
export async function findGroups(sources, query, wanted = () => true, turn = async () => true) {
  /** @type {(asked: Searchable, among: Wanted) => Promise<Group[]>} */
  async function findExact(asked, among) {
    const groups = [];
    for (const { types, find } of sources) {
      if (types.some(among) && (await turn())) groups.push(...(await find(asked, among, turn)));
    }
    return groups;
  }

  /** @type {(asked: Searchable, among: Wanted, found: Group[]) => Promise<Group[]>} */
  async function addNear(asked, among, found) {
    const groups = [...found];
    for (const { types, findNear } of sources) {
      if (asked.kind !== 'words' || asked.words.length < FEWEST_WORDS || groups.some(isExact)) break;
      const limit = Math.min(...groups.map(fitOf)) + MARGIN;
      if (findNear && types.some(among) && (await turn())) groups.push(...(await findNear(asked, among, turn, limit)));
    }
    return groups;
  }

  const literal = await findExact(query, wanted);
  // «حديث الغاشية» names no book, since an ayah has those very words.
  const book = query.kind === 'words' && !literal.some(({ fit }) => fit === FIT.quoted) && findNamedBook(query.words);
  if (!book) return rankGroups(await addNear(query, wanted, literal));

  const exact = literal.filter(isExact);
  /** @type {Wanted} */
  const isMeant = (type) => wanted(type) && book.types.includes(type) && !exact.some((group) => group.type === type);
  const found = await addNear(book.query, isMeant, await findExact(book.query, isMeant));
  /** @type {Group[]} */
  const meant = found.map((group) => favour({ ...group, isNear: !isExact(group) }));
  const others = literal.map((group) => (book.types.includes(group.type) ? favour(group) : group));
  const groups = rankGroups(await addNear(query, wanted, [...meant, ...others]));
  // They lack the words that named their book, which is worth saying only where nothing has them.
  return groups.map((group) => (meant.includes(group) && exact.length === 0 ? { ...group, isNear: true } : group));
}
