import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Basmala } from '../../components/quran/QuranText';
import { centered, row, space, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { getSurah, hasBasmalaHeading } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';

const WIDTH = 360;
const HEIGHT = 48;
const BAND = 'M1 1H359V47H1Z';
const RULE = 'M4 4H356V44H4Z';
const CARTOUCHE =
  'M66 7H294C302 7 305 11 306 15C312 16 313 21 319 24C313 27 312 32 306 33C305 37 302 41 294 41' +
  'H66C58 41 55 37 54 33C48 32 47 27 41 24C47 21 48 16 54 15C55 11 58 7 66 7Z';
/** @param {number} radius */
const flankingStars = (radius) => starPath(23, 24, radius) + starPath(WIDTH - 23, 24, radius);
const ROSETTES = flankingStars(14);
const JEWELS = flankingStars(6);

/** @param {{ surah: number, size: number, ref: import('react').Ref<any> }} props */
export function SurahHeading({ surah, size, ref }) {
  const colors = useColors();
  const t = useStringsOf(quranStrings);
  const isTextLarge = useFontScale() > 1;
  const facts = (
    <Text variant="caption" color="gold" center>
      {t.surahFacts(getSurah(surah))}
    </Text>
  );
  return (
    <View style={styles.heading}>
      <View style={styles.band}>
        <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={BAND} fill={colors.binding} stroke={colors.ornament} strokeWidth={1.5} />
          <Path d={RULE + ROSETTES} fill="none" stroke={colors.gilt} strokeWidth={0.8} />
          <Path d={JEWELS} fill={colors.gilt} />
          <Path d={CARTOUCHE} fill={colors.surface} stroke={colors.gilt} strokeWidth={1.5} />
        </Svg>
        <Heading ref={ref} maxFontSizeMultiplier={1.3} style={styles.title}>
          {t.surahTitle(surah)}
        </Heading>
        {!isTextLarge && facts}
      </View>
      {isTextLarge && facts}
      {hasBasmalaHeading(surah) && <Basmala testID="basmala" size={size} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
  band: { ...row, ...centered, gap: space.md, height: HEIGHT },
  title: { fontSize: 19, lineHeight: 34 },
});
