import { readSpeakers } from '../../utils/audio/sql/catalog';
import { useContent } from '../../utils/core/hooks/queries';
import { CatalogScreen } from './CatalogScreen';
import { CollectionList } from './lists';

/** @type {(db: import('../../utils/storage/sql/database').Database, id: string) => Promise<import('../../utils/audio/rules/track').Speaker | null>} */
const readSpeaker = async (db, id) => (await readSpeakers(db, [id]))[0] ?? null;

/** @param {{ route: { params: { id: string } } }} props */
export function SpeakerScreen({ route }) {
  const query = useContent('catalog', readSpeaker, route.params.id);
  const speaker = query.value;
  const isReciter = speaker?.collections[0].kind === 'recitation';
  return (
    <CatalogScreen query={query} title={speaker?.name} reciterId={isReciter ? speaker.id : undefined}>
      {({ collections }) => <CollectionList collections={collections} />}
    </CatalogScreen>
  );
}
