// expo-sqlite's interface over better-sqlite3, with the phone modules' rules for files.
import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';

let folder;
const connections = new Map();

export const pathOf = (name) => path.join((folder ??= mkdtempSync(path.join(tmpdir(), 'sqlite-'))), name);

export const keepDatabasesIn = (path) => (folder = path);

export function closeAll() {
  connections.forEach((db) => db.close());
  connections.clear();
}

export function eraseAll() {
  closeAll();
  if (folder) rmSync(folder, { recursive: true });
  folder = undefined;
}

export async function openDatabaseAsync(name, _options, directory) {
  const file = name === ':memory:' ? name : directory ? fileURLToPath(`${directory}/${name}`) : pathOf(name);
  const db = connections.get(name) ?? new Database(file);
  connections.set(name, db);
  return {
    native: db,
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

// SQLite's own backup, as on a phone, though it writes through a connection of its own.
export const backupDatabaseAsync = jest.fn(async ({ sourceDatabase, destDatabase }) => {
  await sourceDatabase.native.backup(destDatabase.native.name, { progress: () => Number.MAX_SAFE_INTEGER });
});

export async function deleteDatabaseAsync(name) {
  if (connections.has(name)) throw new Error(`${name} is open`);
  rmSync(pathOf(name));
}

export const importDatabaseFromAssetAsync = jest.fn(async (name, { forceOverwrite }) => {
  const asset = path.join('content', name.replace('draft-', ''));
  if (forceOverwrite || !existsSync(pathOf(name))) copyFileSync(asset, pathOf(name));
});
