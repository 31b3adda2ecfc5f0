import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/video/VideoRow';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFavouriteVideos } from '../../utils/favourites/hooks';
import { watchStrings } from '../../utils/video/strings';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

export function FavouriteVideos() {
  const t = useStringsOf(watchStrings);
  return <FavouriteList query={useFavouriteVideos()} Row={Row} rowHeight={VIDEO_ROW_HEIGHT} empty={t} />;
}

/** @param {{ item: import('../../utils/video/sql').Video }} props */
function Row({ item }) {
  const heart = <RemoveFavourite type="video" id={item.id} name={item.title} />;
  return <VideoRow item={item} action={heart} />;
}
