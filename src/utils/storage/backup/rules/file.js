/**
 * @typedef {object} Backup
 * @property {number} format The format of the user's database when it was made.
 * @property {number} exportedAt
 * @property {unknown} settings
 * @property {unknown} readingPlace
 * @property {import('../sql.js').Tables} tables
 */
/** @typedef {'oversized' | 'foreign' | 'damaged' | 'newer'} Refusal */
/** @typedef {(text: string) => Promise<string>} Digest */

const APP = 'muslim-quran-companion';

/** For exports and imports alike. A lifetime of heavy use stays under it. */
export const MAX_BACKUP_MB = 200;

const isOversized = (/** @type {number} */ bytes) => bytes > MAX_BACKUP_MB * 1e6;

export class BackupRefused extends Error {
  /** @param {Refusal} reason */
  constructor(reason) {
    super(`The backup is ${reason}`);
    this.reason = reason;
  }
}

/** @type {(key: string, value: any) => unknown} */
function withSortedKeys(_key, value) {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  /** @type {Record<string, unknown>} */
  const sorted = {};
  for (const key of Object.keys(value).sort()) sorted[key] = value[key];
  return sorted;
}

/**
 * Covers the data, not its layout, so that an editor may indent it or reorder its keys.
 * @type {(data: unknown, digest: Digest) => Promise<string>}
 */
const checksumOf = (data, digest) => digest(JSON.stringify(data ?? null, withSortedKeys));

/** @type {(data: Backup, digest: Digest) => Promise<string>} Never gives a file that `readBackup` would refuse. */
export async function writeBackup(data, digest) {
  const text = JSON.stringify({ app: APP, sha256: await checksumOf(data, digest), data });
  if (isOversized(new TextEncoder().encode(text).length)) throw new BackupRefused('oversized');
  return text;
}

/**
 * @param {{ size: number, text: () => Promise<string> }} file
 * @param {number} newestFormat
 * @param {Digest} digest
 * @returns {Promise<Backup>} Rejects with BackupRefused for a file that must not be imported.
 */
export async function readBackup(file, newestFormat, digest) {
  if (isOversized(file.size)) throw new BackupRefused('oversized');
  // Trimming also takes off a byte order mark.
  const text = (await file.text()).trim();
  if (!text.includes(APP)) throw new BackupRefused('foreign');
  let parsed;
  let isWhole;
  try {
    parsed = JSON.parse(text);
    isWhole = parsed.sha256 === (await checksumOf(parsed.data, digest));
  } catch {
    throw new BackupRefused('damaged');
  }
  if (parsed.app !== APP) throw new BackupRefused('foreign');
  if (parsed.data?.format > newestFormat) throw new BackupRefused('newer');
  if (!isWhole) throw new BackupRefused('damaged');
  return parsed.data;
}
