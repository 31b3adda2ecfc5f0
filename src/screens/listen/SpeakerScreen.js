import { useSpeaker } from '../../utils/audio/hooks/catalog';
import { CatalogScreen } from './CatalogScreen';
import { CollectionList } from './lists';

/** @param {{ route: { params: { id: string } } }} props */
export function SpeakerScreen({ route }) {
  const query = useSpeaker(route.params.id);
  const speaker = query.data;
  const isReciter = speaker?.collections[0].kind === 'recitation';
  return (
    <CatalogScreen query={query} title={speaker?.name} reciterId={isReciter ? speaker.id : undefined}>
      {({ collections }) => <CollectionList collections={collections} />}
    </CatalogScreen>
  );
}
