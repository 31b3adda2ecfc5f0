import { useSyncExternalStore } from 'react';
import { useServices, useStore, useStringsOf } from '../core/hooks/services';
import { useAyahTexts } from '../quran/hooks';
import { ayahId } from '../quran/rules/quran';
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

/** The bookmarks, each with its ayah's text. They come together, to be drawn once. */
export function useBookmarks() {
  const { status, items } = useStore(useServices().bookmarks);
  const texts = useAyahTexts(items);
  if (!texts) return { status: items.length > 0 ? /** @type {const} */ ('loading') : status, items: [] };
  return { status, items: items.map((one) => ({ ...one, text: texts[ayahId(one)] })) };
}
