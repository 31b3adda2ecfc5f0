import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { referenceTest } from '../../test/reference.js';
import { part } from './parts/paradise.js';

const read = (file) => readFileSync(`../shared/data/sources/${file}`, 'utf8');

function build(readSource) {
  const db = new Database(':memory:').exec(part.tables);
  part.write(db, readSource);
  return db;
}

referenceTest('every act has a graded hadith, in Arabic alone', () => {
  const rows = build(read).prepare('SELECT * FROM paradise_act LEFT JOIN paradise_evidence ON act_id = id').all();
  expect(new Set(rows.map(({ id }) => id)).size).toBe(7);
  expect(rows.filter(({ grading, text }) => !grading || !text || /[a-z\u200f]/i.test(text))).toEqual([]);
});

referenceTest('a source that has been renumbered stops the build', () => {
  const renumbered = (file) =>
    read(file).replace(/"idInBook":\s*(\d+)/g, (_, number) => `"idInBook":${Number(number) + 2}`);
  expect(() => build(renumbered)).toThrow('جامع الترمذي 3464');
});
