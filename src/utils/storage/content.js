import editions from '../../../content/editions';
import { logError, logged } from '../core/log';
import { createQueue } from '../core/queue';
import { isDiskFull } from '../core/rules/diskFull';
import { createEvents } from '../core/store';
import { createConnection } from './connection';
import { isNoOlder } from './rules';
import { readAdditions, writeAdditions } from './sql/additions';
import { isSound, markAsPack, readContentVersion } from './sql/contentVersion';

/** @typedef {import('./sql/database').Database} Database */
/** @typedef {import('./rules').ContentVersion} ContentVersion */
/** @typedef {keyof typeof editions} ContentName */

const DRAFT = 'draft-catalog.db';

/** The pack is at fault, not the device, so trying again would not help. */
class UnusableAdditions extends Error {}

/**
 * @param {import('../services').Device['sqlite']} sqlite
 * @param {ContentName} name
 * @param {() => void} announce Says that the content has changed.
 */
function createContentDatabase(sqlite, name, announce) {
  const connection = createConnection(sqlite, `${name}.db`);
  const inTurn = createQueue();
  const bundled = editions[name];
  /** @type {ContentVersion | null} */
  let known = null;
  let isFresh = false;

  /** The file's version, or null if it cannot be read. */
  async function identify() {
    known ??= await readContentVersion(await connection.get()).catch((error) => {
      // Rolling back a killed swap can need room, and the file is whole once it has.
      if (isDiskFull(error)) throw error;
      logError('read a content version', error);
      return null;
    });
    return known;
  }

  /** @type {(found: ContentVersion | null) => boolean} This build's own, or a pack that is no older. */
  const isKept = (found) =>
    found?.schema === bundled.schema &&
    (found.pack > 0 ? isNoOlder(found, bundled) : found.version === bundled.version);
  /** @type {(found: ContentVersion) => boolean} */
  const hasAdditions = (found) => name === 'catalog' && found.pack > 0;

  /** Copies the bundled file: at a first launch, after an upgrade, or in place of a damaged one. */
  async function install() {
    const losesPack = Boolean(known?.pack);
    known = null;
    await connection.deleteFile();
    try {
      await sqlite.install(name);
    } catch (error) {
      // Half a copy would keep the last of the space from the user's own data.
      await connection.deleteFile().catch(logged('delete half a database'));
      throw error;
    } finally {
      if (losesPack) announce();
    }
    isFresh = true;
    if (!isKept(await identify())) throw new Error(`${name}.db is not edition ${bundled.version}`);
  }

  /** @type {(source: Database, version: string) => Promise<void>} One transaction. */
  async function overwrite(source, version) {
    // SQLite will not copy into a file that is not a database.
    if (!(await identify())) await connection.deleteFile();
    known = null;
    await sqlite.copy(source, await connection.get());
    // The library reports success for a copy that met a lock.
    const found = await identify();
    if (!isKept(found) || found?.version !== version) throw new Error(`${name}.db is not edition ${version}`);
  }

  /**
   * Makes the catalog this build's own, plus a pack's additions. It is put together in another file, so that a kill or
   * a full disk loses neither.
   * @type {(source: Database, edition: ContentVersion) => Promise<void>}
   */
  async function takeAdditions(source, edition) {
    const draft = createConnection(sqlite, DRAFT);
    await draft.deleteFile();
    try {
      await sqlite.install(name, DRAFT);
      const db = await draft.get();
      // A journal left by a kill would be played back into the next draft.
      await db.execAsync('PRAGMA journal_mode = MEMORY');
      await readAdditions(source)
        .then((additions) => writeAdditions(db, additions))
        .catch((error) => Promise.reject(isDiskFull(error) ? error : new UnusableAdditions(String(error))));
      await markAsPack(db, edition);
      await overwrite(db, edition.version);
    } finally {
      await draft.deleteFile().catch(logged('delete a draft database'));
    }
  }

  async function prepare() {
    const found = await identify();
    if (isKept(found)) return;
    if (!found || !hasAdditions(found)) return install();
    await takeAdditions(await connection.get(), found).catch((error) => {
      if (!(error instanceof UnusableAdditions)) throw error;
      logError('keep the additions of a pack', error);
      return install();
    });
  }

  return {
    /** @type {<T>(task: (db: Database) => Promise<T>) => Promise<T>} */
    read: (task) =>
      inTurn(async () => {
        await prepare();
        const db = await connection.get();
        try {
          return await task(db);
        } catch (error) {
          // A pack cannot be had again offline, so it is given up only when it is proved damaged.
          if (isDiskFull(error) || (known?.pack ? await isSound(db) : isFresh)) throw error;
          logError('read content', error);
          await install();
          return task(await connection.get());
        }
      }),
    /** @returns {Promise<ContentVersion>} */
    edition: () =>
      inTurn(async () => {
        const found = await identify();
        if (found && isKept(found)) return found;
        return found && hasAdditions(found)
          ? { ...bundled, version: found.version, pack: found.pack }
          : { ...bundled, pack: 0 };
      }),
    /** @type {(source: Database) => Promise<void>} */
    update: (source) =>
      inTurn(async () => {
        const edition = await readContentVersion(source);
        if (edition && isKept(edition)) await overwrite(source, edition.version);
        else if (edition && hasAdditions(edition)) await takeAdditions(source, edition);
        else throw new Error(`This ${name}.db is older than the bundled one`);
        announce();
      }),
  };
}

/**
 * The databases that ship with the app. Each is copied into place at its first use, unless a pack has replaced it.
 * @param {import('../services').Device['sqlite']} sqlite
 * @param {() => void} onDiskFull
 */
export function createContent(sqlite, onDiskFull) {
  const changes = /** @type {import('../core/store').Events<ContentName>} */ (createEvents());
  const open = (/** @type {ContentName} */ name) => createContentDatabase(sqlite, name, () => changes.emit(name));
  const databases = {
    quran: open('quran'),
    catalog: open('catalog'),
    library: open('library'),
    study: open('study'),
    cities: open('cities'),
  };
  return {
    /**
     * Tasks on one database take turns, so a task must not wait for another.
     * @type {<T>(name: ContentName, task: (db: Database) => Promise<T>) => Promise<T>}
     */
    read: (name, task) =>
      databases[name].read(task).catch((error) => {
        if (isDiskFull(error)) onDiskFull();
        throw error;
      }),
    /** @type {(name: ContentName) => import('./rules').Bundled} */
    bundled: (name) => editions[name],
    /** @type {(name: ContentName) => Promise<ContentVersion>} What a read would find. It installs nothing. */
    edition: (name) => databases[name].edition(),
    /**
     * Takes a pack's database as one transaction: the whole of it, or only its additions if its books are not newer.
     * @type {(name: import('./packs/rules').PackedName, source: Database) => Promise<void>}
     */
    update: (name, source) => databases[name].update(source),
    /** Hears when a pack comes or is lost. */
    watch: changes.subscribe,
  };
}
