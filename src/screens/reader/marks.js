import { View } from 'react-native';
import { PortionEnd } from '../../components/quran/PortionEnd';
import { row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';

export const MARK_HEIGHT = 44;

/** @param {{ number: number }} props */
export function JuzMark({ number }) {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <View style={styles.diamond} />
      <Text variant="title" color="gold" center>
        {useStringsOf(quranStrings).juz(number)}
      </Text>
      <View style={styles.diamond} />
    </View>
  );
}

/**
 * The foot of a page of the printed mushaf.
 * @param {{ number: number }} props
 */
export function PageMark({ number }) {
  const styles = useStyles();
  return (
    <>
      <PortionEnd page={number} />
      <View style={styles.mark}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        <Text variant="caption" color="gold" center>
          {useStringsOf(quranStrings).page(number)}
        </Text>
        <View style={styles.diamond} />
        <View style={styles.rule} />
      </View>
    </>
  );
}

export function SajdaMark() {
  const styles = useStyles();
  return (
    <Text variant="label" color="gold" center style={styles.sajda}>
      {useStringsOf(quranStrings).reader.sajda}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { ...row, justifyContent: 'center', gap: space.sm, minHeight: MARK_HEIGHT, paddingHorizontal: space.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.ornament, opacity: 0.6 },
  diamond: { width: 6, height: 6, backgroundColor: colors.ornament, transform: [{ rotate: '45deg' }] },
  sajda: {
    alignSelf: 'center',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.ornament,
  },
}));
