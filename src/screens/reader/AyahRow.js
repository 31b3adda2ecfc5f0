import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { QuranText } from '../../components/QuranText';
import { RADIUS, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { isSajda } from '../../utils/domain/quran';
import { useBookmarkAt } from '../../utils/hooks/bookmarks';
import { useStrings } from '../../utils/hooks/services';
import { SajdaMark } from './marks';

/** @typedef {import('../../utils/domain/quran').Ayah} Ayah */

/** @param {{ ayah: Ayah, size: number, onOpen: (ayah: Ayah) => void }} props */
export function AyahRow({ ayah, size, onOpen }) {
  const styles = useStyles();
  const t = useStrings();
  const isMarked = useBookmarkAt(ayah) !== undefined;
  const open = () => onOpen(ayah);
  return (
    <Touchable
      onPress={open}
      onLongPress={open}
      accessibilityHint={t.reader.ayahHint}
      style={[styles.ayah, isMarked && styles.marked]}
    >
      <QuranText testID={`ayah-${ayah.surah}-${ayah.ayah}`} text={ayah.text} number={ayah.ayah} size={size} center />
      {isSajda(ayah) && <SajdaMark />}
      {isMarked && (
        <View role="img" aria-label={t.bookmarks.marked} style={styles.ribbon}>
          <Icon name="bookmark" size={18} color="gold" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  ayah: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: RADIUS },
  marked: { backgroundColor: colors.tint },
  ribbon: { position: 'absolute', top: -2, start: 0 },
}));
