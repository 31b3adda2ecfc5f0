import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, layout, space } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { libraryStrings } from '../../utils/library/strings';
import { watchStrings } from '../../utils/video/strings';
import { FavouriteAudio, FavouriteTexts, FavouriteVideos } from './lists';
import { FocusHolder } from './RemoveFavourite';

const LISTS = { texts: FavouriteTexts, audio: FavouriteAudio, videos: FavouriteVideos };

export function FavouritesScreen() {
  const t = useStringsOf(libraryStrings).favourites;
  const kinds = { ...useStringsOf(listenStrings).favouriteKinds, videos: useStringsOf(watchStrings).videos };
  const [kind, setKind] = useState(/** @type {keyof typeof LISTS} */ ('texts'));
  const Favourites = LISTS[kind];
  const holder = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  return (
    <Screen title={t.title}>
      <View style={styles.kinds}>
        <Segments label={t.title} options={kinds} value={kind} onChange={setKind} />
      </View>
      <FocusHolder value={holder}>
        <View ref={holder} tabIndex={-1} style={layout.fill}>
          <Favourites />
        </View>
      </FocusHolder>
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md } });
