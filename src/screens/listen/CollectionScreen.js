import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { RECITER, useCollection } from '../../utils/audio/hooks/catalog';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { TrackList } from './lists';

/** Past this, the subtitle scrolls with the list instead of standing over it. */
const LARGEST_SUBTITLE_SCALE = 1.4;

/** @param {{ route: { params: { id: string } } }} props */
export function CollectionScreen({ route }) {
  const t = useStringsOf(listenStrings);
  const query = useCollection(route.params.id);
  const found = query.data;
  const isLarge = useFontScale() > LARGEST_SUBTITLE_SCALE;
  if (found === null) return <NotFound />;
  // A recording is known by its reciter, and a series by its title.
  const isRecording = found?.kind === 'recitation';
  const [title, byline] = isRecording ? [found.speaker, found.title] : [found?.title, found?.speaker];
  // Where a work stands in for its speaker, its name is said once.
  const subtitle = byline === title ? undefined : byline;
  const lead = isLarge && subtitle ? `${subtitle}، ` : '';
  const heart = isRecording && <FavouriteButton type={RECITER} id={found.speakerId} />;
  return (
    <Screen title={title ?? ''} subtitle={isLarge ? undefined : subtitle} actions={heart} query={query}>
      {(collection) => collection && <TrackList tracks={collection.tracks} title={lead + t.extent(collection)} />}
    </Screen>
  );
}
