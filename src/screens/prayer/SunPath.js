import { StyleSheet } from 'react-native';
import { useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Circle, Path, Svg } from '../../utils/platform/shapes';
import { PRAYERS } from '../../utils/prayer/rules/settings';
import { DAY } from '../../utils/prayer/rules/zones';

const [WIDTH, HEIGHT, MARGIN] = [320, 76, 11];
const STEPS = 40;

/** @type {(fromNoon: number) => [x: number, y: number]} In days. Time runs leftwards. */
const pointAt = (fromNoon) => [
  WIDTH / 2 - fromNoon * (WIDTH - 2 * MARGIN),
  HEIGHT / 2 - Math.cos(2 * Math.PI * fromNoon) * (HEIGHT / 2 - MARGIN),
];

/** @type {(from: number, to: number) => string} */
const curve = (from, to) =>
  `M${Array.from({ length: STEPS + 1 }, (_, step) => pointAt(from + ((to - from) * step) / STEPS)).join('L')}`;

const WHOLE_DAY = curve(-0.5, 0.5);

/**
 * The sun's height through the day, with a dot for each prayer and a star for now.
 * @param {{ times: import('../../utils/prayer/rules/times').Times, now: number }} props
 */
export function SunPath({ times, now }) {
  const { gilt, binding } = useColors();
  const noon = (times.sunrise + times.maghrib) / 2;
  /** @type {(at: number) => number} */
  const fromNoon = (at) => (at - noon) / DAY - Math.round((at - noon) / DAY);
  const daylight = curve(fromNoon(times.sunrise), fromNoon(times.maghrib));
  const [, horizon] = pointAt(fromNoon(times.sunrise));
  return (
    <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height={HEIGHT} style={styles.path}>
      <Path d={`M0 ${horizon}H${WIDTH}`} stroke={gilt} strokeOpacity={0.4} />
      <Path d={WHOLE_DAY} fill="none" stroke={gilt} strokeOpacity={0.55} strokeDasharray="2 4" />
      <Path d={daylight} fill={gilt} fillOpacity={0.14} stroke={gilt} strokeWidth={1.5} />
      {PRAYERS.map((name) => {
        const [cx, cy] = pointAt(fromNoon(times[name]));
        return <Circle key={name} cx={cx} cy={cy} r={3.5} fill={times[name] <= now ? gilt : binding} stroke={gilt} />;
      })}
      <Path d={starPath(...pointAt(fromNoon(now)), 10)} fill={gilt} stroke={binding} strokeWidth={1.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({ path: { marginTop: 4 } });
