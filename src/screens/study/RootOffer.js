import { StyleSheet, View } from 'react-native';
import { column, row, space, TARGET } from '../../components/theme';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useRootsOf } from '../../utils/study/hooks';
import { studyStrings } from '../../utils/study/strings';
import { Tile } from './Tile';

/** @param {{ text: string }} props What was searched for. One word leads to every ayah that has its root. */
export function RootOffer({ text }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(studyStrings);
  const roots = useRootsOf(text);
  if (!roots) return null;
  return (
    <View style={styles.offers}>
      {roots.map(({ root, ayahs }) => (
        <Tile
          key={root}
          title={t.root(root)}
          count={t.ayahCount(ayahs.length)}
          onPress={() => navigation.navigate('Root', { root })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its room is kept from the start, so that a root that comes late moves no result from under a finger.
  offers: {
    ...column,
    ...row,
    flexWrap: 'wrap',
    gap: space.xs,
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
});
