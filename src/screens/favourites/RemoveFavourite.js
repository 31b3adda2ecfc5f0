import { createContext, use } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { addFavourite, FAVOURITES, removeFavourite } from '../../utils/favourites/sql';
import { libraryStrings } from '../../utils/library/strings';

/** What takes the focus from a row that is about to go. */
export const FocusHolder = createContext(
  /** @type {{ current: import('react-native').View | null }} */ ({ current: null }),
);

/**
 * Removes a favourite, and offers to put it back where it was.
 * @param {{ type: import('../../utils/favourites/sql').FavouriteType, id: string, name: string }} props
 */
export function RemoveFavourite({ type, id, name }) {
  const { user, undo, reportFailedSave } = useServices();
  const { favourite } = useStrings();
  const t = useStringsOf(libraryStrings);
  const holder = use(FocusHolder);

  async function remove() {
    const createdAt = await user.write(FAVOURITES, (db) => removeFavourite(db, type, id));
    if (createdAt === undefined) return;
    holder.current?.focus();
    const restore = () => user.write(FAVOURITES, (db) => addFavourite(db, type, id, createdAt));
    undo.offer({ message: t.favourites.removed, restore });
  }
  return (
    <IconButton icon="heart" label={t.named(favourite.remove, name)} onPress={() => remove().catch(reportFailedSave)} />
  );
}
