import { createContext, use } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useFavourites } from '../../utils/favourites/hooks';
import { libraryStrings } from '../../utils/library/strings';

/** What takes the focus from a row that is about to go. */
export const FocusHolder = createContext(
  /** @type {{ current: import('react-native').ViewInstance | null }} */ ({ current: null }),
);

/**
 * Removes a favourite, and offers to put it back where it was.
 * @param {{ type: import('../../utils/favourites/sql').FavouriteType, id: string, name: string }} props
 */
export function RemoveFavourite({ type, id, name }) {
  const { undo, reportFailedSave } = useServices();
  const favourites = useFavourites();
  const { favourite } = useStrings();
  const t = useStringsOf(libraryStrings);
  const holder = use(FocusHolder);

  async function remove() {
    const restore = await favourites.remove(type, id);
    if (!restore) return;
    holder.current?.focus();
    undo.offer({ message: t.favourites.removed, restore });
  }
  return (
    <IconButton icon="heart" label={t.named(favourite.remove, name)} onPress={() => remove().catch(reportFailedSave)} />
  );
}
