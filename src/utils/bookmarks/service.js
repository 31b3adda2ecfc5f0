import { logError } from '../core/log';
import { cleanNote, MAX_NOTE_LENGTH, typedLength } from '../core/rules/note';
import { createStore } from '../core/store';
import { isSameAyah } from '../quran/rules/quran';
import { NewerFormatError } from '../storage/migrations';
import { deleteBookmark, findBookmark, listBookmarks, putBookmark } from './sql';

/** @typedef {import('./sql').Bookmark} Bookmark */
/** @typedef {import('../quran/rules/quran').AyahRef} AyahRef */
/** @typedef {{ status: 'loading' | 'ready' | 'failed' | 'newerFormat', items: Bookmark[] }} BookmarksState */

const TOPIC = 'bookmarks';

/**
 * The bookmarks, newest first. The list changes only after the database has.
 * @param {ReturnType<typeof import('../storage/userData').createUserData>} user
 * @param {import('../services').Device} device
 */
export function createBookmarks(user, { now, newId }) {
  const store = createStore(/** @type {BookmarksState} */ ({ status: 'loading', items: [] }));
  /** @type {Promise<void> | undefined} */
  let latestLoad;

  // A failure shows in the status.
  const load = () =>
    (latestLoad = user.read(listBookmarks).then(
      (items) => store.set({ status: 'ready', items }),
      (error) => {
        logError('read the bookmarks', error);
        store.set({ status: error instanceof NewerFormatError ? 'newerFormat' : 'failed', items: [] });
      },
    ));
  user.watch(TOPIC, load);

  /** @param {(db: import('../storage/sql/database').Database) => Promise<unknown>} task */
  const change = (task) => user.write(TOPIC, task).then(() => latestLoad);

  /** @type {(ref: AyahRef, make: (stored?: Bookmark) => Bookmark) => Promise<void>} */
  const put = (ref, make) => change(async (db) => putBookmark(db, make(await findBookmark(db, ref))));

  return {
    get: store.get,
    find: (/** @type {AyahRef} */ ref) => store.get().items.find((item) => isSameAyah(item, ref)),
    /** @param {() => void} listener The first one starts the loading, so that launch never waits for it. */
    subscribe(listener) {
      if (!latestLoad) load();
      return store.subscribe(listener);
    },
    load,
    /**
     * Bookmarks an ayah, or changes its bookmark's note.
     * @param {AyahRef} ref
     * @param {string} note
     */
    async save({ surah, ayah }, note) {
      if (typedLength(note) > MAX_NOTE_LENGTH) throw new RangeError('The note is too long');
      await put({ surah, ayah }, (stored) => ({
        ...(stored ?? { id: newId(), surah, ayah, createdAt: now().getTime() }),
        note: cleanNote(note),
      }));
    },
    /**
     * Undoes a removal. If the ayah has been bookmarked again since, only a note written there stays instead.
     * @param {Bookmark} bookmark
     */
    restore: (bookmark) => put(bookmark, (stored) => (stored?.note ? stored : bookmark)),
    /** @param {Bookmark} bookmark */
    remove: ({ id }) => change((db) => deleteBookmark(db, id)),
  };
}
