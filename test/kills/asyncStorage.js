// AsyncStorage as Android keeps it: a table in a SQLite file.
import Database from 'better-sqlite3';
import { pathOf } from '../expoSqlite';

let db;
const prepare = (sql) => (db ??= new Database(pathOf('storage.db'))).prepare(sql);

export default {
  getItem: async (key) => prepare('SELECT value FROM item WHERE key = ?').pluck().get(key) ?? null,
  setItem: async (key, value) => void prepare('INSERT OR REPLACE INTO item VALUES (?, ?)').run(key, value),
  removeItem: async (key) => void prepare('DELETE FROM item WHERE key = ?').run(key),
};
