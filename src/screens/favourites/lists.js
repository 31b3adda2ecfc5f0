import { View } from 'react-native';
import { SpeakerRow } from '../../components/audio/SpeakerRow';
import { TrackRow } from '../../components/audio/TrackRow';
import { row, ruled, space, themedStyles } from '../../components/theme';
import { QueryList } from '../../components/ui/QueryList';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { VIDEO_ROW_HEIGHT, VideoRow } from '../../components/video/VideoRow';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { useFavouriteAudio, useFavouriteTexts, useFavouriteVideos } from '../../utils/favourites/hooks';
import { useVisitItem } from '../../utils/library/hooks/useVisitItem';
import { previewOf, SECTIONS } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { watchStrings } from '../../utils/video/strings';
import { RemoveFavourite } from './RemoveFavourite';

/** @typedef {import('../../utils/audio/rules/track').Track} Track */

/** @type {(t: { noFavourites: string, noFavouritesHelp: string }) => Parameters<typeof QueryList>[0]['empty']} */
const emptyIn = (t) => ({ icon: 'heart-outline', title: t.noFavourites, help: t.noFavouritesHelp });

export function FavouriteTexts() {
  const t = useStringsOf(libraryStrings).favourites;
  const query = useFavouriteTexts();
  return <QueryList query={query} Row={FavouriteText} rowHeight={100} empty={emptyIn(t)} />;
}

/** @param {{ item: import('../../utils/library/sql/texts').Summary }} props */
function FavouriteText({ item }) {
  const styles = useStyles();
  const visit = useVisitItem();
  const t = useStringsOf(libraryStrings);
  const { id, section } = item;
  const title = openingWords(item.title);
  const preview = previewOf(item.opening);
  // The adhkar of a chapter all bear its name.
  const name = SECTIONS[section].isRecited ? preview : title;
  return (
    <View style={styles.row}>
      <Touchable testID={id} onPress={() => visit(item)} style={styles.body}>
        <Text variant="overline">{t.origin(item)}</Text>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{preview}</Text>
      </Touchable>
      <RemoveFavourite type="content" id={id} name={name} />
    </View>
  );
}

export function FavouriteAudio() {
  const t = useStringsOf(listenStrings);
  return <QueryList query={useFavouriteAudio()} Row={FavouriteSound} rowHeight={79} empty={emptyIn(t)} />;
}

/** @param {{ item: import('../../utils/audio/rules/track').Speaker | { id: string, track: Track, queue: Track[] } }} props */
function FavouriteSound({ item }) {
  if (!('track' in item)) return <SpeakerRow item={item} />;
  const heart = <RemoveFavourite type="track" id={item.id} name={item.track.title} />;
  return <TrackRow track={item.track} queue={item.queue} action={heart} showsSpeaker />;
}

export function FavouriteVideos() {
  const t = useStringsOf(watchStrings);
  return (
    <QueryList query={useFavouriteVideos()} Row={FavouriteVideo} rowHeight={VIDEO_ROW_HEIGHT} empty={emptyIn(t)} />
  );
}

/** @param {{ item: import('../../utils/video/sql').Video }} props */
function FavouriteVideo({ item }) {
  const heart = <RemoveFavourite type="video" id={item.id} name={item.title} />;
  return <VideoRow item={item} action={heart} />;
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, ...ruled(colors) },
  body: { flex: 1, paddingVertical: space.md },
}));
