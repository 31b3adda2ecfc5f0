import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Basmala } from '../../components/quran/QuranText';
import { centered, space, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { getSurah, hasBasmalaHeading } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';

const WIDTH = 360;
const HEIGHT = 72;
const BAND = 'M1 1H359V71H1Z';
const RULE = 'M5 5H355V67H5Z';
const CARTOUCHE =
  'M100 11H260C272 11 276 17 277 23C286 24 288 32 296 36C288 40 286 48 277 49C276 55 272 61 260 61' +
  'H100C88 61 84 55 83 49C74 48 72 40 64 36C72 32 74 24 83 23C84 17 88 11 100 11Z';
/** @param {number} radius */
const flankingStars = (radius) => starPath(35, 36, radius) + starPath(WIDTH - 35, 36, radius);
const ROSETTES = flankingStars(23) + flankingStars(15);
const JEWELS = flankingStars(7) + [66, WIDTH - 66].flatMap((x) => [starPath(x, 16, 4), starPath(x, 56, 4)]).join('');

/** @param {{ surah: number, size: number, ref: import('react').Ref<any> }} props */
export function SurahHeading({ surah, size, ref }) {
  const colors = useColors();
  const t = useStringsOf(quranStrings);
  return (
    <View style={styles.heading}>
      <View style={styles.band}>
        <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={BAND} fill={colors.binding} stroke={colors.ornament} strokeWidth={1.5} />
          <Path d={RULE + ROSETTES} fill="none" stroke={colors.gilt} strokeWidth={0.8} />
          <Path d={JEWELS} fill={colors.gilt} />
          <Path d={CARTOUCHE} fill={colors.surface} stroke={colors.gilt} strokeWidth={1.5} />
        </Svg>
        <Heading ref={ref} center maxFontSizeMultiplier={1.2}>
          {t.surahTitle(surah)}
        </Heading>
      </View>
      <Text variant="caption" color="gold" center>
        {t.surahFacts(getSurah(surah))}
      </Text>
      {hasBasmalaHeading(surah) && <Basmala testID="basmala" size={size} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, padding: space.sm, paddingTop: space.lg },
  band: { ...centered, alignSelf: 'center', width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT },
});
