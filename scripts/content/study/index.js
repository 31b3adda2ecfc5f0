// study.db is a database of its own, so that an ayah's sheet waits for no book, and the Reader for none of this.
import { packForms } from '../../../src/utils/study/rules/wordForms.js';
import { buildDatabase } from '../database.js';
import { readCorpus } from './corpus.js';
import { importLookAlikes, SIMILAR } from './lookAlikes.js';
import { GHARIB, importMeanings } from './meanings.js';
import { quotingByAyah } from './quoting.js';
import { numberForms, rootsBySpelling } from './roots.js';

/** @typedef {import('../database.js').Part} Part */

/** Small values share a row as JSON, which compresses to far less than a row each. */
const TABLES = `
  CREATE TABLE form (number INTEGER PRIMARY KEY, root TEXT NOT NULL, name TEXT NOT NULL);
  CREATE TABLE word_forms (numbers BLOB NOT NULL);
  CREATE TABLE spelling (start TEXT PRIMARY KEY, roots TEXT NOT NULL);
  CREATE TABLE meaning (surah INTEGER PRIMARY KEY, by_ayah TEXT NOT NULL);
  CREATE TABLE look_alike (pairs TEXT NOT NULL);
  CREATE TABLE quoting (ayah TEXT PRIMARY KEY, items TEXT NOT NULL) WITHOUT ROWID`;

/** @type {(db: import('better-sqlite3').Database, table: string, rows: Iterable<[string, unknown]>) => void} */
function writeJson(db, table, rows) {
  const insert = db.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
  for (const [key, value] of rows) insert.run(key, JSON.stringify(value));
}

/** @type {(...args: Parameters<Part['write']>) => void} */
function writeRoots(db, read) {
  const { forms, words } = numberForms(readCorpus(read));
  const insert = db.prepare('INSERT INTO form VALUES (NULL, @root, @name)');
  forms.forEach((form) => insert.run(form));
  db.prepare('INSERT INTO word_forms VALUES (?)').run(packForms(words));

  /** @type {Record<string, Record<string, string>>} */
  const byStart = {};
  for (const [key, roots] of [...rootsBySpelling(words)].sort()) (byStart[key.slice(0, 2)] ??= {})[key] = roots;
  writeJson(db, 'spelling', Object.entries(byStart));
}

/** @type {(report: (line: string) => void) => Part[]} `report` takes a tab-separated line for each dropped row. */
export const studyParts = (report) => [
  { database: 'study', sources: ['roots/'], write: writeRoots },
  {
    database: 'study',
    sources: [GHARIB],
    write(db, read) {
      const meanings = importMeanings(read(GHARIB), (reason, row) => report([GHARIB, reason, row].join('\t')));
      writeJson(db, 'meaning', Object.entries(meanings));
    },
  },
  {
    database: 'study',
    sources: [SIMILAR],
    write(db, read) {
      const pairs = importLookAlikes(read(SIMILAR), (reason, row) => report([SIMILAR, reason, row].join('\t')));
      db.prepare('INSERT INTO look_alike VALUES (?)').run(JSON.stringify(pairs));
    },
  },
];

/**
 * @param {Part[]} parts Those whose sources the build has.
 * @param {import('../database.js').Read} read
 * @param {import('better-sqlite3').Database} library
 */
export const buildStudy = (parts, read, library) =>
  buildDatabase((db) => {
    db.exec(TABLES);
    for (const part of parts.filter(({ database }) => database === 'study')) part.write(db, read);
    writeJson(db, 'quoting', quotingByAyah(library));
  });
