import { FavouriteButton } from '../../components/ui/FavouriteButton';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { RECITER, useSpeaker } from '../../utils/audio/hooks/catalog';
import { CollectionList } from './lists';

/** @param {{ route: { params: { id: string } } }} props */
export function SpeakerScreen({ route }) {
  const query = useSpeaker(route.params.id);
  const speaker = query.data;
  if (speaker === null) return <NotFound />;
  const heart = speaker?.collections[0].kind === 'recitation' && <FavouriteButton type={RECITER} id={speaker.id} />;
  return (
    <Screen title={speaker?.name ?? ''} actions={heart} query={query}>
      {(found) => found && <CollectionList collections={found.collections} />}
    </Screen>
  );
}
