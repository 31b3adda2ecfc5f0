import { useSyncExternalStore } from 'react';
import { useServices, useStringsOf } from '../core/hooks/services';
import { quranStrings } from '../quran/strings';

/** @param {import('../quran/rules/quran').AyahRef} ref */
export function useBookmarkAt(ref) {
  const { bookmarks } = useServices();
  return useSyncExternalStore(bookmarks.subscribe, () => bookmarks.find(ref));
}

/** Returns a function that removes a bookmark and offers to undo that. It rejects on failure. */
export function useRemoveBookmark() {
  const { bookmarks, undo } = useServices();
  const t = useStringsOf(quranStrings);
  /** @param {import('./sql').Bookmark} bookmark */
  return async (bookmark) => {
    await bookmarks.remove(bookmark);
    undo.offer({ message: t.bookmarks.removed, restore: () => bookmarks.restore(bookmark) });
  };
}
