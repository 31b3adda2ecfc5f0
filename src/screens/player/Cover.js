import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { QuranText } from '../../components/QuranText';
import { Star } from '../../components/Star';
import { Text } from '../../components/Text';
import { centered, RADIUS, space, themedStyles } from '../../components/theme';
import { useSetting, useStrings } from '../../utils/hooks/services';
import { useSurahText } from '../../utils/hooks/useSurahText';

/**
 * The ayah being recited, where timings say which it is, or else an emblem.
 * @param {{ playback: import('../../utils/services/nowPlaying').Playback }} props
 */
export function Cover({ playback: { track, ayah } }) {
  const styles = useStyles();
  const t = useStrings();
  return (
    <View style={styles.frame}>
      <View style={styles.page}>
        {track.surah && ayah > 0 ? (
          <RecitedAyah key={ayah} surah={track.surah} ayah={ayah} />
        ) : (
          <View aria-hidden style={styles.content}>
            <Star size={140}>
              {track.surah ? (
                <Text variant="display" center maxFontSizeMultiplier={1.2}>
                  {t.number(track.surah)}
                </Text>
              ) : (
                <Icon name="headphones" size={44} />
              )}
            </Star>
          </View>
        )}
      </View>
    </View>
  );
}

/** @param {import('../../utils/domain/quran').AyahRef} ref */
function RecitedAyah({ surah, ayah }) {
  const styles = useStyles();
  const size = useSetting('fontSize');
  const text = useSurahText(surah).ayahs?.[ayah - 1];
  return (
    <ScrollView nestedScrollEnabled style={styles.scroller} contentContainerStyle={styles.content}>
      {text && <QuranText testID="recited-ayah" text={text} number={ayah} size={size} center />}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 172,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.ornament,
    borderRadius: RADIUS,
  },
  page: {
    flex: 1,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS / 2,
  },
  // Out of the flow, so that a long ayah never moves the controls.
  scroller: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 },
  content: { ...centered, flexGrow: 1, padding: space.md },
}));
