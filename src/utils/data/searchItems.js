import { createMarker } from '../domain/search/excerpts.js';
import { matchItems } from '../domain/search/itemMatches.js';
import { COST } from '../domain/search/readings.js';
import { unpackTotals } from '../domain/search/varints.js';
import { keep } from './keep.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/search/itemMatches.js').ItemIndex} ItemIndex */
/** @typedef {import('../domain/search/itemMatches.js').ItemMatch} ItemMatch */
/** @typedef {import('../domain/search/excerpts.js').Marker} Marker */

/** Texts read at a time while looking for the phrase: few enough to check between two keystrokes. */
const BATCH = 60;
/** A section's texts are read until this many hold the phrase, or until the most that a query may read. */
const ENOUGH_PHRASES = 20;
const MOST_TEXTS = 600;

/**
 * @param {Database} db
 * @returns {Promise<ItemIndex>}
 */
async function readIndex(db) {
  /** @type {(Record<'keys' | 'sections', string> & Record<'lengths' | 'postings' | 'section_of' | 'title_lengths', Uint8Array>)[]} */
  const [row] = await db.getAllAsync('SELECT * FROM item_index', []);
  const keys = row.keys.split(' ');
  const starts = new Uint32Array(keys.length + 1);
  unpackTotals(row.lengths, 0, row.lengths.length, starts);
  const sections = JSON.parse(row.sections);
  return { keys, starts, postings: row.postings, sections, sectionOf: row.section_of, titleLengths: row.title_lengths };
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

const TEXT = "coalesce(lead || ' ', '') || body";

/**
 * @param {import('./search.js').Read} read
 * @param {'catalog' | 'library'} database
 * @param {string[]} types The sections that it may hold.
 * @returns {import('./search.js').Source}
 */
export function createItemSource(read, database, types) {
  const loadIndex = keep(() => read(database, readIndex));
  /** @type {<Row>(columns: string, matches: ItemMatch[]) => Promise<Row[]>} */
  const load = (columns, matches) => read(database, (db) => readItems(db, columns, matches));

  /**
   * Moves up the matches that hold the words side by side: the index cannot tell, so their texts are read.
   * @param {ItemMatch[]} matches Titles first.
   * @param {Marker} marker
   * @param {import('./search.js').Turn} turn
   */
  async function phrasesFirst(matches, marker, turn) {
    const phrases = new Set();
    const limit = Math.min(matches.length, MOST_TEXTS);
    for (let start = 0; start < limit && phrases.size < ENOUGH_PHRASES; start += BATCH) {
      if (!(await turn())) break;
      const batch = matches.slice(start, start + BATCH);
      /** @type {{ title: string, text: string }[]} */
      const rows = await load(`title, ${TEXT} AS text`, batch);
      batch.forEach((match, at) => {
        if (marker.holdsPhrase(match.inTitle ? rows[at].title : rows[at].text)) phrases.add(match);
      });
    }
    /** @param {ItemMatch} match */
    const tier = (match) => (match.inTitle ? 0 : 2) + (phrases.has(match) ? 0 : 1);
    return [0, 1, 2, 3].flatMap((wanted) => matches.filter((match) => tier(match) === wanted));
  }

  return {
    types,
    prepare: loadIndex,
    async find(query, wanted, turn) {
      if (query.kind === 'reference') return [];
      const index = await loadIndex();
      if (!(await turn())) return [];
      const { matches, phrase, readings } = matchItems(index, query.words);
      if (matches.length === 0) return [];
      const marker = createMarker(index.keys, phrase, readings);
      /** @param {ItemMatch} match */
      const rank = ({ doc, cost, inTitle }) => (inTitle ? cost * 256 + index.titleLengths[doc] : 2 ** 24 + cost);

      const groups = [];
      for (const type of types.filter(wanted)) {
        const section = index.sections.indexOf(type);
        const own = matches.filter(({ doc }) => index.sectionOf[doc] === section).sort((a, b) => rank(a) - rank(b));
        if (own.length === 0) continue;
        const ranked = phrase.words.length > 1 && own.length > 1 ? await phrasesFirst(own, marker, turn) : own;
        groups.push({
          type,
          total: ranked.length,
          isCorrected: own.every(({ cost }) => cost >= COST.typo),
          list: () => load('section AS type, item.id, title', ranked),
          /** @type {import('./search.js').Group['page']} */
          async page(start, end) {
            /** @type {{ id: string, title: string, source: string, text: string }[]} */
            const rows = await load(`item.id, title, source, ${TEXT} AS text`, ranked.slice(start, end));
            return rows.map(({ text, ...row }) => ({
              ...row,
              type,
              markedTitle: marker.mark(row.title),
              excerpt: marker.excerpt(text),
            }));
          },
        });
      }
      return groups;
    },
  };
}
