import { StyleSheet, View } from 'react-native';
import { useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Text } from '../../components/ui/Text';
import { Circle, Path, Svg } from '../../utils/platform/shapes';

const SIZE = 280;
const BOX = { viewBox: '-140 -140 280 280', width: SIZE, height: SIZE };

/** One every five degrees, and longer at the eight directions. */
const TICKS = Array.from({ length: 72 }, (_, index) => {
  const [x, y] = [Math.sin((index * Math.PI) / 36), Math.cos((index * Math.PI) / 36)];
  const from = index % 9 === 0 ? 110 : 117;
  return `M${x * from} ${y * from}L${x * 122} ${y * 122}`;
}).join('');
const STARS = starPath(0, 0, 62) + starPath(0, 0, 54);

/** @param {number} degrees */
const turned = (degrees) => [styles.layer, { transform: [{ rotate: `${degrees}deg` }] }];

/**
 * A compass card with a needle to the Kaaba. It turns so that the device's heading is at the top.
 * @param {{ bearing: number, heading: number, isFacing: boolean, north: string }} props
 */
export function QiblaDial({ bearing, heading, isFacing, north }) {
  const { binding, gilt, ornament, onBinding, accent } = useColors();
  return (
    <View aria-hidden style={styles.dial}>
      <View style={turned(-heading)}>
        <Svg {...BOX} style={styles.layer}>
          <Circle r={126} fill={binding} stroke={isFacing ? gilt : ornament} strokeWidth={isFacing ? 6 : 2} />
          <Path d={TICKS} stroke={gilt} strokeOpacity={0.7} />
          <Path d={STARS} fill={gilt} fillOpacity={isFacing ? 0.25 : 0.05} stroke={gilt} strokeOpacity={0.4} />
        </Svg>
        <Text variant="label" color="onBinding" center maxFontSizeMultiplier={1.2} style={styles.north}>
          {north}
        </Text>
      </View>
      <View testID="qibla-needle" style={turned(bearing - heading)}>
        <Svg {...BOX}>
          <Path d="M0 -64L9 0L0 16L-9 0Z" fill={gilt} />
          <Circle r={3} fill={binding} />
          <Path d="M-11 -90h22v22h-22Z" fill="#111" stroke={onBinding} />
          <Path d="M-11 -84h22M4 -68v-9" stroke={gilt} strokeWidth={3.5} />
        </Svg>
      </View>
      <Svg {...BOX} style={styles.layer}>
        <Path d="M-8 -140H8L0 -128Z" fill={accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A turned square is wider than a small screen.
  dial: { width: SIZE, height: SIZE, alignSelf: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', width: SIZE, height: SIZE },
  north: { marginTop: 27 },
});
