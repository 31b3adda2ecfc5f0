import { GAP } from '../../src/utils/library/rules/markedText.js';
import { SIZE_UNIT } from '../../src/utils/search/rules/itemMatches.js';
import { packNumbers } from '../../src/utils/search/rules/varints.js';
import { keyOf, splitWords } from '../../src/utils/search/rules/words.js';

/** @typedef {{ doc: number, section: string, title: string, lead: string | null, body: string }} Item */

/** @param {number[]} rising */
const toGaps = (rising) => rising.map((number, at) => number - (rising[at - 1] ?? 0));

/**
 * Writes the index that src/utils/search/rules/itemMatches.js describes. Call it once every item is written.
 * @param {import('better-sqlite3').Database} db
 */
export function indexItems(db) {
  const items = /** @type {Item[]} */ (db.prepare('SELECT doc, section, title, lead, body FROM item').all());
  const size = items.reduce((highest, { doc }) => Math.max(highest, doc), 0) + 1;
  const sections = [...new Set(items.map(({ section }) => section))];
  const sectionOf = Buffer.alloc(size);
  const titleLengths = Buffer.alloc(size);
  const sizes = Buffer.alloc(size);

  /** @type {Map<string, number[]>} */
  const lists = new Map();
  /** @type {Map<string, number[]>} The same lists by written word, which saves folding each word again. */
  const listsByWord = new Map();
  /** @param {string} word */
  function listOf(word) {
    let list = listsByWord.get(word);
    if (!list) {
      const key = keyOf(word);
      list = lists.get(key) ?? [];
      lists.set(key, list);
      listsByWord.set(word, list);
    }
    return list;
  }

  for (const { doc, section, title, lead, body } of items) {
    // A passage of tafsir is titled with its surah's name, which says nothing of the passage.
    const titleWords = section === 'tafsir' ? [] : splitWords(title);
    const text = `${lead ?? ''} ${body}`.replaceAll(GAP, '');
    sizes[doc] = Math.min(Math.ceil(text.length / SIZE_UNIT), 255);
    sectionOf[doc] = sections.indexOf(section);
    titleLengths[doc] = Math.min(titleWords.length, 255);
    const inTitle = new Set(titleWords.map(listOf));
    inTitle.forEach((list) => list.push(doc + size));
    new Set(splitWords(text).map(listOf)).forEach((list) => inTitle.has(list) || list.push(doc));
  }

  const keys = [...lists.keys()].sort();
  const postings = keys.map((key) => packNumbers(toGaps((lists.get(key) ?? []).sort((a, b) => a - b))));
  db.exec(`CREATE TABLE item_index (
    keys TEXT NOT NULL, lengths BLOB NOT NULL, postings BLOB NOT NULL,
    sections TEXT NOT NULL, section_of BLOB NOT NULL, title_lengths BLOB NOT NULL, sizes BLOB NOT NULL
  )`);
  db.prepare('INSERT INTO item_index VALUES (?, ?, ?, ?, ?, ?, ?)').run(
    keys.join(' '),
    Buffer.from(packNumbers([0, ...postings.map((list) => list.length)])),
    Buffer.from(postings.flat()),
    JSON.stringify(sections),
    sectionOf,
    titleLengths,
    sizes,
  );
}
