// Runs in expo-sqlite's worker, in place of the module that it wraps: see metro.config.cjs.
// @ts-expect-error The library has no types for its worker's modules.
import { AccessHandlePoolVFS } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
// @ts-expect-error
import { Factory as createApi } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

// @ts-expect-error
export * from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const [SQLITE_OK, SQLITE_IOERR, SQLITE_FULL] = [0, 10, 13];
/** The user's journal, and a content database's. */
const SPARE_FILES = 2;

/** @type {Record<string, any>} */
const calls = AccessHandlePoolVFS.prototype;
// A browser throws at its quota. Thrown through SQLite, that would skip its own clean-up.
for (const name of ['jWrite', 'jTruncate', 'jSync']) {
  const call = calls[name];
  calls[name] = function (/** @type {unknown[]} */ ...args) {
    try {
      // A private window reports its quota as a write of the wrong length.
      return call.apply(this, args) === SQLITE_OK ? SQLITE_OK : SQLITE_FULL;
    } catch (error) {
      return /** @type {Error} */ (error).name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

/** @param {unknown} module */
export function Factory(module) {
  const api = createApi(module);
  const { deserialize, finalize, open_v2: open, vfs_register: register } = api;
  /** @type {any} */
  let pool;
  return Object.assign(api, {
    /** @type {(files: unknown, isDefault: boolean) => number} */
    vfs_register(files, isDefault) {
      if (isDefault) pool = files;
      return register(files, isDefault);
    },
    /** A crash leaves a journal in the pool until its database is next used, and with no spare file nothing is saved. */
    async open_v2(/** @type {unknown[]} */ ...args) {
      const db = await open(...args);
      // On a full disk the database must still open for reading, and the first write names the cause.
      await Promise.allSettled([pool.addCapacity(pool.getSize() + SPARE_FILES - pool.getCapacity())]);
      return db;
    },
    /** @type {(db: number, schema: string, data: Uint8Array | string) => Promise<unknown>} It also takes a file's address. */
    async deserialize(db, schema, data) {
      const bytes = typeof data === 'string' ? new Uint8Array(await (await fetch(data)).arrayBuffer()) : data;
      return deserialize(db, schema, bytes);
    },
    /** After a failed statement, the worker's "Error finalizing statement" would take the place of the cause. */
    finalize: (/** @type {number} */ statement) => finalize(statement).then(() => SQLITE_OK),
  });
}
