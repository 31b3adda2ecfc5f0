import { SpeakerRow } from '../../components/audio/SpeakerRow';
import { TrackRow } from '../../components/audio/TrackRow';
import { RECITER } from '../../utils/audio/hooks/catalog';
import { readSpeakers, readTracks } from '../../utils/audio/sql/catalog';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useContentQuery } from '../../utils/core/hooks/queries';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { FAVOURITES, listFavourites } from '../../utils/favourites/sql';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

/** @typedef {import('../../utils/audio/rules/track').Track} Track */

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

/** @param {{ item: import('../../utils/audio/rules/track').Speaker | { id: string, track: Track, queue: Track[] } }} props */
function Row({ item }) {
  if (!('track' in item)) return <SpeakerRow item={item} />;
  const heart = <RemoveFavourite type="track" id={item.id} name={item.track.title} />;
  return <TrackRow track={item.track} queue={item.queue} action={heart} showsSpeaker />;
}
