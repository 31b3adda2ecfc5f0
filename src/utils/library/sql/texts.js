import { selectJson } from '../../storage/sql/select.js';
import { bookOf, keepTellingNotes } from '../rules/library.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/library.js').Section} Section */
/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {{ id: string, name: string, note: string | null }} Category */

/**
 * An item as a list shows it. `trail` holds its categories, from the top down.
 * @typedef {{
 *   id: string, section: Section, title: string, opening: string, trail: Category[],
 *   number: number | null, lastNumber: number | null,
 * }} Summary
 */

/**
 * @typedef {Summary & {
 *   lead: string | null, body: string, remark: string | null, source: string | null, link: string | null,
 *   repeat: number | null, hasAudio: number, track?: import('../../audio/rules/track.js').Track,
 *   marks: import('../rules/markedText.js').ItemMarks | null,
 *   steps: import('../rules/dhikrSteps.js').StoredStep[] | null, grading: string | null,
 * }} Item
 */

/**
 * A row of a table of contents: a category, or else an item.
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} name
 * @property {string | null} note A category's note, or an item's opening words.
 * @property {number | null} itemCount null for an item.
 * @property {string | null} firstItem null unless the category holds all its items itself.
 * @property {(number | null)[]} numbers The first and the last hadith that it covers.
 * @property {string} [within] Where it is, if that is deeper than the list that shows it.
 */

/** @param {string} id An SQL expression. */
const trailOf = (id) => `(
  WITH RECURSIVE up AS (
    SELECT *, 0 AS height FROM category WHERE id = ${id}
    UNION ALL SELECT category.*, height + 1 FROM category JOIN up ON category.id = up.parent_id)
  SELECT json_group_array(json_object('id', id, 'name', name, 'note', note) ORDER BY height DESC) FROM up)`;

// A fatwa opens with its question: a ruling cut short could mislead.
const OPENING = 'substr(coalesce(lead, body), 1, 160)';
const SUMMARY = `'id', id, 'section', section, 'title', title, 'opening', ${OPENING}, 'number', number,
  'lastNumber', last_number, 'trail', json(${trailOf('item.category_id')})`;
const ITEM = `${SUMMARY}, 'lead', lead, 'body', body, 'remark', remark, 'source', source, 'link', link, 'repeat', repeat,
  'hasAudio', audio_url NOT NULL, 'marks', json(marks), 'steps', json(steps), 'grading', grading`;

/** @type {(fields: string, rows: string, order?: string) => string} */
const listOf = (fields, rows, order = 'doc') =>
  `json((SELECT json_group_array(json_object(${fields}) ORDER BY ${order}) FROM ${rows}))`;

/** @type {(db: Database, expression: string, params: import('../../storage/sql/database.js').SqlValue[]) => Promise<any>} */
const readJson = (db, expression, params) => selectJson(db, `SELECT ${expression}`, params);

const OWN_ITEMS = 'FROM item WHERE category_id = category.id';
const CATEGORY_ENTRY = `'id', id, 'name', name, 'note', note, 'itemCount', item_count,
  'firstItem', (SELECT id ${OWN_ITEMS} AND item_count = (SELECT count(*) ${OWN_ITEMS}) ORDER BY doc LIMIT 1),
  'numbers', json((SELECT json_array(min(number), max(last_number)) ${OWN_ITEMS} AND asked.owner = 'bukhari'))`;
const ITEM_ENTRY = `'id', id, 'name', title, 'note', ${OPENING}, 'itemCount', NULL, 'firstItem', NULL,
  'numbers', json_array(number, coalesce(last_number, number))`;
const CATEGORY_ENTRIES = listOf(
  CATEGORY_ENTRY,
  'category WHERE section = asked.owner AND parent_id IS asked.parent AND item_count > 0',
  'position',
);
const ITEM_ENTRIES = listOf(ITEM_ENTRY, 'item WHERE category_id = asked.parent AND section = asked.owner');

/**
 * What a category holds, or with null the top of a section.
 * @param {Database} db
 * @param {Section} section
 * @param {string | null} category
 * @returns {Promise<{ trail: Category[], entries: Entry[] }>}
 */
export async function readContents(db, section, category) {
  const [trail, items, categories] = await readJson(
    db,
    `(SELECT json_array(json(${trailOf('asked.parent')}), ${ITEM_ENTRIES}, ${CATEGORY_ENTRIES})
    FROM (SELECT ? AS owner, ? AS parent) AS asked)`,
    [section, category],
  );
  return { trail, entries: keepTellingNotes([...items, ...categories], trail) };
}

/**
 * Every title under those that `readContents` lists: categories, and then items that do not just bear their
 * category's name, as hadiths and adhkar do.
 * @type {(db: Database, section: Section, category: string | null) => Promise<Entry[]>}
 */
