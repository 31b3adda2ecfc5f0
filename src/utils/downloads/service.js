import { isSameSound } from '../audio/rules/track';
import { readTracks } from '../audio/sql/catalog';
import { logError, logged } from '../core/log';
import { EVERYTHING } from '../core/queryClient';
import { createQueue } from '../core/queue';
import { openFolder } from '../platform/folder';
import { extensionOf } from '../storage/transfer/rules';
import { createTransfer } from '../storage/transfer/service';
import { createDownloadList } from './list';
import { createDownloadRunner } from './runner';
import { downloadStrings } from './strings';
import { createDownloadTimings } from './timings';

/** @typedef {import('./rules').Download} Download */
/** @typedef {import('../audio/rules/track').Track} Track */

/**
 * The user's downloads, and the commands on them.
 * @param {import('../services').Services} services
 * @param {{ folder?: import('../platform/folder').Folder, waits?: import('./runner').Waits }} [options]
 */
export function createDownloads(services, { folder = openFolder('downloads'), waits } = {}) {
  const { user, content, notice, settings, newId, reportFailedSave } = services;
  const list = createDownloadList(services, folder, announceProblem);
  const { items, store } = list;
  const timings = createDownloadTimings(folder, services.get(createTransfer));
  const runner = createDownloadRunner(services, list, timings, waits);
  const inTurn = createQueue();
  /** Since the user last asked for a download. A whole recording must not announce one problem 114 times. */
  const announced = new Set();
  /** @type {Promise<void> | undefined} */
  let latestLoad;

  const strings = () => downloadStrings(settings.get().digits);

  /** @param {Download} download */
  function announceProblem({ state, problem, track }) {
    if (!problem || announced.has(problem) || (state !== 'failed' && problem !== 'space')) return;
    announced.add(problem);
    notice.set({ message: strings().couldNot(track.title, problem) });
  }

  /** @type {(track: Track) => Download} It keeps what an earlier attempt fetched of the same file. */
  function queuedFor(track) {
    const earlier = items.get(track.id);
    const start =
      earlier && isSameSound(earlier.track, track)
        ? earlier
        : { file: `${newId()}.${extensionOf(track.url)}`, bytes: 0, totalBytes: null };
    return { ...start, id: track.id, track, state: 'queued', failures: 0, problem: null };
  }

  async function readAll() {
    const fileNames = await list.read();
    items.forEach((download) => timings.areMissing(download, fileNames) && runner.wantTimings(download.id));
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
      await runner.whileStopped(
        changed.map(({ id }) => id),
        () => list.put(changed.map(updated)).then(() => list.removeStrayFiles()),
      );
    });
  }
  const catchUpWithCatalog = () => void followCatalog().catch(logged('match downloads to the catalog'));
  content.watch((name) => name === 'catalog' && latestLoad?.then(catchUpWithCatalog));

  // A failure shows in the state.
  const reload = () =>
    (latestLoad = inTurn(() => runner.whileStopped([...items.keys()], readAll)).then(catchUpWithCatalog, (error) => {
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
        await list.put(wanted);
        announced.clear();
        const obstacle = runner.obstacle();
        if (obstacle) notice.set({ message: strings().startsLater[obstacle] });
        runner.advance();
      }).catch(reportFailedSave),
    /**
     * Cancels or deletes.
     * @param {string[]} trackIds
     */
    remove: (trackIds) => whenLoaded(() => runner.whileStopped(trackIds, () => list.remove(trackIds))),
    /** @type {(trackId: string) => Promise<string | null>} */
    async localSource(trackId) {
      const download = await findDone(trackId);
      if (!download) return null;
      if ((await folder.sizeOf(download.file)) === download.bytes) return folder.addressOf(download.file);
      if (items.get(trackId) === download)
        await list.saveChange(trackId, { state: 'failed', problem: 'lost', bytes: 0 });
      return null;
    },
    /** @type {(trackId: string) => Promise<unknown[] | null>} The list at the track's `timingsUrl`, unchecked. */
    async storedTimings(trackId) {
      const download = await findDone(trackId);
      const stored = download && (await timings.read(download).catch(logged('read stored timings', null)));
      if (download && !stored) runner.wantTimings(trackId);
      return stored?.length ? stored : null;
    },
    /** Stops everything and removes every file, whatever the state of the database. The caller then clears that. */
    clear: () => inTurn(() => runner.whileStopped([...items.keys()], list.erase)),
  };
}
