import { readCollection } from '../../utils/data/audioCatalog';
import { useContent } from '../../utils/hooks/queries';
import { useStringsOf } from '../../utils/hooks/services';
import { listenStrings } from '../../utils/i18n/listen';
import { CatalogScreen } from './CatalogScreen';
import { TrackList } from './lists';

/** @param {{ route: { params: { id: string } } }} props */
export function CollectionScreen({ route }) {
  const t = useStringsOf(listenStrings);
  const query = useContent('catalog', readCollection, route.params.id);
  const found = query.value;
  // A recording is known by its reciter, and a series by its title.
  const heading =
    found?.kind === 'recitation'
      ? { title: found.speaker, subtitle: found.title, reciterId: found.speakerId }
      : { title: found?.title, subtitle: found?.speaker };
  return (
    <CatalogScreen query={query} {...heading}>
      {(collection) => <TrackList tracks={collection.tracks} title={t.extent(collection)} />}
    </CatalogScreen>
  );
}
