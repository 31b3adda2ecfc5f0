import { bookOf, keepTellingNotes } from '../domain/library.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/library.js').Section} Section */
/** @typedef {import('../domain/quran.js').AyahRef} AyahRef */
/** @typedef {{ id: string, name: string, note: string | null }} Category */

/**
 * An item as a list shows it. `trail` holds its categories, from the top down.
 * @typedef {{ id: string, section: Section, title: string, opening: string, number: number | null, trail: Category[] }} Summary
 */

/**
 * @typedef {Summary & {
 *   lead: string | null, body: string, remark: string | null, source: string | null, link: string | null,
 *   repeat: number | null, hasAudio: number,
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
 */

/** @param {string} id An SQL expression. */
const trailOf = (id) => `(
  WITH RECURSIVE up AS (
    SELECT *, 0 AS height FROM category WHERE id = ${id}
    UNION ALL SELECT category.*, height + 1 FROM category JOIN up ON category.id = up.parent_id)
  SELECT json_group_array(json_object('id', id, 'name', name, 'note', note) ORDER BY height DESC) FROM up)`;

/** @typedef {{ surah: number, first: number, last: number }} Span The ayahs that a passage of tafsir explains. */

/** @param {string} id An SQL expression. */
const spanOf = (id) => `json((
  SELECT json_object('surah', surah, 'first', min(ayah), 'last', max(ayah)) FROM tafsir_ayah WHERE item_id = ${id}))`;

// A fatwa opens with its question: a ruling cut short could mislead.
const OPENING = 'substr(coalesce(lead, body), 1, 160)';
const SUMMARY = `'id', id, 'section', section, 'title', title, 'opening', ${OPENING}, 'number', number,
  'trail', json(${trailOf('item.category_id')})`;
const ITEM = `${SUMMARY}, 'lead', lead, 'body', body, 'remark', remark, 'source', source, 'link', link, 'repeat', repeat,
  'hasAudio', audio_url NOT NULL`;

/** @type {(fields: string, rows: string, order?: string) => string} */
const listOf = (fields, rows, order = 'doc') =>
  `json((SELECT json_group_array(json_object(${fields}) ORDER BY ${order}) FROM ${rows}))`;

/**
 * A screen's data comes as one JSON value, since a browser passes many rows or replies slowly.
 * @type {(db: Database, expression: string, params: import('./database.js').SqlValue[]) => Promise<any>}
 */
async function readJson(db, expression, params) {
  /** @type {{ json: string }[]} */
  const [{ json }] = await db.getAllAsync(`SELECT ${expression} AS json`, params);
  return JSON.parse(json);
}

const OWN_ITEMS = 'FROM item WHERE category_id = category.id';
const CATEGORY_ENTRIES = listOf(
  `'id', id, 'name', name, 'note', note, 'itemCount', item_count,
  'firstItem', (SELECT id ${OWN_ITEMS} AND item_count = (SELECT count(*) ${OWN_ITEMS}) ORDER BY doc LIMIT 1),
  'numbers', json((SELECT json_array(min(number), max(number)) ${OWN_ITEMS} AND asked.owner = 'bukhari'))`,
  'category WHERE section = asked.owner AND parent_id IS asked.parent AND item_count > 0',
  'position',
);
const ITEM_ENTRIES = listOf(
  `'id', id, 'name', title, 'note', ${OPENING}, 'itemCount', NULL, 'firstItem', NULL,
  'numbers', json_array(number, number)`,
  'item WHERE category_id = asked.parent AND section = asked.owner',
);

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
 * @typedef {{ item: Item, previous?: string, next?: string, rank: number, chapterSize: number, span: Span | null }} Page
 */

/** @type {(db: Database, section: Section, id: string) => Promise<Page | null>} */
export async function readPage(db, section, id) {
  const neighbour = (/** @type {string} */ doc) => listOf(SUMMARY, `item WHERE doc = (SELECT ${doc})`);
  const siblings = 'SELECT count(*) FROM item WHERE category_id = here.category_id';
  /** @type {[[Item], Summary[], Summary[], number, number, Span | null] | null} */
  const found = await readJson(
    db,
    `(SELECT json_array(
      ${listOf(ITEM, 'item WHERE doc = here.doc')},
      ${neighbour('max(doc) FROM item WHERE doc < here.doc')},
      ${neighbour('min(doc) FROM item WHERE doc > here.doc')},
      (${siblings} AND doc <= here.doc), (${siblings}),
      ${section === 'tafsir' ? spanOf('here.id') : 'NULL'}
    ) FROM item AS here WHERE id = ? AND section = ?)`,
    [id, section],
  );
  if (!found) return null;
  const [[item], before, after, rank, chapterSize, span] = found;
  const [previous, next] = [before, after].map((side) => side.find((other) => bookOf(other) === bookOf(item))?.id);
  return { item, previous, next, rank, chapterSize, span };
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

/** @type {(db: Database, at: AyahRef) => Promise<{ body: string, source: string, span: Span } | null>} */
export const readTafsir = (db, { surah, ayah }) =>
  readJson(
    db,
    `(SELECT json_object('body', body, 'source', source, 'span', ${spanOf('id')})
    FROM tafsir_ayah JOIN item ON id = item_id WHERE surah = ? AND ayah = ?)`,
    [surah, ayah],
  );
