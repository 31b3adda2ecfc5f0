import { addFavourite, FAVOURITES, removeFavourite } from '../../utils/data/favourites';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';

/** Returns a function that removes a favourite and offers to put it back where it was. */
export function useRemoveFavourite() {
  const { user, notice, reportFailedSave } = useServices();
  const { undo } = useStrings();
  const t = useStringsOf(libraryStrings).favourites;
  /** @type {(type: import('../../utils/data/favourites').FavouriteType, id: string) => Promise<void>} */
  return (type, id) =>
    user
      .write(FAVOURITES, (db) => removeFavourite(db, type, id))
      .then((createdAt) => {
        if (createdAt === undefined) return;
        const run = () =>
          user
            .write(FAVOURITES, (db) => addFavourite(db, type, id, createdAt))
            .then(() => notice.set(null), reportFailedSave);
        notice.set({ message: t.removed, action: { label: undo, run } });
      }, reportFailedSave);
}
