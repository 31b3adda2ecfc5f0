import { useContent, useData } from '../../core/hooks/queries';
import { useAppNavigation } from '../../core/hooks/routes';
import { logged } from '../../core/log';
import { FAVOURITES, listFavourites } from '../../favourites/sql';
import { listRecordings, readCollection, readCollections, readSegment, readSpeakers } from '../sql/catalog';
import { listRecentRecordings, PLAYER_PREFERENCES } from '../sql/playback';

export const RECITER = 'reciter';

/** @param {import('../rules/track').TrackKind} segment */
export const useSegment = (segment) => useContent('segment', 'catalog', readSegment, segment);

/** @param {string} id */
export const useCollection = (id) => useContent('collection', 'catalog', readCollection, id);

/** @param {string[]} ids */
export const useCollections = (ids) => useContent('collections', 'catalog', readCollections, [...ids].sort()).data;

/** @param {string} id */
export const useSpeaker = (id) =>
  useContent('speaker', 'catalog', async (db, speakerId) => (await readSpeakers(db, [speakerId])).at(0) ?? null, id);

/**
 * @param {number} surah
 * @param {boolean} isTimed
 */
export const useRecordingsOf = (surah, isTimed) => useContent('recordings', 'catalog', listRecordings, surah, isTimed);

/** Undefined while they load. Listening goes on without them if they cannot be read. */
export const useOwnReciters = () =>
  useData(['own reciters'], [PLAYER_PREFERENCES, FAVOURITES], ({ user }) =>
    user
      .read(async (db) => ({ recent: await listRecentRecordings(db), favourites: await listFavourites(db, RECITER) }))
      .catch(logged('read the reciters', { recent: [], favourites: [] })),
  ).data;

/** A speaker with one collection opens straight at its tracks. */
export function useOpenSpeaker() {
  const navigation = useAppNavigation();
  /** @param {import('../rules/track').Speaker} speaker */
  return ({ id, collections }) =>
    collections.length === 1
      ? navigation.navigate('Collection', { id: collections[0].id })
      : navigation.navigate('Speaker', { id });
}
