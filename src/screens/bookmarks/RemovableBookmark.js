import { use } from 'react';
import { BookmarkRow } from '../../components/quran/BookmarkRow';
import { IconButton } from '../../components/ui/Button';
import { useRemoveBookmark } from '../../utils/bookmarks/hooks';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';
import { RemovalFocus } from './removalFocus';
import { SwipeToRemove } from './SwipeToRemove';

/** @param {{ item: import('../../utils/bookmarks/sql').Bookmark }} props */
export function RemovableBookmark({ item: bookmark }) {
  const t = useStringsOf(quranStrings);
  const { reportFailedSave } = useServices();
  const removeBookmark = useRemoveBookmark();
  const focus = use(RemovalFocus);

  async function remove() {
    try {
      await removeBookmark(bookmark);
      return true;
    } catch (error) {
      reportFailedSave(error);
      return false;
    }
  }

  return (
    <SwipeToRemove key={bookmark.id} onRemove={remove}>
      {(isSwiping) => (
        <BookmarkRow
          ref={focus?.refOf(bookmark.id)}
          bookmark={bookmark}
          // A browser ends a drag with a click, which must not open the ayah.
          canOpen={() => !isSwiping}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t.bookmarks.removeAt(t.reference(bookmark))}
              onPress={() => {
                focus?.leave(bookmark.id);
                remove();
              }}
            />
          }
        />
      )}
    </SwipeToRemove>
  );
}
