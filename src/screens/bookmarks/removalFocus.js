import { createContext, useState } from 'react';
import { useServices } from '../../utils/core/hooks/services';
import { moveFocus } from '../../utils/platform/focus';

/** @typedef {import('react-native').ViewInstance} View */

/** Hands the focus of a bookmark that is going to its neighbour, or after the last one to the page. */
export function useRemovalFocus() {
  const { bookmarks } = useServices();
  const [focus] = useState(() => {
    /** @type {Map<string, View | null>} */
    const views = new Map();
    return {
      /** @type {(id: string) => import('react').RefCallback<View>} */
      refOf: (id) => (view) => {
        views.set(id, view);
        return () => void views.delete(id);
      },
      /** @param {string} id */
      leave(id) {
        const ids = bookmarks.get().items.map((bookmark) => bookmark.id);
        const at = ids.indexOf(id);
        views.delete(id);
        moveFocus(views.get(ids[at + 1]) ?? views.get(ids[at - 1]) ?? views.get('page'));
      },
    };
  });
  return focus;
}

export const RemovalFocus = createContext(/** @type {ReturnType<typeof useRemovalFocus> | null} */ (null));
