// Runs in expo-sqlite's worker, in place of the two modules that it wraps: see metro.config.cjs.
// @ts-expect-error The library has no types for its worker's modules.
import { AccessHandlePoolVFS as Pool } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
// @ts-expect-error
import { Factory as createApi } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

// @ts-expect-error
export * from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const [SQLITE_OK, SQLITE_IOERR, SQLITE_FULL] = [0, 10, 13];
/** The user's journal, and a content database's. */
const SPARE_FILES = 2;

/** @type {Record<string, any>} */
const calls = Pool.prototype;
// A browser throws at its quota. Thrown through SQLite, that abandons a commit half way, with no rollback.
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

export const AccessHandlePoolVFS = {
  /** A crash leaves a journal in the pool until its database is next used, and with no spare file nothing is saved. */
  async create(/** @type {unknown[]} */ ...args) {
    const pool = await Pool.create(...args);
    await pool.addCapacity(pool.getSize() + SPARE_FILES - pool.getCapacity()).catch(() => {});
    return pool;
  },
};

/** @param {unknown} module */
export function Factory(module) {
  const api = createApi(module);
  const { finalize } = api;
  // After a failed statement, the worker's "Error finalizing statement" would take the place of the cause.
  api.finalize = (/** @type {number} */ statement) => finalize(statement).then(() => SQLITE_OK);
  return api;
}
