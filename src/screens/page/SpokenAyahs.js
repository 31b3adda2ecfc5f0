import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStringsOf } from '../../utils/core/hooks/services';
import { usePlainText } from '../../utils/quran/hooks';
import { FIRST_AYAH } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { holds } from '../../utils/hifz/rules/known';
import { marksIn } from '../../utils/recite/rules/marks';
import { shownIn } from '../../utils/recite/rules/reveal';
import { spokenWords } from '../../utils/recite/rules/spokenWords';
import { reciteStrings } from '../../utils/recite/strings';
import { useHiddenAyah, useReveal } from '../reader/hiddenAyahs';
import { useSpokenAyah } from '../reader/useSpokenAyah';
import { Memorizing } from './memorizing';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {{ onOpen: (ref: AyahRef) => void, onPointAt: (ref: AyahRef | null) => void }} Handlers */

/** @type {(from: number, to: number, lines: number) => import('react-native').ViewStyle} */
const strip = (from, to, lines) => ({
  position: 'absolute',
  width: '100%',
  top: `${(100 * from) / lines}%`,
  height: `${(100 * (to - from)) / lines}%`,
});

/**
 * What a screen reader and the keyboard meet instead of the lines: whole ayahs, unseen, each behind its own words.
 * They do not overlap, since a phone reads them in the order of their places.
 * @param {Handlers & { page: import('../../utils/quran/rules/page').Page }} props
 */
export function SpokenAyahs({ page: { lines, ayahs }, ...handlers }) {
  const t = useStringsOf(quranStrings);
  const plainText = usePlainText();
  const Ayah = use(Memorizing) ? MemorizedAyah : SpokenAyah;
  return (
    <View style={StyleSheet.absoluteFill}>
      {lines.flatMap((line, at) => {
        if (line.kind === 'text') {
          const begun = ayahs.filter(({ from }) => Math.floor(from) === at);
          return begun.map((one) => <Ayah key={`${at}:${one.from}`} {...one} lines={lines.length} {...handlers} />);
        }
        const isHeading = line.kind === 'heading';
        const label = isHeading ? t.surahTitle(line.surah) : plainText?.(FIRST_AYAH);
        const role = isHeading ? 'heading' : 'img';
        return label ? (
          <View key={at} accessible role={role} aria-label={label} style={strip(at, at + 1, lines.length)} />
        ) : (
          []
        );
      })}
    </View>
  );
}

/** @typedef {Handlers & import('../../utils/quran/rules/page').PageAyah & { lines: number }} AyahProps */

/** @type {(props: AyahProps, press?: () => void) => import('react-native').PressableProps} */
const buttonProps = ({ ayah, from, to, lines, onOpen, onPointAt }, press = () => onOpen(ayah)) => ({
  role: 'button',
  onPress: press,
  onLongPress: () => onOpen(ayah),
  // Otherwise iOS would tap the words in front.
  onAccessibilityTap: press,
  onFocus: () => onPointAt(ayah),
  onBlur: () => onPointAt(null),
  style: strip(from, to, lines),
});

/** @param {AyahProps} props */
function SpokenAyah(props) {
  const hiding = useHiddenAyah(props.ayah);
  return <Pressable {...useSpokenAyah(props.ayah, props.text)} {...buttonProps(props, hiding?.toggle)} />;
}

/** @param {AyahProps} props It says its marks, and only the words that show. */
function MemorizedAyah(props) {
  const { ayah } = props;
  const t = useStringsOf(reciteStrings);
  const { marks, portion } = /** @type {import('./memorizing').MemorizedPage} */ (use(Memorizing));
  const words = spokenWords(props, usePlainText());
  const count = useReveal((reveal) => Math.min(shownIn(reveal, ayah), words.length));
  const shown = words.slice(0, count).join(' ');
  const text = count === words.length ? shown : count ? t.spoken.partly(shown) : t.spoken.hidden;
  const states = [
    !holds(portion.range, ayah) && t.spoken.outside,
    ...marksIn(marks, ayah).map((mark) => t.marks[mark]),
  ];
  return (
    <Pressable
      aria-label={t.spokenAyah(ayah.ayah, text, states)}
      accessibilityHint={t.reader.ayahHint}
      {...buttonProps(props)}
    />
  );
}
