/** @typedef {'catalog' | 'library'} PackedName */
/** @typedef {{ name: PackedName, key: string, size: number, sha256: string, edition: string }} PackFile */
/** @typedef {{ version: number, databases: PackFile[] }} Pack */

/**
 * What a content database says of itself. `pack` is the pack that first carried it, or 0 if the app did.
 * @typedef {{ version: string, schema: string, pack: number }} Edition
 */

/** @typedef {'offline' | 'cellular' | 'connection' | 'server' | 'space' | 'damaged' | 'schema' | 'unexpected'} UpdateProblem */

/** All that a pack may replace. The small one is first, so that a pack is refused before much is downloaded. */
export const PACKED = /** @type {PackedName[]} */ (['catalog', 'library']);
export const MAX_FILE_BYTES = 300_000_000;
const DAY_MS = 86_400_000;

export class UpdateError extends Error {
  /** @param {UpdateProblem} problem */
  constructor(problem) {
    super(`Update failed: ${problem}`);
    this.problem = problem;
  }
}

/** @type {(value: unknown, pattern: RegExp) => boolean} */
const matches = (value, pattern) => typeof value === 'string' && value.length <= 200 && pattern.test(value);

/** @type {(value: any, max?: number) => boolean} */
const isCount = (value, max = Number.MAX_SAFE_INTEGER) => Number.isInteger(value) && value > 0 && value <= max;

/** @param {any} file */
const isPackFile = (file) =>
  matches(file?.key, /^\w[\w.-]*(\/\w[\w.-]*)*$/) &&
  matches(file.sha256, /^[0-9a-f]{64}$/) &&
  matches(file.edition, /^\w+$/) &&
  isCount(file.size, MAX_FILE_BYTES);

/**
 * @param {any} json
 * @returns {Pack | null} Null unless it names each packed database once, and nothing else.
 */
export function parsePack(json) {
  const listed = json?.databases;
  if (!isCount(json?.version) || !Array.isArray(listed) || listed.length !== PACKED.length) return null;
  const files = PACKED.map((name) => listed.find((file) => file?.name === name));
  if (!files.every(isPackFile)) return null;
  const databases = files.map(({ name, key, size, sha256, edition }) => ({ name, key, size, sha256, edition }));
  return { version: json.version, databases };
}

/**
 * What the app remembers between checks. It describes the device's content, so no backup carries it.
 * @typedef {object} UpdateRecord
 * @property {Pack | null} applied The last pack to be swapped in whole. Its version is `catalogVersion`.
 * @property {Pack | null} unfinished
 * @property {string | null} refused Names a pack of another schema, so that it is downloaded only once.
 * @property {number} checkedAt
 */

/** @type {(stored: any) => UpdateRecord} */
export const restoreUpdateRecord = (stored) => ({
  applied: parsePack(stored?.applied),
  unfinished: parsePack(stored?.unfinished),
  refused: typeof stored?.refused === 'string' ? stored.refused : null,
  checkedAt: isCount(stored?.checkedAt) ? stored.checkedAt : 0,
});

/** A clock that was put back must not put checks off. @type {(checkedAt: number, now: number) => boolean} */
export const isCheckDue = (checkedAt, now) => Math.abs(now - checkedAt) >= DAY_MS;
