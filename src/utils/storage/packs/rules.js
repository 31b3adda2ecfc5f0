import { isLaterRelease } from '../rules.js';

/** @typedef {'catalog' | 'library'} PackedName */
/** @typedef {{ name: PackedName, key: string, size: number, sha256: string, edition: string, release?: string }} PackFile */
/** @typedef {{ version: number, databases: PackFile[] }} Pack */

/** @typedef {'offline' | 'cellular' | 'connection' | 'server' | 'space' | 'damaged' | 'schema' | 'oldBrowser'} UpdateProblem */

/** All that a pack may replace. The small one is first, so that a pack is refused before much is downloaded. */
export const PACKED = /** @type {PackedName[]} */ (['catalog', 'library']);
export const MAX_FILE_BYTES = 300_000_000;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export class UpdateError extends Error {
  /**
   * @param {UpdateProblem} problem
   * @param {unknown} [detail] For the log.
   */
  constructor(problem, detail) {
    super(`Update failed: ${problem}${detail ? ` (${detail})` : ''}`);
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
  (file.release === undefined || matches(file.release, /^\d+\.\d+\.\d+/)) &&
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
  const databases = files.map(({ name, key, size, sha256, edition, release }) => ({
    name,
    key,
    size,
    sha256,
    edition,
    release,
  }));
  return { version: json.version, databases };
}

/**
 * Whether a pack's file has anything for this device. A catalog has its additions, whatever its age. A library is
 * nothing but books, so only a later release's is worth its download.
 * @type {(file: PackFile, held: import('../rules.js').ContentVersion, bundled: import('../rules.js').Bundled) => boolean}
 */
export const isWanted = ({ name, edition, release }, held, bundled) =>
  name === 'catalog'
    ? edition !== held.version || isLaterRelease(release, held.release)
    : edition !== held.version && isLaterRelease(release, bundled.release);

/**
 * What the app remembers between checks. It describes the device's content, so no backup carries it.
 * @typedef {object} UpdateRecord
 * @property {Pack | null} applied The last pack to be swapped in whole. Its version is `catalogVersion`.
 * @property {Pack | null} unfinished
 * @property {string | null} refused Names a pack of another schema, so that it is downloaded only once.
 * @property {number} checkedAt
 * @property {number} failures Checks that have failed in a row.
 */

/** @type {(stored: any) => UpdateRecord} */
export const restoreUpdateRecord = (stored) => ({
  applied: parsePack(stored?.applied),
  unfinished: parsePack(stored?.unfinished),
  refused: typeof stored?.refused === 'string' ? stored.refused : null,
  checkedAt: isCount(stored?.checkedAt) ? stored.checkedAt : 0,
  failures: isCount(stored?.failures) ? stored.failures : 0,
});

/**
 * A day after a check that went well. After one that failed, at once; then after 3, 15 and 63 minutes, and so on up to
 * a day. A clock that was put back must not put checks off.
 * @type {(record: Pick<UpdateRecord, 'checkedAt' | 'failures'>, now: number) => boolean}
 */
export function isCheckDue({ checkedAt, failures }, now) {
  const wait = failures === 0 ? DAY_MS : Math.min((4 ** (failures - 1) - 1) * MINUTE_MS, DAY_MS);
  return Math.abs(now - checkedAt) >= wait;
}
