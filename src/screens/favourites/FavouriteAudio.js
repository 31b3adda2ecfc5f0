import { IconButton } from '../../components/Button';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { SpeakerRow } from '../../components/SpeakerRow';
import { TrackRow } from '../../components/TrackRow';
import { readSpeakers, readTracks } from '../../utils/data/audioCatalog';
import { FAVOURITES, listFavourites } from '../../utils/data/favourites';
import { RECITER } from '../../utils/hooks/listen';
import { useContentQuery } from '../../utils/hooks/queries';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { listenStrings } from '../../utils/i18n/listen';
import { useRemoveFavourite } from './useRemoveFavourite';

/** @typedef {import('../../utils/domain/track').Track} Track */

/** Reciters, then tracks, each newest first. The tracks play on through one another. */
export function FavouriteAudio() {
  const { user, content } = useServices();
  const t = useStringsOf(listenStrings);
  async function load() {
    const [reciterIds, trackIds] = await user.read(async (db) => [
      await listFavourites(db, RECITER),
      await listFavourites(db, 'track'),
    ]);
    return content.read('catalog', async (db) => {
      const queue = await readTracks(db, trackIds);
      return [...(await readSpeakers(db, reciterIds)), ...queue.map((track) => ({ id: track.id, track, queue }))];
    });
  }
  return (
    <Loaded query={useContentQuery(FAVOURITES, load, FAVOURITES)}>
      {(items) =>
        items.length > 0 ? (
          <List items={items} Row={Row} rowHeight={79} />
        ) : (
          <Message icon="heart-outline" title={t.noFavourites} help={t.noFavouritesHelp} />
        )
      }
    </Loaded>
  );
}

/** @param {{ item: import('../../utils/domain/track').Speaker | { id: string, track: Track, queue: Track[] } }} props */
function Row({ item }) {
  const t = useStringsOf(libraryStrings).favourites;
  const remove = useRemoveFavourite();
  if (!('track' in item)) return <SpeakerRow item={item} />;
  const heart = <IconButton icon="heart" label={t.remove(item.track.title)} onPress={() => remove('track', item.id)} />;
  return <TrackRow track={item.track} queue={item.queue} action={heart} showsSpeaker />;
}
