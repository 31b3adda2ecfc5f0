import { SpeakerRow } from '../../components/SpeakerRow';
import { TrackRow } from '../../components/TrackRow';
import { readSpeakers, readTracks } from '../../utils/data/audioCatalog';
import { FAVOURITES, listFavourites } from '../../utils/data/favourites';
import { RECITER } from '../../utils/hooks/listen';
import { useContentQuery } from '../../utils/hooks/queries';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { listenStrings } from '../../utils/i18n/listen';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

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
  return <FavouriteList query={useContentQuery(FAVOURITES, load, FAVOURITES)} Row={Row} rowHeight={79} empty={t} />;
}

/** @param {{ item: import('../../utils/domain/track').Speaker | { id: string, track: Track, queue: Track[] } }} props */
function Row({ item }) {
  if (!('track' in item)) return <SpeakerRow item={item} />;
  const heart = <RemoveFavourite type="track" id={item.id} name={item.track.title} />;
  return <TrackRow track={item.track} queue={item.queue} action={heart} showsSpeaker />;
}
