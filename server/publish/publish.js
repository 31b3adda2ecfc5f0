import { editionOf, seal } from '../../scripts/content/edition.js';
import { importIslamHouse } from '../../scripts/content/media/islamHouse.js';
import { writeRecordings } from '../../scripts/content/media/tables.js';
import { sha256 } from '../../scripts/content/sha256.js';
import { InputError } from '../../scripts/lib/inputError.js';
import { isLaterRelease } from '../../src/utils/storage/rules.js';
import { PACK_KEY, readBundled, readCatalog, readPack, withDatabase } from '../packs.js';
import { folderStore } from '../store.js';
import { readRecordings } from './recordings.js';

/** @typedef {import('../../scripts/content/media/tables.js').Recording} Recording */
/** @typedef {import('../store.js').Store} Store */

/** @param {Buffer} catalog */
const recordingIds = (catalog) =>
  withDatabase(catalog, (db) =>
    db.prepare("SELECT id FROM video UNION ALL SELECT id FROM track WHERE id LIKE 'sermon:%'").pluck().all(),
  );

/** @type {(own: Recording[], islamHouse?: Recording[]) => Promise<Buffer>} */
async function buildCatalog(own, islamHouse) {
  return withDatabase(await readBundled('catalog'), (db) => {
    db.transaction(() => {
      if (islamHouse) writeRecordings(db, 'islamhouse', islamHouse);
      writeRecordings(db, 'own', own);
    })();
    return seal(db, editionOf(db)).bytes;
  });
}

/**
 * A number that no other run has used, not even one that was cut short.
 * @type {(store: Store, after: number) => Promise<number>}
 */
async function claimVersion(store, after) {
  let version = after + 1;
  while (!(await store.add(`packs/${version}/claimed`, new Blob([])))) version += 1;
  return version;
}

/** @type {(store: Store, key: string, bytes: Buffer, pack: number) => Promise<{ key: string, size: number, sha256: string }>} */
async function addDatabase(store, key, bytes, pack) {
  const stamped = withDatabase(bytes, (db) => {
    db.prepare('UPDATE edition SET pack = ?').run(pack);
    return db.serialize();
  });
  await store.replace(key, new Blob([new Uint8Array(stamped)]));
  return { key, size: stamped.length, sha256: sha256(stamped) };
}

/** @type {(previous: import('../packs.js').PackFile, next: { release?: string, books?: string }) => void} */
function checkOrder({ name, release, books }, next) {
  if (isLaterRelease(release, next.release)) {
    throw new InputError(
      `The current pack has the ${name} of version ${release}, and this is ${next.release}. Publish from ${release} or later.`,
    );
  }
  if (release === next.release && books !== next.books) {
    console.warn(
      `The ${name}'s books have changed within version ${release}. An app takes other books than its own only from a later version, so raise it in package.json and publish again.`,
    );
  }
}

/**
 * Publishes the bundled content with the sheet's sermons and videos, in place of the last sheet's.
 * Apps see nothing until the final step, which replaces one small file.
 * @param {object} options
 * @param {string} options.folder The operator's media.
 * @param {string} options.csv
 * @param {string} [options.encoding]
 * @param {string} [options.mediaDir]
 * @param {Store} [options.store] Takes the place of `mediaDir`.
 * @param {Parameters<typeof importIslamHouse>[0]} [options.islamHouse] Without it, the bundled list stays.
 */
export async function publish({
  folder,
  csv,
  encoding,
  mediaDir = 'media',
  store = folderStore(mediaDir),
  islamHouse,
}) {
  const last = await readPack(store);
  const { recordings, uploads } = await readRecordings(folder, csv, encoding);
  const catalog = await buildCatalog(recordings, islamHouse && (await importIslamHouse({ ...islamHouse, encoding })));
  const [before, after] = [new Set(recordingIds(await readCatalog(store, last))), recordingIds(catalog)];
  const added = after.filter((id) => !before.has(id)).length;
  const counts = { total: after.length, added, removed: before.size - (after.length - added) };

  const wanted = /** @type {const} */ ([
    ['catalog', catalog],
    ['library', await readBundled('library')],
  ]).map(([name, bytes]) => {
    const { version: edition, release, books } = withDatabase(bytes, editionOf);
    const previous = last?.databases.find((file) => file.name === name);
    const published = previous?.edition === edition && previous.release === release ? previous : undefined;
    return { name, bytes, described: { edition, release, books }, previous, published };
  });
  wanted.forEach(({ described, previous }) => previous && checkOrder(previous, described));
  for (const [key, body] of uploads) await store.add(key, body);
  if (last && wanted.every(({ published }) => published)) return { ...last, ...counts, isNew: false };

  const version = await claimVersion(store, last?.version ?? 0);
  const databases = [];
  for (const { name, bytes, described, published } of wanted) {
    databases.push(
      published ?? { name, ...(await addDatabase(store, `packs/${version}/${name}.db`, bytes, version)), ...described },
    );
  }
  if ((await readPack(store))?.version !== last?.version) throw new InputError('Another pack was published meanwhile.');
  await store.replace(PACK_KEY, new Blob([JSON.stringify({ version, databases })]));
  return { version, databases, ...counts, isNew: true };
}
