import { mediaAddress, onBackend } from '../../core/backend';
import { withTimeout } from '../../core/rules/withTimeout';
import { openFolder } from '../../platform/folder';
import { openDatabaseFile, sha256OfFile } from '../../platform/packFile';
import { isLaterRelease } from '../rules';
import { isSound, readContentVersion } from '../sql/contentVersion';
import { TransferError } from '../transfer/rules';
import { createTransfer } from '../transfer/service';
import { parsePack, UpdateError } from './rules';

/** @typedef {import('./rules').Pack} Pack */
/** @typedef {import('./rules').PackFile} PackFile */

/** @type {Partial<Record<TransferError['problem'], import('./rules').UpdateProblem>>} */
const PROBLEMS = {
  connection: 'connection',
  space: 'space',
  wrongFile: 'damaged',
  notFound: 'server',
  server: 'server',
  blocked: 'server',
  oldBrowser: 'oldBrowser',
};

/** Named by its hash, so that a partial file is never resumed with another's bytes. */
const nameOf = (/** @type {PackFile} */ file) => `${file.sha256}.db`;

/**
 * The steps of an update. Each can be repeated after a kill, and fails with an UpdateError where it knows the cause.
 * @param {import('../../services').Services} services
 * @param {{ folder?: import('../../platform/folder').Folder, silenceMs?: number }} [options]
 */
export function createPacks(services, { folder = openFolder('packs'), silenceMs = 20_000 } = {}) {
  /** @type {<T>(file: PackFile, task: (db: import('../sql/database').Database) => Promise<T>) => Promise<T>} */
  async function withDatabase(file, task) {
    const db = await openDatabaseFile(await folder.addressOf(nameOf(file)));
    return task(db).finally(() => db.closeAsync());
  }

  return {
    /** @type {(since: number) => Promise<Pack | null>} Null if nothing is newer. */
    async ask(since) {
      const { status, text } = await withTimeout(silenceMs, async (signal) => {
        const reply = await fetch(onBackend(`/catalog?since=${since}`), { signal, credentials: 'omit' });
        return { status: reply.status, text: reply.status === 200 ? await reply.text() : '' };
      }).catch((error) => Promise.reject(new UpdateError('connection', error)));
      if (status === 204) return null;
      if (status !== 200) throw new UpdateError('server', status);
      try {
        const pack = parsePack(JSON.parse(text));
        if (!pack) throw new Error('not a pack');
        return pack;
      } catch (error) {
        throw new UpdateError('server', error);
      }
    },

    isDownloaded: async (/** @type {PackFile} */ file) => (await folder.sizeOf(nameOf(file))) !== null,

    /** @type {(file: PackFile, connection: AbortController, onBytes: (bytes: number) => void) => Promise<unknown>} */
    download(file, connection, onBytes) {
      let isWrongSize = false;
      return services
        .get(createTransfer)({
          folder,
          silenceMs,
          name: nameOf(file),
          url: mediaAddress(`/media/${file.key}`),
          signal: connection.signal,
          expectedBytes: file.size,
          onProgress(bytes, totalBytes) {
            isWrongSize ||= bytes > file.size || (totalBytes ?? file.size) !== file.size;
            if (isWrongSize) connection.abort();
            else onBytes(bytes);
          },
        })
        .catch((error) => {
          const problem = isWrongSize ? 'damaged' : error instanceof TransferError && PROBLEMS[error.problem];
          throw problem ? new UpdateError(problem, error) : error;
        });
    },

    /** @type {(file: PackFile, packVersion: number) => Promise<void>} */
    async verify(file, packVersion) {
      const name = nameOf(file);
      const isIntact =
        (await folder.sizeOf(name)) === file.size && (await sha256OfFile(await folder.addressOf(name))) === file.sha256;
      const found = isIntact && (await withDatabase(file, async (db) => (await isSound(db)) && readContentVersion(db)));
      if (!found) throw new UpdateError('damaged');
      const held = await services.content.edition(file.name);
      // Only its additions are taken from an earlier release, and their tables need not be this one's.
      const isLater = isLaterRelease(found.release, services.content.bundled(file.name).release);
      if (isLater && found.schema !== held.schema) throw new UpdateError('schema');
      const isAsPromised =
        found.version === file.edition &&
        !isLaterRelease(file.release, found.release) &&
        found.pack >= held.pack &&
        found.pack <= packVersion;
      if (!isAsPromised) throw new UpdateError('damaged');
    },

    swapIn: (/** @type {PackFile} */ file) => withDatabase(file, (db) => services.content.update(file.name, db)),

    /** @param {PackFile[]} kept */
    async removeAllBut(kept) {
      for (const name of await folder.list()) {
        if (!kept.some((file) => name.startsWith(nameOf(file)))) await folder.remove(name);
      }
    },
  };
}
