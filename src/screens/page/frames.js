import { StyleSheet, View } from 'react-native';
import { themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Lattice } from '../../components/ui/Lattice';
import { Path, Svg } from '../../utils/platform/shapes';
import { LINES_PER_PAGE } from '../../utils/quran/rules/page';
import { MARGIN } from '../../utils/quran/rules/pageFit';

/** @typedef {import('react').PropsWithChildren<{ page: import('../../utils/quran/rules/page').Page, em: number }>} Props */

// In ems.
const OUTSIDE = 0.24;
const BAND = 0.22;
export const OPENING_MEASURE = 13.4;

const STAR = starPath(12, 12, 11);
const HEART = starPath(12, 12, 5);
const CORNERS = /** @type {const} */ ([
  ['top', 'start'],
  ['top', 'end'],
  ['bottom', 'start'],
  ['bottom', 'end'],
]);

/** @param {{ size: number, style: import('react-native').ViewStyle }} props `style` places its centre. */
function Rosette({ size, style }) {
  const { binding, ornament, gilt } = useColors();
  return (
    <View style={[style, { position: 'absolute', margin: -size / 2 }]}>
      <Svg aria-hidden viewBox="0 0 24 24" width={size} height={size}>
        <Path d={STAR} fill={binding} stroke={ornament} strokeWidth={1.6} />
        <Path d={HEART} fill={gilt} />
      </Svg>
    </View>
  );
}

/** @param {Props} props A star on the outer edge marks the line of a hizb's quarter or a sajda. */
export function Frame({ page, em, children }) {
  const styles = useStyles();
  const middle = (BAND * em) / 2;
  const inside = (MARGIN - OUTSIDE) * em;
  const outerEdge = page.number % 2 === 1 ? 'start' : 'end';
  return (
    <View style={[styles.fill, { marginHorizontal: OUTSIDE * em, paddingVertical: 2 * BAND * em }]}>
      <View style={[styles.band, { padding: BAND * em - 2 }]}>
        <View style={styles.sheet} />
      </View>
      {CORNERS.map(([down, across]) => (
        <Rosette key={down + across} size={0.66 * em} style={{ [down]: middle, [across]: middle }} />
      ))}
      <View style={[styles.fill, { marginHorizontal: inside }]}>
        {children}
        {page.marks.map(({ line }, at) => (
          <Rosette
            key={at}
            size={0.66 * em}
            style={{ top: `${(100 * (line + 0.5)) / LINES_PER_PAGE}%`, [outerEdge]: middle - inside }}
          />
        ))}
      </View>
    </View>
  );
}

/** @param {Props} props The first two pages: an arched panel on a binding of stars. */
export function OpeningFrame({ page, em, children }) {
  const styles = useStyles();
  const arch = { borderRadius: 7.6 * em };
  return (
    <View style={[styles.binding, { marginHorizontal: OUTSIDE * em }]}>
      <Lattice tile={2.165 * em} opacity={0.4} />
      <View style={[styles.rule, { margin: 0.3 * em }]} />
      <View style={[styles.panel, arch, { padding: 0.18 * em }]}>
        <View style={[styles.panel, arch, styles.inner, { paddingHorizontal: 0.6 * em, paddingVertical: 4.2 * em }]}>
          <Rosette size={1.7 * em} style={{ top: 2.3 * em, start: '50%' }} />
          <Rosette size={1.7 * em} style={{ bottom: 2.3 * em, start: '50%' }} />
          <View style={{ width: OPENING_MEASURE * em, height: page.lines.length * 1.95 * em }}>{children}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  band: { ...StyleSheet.absoluteFill, borderWidth: 1, borderColor: colors.ornament, backgroundColor: colors.tint },
  sheet: { flex: 1, borderWidth: 1, borderColor: colors.ornament, backgroundColor: colors.surface },
  binding: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.binding },
  rule: { ...StyleSheet.absoluteFill, borderWidth: 1, borderColor: colors.gilt },
  panel: { borderWidth: 2, borderColor: colors.ornament, backgroundColor: colors.surface },
  inner: { borderWidth: 1 },
}));
