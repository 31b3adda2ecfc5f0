import { SpeakerRow } from '../../components/audio/SpeakerRow';
import { TrackRow } from '../../components/audio/TrackRow';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFavouriteAudio } from '../../utils/favourites/hooks';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

/** @typedef {import('../../utils/audio/rules/track').Track} Track */

export function FavouriteAudio() {
  const t = useStringsOf(listenStrings);
  return <FavouriteList query={useFavouriteAudio()} Row={Row} rowHeight={79} empty={t} />;
}

/** @param {{ item: import('../../utils/audio/rules/track').Speaker | { id: string, track: Track, queue: Track[] } }} props */
function Row({ item }) {
  if (!('track' in item)) return <SpeakerRow item={item} />;
  const heart = <RemoveFavourite type="track" id={item.id} name={item.track.title} />;
  return <TrackRow track={item.track} queue={item.queue} action={heart} showsSpeaker />;
}
