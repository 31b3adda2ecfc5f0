import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../../components/MiniPlayer';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { column, space } from '../../components/theme';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { listenStrings } from '../../utils/i18n/listen';
import { FavouriteAudio } from './FavouriteAudio';
import { FavouriteTexts } from './FavouriteTexts';

export function FavouritesScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings).favourites;
  const { favouriteKinds } = useStringsOf(listenStrings);
  const [kind, setKind] = useState(/** @type {'texts' | 'audio'} */ ('texts'));
  return (
    <Screen title={t.title} onBack={navigation.goBack}>
      <View style={styles.kinds}>
        <Segments label={t.title} options={favouriteKinds} value={kind} onChange={setKind} />
      </View>
      {kind === 'texts' ? <FavouriteTexts /> : <FavouriteAudio />}
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md } });
