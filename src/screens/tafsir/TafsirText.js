import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { QuranText } from '../../components/quran/QuranText';
import { RADIUS, row, ruledAbove, space, themedStyles } from '../../components/theme';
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
import { blocksOfBody } from '../library/paragraphs';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/library/sql/texts').Item} Item */

/**
 * @typedef {object} Props
 * @property {AyahRef} at
 * @property {import('../../utils/library/rules/markedText').Span} span
 * @property {string[]} ayahs Its surah's.
 * @property {Item | null} item null where the build has no tafsir.
 * @property {number} [step] Through a search's matches.
 * @property {(ayah: AyahRef) => void} onOpenAyah
 */

/** @param {Props} props */
export function TafsirText({ item, step, ...props }) {
  const t = useStringsOf(libraryStrings);
  const body = item ? blocksOfBody(item) : [];
  const head = (
    <>
      <Ayahs {...props} />
      {item ? <Opening item={item} /> : <Text color="muted">{t.tafsir.notInstalled}</Text>}
    </>
  );
  // The ayahs are given no length, so that the tafsir is drawn with them, however long they are.
  const blocks = [
    { length: 0, extra: 0, content: head },
    ...body,
    { length: 0, extra: 0, content: item && <Source item={item} /> },
  ];
  /** @param {import('react').ReactNode[]} drawn */
  const group = ([first, ...rest]) => (
    <>
      {first}
      {item && <View testID="tafsir-text">{rest.slice(0, body.length)}</View>}
      {rest[body.length]}
    </>
  );
  return <Blocks label={item ? t.book(item) : t.sections.tafsir} blocks={blocks} group={group} step={step} />;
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

/** @param {{ item: Item }} props */
function Opening({ item }) {
  const styles = useStyles();
  return (
    <View style={styles.opening}>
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
    </View>
  );
}

/** @param {{ item: Item }} props */
function Source({ item }) {
  const t = useStringsOf(libraryStrings);
  return (
    <View style={useStyles().source}>
      <Text role="heading" variant="overline">
        {t.source}
      </Text>
      <Prose small selectable color="muted">
        {t.citation(item)}
      </Prose>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ayahs: { marginBottom: space.lg, borderBottomWidth: 1, borderColor: colors.ornament },
  ayah: { justifyContent: 'center', paddingVertical: space.xs, borderRadius: RADIUS },
  asked: { backgroundColor: colors.tint },
  actions: { ...row, flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm, paddingVertical: space.xs },
  opening: { gap: space.xs, marginBottom: space.xs },
  damage: {
    ...row,
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.surface,
    borderStartWidth: 2,
    borderColor: colors.ornament,
  },
  grow: { flex: 1 },
  source: { gap: space.xs, paddingTop: space.md, ...ruledAbove(colors) },
}));
