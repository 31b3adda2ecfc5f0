import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { readerParams } from '../../utils/quran/hooks';
import { pageOf } from '../../utils/quran/rules/quran';
import { reciteStrings } from '../../utils/recite/strings';
import { useLookAlikes } from '../../utils/similar/hooks';

/**
 * They share one row, so that the sheet does not grow under a finger when the look-alikes have loaded.
 * @param {{ ayah: import('../../utils/quran/rules/quran').AyahRef, onLeave: () => void }} props
 */
export function HifzLinks({ ayah, onLeave }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(reciteStrings);
  const hasLookAlikes = useLookAlikes([ayah]).length > 0;
  function memorize() {
    onLeave();
    navigation.navigate('Recite', { page: String(pageOf(ayah)) });
  }
  function compare() {
    onLeave();
    navigation.navigate('Similar', readerParams(ayah));
  }
  return (
    <View style={styles.links}>
      <Button grow kind="outlined" icon="eye-off-outline" label={t.open} onPress={memorize} />
      {hasLookAlikes && <Button grow kind="outlined" label={t.lookAlikes} onPress={compare} />}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
