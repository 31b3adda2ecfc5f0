// expo-sqlite's interface over better-sqlite3, with the phone modules' rules for files.
import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

let folder;
const connections = new Map();

export const pathOf = (name) => path.join((folder ??= mkdtempSync(path.join(tmpdir(), 'sqlite-'))), name);

export function closeAll() {
  connections.forEach((db) => db.close());
  connections.clear();
}

export function eraseAll() {
  closeAll();
  if (folder) rmSync(folder, { recursive: true });
  folder = undefined;
}

export async function openDatabaseAsync(name) {
  const db = connections.get(name) ?? new Database(pathOf(name));
  connections.set(name, db);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => db.prepare(sql).run(params),
    getAllAsync: async (sql, params) =>
      db
        .prepare(sql)
        .all(params)
        .map((row) => ({ ...row })),
    async closeAsync() {
      connections.delete(name);
      db.close();
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (connections.has(name)) throw new Error(`${name} is open`);
  rmSync(pathOf(name));
}

export const importDatabaseFromAssetAsync = jest.fn(async (name, { forceOverwrite }) => {
  if (forceOverwrite || !existsSync(pathOf(name))) copyFileSync(path.join('content', name), pathOf(name));
});
