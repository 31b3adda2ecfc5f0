import { Fragment, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { QuranText, quranType } from '../../components/quran/QuranText';
import { space, themedStyles, useColors } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsRecited } from '../../utils/audio/hooks/player';
import { useBookmarkAt } from '../../utils/bookmarks/hooks';
import { takeTap } from '../../utils/core/taps';
import { skippedByTab } from '../../utils/platform/focus';
import { SpanButton } from '../../utils/platform/spans';
import { compareAyahs, FIRST_AYAH, isSameAyah } from '../../utils/quran/rules/quran';
import { useHiddenAyah } from './hiddenAyahs';
import { useSpokenAyah } from './useSpokenAyah';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('./useAyahFinder').AyahFinder} AyahFinder */
/**
 * @typedef {{
 *   size: number, isApart: boolean, focus: import('./useAyahFocus').AyahFocus, onOpen: (ref: AyahRef) => void,
 * }} Shared `isApart` is for a paragraph of one ayah, which a phone's screen reader must meet as a button.
 */

/** What a line has above and below the font's own height, as a share of its size. */
const LEADING = 0.12;

/**
 * Ayahs that run on from one another.
 * @param {Shared & { row: import('../../utils/quran/rules/readerRows').ReaderRow, isJustified: boolean, finder: AyahFinder }} props
 */
export function Paragraph({ row: { key, place, texts }, isJustified, finder, ...shared }) {
  const styles = useStyles();
  const refs = texts.map((_, at) => ({ surah: place.surah, ayah: place.ayah + at }));
  const alignment = isSameAyah(place, FIRST_AYAH) ? styles.centered : isJustified ? styles.justified : undefined;
  const ayahs = refs.map((at, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      <Ayah {...shared} at={at} text={texts[index]} alignment={alignment} />
    </Fragment>
  ));
  // An ayah's number follows it after a space.
  const lengths = refs.map(({ ayah }, index) => `${texts[index]} ${ayah}`.length);
  return (
    <View style={styles.paragraph}>
      {shared.isApart ? (
        ayahs
      ) : (
        <Text {...finder.ruler.textProps(key, lengths)} style={[quranType(shared.size), alignment]}>
          {ayahs}
        </Text>
      )}
      {refs.map((at, index) => (
        <MarginMarks key={index} at={at} finder={finder} />
      ))}
    </View>
  );
}

/** @param {AyahRef} at */
function useMarks(at) {
  const isMarked = useBookmarkAt(at) !== undefined;
  const isRecited = useIsRecited(at);
  return { isMarked, isRecited };
}

/** @param {Shared & { at: AyahRef, text: string, alignment?: import('react-native').TextStyle }} props */
function Ayah({ at, text, size, alignment, isApart, focus, onOpen }) {
  const { highlight } = useColors();
  const { isMarked, isRecited } = useMarks(at);
  const hiding = useHiddenAyah(at);
  const isPassed = useSyncExternalStore(focus.top.subscribe, () => compareAyahs(at, focus.top.get()) < 0);
  const spoken = useSpokenAyah(at, text);
  const press = hiding ? hiding.toggle : () => onOpen(at);
  const props = {
    onLongPress: () => onOpen(at),
    onFocus: (/** @type {{ target: unknown }} */ event) => focus.onFocus(at, event.target),
    // Tab enters the page at the ayah on top, and the title bar is never far behind it.
    ...(isPassed && skippedByTab),
    ...spoken,
    // The padding leaves no strip between two lines that would miss a tap.
    style: {
      paddingTop: size * LEADING,
      paddingBottom: size * LEADING,
      ...((isMarked || isRecited) && { backgroundColor: highlight }),
    },
  };
  const words = (
    <QuranText
      testID={`ayah-${at.surah}-${at.ayah}`}
      text={text}
      number={at.ayah}
      size={size}
      isHidden={hiding?.isHidden}
      style={alignment}
    />
  );
  return isApart ? (
    <Touchable {...props} onPress={press}>
      {words}
    </Touchable>
  ) : (
    <SpanButton {...props} onPress={(event) => takeTap(event) && press()}>
      {words}
    </SpanButton>
  );
}

/**
 * A bookmark's ribbon, and rules beside the recited lines. They lie in the margins, so that no word moves for them.
 * @param {{ at: AyahRef, finder: AyahFinder }} props
 */
function MarginMarks({ at, finder }) {
  const styles = useStyles();
  const { isMarked, isRecited } = useMarks(at);
  const edge = (/** @type {'top' | 'bottom'} */ side) => (isMarked || isRecited ? finder.inParagraph(at)[side] : 0);
  const top = useSyncExternalStore(finder.ruler.subscribe, () => edge('top'));
  const bottom = useSyncExternalStore(finder.ruler.subscribe, () => edge('bottom'));
  if (!isMarked && !isRecited) return null;
  return (
    <View style={[styles.margins, { top: `${100 * top}%`, height: `${100 * (bottom - top)}%` }]}>
      {isRecited && <View testID="recited" style={styles.recited} />}
      {isMarked && (
        <View testID="ribbon" style={styles.ribbon}>
          <Icon name="bookmark" size={16} color="gold" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paragraph: { paddingHorizontal: space.lg },
  justified: { textAlign: 'justify' },
  centered: { textAlign: 'center' },
  margins: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  recited: { flex: 1, margin: 6, borderStartWidth: 3, borderEndWidth: 3, borderColor: colors.accent },
  ribbon: { position: 'absolute', top: 0, start: 0 },
}));
