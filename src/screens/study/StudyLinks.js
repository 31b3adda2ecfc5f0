import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { readerParams } from '../../utils/quran/hooks';
import { useAyahStudy } from '../../utils/study/hooks';
import { studyStrings } from '../../utils/study/strings';
import { Tile } from './Tile';

/** Holds a count's line while it loads, so that the sheet does not grow under a finger. */
const BLANK = '\u00a0';

/**
 * How much there is to study in an ayah, and the way to it.
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, onOpen: (view: import('./AyahStudy').StudyView) => void,
 *   onLeave: () => void,
 * }} props
 */
export function StudyLinks({ ayah, onOpen, onLeave }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(studyStrings);
  const { data } = useAyahStudy(ayah);
  const count = data?.meanings?.length;
  function openQuoting() {
    onLeave();
    navigation.navigate('Quoting', readerParams(ayah));
  }
  return (
    <View style={styles.links}>
      <Tile
        isStacked
        title={t.meanings}
        count={count ? t.meaningCount(count) : data ? t.rootsOnly : BLANK}
        onPress={() => onOpen('meanings')}
      />
      <Tile
        isStacked
        title={t.quoting.title}
        count={data ? t.quoting.count(data.quoting) : BLANK}
        disabled={data?.quoting.length === 0}
        onPress={openQuoting}
      />
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', gap: space.sm } });
