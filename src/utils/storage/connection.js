/** @typedef {import('./sql/database').Database} Database */

/**
 * One database file, opened at its first use. Callers take turns.
 * @param {import('../services').Device['sqlite']} sqlite
 * @param {string} name
 */
export function createConnection(sqlite, name) {
  /** @type {Database | undefined} */
  let db;
  return {
    get: async () => (db ??= await sqlite.open(name)),
    async deleteFile() {
      // A phone refuses to delete a file that is missing or open.
      const opened = db ?? (await sqlite.open(name));
      db = undefined;
      await opened.closeAsync();
      await sqlite.remove(name);
    },
  };
}
