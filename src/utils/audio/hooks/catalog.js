import { useMemo } from 'react';
import { useUserData } from '../../core/hooks/queries';
import { useAppNavigation } from '../../core/hooks/routes';
import { FAVOURITES, listFavourites } from '../../favourites/sql';
import { listRecentRecordings, PLAYER_PREFERENCES } from '../sql/playback';

export const RECITER = 'reciter';

/** @param {import('../../core/hooks/queries').Query<string[]>} query Listening goes on without what cannot be read. */
const textOf = ({ value, error }) => (error ? '[]' : JSON.stringify(value));

/**
 * Undefined while they load. It stays the same object until they differ, since each surah that starts reloads them.
 * @returns {{ recent: string[], favourites: string[] } | undefined}
 */
export function useOwnReciters() {
  const recent = textOf(useUserData(PLAYER_PREFERENCES, listRecentRecordings));
  const favourites = textOf(useUserData(FAVOURITES, listFavourites, RECITER));
  return useMemo(
    () => (recent && favourites ? { recent: JSON.parse(recent), favourites: JSON.parse(favourites) } : undefined),
    [recent, favourites],
  );
}

/** A speaker with one collection opens straight at its tracks. */
export function useOpenSpeaker() {
  const navigation = useAppNavigation();
  /** @param {import('../rules/track').Speaker} speaker */
  return ({ id, collections }) =>
    collections.length === 1
      ? navigation.navigate('Collection', { id: collections[0].id })
      : navigation.navigate('Speaker', { id });
}
