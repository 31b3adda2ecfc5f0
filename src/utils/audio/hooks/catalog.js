import { useContent, useData, useUserData } from '../../core/hooks/queries';
import { useAppNavigation } from '../../core/hooks/routes';
import { logged } from '../../core/log';
import { FAVOURITES, listFavourites } from '../../favourites/sql';
import {
  listRecordings,
  readCollection,
  readCollectionTitle,
  readSegment,
  readSpeakers,
  trackOfItem,
} from '../sql/catalog';
import { listRecentRecordings, PLAYER_PREFERENCES, POSITIONS, readLatestPosition } from '../sql/playback';
import { readQueued } from '../sql/queues';

export const RECITER = 'reciter';

/** @param {import('../rules/track').TrackKind} segment */
export const useSegment = (segment) => useContent('segment', 'catalog', readSegment, segment);

/** @param {string} id */
export const useCollection = (id) => useContent('collection', 'catalog', readCollection, id);

/** @param {string} id */
export const useCollectionTitle = (id) => useContent('collection title', 'catalog', readCollectionTitle, id).data;

/** @param {string} id */
export const useSpeaker = (id) =>
  useContent('speaker', 'catalog', async (db, speakerId) => (await readSpeakers(db, [speakerId])).at(0) ?? null, id);

/** @param {number} surah */
export const useRecordingsOf = (surah) => useContent('recordings', 'catalog', listRecordings, surah);

/** @param {string} itemId */
export const useTrackOfItem = (itemId) => useContent('track of item', 'catalog', trackOfItem, itemId).data;

/** The last track left unfinished, with its queue. Someone who has never listened opens no catalog for it. */
export function useUnfinishedTrack() {
  const saved = useUserData('latest position', POSITIONS, readLatestPosition).data;
  const trackId = saved?.trackId;
  const queued = useData(['queued', trackId], ['catalog'], async ({ content }) =>
    trackId ? content.read('catalog', (db) => readQueued(db, trackId)) : null,
  ).data;
  return saved && queued ? { saved, ...queued } : null;
}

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
