import { FavouritesScreen } from '../../screens/favourites/FavouritesScreen';
import { ItemScreen } from '../../screens/library/ItemScreen';
import { LibraryScreen } from '../../screens/library/LibraryScreen';

/**
 * @typedef {object} Params
 * @property {{ section: string, category?: string }} Library
 * @property {{ section: string, id: string, reading?: string }} LibraryItem Only `reading` moves the book's place.
 * @property {undefined} Favourites
 */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Library: { path: 'library/:section', screen: () => LibraryScreen },
  LibraryItem: { path: 'library/:section/:id', screen: () => ItemScreen },
  Favourites: { path: 'favourites', screen: () => FavouritesScreen },
};
