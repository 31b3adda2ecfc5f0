import { loadOnce } from '../../core/rules/loadOnce.js';
import { SECTIONS } from '../../library/rules/library.js';
import { readSearched, SEARCHED_TEXT } from '../../library/sql/texts.js';
import { createMarker } from '../rules/excerpts.js';
import { matchItems, rankMatches } from '../rules/itemMatches.js';
import { COST } from '../rules/readings.js';
import { unpackTotals } from '../rules/varints.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/itemMatches.js').ItemIndex} ItemIndex */
/** @typedef {import('../rules/itemMatches.js').ItemMatch} ItemMatch */
/** @typedef {import('../rules/query.js').TypedWord} TypedWord */
/** @typedef {import('../rules/excerpts.js').Marker} Marker */

// Looking for a phrase means reading texts. These are in the index's units of size.
/** Little enough to check between two keystrokes. */
const BATCH_SIZE = 50;
const MOST_PER_SECTION = 400;
const TITLE_SIZE = 0.25;
const ENOUGH_PHRASES = 20;

/**
 * @param {Database} db
 * @returns {Promise<ItemIndex>}
 */
async function readIndex(db) {
  /** @type {(Record<'keys' | 'sections', string> & Record<'lengths' | 'postings' | 'section_of' | 'title_lengths' | 'sizes', Uint8Array>)[]} */
  const [row] = await db.getAllAsync('SELECT * FROM item_index', []);
  const keys = row.keys.split(' ');
  const starts = new Uint32Array(keys.length + 1);
  unpackTotals(row.lengths, 0, row.lengths.length, starts);
  const { postings, sizes, section_of: sectionOf, title_lengths: titleLengths } = row;
  return { keys, starts, postings, sections: JSON.parse(row.sections), sectionOf, titleLengths, sizes };
}

/**
 * Reads columns of some items, in the order given.
 * @template Row
 * @param {Database} db
 * @param {string} columns
 * @param {ItemMatch[]} matches
 * @returns {Promise<Row[]>}
 */
const readItems = (db, columns, matches) =>
  db.getAllAsync(`SELECT ${columns} FROM json_each(?) AS wanted JOIN item ON doc = wanted.value ORDER BY wanted.key`, [
    JSON.stringify(matches.map(({ doc }) => doc)),
  ]);

/**
 * @param {import('./sources.js').Read} read
 * @param {'catalog' | 'library'} database
 * @returns {import('./sources.js').Source}
 */
export function createItemSource(read, database) {
  const types = Object.entries(SECTIONS).flatMap(([section, rules]) => (rules.database === database ? [section] : []));
  const loadIndex = loadOnce(() => read(database, readIndex));
  /** @type {<Row>(columns: string, matches: ItemMatch[]) => Promise<Row[]>} */
  const load = (columns, matches) => read(database, (db) => readItems(db, columns, matches));

  /**
   * Moves up the matches that hold the words side by side. The index cannot tell, so the best texts are read.
   * @param {ItemIndex} index
   * @param {ItemMatch[]} matches Titles first.
   * @param {Marker} marker
   * @param {import('./sources.js').Turn} turn
   */
  async function phrasesFirst({ sizes }, matches, marker, turn) {
    const phrases = new Set();
    let [next, spent] = [0, 0];
    while (next < matches.length && spent < MOST_PER_SECTION && phrases.size < ENOUGH_PHRASES && (await turn())) {
      const start = next;
      const { inTitle } = matches[start];
      for (const limit = spent + BATCH_SIZE; spent < limit && matches[next]?.inTitle === inTitle; next += 1) {
        spent += inTitle ? TITLE_SIZE : sizes[matches[next].doc];
      }
      const batch = matches.slice(start, next);
      /** @type {{ text: string }[]} */
      const rows = await load(`${inTitle ? 'title' : SEARCHED_TEXT} AS text`, batch);
      batch.forEach((match, at) => marker.holdsPhrase(rows[at].text) && phrases.add(match));
    }
    /** @type {ItemMatch[][]} */
    const tiers = [[], [], [], []];
    for (const match of matches) tiers[(match.inTitle ? 0 : 2) + (phrases.has(match) ? 0 : 1)].push(match);
    return tiers.flat();
  }

  /** @type {WeakMap<TypedWord[], ReturnType<typeof matchItems> & { marker?: Marker }>} Sections may be asked one by one. */
  const matched = new WeakMap();

  return {
    types,
    prepare: loadIndex,
    async find(query, wanted, turn) {
      if (query.kind !== 'words') return [];
      const index = await loadIndex();
      if (!(await turn())) return [];
      /** @type {NonNullable<ReturnType<typeof matched.get>>} */
      const found = matched.get(query.words) ?? matchItems(index, query.words);
      matched.set(query.words, found);
      const { matches, phrase, readings } = found;

      const groups = [];
      for (const type of types.filter(wanted)) {
        const own = rankMatches(index, matches[index.sections.indexOf(type)] ?? []);
        if (own.length === 0) continue;
        const marker = (found.marker ??= createMarker(index.keys, phrase, readings));
        const ranked = phrase.words.length > 1 && own.length > 1 ? await phrasesFirst(index, own, marker, turn) : own;
        groups.push({
          type,
          total: ranked.length,
          isCorrected: own.every(({ cost }) => cost >= COST.typo),
          list: () => load('section AS type, item.id, title', ranked),
          /** @type {import('./sources.js').Group['page']} */
          async page(start, end) {
            const docs = ranked.slice(start, end).map(({ doc }) => doc);
            return (await read(database, (db) => readSearched(db, 'doc', docs))).map(({ item, text }) => ({
              id: item.id,
              item,
              title: marker.excerpt(item.title),
              excerpt: marker.excerpt(text),
            }));
          },
        });
      }
      return groups;
    },
  };
}
