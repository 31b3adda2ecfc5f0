import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../components/theme';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { listenStrings } from '../../utils/audio/strings/listen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { libraryStrings } from '../../utils/library/strings';
import { watchStrings } from '../../utils/video/strings';
import { FavouriteAudio } from './FavouriteAudio';
import { FavouriteTexts } from './FavouriteTexts';
import { FavouriteVideos } from './FavouriteVideos';

const LISTS = { texts: FavouriteTexts, audio: FavouriteAudio, videos: FavouriteVideos };

export function FavouritesScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings).favourites;
  const kinds = { ...useStringsOf(listenStrings).favouriteKinds, videos: useStringsOf(watchStrings).videos };
  const [kind, setKind] = useState(/** @type {keyof typeof LISTS} */ ('texts'));
  const Favourites = LISTS[kind];
  return (
    <Screen title={t.title} onBack={navigation.goBack}>
      <View style={styles.kinds}>
        <Segments label={t.title} options={kinds} value={kind} onChange={setKind} />
      </View>
      <Favourites />
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md } });
