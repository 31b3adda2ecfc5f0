import editions from '../../../content/editions';
import { isSound, readEdition } from '../data/edition';
import { isDiskFull } from '../domain/diskFull';
import { createConnection } from './connection';
import { createQueue } from './queue';

/** @typedef {import('../data/database').Database} Database */
/** @typedef {import('../domain/pack').Edition} Edition */
/** @typedef {keyof typeof editions} ContentName */

/**
 * @param {import('./index').Device['sqlite']} sqlite
 * @param {ContentName} name
 * @param {() => void} announce Says that the content has changed.
 */
function createContentDatabase(sqlite, name, announce) {
  const connection = createConnection(sqlite, `${name}.db`);
  const inTurn = createQueue();
  const bundled = editions[name];
  /** @type {Edition | null} */
  let held = null;
  let isFresh = false;

  /** The file's edition, if it is one to keep: this build's own, or a pack of this build's schema. */
  async function identify() {
    if (held) return held;
    const found = await readEdition(await connection.get());
    const isKept = found?.schema === bundled.schema && (found.pack > 0 || found.version === bundled.version);
    return (held = isKept ? found : null);
  }

  /** A first launch, a new edition and a damaged or half-copied file all have this one cure. */
  async function install() {
    const losesPack = Boolean(held?.pack);
    held = null;
    await connection.deleteFile();
    try {
      await sqlite.install(name);
    } catch (error) {
      // Half a copy would keep the last of the space from the user's own data.
      await connection.deleteFile().catch(() => {});
      throw error;
    } finally {
      if (losesPack) announce();
    }
    isFresh = true;
    if (!(await identify())) throw new Error(`${name}.db is not edition ${bundled.version}`);
  }

  return {
    /** @type {<T>(task: (db: Database) => Promise<T>) => Promise<T>} */
    read: (task) =>
      inTurn(async () => {
        if (!(await identify())) await install();
        const db = await connection.get();
        try {
          return await task(db);
        } catch (error) {
          // A pack cannot be had again offline, so it is given up only when it is proved damaged.
          if (isDiskFull(error) || (held?.pack ? await isSound(db) : isFresh)) throw error;
          await install();
          return task(await connection.get());
        }
      }),
    isInstalled: () => inTurn(async () => Boolean(await identify())),
    edition: () => inTurn(async () => (await identify()) ?? { ...bundled, pack: 0 }),
    /** @type {(source: Database, version: string) => Promise<void>} */
    replace: (source, version) =>
      inTurn(async () => {
        // SQLite will not copy into a file that is not a database.
        if (!(await identify())) await connection.deleteFile();
        held = null;
        await sqlite.copy(source, await connection.get());
        // The library reports success for a copy that met a lock.
        if ((await identify())?.version !== version) throw new Error(`${name}.db is not edition ${version}`);
        announce();
      }),
  };
}

/**
 * The databases that ship with the app. Each is copied into place at its first use, unless a pack has replaced it.
 * @param {import('./index').Device['sqlite']} sqlite
 * @param {() => void} onDiskFull
 */
export function createContent(sqlite, onDiskFull) {
  /** @type {Set<(name: ContentName) => void>} */
  const watchers = new Set();
  let revision = 0;
  const open = (/** @type {ContentName} */ name) =>
    createContentDatabase(sqlite, name, () => {
      revision += 1;
      watchers.forEach((listener) => listener(name));
    });
  const databases = { quran: open('quran'), catalog: open('catalog'), library: open('library') };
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
    /** Changes when a pack comes or is lost. */
    revision: () => revision,
    /** @type {(name: ContentName) => Promise<boolean>} */
    isInstalled: (name) => databases[name].isInstalled(),
    /** @type {(name: ContentName) => Promise<Edition>} What a read would find. It installs nothing. */
    edition: (name) => databases[name].edition(),
    /**
     * Swaps a database for another as one transaction.
     * @type {(name: import('../domain/pack').PackedName, source: Database, version: string) => Promise<void>}
     */
    replace: (name, source, version) => databases[name].replace(source, version),
    /** @type {(listener: (name: ContentName) => void) => () => void} Hears when a pack comes or is lost. */
    watch(listener) {
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },
  };
}
