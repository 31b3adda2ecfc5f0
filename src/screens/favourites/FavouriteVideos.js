import { IconButton } from '../../components/Button';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/VideoRow';
import { FAVOURITES, listFavourites } from '../../utils/data/favourites';
import { readVideos } from '../../utils/data/videos';
import { useContentQuery } from '../../utils/hooks/queries';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { watchStrings } from '../../utils/i18n/watch';
import { useRemoveFavourite } from './useRemoveFavourite';

/** Newest first. One that a pack has removed is left out and stays stored, since a later pack may bring it back. */
export function FavouriteVideos() {
  const { user, content } = useServices();
  const t = useStringsOf(watchStrings);
  async function load() {
    const ids = await user.read((db) => listFavourites(db, 'video'));
    return content.read('catalog', (db) => readVideos(db, ids));
  }
  return (
    <Loaded query={useContentQuery(FAVOURITES, load, FAVOURITES)}>
      {(items) =>
        items.length > 0 ? (
          <List items={items} Row={Row} rowHeight={VIDEO_ROW_HEIGHT} />
        ) : (
          <Message icon="heart-outline" title={t.noFavourites} help={t.noFavouritesHelp} />
        )
      }
    </Loaded>
  );
}

/** @param {{ item: import('../../utils/data/videos').Video }} props */
function Row({ item }) {
  const t = useStringsOf(libraryStrings).favourites;
  const remove = useRemoveFavourite();
  const heart = <IconButton icon="heart" label={t.remove(item.title)} onPress={() => remove('video', item.id)} />;
  return <VideoRow item={item} action={heart} />;
}
