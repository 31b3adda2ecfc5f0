import { FAVOURITES, listFavourites } from '../data/favourites';
import { useUserData } from './queries';
import { useAppNavigation } from './routes';

export const RECITER = 'reciter';

/** @type {string[]} */
const NONE = [];

/** Speaker ids, or undefined while they load. Listening goes on without them if they cannot be read. */
export function useFavouriteReciters() {
  const { value, error } = useUserData(FAVOURITES, listFavourites, RECITER);
  return error ? NONE : value;
}

/** A speaker with one collection opens straight at its tracks. */
export function useOpenSpeaker() {
  const navigation = useAppNavigation();
  /** @param {import('../domain/track').Speaker} speaker */
  return ({ id, collections }) =>
    collections.length === 1
      ? navigation.navigate('Collection', { id: collections[0].id })
      : navigation.navigate('Speaker', { id });
}
