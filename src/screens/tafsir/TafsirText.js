import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { QuranText } from '../../components/quran/QuranText';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { ayahsIn } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { useOpenReader, usePlainText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { Blocks } from '../library/Blocks';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/library/sql/texts').Item} Item */

/**
 * @typedef {object} Props
 * @property {AyahRef} at
 * @property {import('../../utils/library/rules/markedText').Span} span
 * @property {string[]} ayahs Its surah's.
 * @property {Item | null} item null where the build has no tafsir.
 * @property {(ayah: AyahRef) => void} onOpenAyah
 */

/** @param {Props} props */
export function TafsirText({ item, ...props }) {
  const t = useStringsOf(libraryStrings);
  // No length is given, so that the tafsir is drawn with its ayahs, however long they are.
  const blocks = [<Ayahs key="ayahs" {...props} />, <Commentary key="commentary" item={item} />];
  return <Blocks label={t.sections.tafsir} blocks={blocks.map((content) => ({ length: 0, extra: 0, content }))} />;
}

/** @param {Omit<Props, 'item'>} props */
function Ayahs({ at, span, ayahs, onOpenAyah }) {
  const styles = useStyles();
  const { spokenAyah, reader } = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings).tafsir;
  const size = useSetting('fontSize');
  const plainText = usePlainText();
  const openReader = useOpenReader();
  return (
    <View style={styles.ayahs}>
      {ayahsIn(span).map((ref) => (
        <Touchable
          key={ref.ayah}
          aria-label={spokenAyah(ref.ayah, plainText?.(ref) ?? ayahs[ref.ayah - 1])}
          accessibilityHint={reader.ayahHint}
          onPress={() => onOpenAyah(ref)}
          style={[styles.ayah, span.first < span.last && ref.ayah === at.ayah && styles.asked]}
        >
          <QuranText
            testID={`tafsir-ayah-${ref.surah}-${ref.ayah}`}
            text={ayahs[ref.ayah - 1]}
            number={ref.ayah}
            size={size}
            center
          />
        </Touchable>
      ))}
      <View style={styles.actions}>
        <Button kind="plain" icon="dots-horizontal" label={t.ayahActions} onPress={() => onOpenAyah(at)} />
        <Button
          kind="plain"
          icon="book-open-page-variant-outline"
          label={t.openAyah}
          onPress={() => openReader(at, { visit: true })}
        />
      </View>
    </View>
  );
}

/** @param {{ item: Item | null }} props */
function Commentary({ item }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  if (!item) return <Text color="muted">{t.tafsir.notInstalled}</Text>;
  return (
    <View style={styles.commentary}>
      <Text role="heading" variant="overline">
        {item.title}
      </Text>
      {item.remark ? (
        <View testID="tafsir-damage" style={styles.damage}>
          <Icon name="alert-circle-outline" size={20} color="gold" />
          <Text variant="caption" color="ink" style={styles.grow}>
            {item.remark}
          </Text>
        </View>
      ) : null}
      <Prose testID="tafsir-text" selectable marks={item.marks?.body}>
        {item.body}
      </Prose>
      <Text role="heading" variant="overline" style={styles.source}>
        {t.source}
      </Text>
      <Prose small selectable color="muted">
        {t.citation(item)}
      </Prose>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ayahs: { paddingTop: space.md, marginBottom: space.lg, borderBottomWidth: 1, borderColor: colors.ornament },
  ayah: { justifyContent: 'center', paddingVertical: space.xs, borderRadius: RADIUS },
  asked: { backgroundColor: colors.tint },
  actions: { ...row, flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm, paddingVertical: space.xs },
  commentary: { gap: space.xs },
  damage: {
    ...row,
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.surface,
    borderStartWidth: 2,
    borderColor: colors.ornament,
  },
  grow: { flex: 1 },
  source: { marginTop: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
