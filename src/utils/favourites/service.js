import { logged } from '../core/log';
import { createStore } from '../core/store';
import { addFavourite, FAVOURITES, readFavouriteKeys, removeFavourite } from './sql';

/** @typedef {import('./sql').FavouriteType} FavouriteType */

/**
 * Which items are favourites, read once for all the hearts on a page.
 * @param {import('../services').Services} services
 */
export function createFavourites({ user, now, reportFailedSave }) {
  const keys = createStore(/** @type {Set<string>} */ (new Set()));
  // Hearts that cannot be read show as empty, and a tap on one reports the failure.
  const load = () => user.read(readFavouriteKeys).then(keys.set, logged('read the favourites'));
  user.watch(FAVOURITES, load);
  load();
  return {
    subscribe: keys.subscribe,
    /** @type {(type: FavouriteType, id: string) => boolean} */
    has: (type, id) => keys.get().has(`${type} ${id}`),
    /** @type {(type: FavouriteType, id: string, isOn: boolean) => Promise<unknown>} */
    set: (type, id, isOn) =>
      user
        .write(FAVOURITES, (db) => (isOn ? addFavourite(db, type, id, now().getTime()) : removeFavourite(db, type, id)))
        .catch(reportFailedSave),
    /** @type {(type: FavouriteType, id: string) => Promise<(() => Promise<unknown>) | null>} Gives its undoing. */
    async remove(type, id) {
      const createdAt = await user.write(FAVOURITES, (db) => removeFavourite(db, type, id));
      return createdAt === undefined
        ? null
        : () => user.write(FAVOURITES, (db) => addFavourite(db, type, id, createdAt));
    },
  };
}
