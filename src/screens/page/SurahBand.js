import { StyleSheet, View } from 'react-native';
import { centered, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { Path, Svg } from '../../utils/platform/shapes';
import { quranStrings } from '../../utils/quran/strings';

const WIDTH = 324;
const HEIGHT = 32;
const BAND = 'M.5 .5H323.5V31.5H.5Z';
const RULE = 'M3 3H321V29H3Z';
const CARTOUCHE =
  'M106 3H218C226 3 228 7 229 10C234 11 235 14 240 16C235 18 234 21 229 22C228 25 226 29 218 29H106C98 29 96 25 95 22C90 21 89 18 84 16C89 14 90 11 95 10C96 7 98 3 106 3Z';
/** @param {number} radius */
const stars = (radius) => [18, 42, 66].flatMap((x) => [x, WIDTH - x].map((at) => starPath(at, 16, radius))).join('');
const ROSETTES = stars(11);
const JEWELS = stars(4.5);

/** @param {{ surah: number, em: number, measure: number }} props A surah's heading, one line high. */
export function SurahBand({ surah, em, measure }) {
  const colors = useColors();
  const t = useStringsOf(quranStrings);
  const width = measure * em;
  const size = { width, height: (width * HEIGHT) / WIDTH };
  return (
    <View style={[centered, size]}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} {...size} style={styles.behind}>
        <Path d={BAND} fill={colors.binding} stroke={colors.ornament} />
        <Path d={RULE + ROSETTES} fill="none" stroke={colors.gilt} strokeWidth={0.7} />
        <Path d={JEWELS} fill={colors.gilt} />
        <Path d={CARTOUCHE} fill={colors.surface} stroke={colors.gilt} />
      </Svg>
      <Text variant="title" center allowFontScaling={false} style={{ fontSize: width / 20, lineHeight: size.height }}>
        {t.surahTitle(surah)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute' } });
