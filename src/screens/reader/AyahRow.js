import { useRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { RADIUS, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { usePlayback } from '../../utils/audio/hooks/player';
import { useBookmarkAt } from '../../utils/bookmarks/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { skippedByTab } from '../../utils/platform/focus';
import { usePlainText } from '../../utils/quran/hooks';
import { isSajda } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useHiddenAyah } from './hiddenAyahs';
import { SajdaMark } from './marks';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/** @param {{ at: AyahRef, text: string, size: number, focus: import('./useAyahFocus').AyahFocus, onOpen: (ref: AyahRef) => void }} props */
export function AyahRow({ at, text, size, focus, onOpen }) {
  const styles = useStyles();
  const t = useStringsOf(quranStrings);
  const isMarked = useBookmarkAt(at) !== undefined;
  const isRecited = usePlayback((playback) => playback?.track.surah === at.surah && playback.ayah === at.ayah);
  const hiding = useHiddenAyah(at);
  const isPassed = useSyncExternalStore(focus.top.subscribe, () => at.ayah < focus.top.get());
  // The list loads it, once the page is drawn.
  const plainText = usePlainText(false);
  const states = [isMarked && t.bookmarks.marked, isRecited && t.reader.recited, isSajda(at) && t.reader.sajda];
  const label = hiding?.isHidden
    ? t.reader.hiddenAyah(at.ayah)
    : t.spokenAyah(at.ayah, plainText?.(at) ?? text, states);
  const wasHeld = useRef(false);
  function hold() {
    wasHeld.current = true;
    onOpen(at);
  }
  return (
    <Touchable
      onPress={hiding ? hiding.toggle : () => onOpen(at)}
      onLongPress={hold}
      onTouchStart={() => (wasHeld.current = false)}
      // A browser would follow the lifted finger with a click on the sheet that has just opened.
      onTouchEnd={(event) => wasHeld.current && event.preventDefault()}
      onFocus={(event) => focus.onFocus(at.ayah, event.target)}
      // Tab enters the page at the ayah on top, and the title bar is never far behind it.
      {...(isPassed && skippedByTab)}
      aria-label={label}
      accessibilityHint={hiding ? t.reader.hiddenHint : t.reader.ayahHint}
      aria-current={isRecited || undefined}
      style={[styles.ayah, (isMarked || isRecited) && styles.marked]}
    >
      {isRecited && <View testID="recited" style={styles.recited} />}
      <QuranText
        testID={`ayah-${at.surah}-${at.ayah}`}
        text={text}
        number={at.ayah}
        size={size}
        isHidden={hiding?.isHidden}
        center
      />
      {isSajda(at) && <SajdaMark />}
      {isMarked && (
        <View style={styles.ribbon}>
          <Icon name="bookmark" size={18} color="gold" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  ayah: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: RADIUS },
  marked: { backgroundColor: colors.tint },
  // Drawn over the row, so that no line of text moves.
  recited: {
    ...StyleSheet.absoluteFill,
    borderStartWidth: 3,
    borderEndWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  ribbon: { position: 'absolute', top: -2, start: 0 },
}));
