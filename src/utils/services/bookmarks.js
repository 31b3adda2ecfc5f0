import { deleteBookmark, listBookmarks, putBookmark } from '../data/bookmarks';
import { migrate, NewerFormatError } from '../data/migrations';
import { cleanNote } from '../domain/note';
import { isSameAyah } from '../domain/quran';
import { createConnection } from './connection';
import { createQueue } from './queue';
import { createStore } from './store';

/** @typedef {import('../data/bookmarks').Bookmark} Bookmark */
/** @typedef {import('../domain/quran').AyahRef} AyahRef */
/** @typedef {{ status: 'loading' | 'ready' | 'failed' | 'newerFormat', items: Bookmark[] }} BookmarksState */

/**
 * The bookmarks, newest first. The list changes only after the database has.
 * @param {import('./index').Device} device
 */
export function createBookmarks({ sqlite, now, newId, protectStorage }) {
  const connection = createConnection(sqlite, 'user.db');
  const inTurn = createQueue();
  const store = createStore(/** @type {BookmarksState} */ ({ status: 'loading', items: [] }));

  /** @param {Bookmark[]} items */
  const show = (items) => store.set({ status: 'ready', items });
  /** @param {AyahRef} ref */
  const find = (ref) => store.get().items.find((item) => isSameAyah(item, ref));

  async function ready() {
    try {
      const db = await connection.get();
      if (store.get().status !== 'ready') {
        await migrate(db);
        show(await listBookmarks(db));
      }
      return db;
    } catch (error) {
      store.set({ status: error instanceof NewerFormatError ? 'newerFormat' : 'failed', items: [] });
      throw error;
    }
  }

  /** @param {() => Bookmark} make Called once the list is loaded. */
  const put = (make) =>
    inTurn(async () => {
      const db = await ready();
      const bookmark = make();
      await putBookmark(db, bookmark);
      protectStorage();
      const others = store.get().items.filter((item) => !isSameAyah(item, bookmark));
      show([bookmark, ...others].sort((a, b) => b.createdAt - a.createdAt));
    });

  // A failure shows in the status.
  const load = () => inTurn(ready).catch(() => {});
  /** @type {Promise<unknown> | undefined} */
  let firstLoad;

  return {
    get: store.get,
    find,
    /** @param {() => void} listener The first one starts the loading, so that launch never waits for it. */
    subscribe(listener) {
      firstLoad ??= load();
      return store.subscribe(listener);
    },
    load,
    /**
     * Bookmarks an ayah, or changes its bookmark's note.
     * @param {AyahRef} ref
     * @param {string} note
     */
    save: ({ surah, ayah }, note) =>
      put(() => ({
        ...(find({ surah, ayah }) ?? { id: newId(), surah, ayah, createdAt: now().getTime() }),
        note: cleanNote(note),
      })),
    /**
     * Undoes a removal, unless the ayah has been bookmarked again since.
     * @param {Bookmark} bookmark
     */
    restore: (bookmark) => put(() => find(bookmark) ?? bookmark),
    /** @param {Bookmark} bookmark */
    remove: ({ id }) =>
      inTurn(async () => {
        await deleteBookmark(await ready(), id);
        show(store.get().items.filter((item) => item.id !== id));
      }),
    /** Deletes the file, so that no note lingers in a free page and a damaged file goes too. */
    clear: () =>
      inTurn(async () => {
        store.set({ status: 'loading', items: [] });
        await connection.deleteFile().finally(ready);
      }),
  };
}
