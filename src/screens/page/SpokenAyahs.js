import { Pressable, StyleSheet, View } from 'react-native';
import { useStringsOf } from '../../utils/core/hooks/services';
import { usePlainText } from '../../utils/quran/hooks';
import { FIRST_AYAH } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useHiddenAyah } from '../reader/hiddenAyahs';
import { useSpokenAyah } from '../reader/useSpokenAyah';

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
  return (
    <View style={StyleSheet.absoluteFill}>
      {lines.flatMap((line, at) => {
        if (line.kind === 'text') {
          const begun = ayahs.filter(({ from }) => Math.floor(from) === at);
          return begun.map((one) => (
            <SpokenAyah key={`${at}:${one.from}`} {...one} lines={lines.length} {...handlers} />
          ));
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

/** @param {Handlers & import('../../utils/quran/rules/page').PageAyah & { lines: number }} props */
function SpokenAyah({ ayah, text, from, to, lines, onOpen, onPointAt }) {
  const hiding = useHiddenAyah(ayah);
  const open = () => onOpen(ayah);
  const press = hiding ? hiding.toggle : open;
  return (
    <Pressable
      role="button"
      {...useSpokenAyah(ayah, text)}
      onPress={press}
      onLongPress={open}
      // Otherwise iOS would tap the words in front.
      onAccessibilityTap={press}
      onFocus={() => onPointAt(ayah)}
      onBlur={() => onPointAt(null)}
      style={strip(from, to, lines)}
    />
  );
}
