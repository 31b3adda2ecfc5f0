import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/video/VideoRow';
import { useContentQuery } from '../../utils/core/hooks/queries';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { FAVOURITES, listFavourites } from '../../utils/favourites/sql';
import { readVideos } from '../../utils/video/sql';
import { watchStrings } from '../../utils/video/strings';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

/** Newest first. One that a pack has removed is left out and stays stored, since a later pack may bring it back. */
export function FavouriteVideos() {
  const { user, content } = useServices();
  const t = useStringsOf(watchStrings);
  async function load() {
    const ids = await user.read((db) => listFavourites(db, 'video'));
    return content.read('catalog', (db) => readVideos(db, ids));
  }
  return (
    <FavouriteList
      query={useContentQuery(FAVOURITES, load, FAVOURITES)}
      Row={Row}
      rowHeight={VIDEO_ROW_HEIGHT}
      empty={t}
    />
  );
}

/** @param {{ item: import('../../utils/video/sql').Video }} props */
function Row({ item }) {
  const heart = <RemoveFavourite type="video" id={item.id} name={item.title} />;
  return <VideoRow item={item} action={heart} />;
}