export async function readDeeperEntries(db, section, category) {
  const categories = listOf(
    `${CATEGORY_ENTRY}, 'within', path`,
    'category JOIN (SELECT id AS parent_id, path FROM below) USING (parent_id) WHERE item_count > 0',
    'position',
  );
  const items = listOf(
    `${ITEM_ENTRY}, 'within', path`,
    `(SELECT id AS category_id, name, path FROM below WHERE asked.owner != 'bukhari') JOIN item USING (category_id)
    WHERE title != name`,
  );
  /** @type {Entry[][]} */
  const found = await readJson(
    db,
    `(WITH RECURSIVE asked AS (SELECT ? AS owner, ? AS parent),
      below AS (
        SELECT id, name, name AS path FROM category, asked WHERE section = owner AND parent_id IS parent
        UNION ALL SELECT child.id, child.name, path || '، ' || child.name
        FROM below JOIN category AS child ON child.parent_id = below.id)
    SELECT json_array(${categories}, ${items}) FROM asked)`,
    [section, category],
  );
  return keepTellingNotes(found.flat(), []);
}

/** @type {(db: Database, section: Section, category: string) => Promise<Item[]>} */
export const readChapter = (db, section, category) =>
  readJson(db, listOf(ITEM, 'item WHERE category_id = ? AND section = ?'), [category, section]);

/**
 * Those of the items that exist, in no set order.
 * @type {(db: Database, ids: string[]) => Promise<Summary[]>}
 */
export const readSummaries = (db, ids) =>
  readJson(db, listOf(SUMMARY, 'item WHERE id IN (SELECT value FROM json_each(?))'), [JSON.stringify(ids)]);

/** What search looks through, besides the title. */
export const SEARCHED_TEXT = "coalesce(lead || ' ', '') || body";

/**
 * Items in the order given, each with its whole text.
 * @type {(db: Database, column: 'doc' | 'id', values: (number | string)[]) => Promise<{ item: Summary, text: string }[]>}
 */
export const readSearched = (db, column, values) =>
  readJson(
    db,
    listOf(
      `'item', json_object(${SUMMARY}), 'text', ${SEARCHED_TEXT}`,
      `(SELECT key AS place, value FROM json_each(?)) JOIN item ON ${column} = value`,
      'place',
    ),
    [JSON.stringify(values)],
  );

/**
 * An item with its neighbours in its book, and its rank among its chapter's items.
 * @typedef {{ item: Item, previous?: string, next?: string, rank: number, chapterSize: number }} Page
 */

/** @type {(db: Database, section: Section, id: string) => Promise<Page | null>} */
export async function readPage(db, section, id) {
  const neighbour = (/** @type {string} */ doc) => listOf(SUMMARY, `item WHERE doc = (SELECT ${doc})`);
  const siblings = 'SELECT count(*) FROM item WHERE category_id = here.category_id';
  /** @type {[[Item], Summary[], Summary[], number, number] | null} */
  const found = await readJson(
    db,
    `(SELECT json_array(
      ${listOf(ITEM, 'item WHERE doc = here.doc')},
      ${neighbour('max(doc) FROM item WHERE doc < here.doc')},
      ${neighbour('min(doc) FROM item WHERE doc > here.doc')},
      (${siblings} AND doc <= here.doc), (${siblings})
    ) FROM item AS here WHERE id = ? AND section = ?)`,
    [id, section],
  );
  if (!found) return null;
  const [[item], before, after, rank, chapterSize] = found;
  const [previous, next] = [before, after].map((side) => side.find((other) => bookOf(other) === bookOf(item))?.id);
  return { item, previous, next, rank, chapterSize };
}

/**
 * The records that cover a hadith's number, and the highest number there is.
 * @type {(db: Database, number: number) => Promise<{ records: Summary[], highest: number }>}
 */
export const findHadith = (db, number) =>
  readJson(
    db,
    `json_object(
      'records', ${listOf(SUMMARY, 'item WHERE id IN (SELECT item_id FROM hadith_number WHERE number = ?)')},
      'highest', (SELECT max(number) FROM hadith_number))`,
    [number],
  );

/**
 * The ayahs that a tafsir explains together, with their one item or an item for each, and where its neighbours start.
 * @typedef {{ span: import('../rules/markedText.js').Span, items: Item[], previous: AyahRef | null, next: AyahRef | null }} Passage
 */

/** @type {(db: Database, work: import('../rules/tafsirs.js').Tafsir, at: AyahRef) => Promise<Passage | null>} */
export function readTafsir(db, work, { surah, ayah }) {
  const own = 'tafsir_ayah WHERE work = here.work AND surah = here.surah AND first = here.first';
  /** @type {(rows: string) => string} */
  const startOf = (rows) =>
    `json((SELECT json_object('surah', surah, 'ayah', first) FROM tafsir_ayah WHERE work = here.work AND ${rows} LIMIT 1))`;
  return readJson(
    db,
    `(SELECT json_object(
      'span', json_object('surah', surah, 'first', first, 'last', (SELECT max(ayah) FROM ${own})),
      'items', ${listOf(ITEM, `item WHERE doc IN (SELECT doc FROM ${own})`)},
      'previous', ${startOf('(surah, ayah) < (here.surah, here.first) ORDER BY surah DESC, ayah DESC')},
      'next', ${startOf('(surah, ayah) > (here.surah, here.ayah) AND ayah = first ORDER BY surah, ayah')}
    ) FROM tafsir_ayah AS here WHERE work = ? AND surah = ? AND ayah = ?)`,
    [work, surah, ayah],
  );
}
