import { logged } from '../core/log';
import { createStore } from '../core/store';
import { deleteDownloads, DOWNLOADS, listDownloads, putDownloads } from './sql';

/** @typedef {import('./rules').Download} Download */
/** @typedef {{ value: Download[] | undefined, error: unknown }} DownloadsState */
/** @typedef {ReturnType<typeof createDownloadList>} DownloadList */

/** Every file of one download shares what comes before the first dot. */
const stemOf = (/** @type {string} */ name) => name.split('.')[0];

/**
 * Keeps the downloads in memory, their rows and their files in step.
 * @param {import('../services').Services} services
 * @param {import('../platform/folder').Folder} folder
 * @param {(download: Download) => void} onSavedChange
 */
export function createDownloadList({ user, reportFailedSave }, folder, onSavedChange) {
  /** @type {Map<string, Download>} */
  const items = new Map();
  const store = createStore(/** @type {DownloadsState} */ ({ value: undefined, error: undefined }));

  const publish = () => store.set({ value: [...items.values()], error: undefined });
  const save = (/** @type {Download[]} */ downloads) => user.write(DOWNLOADS, (db) => putDownloads(db, downloads));
  /** @type {(id: string, change: Partial<Download>) => Download} */
  const changed = (id, change) => ({ .../** @type {Download} */ (items.get(id)), ...change });

  /** @type {(id: string, change: Partial<Download>) => Download} Changes it in memory only. */
  function show(id, change) {
    const download = changed(id, change);
    items.set(id, download);
    publish();
    return download;
  }

  /** @type {(isUnwanted: (stem: string) => boolean, names?: Iterable<string>) => Promise<void>} */
  async function removeFiles(isUnwanted, names) {
    for (const name of names ?? (await folder.list())) if (isUnwanted(stemOf(name))) await folder.remove(name);
  }

  /** @param {Iterable<string>} [names] The folder's, if they are at hand: a browser lists them one by one. */
  async function removeStrayFiles(names) {
    const stems = new Set([...items.values()].map(({ file }) => stemOf(file)));
    await removeFiles((stem) => !stems.has(stem), names).catch(logged('remove stray downloads'));
  }

  return {
    folder,
    items,
    store,
    show,
    removeStrayFiles,
    /** Matches rows with files, since a kill, an import or the browser can remove one without the other. */
    async read() {
      items.clear();
      const [rows, listed] = await Promise.all([user.read(listDownloads), folder.list()]);
      const names = new Set(listed);
      for (const row of rows) {
        const isLost = row.state === 'done' && !names.has(row.file);
        items.set(row.id, isLost ? { ...row, state: 'failed', problem: 'lost', bytes: 0 } : row);
      }
      await removeStrayFiles(names);
      publish();
      return names;
    },
    /** @type {(id: string, change: Partial<Download>) => Promise<void>} */
    async saveChange(id, change) {
      // Saved first, so that a download shown as done is still done after a kill.
      await save([changed(id, change)]).catch(reportFailedSave);
      onSavedChange(show(id, change));
    },
    /** @param {Download[]} downloads */
    async put(downloads) {
      await save(downloads);
      downloads.forEach((download) => items.set(download.id, download));
      publish();
    },
    /** @param {string[]} ids */
    async remove(ids) {
      const stems = new Set(ids.map((id) => stemOf(items.get(id)?.file ?? '')));
      // Files first: on a full disk the database may not be writable until they have gone.
      await removeFiles((stem) => stems.has(stem));
      await user.write(DOWNLOADS, (db) => deleteDownloads(db, ids));
      ids.forEach((id) => items.delete(id));
      publish();
    },
    async erase() {
      items.clear();
      publish();
      await folder.erase();
    },
  };
}
