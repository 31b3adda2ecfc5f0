import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';

const LATER_RELEASE = '999.0.0';

/** @param {Buffer | string} bytes */
export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/**
 * A bundled database after some SQL, stamped as a later release's pack unless the SQL says otherwise.
 * @param {string} name
 * @param {number} pack
 */
export function packedDatabase(name, pack, sql = '') {
  const db = new Database(readFileSync(`content/${name}.db`));
  const edition = `${name}${pack}`;
  db.prepare('UPDATE edition SET version = ?, pack = ?, release = ?').run(edition, pack, LATER_RELEASE);
  db.exec(sql);
  const { release } = /** @type {{ release?: string }} */ (db.prepare('SELECT * FROM edition').get());
  const bytes = db.serialize();
  db.close();
  return { name, edition, release, bytes };
}

/** SQL after which the only videos are «درس 1», «درس 2» and so on, all in Teaching. @param {number} count */
export const addVideos = (count) => `
  DELETE FROM video;
  WITH RECURSIVE number(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM number WHERE n < ${count})
  INSERT INTO video (id, section, title, search_key, speaker, url, duration_sec, position)
  SELECT 'video:' || n, 'teaching', 'درس ' || n, 'درس' || n, 'متحدث', '/media/video.mp4', n, n FROM number`;

/** SQL after which the library has only this many empty items, in a small file. @param {number} count */
export const addItems = (count) => `
  DELETE FROM item; DELETE FROM item_index;
  WITH RECURSIVE number(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM number WHERE n < ${count})
  INSERT INTO item (id, section, category_id, title, body) SELECT n, 'fiqh', '', '', '' FROM number;
  VACUUM`;

/**
 * Offers databases as a pack on a server from mediaServer.js, which can be told to misbehave. One without bytes is
 * listed but not served.
 * @param {{ put: (path: string, content: Buffer | string) => void }} server
 * @param {number} version
 * @param {{ name: string, edition: string, release?: string, bytes?: Buffer }[]} files
 * @param {number[]} since The held versions that get this answer.
 */
export function offerPack(server, version, files, since = [0]) {
  const databases = files.map(({ name, bytes, ...claims }) => {
    const key = `packs/${version}/${name}.db`;
    if (bytes) server.put(`/media/${key}`, bytes);
    return { name, key, size: bytes?.length ?? 1, sha256: sha256(bytes ?? name), ...claims };
  });
  since.forEach((held) => server.put(`/catalog?since=${held}`, JSON.stringify({ version, databases })));
  return { version, databases };
}

/** The catalog of pack 1, as 0.6.0 published it. It has three sermons and a video of the operator's, and no books. */
export function oldCatalog(sql = '') {
  const db = new Database(':memory:').exec(readFileSync('test/catalog-0.6.0/catalog.sql', 'utf8')).exec(sql);
  const edition = String(db.prepare('SELECT version FROM edition').pluck().get());
  const bytes = db.serialize();
  db.close();
  return { name: 'catalog', edition, bytes };
}
