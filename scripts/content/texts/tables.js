import { ayahsIn } from '../../../src/utils/library/rules/markedText.js';
import { tafsirOf } from '../../../src/utils/library/rules/tafsirs.js';

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {string} title
 * @property {string} body Paragraphs are split by a line feed.
 * @property {string} [lead] A fatwa's question.
 * @property {string} [remark] A dhikr's virtue, or a note on damage in the source.
 * @property {string} [source]
 * @property {string} [link]
 * @property {number} [repeat]
 * @property {import('../../../src/utils/library/rules/dhikrSteps.js').StoredStep[]} [steps] Of a dhikr that has several.
 * @property {string} [grading]
 * @property {string} [audioUrl]
 * @property {number} [number]
 * @property {number[]} [hadithNumbers] Every number that the record covers.
 * @property {import('../../../src/utils/library/rules/markedText.js').Span} [explains] The ayahs that a tafsir's text is for.
 * @property {number} [passageStart] An earlier ayah, where its sentence runs on from that one's text.
 * @property {import('../../../src/utils/library/rules/markedText.js').ItemMarks} [marks]
 *
 * @typedef {{ id: string, name: string, note?: string, children?: Category[], items?: Item[] }} Category
 *
 * @typedef {(reason: string, row: string | number) => void} Drop Accounts for a row that is left out.
 * @typedef {(read: import('../database.js').Read, drop: Drop) => Category[]} Importer
 */

const SHARED_TABLES = `
  CREATE TABLE category (
    id TEXT PRIMARY KEY, section TEXT NOT NULL, parent_id TEXT, name TEXT NOT NULL, note TEXT,
    position INTEGER NOT NULL, item_count INTEGER NOT NULL
  );
  CREATE TABLE item (
    doc INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, section TEXT NOT NULL, category_id TEXT NOT NULL,
    title TEXT NOT NULL, lead TEXT, body TEXT NOT NULL, remark TEXT, source TEXT, link TEXT,
    repeat INTEGER, audio_url TEXT, number INTEGER, last_number INTEGER, marks TEXT,
    steps TEXT, grading TEXT
  );
  CREATE INDEX item_by_category ON item (category_id);`;

export const TEXT_TABLES = {
  catalog: SHARED_TABLES,
  library: `${SHARED_TABLES}
    CREATE TABLE hadith_number (
      number INTEGER NOT NULL, item_id TEXT NOT NULL, PRIMARY KEY (number, item_id)
    ) WITHOUT ROWID;
    CREATE TABLE tafsir_ayah (
      work TEXT NOT NULL, surah INTEGER NOT NULL, ayah INTEGER NOT NULL, first INTEGER NOT NULL, doc INTEGER NOT NULL,
      PRIMARY KEY (work, surah, ayah)
    ) WITHOUT ROWID;`,
};

/**
 * @param {Category} category
 * @returns {Item[]}
 */
const itemsOf = ({ items = [], children = [] }) => [...items, ...children.flatMap(itemsOf)];

/**
 * Adds categories and their items after those already written.
 * @param {import('better-sqlite3').Database} db
 * @param {Category[]} categories
 * @param {string | null} [parentId]
 */
export function writeCategories(db, categories, parentId = null) {
  const insert = (/** @type {string} */ table, /** @type {unknown[]} */ ...values) =>
    db.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`).run(values);
  const nextPosition = db.prepare('SELECT ifnull(max(rowid), 0) FROM category').pluck();

  for (const category of categories) {
    const section = category.id.split(':')[0];
    insert(
      'category',
      category.id,
      section,
      parentId,
      category.name,
      category.note,
      nextPosition.get(),
      itemsOf(category).length,
    );
    for (const item of category.items ?? []) {
      const { id, title, lead, body, remark, source, link, repeat, audioUrl, number, hadithNumbers, explains } = item;
      const texts = [title, lead, body, remark, source, link];
      const marks = Object.values(item.marks ?? {}).flat().length > 0 ? JSON.stringify(item.marks) : null;
      const facts = [repeat, audioUrl, number, hadithNumbers?.at(-1), marks, JSON.stringify(item.steps), item.grading];
      const { lastInsertRowid: doc } = insert('item', null, id, section, category.id, ...texts, ...facts);
      hadithNumbers?.forEach((covered) => insert('hadith_number', covered, id));
      for (const { surah, ayah } of explains ? ayahsIn(explains) : []) {
        insert('tafsir_ayah', tafsirOf(id), surah, ayah, item.passageStart ?? explains?.first, doc);
      }
    }
    writeCategories(db, category.children ?? [], category.id);
  }
}
