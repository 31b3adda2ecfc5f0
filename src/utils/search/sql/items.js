import { loadOnce } from '../../core/rules/loadOnce.js';
import { SECTIONS } from '../../library/rules/library.js';
import { readSearched, SEARCHED_TEXT } from '../../library/sql/texts.js';
import { createMarker } from '../rules/excerpts.js';
import { matchItems, rankByFit, rankMatches } from '../rules/itemMatches.js';
import { createMeasure, createNearMarker, findCandidates, rankNearItems } from '../rules/nearItems.js';
import { fewestHeld, MARGIN, MISTAKE, readLoosely } from '../rules/nearness.js';
import { nearFit } from '../rules/ranking.js';
import { unpackTotals } from '../rules/varints.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/itemMatches.js').ItemIndex} ItemIndex */
/** @typedef {import('../rules/itemMatches.js').ItemMatch} ItemMatch */
/** @typedef {import('./sources.js').Group} Group */
/** @typedef {import('./sources.js').Words} Words */
/** @typedef {import('../rules/excerpts.js').Marker} Marker */

// Looking for a phrase means reading texts. These are in the index's units of size.
/** Little enough to check between two keystrokes. */
const BATCH_SIZE = 50;
const MOST_PER_SECTION = 400;
const MOST_FOR_NEAR = 400;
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
 * @param {{ doc: number }[]} matches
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
  /** @type {<Row>(columns: string, matches: { doc: number }[]) => Promise<Row[]>} */
  const load = (columns, matches) => read(database, (db) => readItems(db, columns, matches));

  /**
   * The matches that hold the words side by side. The index cannot tell, so the best texts are read.
   * @param {ItemIndex} index
   * @param {ItemMatch[]} matches Titles first.
   * @param {Marker} marker
   * @param {import('./sources.js').Turn} turn
   */
  async function findPhrases({ sizes }, matches, marker, turn) {
    /** @type {Set<ItemMatch>} */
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
    return phrases;
  }

  /** @type {(type: string, ranked: { doc: number }[], getMarker: () => Pick<Marker, 'excerpt'>) => Omit<Group, 'isCorrected'>} */
  const groupOf = (type, ranked, getMarker) => ({
    type,
    total: ranked.length,
    list: () => load('section AS type, item.id, title', ranked),
    async page(start, end) {
      const docs = ranked.slice(start, end).map(({ doc }) => doc);
      const { excerpt } = getMarker();
      return (await read(database, (db) => readSearched(db, 'doc', docs))).map(({ item, text }) => ({
        id: item.id,
        item,
        title: excerpt(item.title),
        excerpt: excerpt(text),
      }));
    },
  });

  /** @type {WeakMap<Words, Record<string, ItemMatch[]>>} What holds every word, to follow the nearest wordings. */
  const holders = new WeakMap();

  return {
    types,
    prepare: loadIndex,
    async find(query, wanted, turn) {
      if (query.kind !== 'words') return [];
      const index = await loadIndex();
      if (!(await turn())) return [];
      const { matches, phrase, readings, isShortened } = matchItems(index, query.words);
      if (matches.length === 0) return [];
      const marker = createMarker(index.keys, phrase, readings);
      const count = phrase.words.length;

      const groups = [];
      for (const type of types.filter(wanted)) {
        const own = rankMatches(index, matches[index.sections.indexOf(type)] ?? []);
        if (own.length === 0) continue;
        const phrases = count > 1 ? await findPhrases(index, own, marker, turn) : undefined;
        const { ranked, fit, isCorrected } = rankByFit(index, own, count, phrases);
        if (!isCorrected) holders.set(query, { ...holders.get(query), [type]: ranked });
        // The letters that were left out may as well be a wrong word.
        const least = isShortened ? MISTAKE.wrongAtEdge + 1 : fit;
        groups.push({ ...groupOf(type, ranked, () => marker), isCorrected, fit: Math.max(fit, least) });
      }
      return groups;
    },

    async findNear(query, wanted, turn, most) {
      const { words } = query;
      const index = await loadIndex();
      const { keys, sections, sectionOf, sizes } = index;
      const reading = readLoosely(keys, words);
      const measure = createMeasure(keys, reading);
      const isWanted = sections.map(wanted);
      let limit = Math.min(reading.limit, most);
      const candidates = findCandidates(index, reading, limit, (doc) => isWanted[sectionOf[doc]]);

      /** @type {import('../rules/nearItems.js').NearItem[]} */
      const found = [];
      let [next, spent, closeCount] = [0, 0, 0];
      while (next < candidates.length && spent < MOST_FOR_NEAR && closeCount < ENOUGH_PHRASES && (await turn())) {
        const batch = [];
        for (const end = spent + BATCH_SIZE; spent < end && next < candidates.length; next += 1) {
          if (candidates[next].held < fewestHeld(reading.count, limit)) continue;
          batch.push(candidates[next]);
          spent += sizes[candidates[next].doc];
        }
        /** @type {{ title: string, text: string }[]} */
        const rows = await load(`title, ${SEARCHED_TEXT} AS text`, batch);
        for (const [at, { title, text }] of rows.entries()) {
          const inText = measure(text, limit);
          // Many hadiths share their chapter's title, and only some of them say what it quotes.
          const near = measure(title, inText ? inText.distance - 1 : limit) ?? inText;
          if (!near) continue;
          found.push({ doc: batch[at].doc, ...near, distance: near.distance + (near === inText ? 0 : 0.5) });
          limit = Math.min(limit, near.distance + MARGIN);
          if (near.distance <= MISTAKE.wrong) closeCount += 1;
        }
      }

      const nearest = rankNearItems(index, found).filter(({ distance }) => distance <= limit);
      const getMarker = () => createNearMarker(keys, reading, (text) => measure(text, limit));
      return types.flatMap((type) => {
        const own = nearest.filter(({ doc }) => sections[sectionOf[doc]] === type);
        if (own.length === 0) return [];
        const [{ distance }] = own;
        const fit = distance && nearFit(distance, words.length);
        const listed = new Set(own.map(({ doc }) => doc));
        const others = holders.get(query)?.[type]?.filter(({ doc }) => !listed.has(doc)) ?? [];
        return { ...groupOf(type, [...own, ...others], getMarker), isCorrected: false, isNear: distance > 0, fit };
      });
    },
  };
}
