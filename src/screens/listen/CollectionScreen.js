import { useCollection } from '../../utils/audio/hooks/catalog';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { CatalogScreen } from './CatalogScreen';
import { TrackList } from './lists';

/** Past this, the subtitle scrolls with the list instead of standing over it. */
const LARGEST_SUBTITLE_SCALE = 1.4;

/** @param {{ route: { params: { id: string } } }} props */
export function CollectionScreen({ route }) {
  const t = useStringsOf(listenStrings);
  const query = useCollection(route.params.id);
  const found = query.data;
  const isLarge = useFontScale() > LARGEST_SUBTITLE_SCALE;
  // A recording is known by its reciter, and a series by its title.
  const isRecording = found?.kind === 'recitation';
  const [title, byline] = isRecording ? [found.speaker, found.title] : [found?.title, found?.speaker];
  // Where a work stands in for its speaker, its name is said once.
  const subtitle = byline === title ? undefined : byline;
  return (
    <CatalogScreen
      query={query}
      title={title}
      subtitle={isLarge ? undefined : subtitle}
      reciterId={isRecording ? found.speakerId : undefined}
    >
      {(collection) => (
        <TrackList
          tracks={collection.tracks}
          title={`${isLarge && subtitle ? `${subtitle}، ` : ''}${t.extent(collection)}`}
        />
      )}
    </CatalogScreen>
  );
}
