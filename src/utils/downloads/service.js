import { isSameSound } from '../audio/rules/track';
import { readTracks } from '../audio/sql/catalog';
import { logError, logged } from '../core/log';
import { EVERYTHING } from '../core/queryClient';
import { createQueue } from '../core/queue';
import { createStore } from '../core/store';
import { openFolder } from '../platform/folder';
import { extensionOf } from '../storage/transfer/rules';
import { createTransfer } from '../storage/transfer/service';
import { createDownloadRunner } from './runner';
import { deleteDownloads, DOWNLOADS, listDownloads, putDownloads } from './sql';
import { downloadStrings } from './strings';
import { createDownloadTimings } from './timings';

/** @typedef {import('./rules').Download} Download */
/** @typedef {import('../audio/rules/track').Track} Track */
/** @typedef {{ value: Download[] | undefined, error: unknown }} DownloadsState */

/** Every file of one download shares what comes before the first dot. */
const stemOf = (/** @type {string} */ name) => name.split('../services')[0];

/**
 * The user's downloads: their rows, their files and the commands on them.
 * @param {import('../services').Services} services
 * @param {{ folder?: import('../platform/folder').Folder, waits?: import('./runner').Waits }} [options]
 */
export function createDownloads(services, { folder = openFolder('downloads'), waits } = {}) {
  const { user, content, notice, settings, newId, reportFailedSave } = services;
  /** @type {Map<string, Download>} */
  const items = new Map();
  const store = createStore(/** @type {DownloadsState} */ ({ value: undefined, error: undefined }));
  const inTurn = createQueue();
  /** The problems told since the user last asked for a download: a whole reciter must not say it 114 times. */
  const told = new Set();
  /** @type {Promise<void> | undefined} */
  let latestLoad;

  const publish = () => store.set({ value: [...items.values()], error: undefined });
  const tell = (/** @type {string} */ message) => notice.set({ message });
  const strings = () => downloadStrings(settings.get().digits);
  const save = (/** @type {Download[]} */ downloads) => user.write(DOWNLOADS, (db) => putDownloads(db, downloads));

  /** @type {(id: string, change: Partial<Download>) => Download} */
  function show(id, change) {
    const download = { .../** @type {Download} */ (items.get(id)), ...change };
    items.set(id, download);
    publish();
    return download;
  }

  /** @type {(id: string, change: Partial<Download>) => Promise<void>} */
  async function settle(id, change) {
    // Saved first, so that a download shown as done is still done after a kill.
    await save([{ .../** @type {Download} */ (items.get(id)), ...change }]).catch(reportFailedSave);
    const { state, problem, track } = show(id, change);
    if (problem && (state === 'failed' || problem === 'space') && !told.has(problem)) {
      told.add(problem);
      tell(strings().couldNot(track.title, problem));
    }
  }

  const timings = createDownloadTimings(folder, services.get(createTransfer));
  const runner = createDownloadRunner(services, { folder, items, timings, show, settle }, waits);

  /** @type {(track: Track) => Download} It goes on from what an earlier try left of the same sound. */
  function queuedFor(track) {
    const earlier = items.get(track.id);
    const start =
      earlier && isSameSound(earlier.track, track)
        ? earlier
        : { file: `${newId()}.${extensionOf(track.url)}`, bytes: 0, totalBytes: null };
    return { ...start, id: track.id, track, state: 'queued', failures: 0, problem: null };
  }

  /** @param {Download[]} downloads */
  async function put(downloads) {
    await save(downloads);
    downloads.forEach((download) => items.set(download.id, download));
    publish();
  }

  /** @param {(stem: string) => boolean} isUnwanted */
  async function removeFiles(isUnwanted) {
    for (const name of await folder.list()) if (isUnwanted(stemOf(name))) await folder.remove(name);
  }

  async function removeStrayFiles() {
    const stems = new Set([...items.values()].map(({ file }) => stemOf(file)));
    await removeFiles((stem) => !stems.has(stem)).catch(logged('remove stray downloads'));
  }

  /** Rows and files are matched up, since a kill, an import or the browser can take one without the other. */
  async function readAll() {
    items.clear();
    const rows = await user.read(listDownloads);
    const names = new Set(await folder.list());
    for (const row of rows) {
      const isLost = row.state === 'done' && !names.has(row.file);
      items.set(row.id, isLost ? { ...row, state: 'failed', problem: 'lost', bytes: 0 } : row);
      if (timings.areMissing(row, names)) runner.wantTimings(row.id);
    }
    await removeStrayFiles();
    publish();
  }

  /** A track that the catalog has renamed or moved keeps its file, and one that it has replaced is fetched again. */
  async function followCatalog() {
    // A recitation is never replaced, so most launches open no catalog.
    const ids = [...items.values()].filter(({ track }) => track.kind !== 'recitation').map(({ id }) => id);
    const listed = ids.length > 0 ? await content.read('catalog', (db) => readTracks(db, ids)) : [];
    await inTurn(async () => {
      const changed = listed.filter(
        (track) => items.has(track.id) && JSON.stringify(track) !== JSON.stringify(items.get(track.id)?.track),
      );
      if (changed.length === 0) return;
      /** @param {Track} track */
      function updated(track) {
        const download = /** @type {Download} */ (items.get(track.id));
        return isSameSound(download.track, track) ? { ...download, track } : queuedFor(track);
      }
      await runner.without(
        changed.map(({ id }) => id),
        () => put(changed.map(updated)).then(removeStrayFiles),
      );
    });
  }
  const catchUpWithCatalog = () => void followCatalog().catch(logged('match downloads to the catalog'));
  content.watch((name) => name === 'catalog' && latestLoad?.then(catchUpWithCatalog));

  // A failure shows in the state.
  const reload = () =>
    (latestLoad = inTurn(() => runner.without([...items.keys()], readAll)).then(catchUpWithCatalog, (error) => {
      logError('read the downloads', error);
      store.set({ value: undefined, error });
    }));
  const load = () => (latestLoad && !store.get().error ? latestLoad : reload());
  user.watch(EVERYTHING, () => latestLoad && reload());

  /** @param {() => Promise<void>} command */
  async function whenLoaded(command) {
    await load();
    return inTurn(() => (store.get().error ? Promise.reject(store.get().error) : command()));
  }

  /** @param {string} trackId */
  async function findDone(trackId) {
    await load();
    const download = items.get(trackId);
    return download?.state === 'done' ? download : null;
  }

  return {
    get: store.get,
    find: (/** @type {string} */ trackId) => items.get(trackId),
    /** @param {Track} track Whether this very sound is downloaded, and not one that it has replaced. */
    has(track) {
      const download = items.get(track.id);
      return download?.state === 'done' && isSameSound(download.track, track);
    },
    /** @param {() => void} listener */
    subscribe(listener) {
      if (!latestLoad) reload();
      return store.subscribe(listener);
    },
    /** Reads the downloads, unless that is done, and carries on with the unfinished ones. It never rejects. */
    load,
    /**
     * Queues the tracks that are new or have failed. A failed save is shown.
     * @param {Track[]} tracks
     */
    enqueue: (tracks) =>
      whenLoaded(async () => {
        const wanted = [...new Map(tracks.map((track) => [track.id, track])).values()]
          .filter(({ id }) => (items.get(id)?.state ?? 'failed') === 'failed')
          .map(queuedFor);
        await put(wanted);
        told.clear();
        const obstacle = runner.obstacle();
        if (obstacle) tell(strings().startsLater[obstacle]);
        runner.advance();
      }).catch(reportFailedSave),
    /**
     * Cancels or deletes.
     * @param {string[]} trackIds
     */
    remove: (trackIds) =>
      whenLoaded(() =>
        runner.without(trackIds, async () => {
          const stems = new Set(trackIds.map((id) => stemOf(items.get(id)?.file ?? '')));
          // Files first: on a full disk the database may not be writable until they have gone.
          await removeFiles((stem) => stems.has(stem));
          await user.write(DOWNLOADS, (db) => deleteDownloads(db, trackIds));
          trackIds.forEach((id) => items.delete(id));
          publish();
        }),
      ),
    /** @type {(trackId: string) => Promise<string | null>} */
    async localSource(trackId) {
      const download = await findDone(trackId);
      if (!download) return null;
      if ((await folder.sizeOf(download.file)) === download.bytes) return folder.addressOf(download.file);
      if (items.get(trackId) === download) await settle(trackId, { state: 'failed', problem: 'lost', bytes: 0 });
      return null;
    },
    /** @type {(trackId: string) => Promise<unknown[] | null>} The list at the track's `timingsUrl`, unchecked. */
    async storedTimings(trackId) {
      const download = await findDone(trackId);
      const list = download && (await timings.read(download).catch(logged('read stored timings', null)));
      if (download && !list) runner.wantTimings(trackId);
      return list?.length ? list : null;
    },
    /** Stops everything and removes every file, whatever the state of the database. The caller then clears that. */
    clear: () =>
      inTurn(() =>
        runner.without([...items.keys()], async () => {
          items.clear();
          publish();
          await folder.erase();
        }),
      ),
  };
}
