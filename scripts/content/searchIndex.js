import { fold } from '../../src/utils/domain/arabic.js';

/**
 * Adds the word index that search reads. Call it once every row of `item` is written.
 * @param {import('better-sqlite3').Database} db
 */
export function indexItems(db) {
  const items = /** @type {{ doc: number, title: string, lead: string | null, body: string }[]} */ (
    db.prepare('SELECT doc, title, lead, body FROM item ORDER BY doc').all()
  );
  /** @type {Map<string, number[]>} */
  const postings = new Map();
  for (const { doc, title, lead, body } of items) {
    for (const word of new Set([title, lead ?? '', body].join(' ').split(/\s+/).map(fold))) {
      postings.get(word)?.push(doc) ?? postings.set(word, [doc]);
    }
  }
  db.exec('CREATE TABLE search_word (word TEXT PRIMARY KEY, docs BLOB NOT NULL) WITHOUT ROWID');
  const insert = db.prepare('INSERT INTO search_word VALUES (?, ?)');
  postings.forEach((docs, word) => insert.run(word, Buffer.from(Uint16Array.from(docs).buffer)));
}
