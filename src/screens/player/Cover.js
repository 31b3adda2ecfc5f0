import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Ayah } from '../../components/quran/QuranText';
import { card, centered, framed, RADIUS, space, themedStyles } from '../../components/theme';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useAyahShare } from '../../utils/audio/hooks/player';
import { playerStrings } from '../../utils/audio/strings/player';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { useSurahText } from '../../utils/quran/hooks';
import { distanceToLine, isInSight } from '../../utils/quran/rules/following';

const LEAST_HEIGHT = 172;

/**
 * The ayah being recited, where timings say which it is, or else an emblem.
 * @param {{ playback: import('../../utils/audio/nowPlaying').Playback }} props
 */
export function Cover({ playback: { track, ayah } }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  return (
    <View style={[styles.frame, { minHeight: LEAST_HEIGHT * Math.sqrt(Math.max(useFontScale(), 1)) }]}>
      <View style={styles.page}>
        {track.surah && ayah > 0 ? (
          <RecitedAyah surah={track.surah} ayah={ayah} />
        ) : (
          <View aria-hidden style={styles.content}>
            <Star size={140} icon={track.surah ? undefined : 'headphones'} iconSize={44}>
              {track.surah && (
                <Text variant="display" center maxFontSizeMultiplier={1.2}>
                  {t.number(track.surah)}
                </Text>
              )}
            </Star>
          </View>
        )}
      </View>
    </View>
  );
}

/** @param {import('../../utils/quran/rules/quran').AyahRef} ref */
function RecitedAyah({ surah, ayah }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const size = useSetting('fontSize');
  const scroller = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const frame = useRef({ scroll: 0, height: 0, textHeight: 0 });
  function placeOfText() {
    const { scroll, height, textHeight } = frame.current;
    return { top: -scroll / height, bottom: (textHeight - scroll) / height };
  }
  /** @type {(share: number, animated: boolean) => void} */
  function showLine(share, animated) {
    const { scroll, height, textHeight } = frame.current;
    const distance = height > 0 && textHeight > 0 ? distanceToLine(placeOfText(), share) : 0;
    if (distance !== 0) scroller.current?.scrollTo({ y: scroll + distance * height, animated });
  }
  // A listener who has scrolled the recited line away is left there.
  const getShare = useAyahShare((share, before) => isInSight(placeOfText(), before) && showLine(share, true));
  /** @param {Partial<typeof frame.current>} sizes */
  function onMeasure(sizes) {
    Object.assign(frame.current, sizes);
    showLine(getShare(), false);
  }
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [ayah]);
  const text = useSurahText(surah).ayahs?.[ayah - 1];
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      role="region"
      aria-label={t.recitedAyah}
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (frame.current.scroll = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => onMeasure({ height: nativeEvent.layout.height })}
      onContentSizeChange={(_, textHeight) => onMeasure({ textHeight })}
      // Out of the flow, so that a long ayah never moves the controls.
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      {text && <Ayah testID="recited-ayah" at={{ surah, ayah }} text={text} size={size} center />}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 1, padding: 3, ...framed(colors.ornament) },
  page: { flex: 1, ...card(colors), borderRadius: RADIUS / 2 },

  content: { ...centered, flexGrow: 1, padding: space.md },
}));
