import { RECITER } from '../audio/hooks/catalog';
import { readSpeakers, readTracks } from '../audio/sql/catalog';
import { useData, usePaged } from '../core/hooks/queries';
import { useService } from '../core/hooks/services';
import { loadSummaries } from '../library/hooks/summaries';
import { readVideos } from '../video/sql';
import { createFavourites } from './service';
import { FAVOURITES, listFavourites } from './sql';

export const useFavourites = () => useService(createFavourites);

// An item that this build lacks is left out of these lists and stays stored, since a later one may have it.

export const useFavouriteTexts = () =>
  usePaged(['favourite texts'], [FAVOURITES, 'catalog', 'library'], async ({ user, content }, limit) =>
    loadSummaries(content, await user.read((db) => listFavourites(db, 'content')), limit),
  );

/** Reciters, then tracks, each newest first. The tracks play on through one another. */
export const useFavouriteAudio = () =>
  useData(['favourite audio'], [FAVOURITES, 'catalog'], async ({ user, content }) => {
    const [reciterIds, trackIds] = await user.read(async (db) => [
      await listFavourites(db, RECITER),
      await listFavourites(db, 'track'),
    ]);
    return content.read('catalog', async (db) => {
      const queue = await readTracks(db, trackIds);
      return [...(await readSpeakers(db, reciterIds)), ...queue.map((track) => ({ id: track.id, track, queue }))];
    });
  });

export const useFavouriteVideos = () =>
  useData(['favourite videos'], [FAVOURITES, 'catalog'], async ({ user, content }) => {
    const ids = await user.read((db) => listFavourites(db, 'video'));
    return content.read('catalog', (db) => readVideos(db, ids));
  });
