import { StyleSheet, View } from 'react-native';
import { centered, layout, themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Lattice } from '../../components/ui/Lattice';
import { Path, Svg } from '../../utils/platform/shapes';
import { LINES_PER_PAGE } from '../../utils/quran/rules/page';
import { MARGIN, PITCH } from '../../utils/quran/rules/pageFit';

/** @typedef {import('react').PropsWithChildren<{ page: import('../../utils/quran/rules/page').Page, em: number, scrolls: boolean }>} Props */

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
    <View style={[layout.fill, { marginHorizontal: OUTSIDE * em, paddingVertical: 2 * BAND * em }]}>
      <View style={[styles.band, { padding: BAND * em - 2 }]}>
        <View style={styles.sheet} />
      </View>
      {CORNERS.map(([down, across]) => (
        <Rosette key={down + across} size={0.66 * em} style={{ [down]: middle, [across]: middle }} />
      ))}
      <View style={[layout.fill, { marginHorizontal: inside }]}>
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

/** @param {Props} props The first two pages: a panel on a binding of stars. Where the page scrolls, it has no arches. */
export function OpeningFrame({ page, em, scrolls, children }) {
  const styles = useStyles();
  const panel = [styles.panel, !scrolls && { borderRadius: 7.6 * em }];
  const padding = { paddingHorizontal: 0.6 * em, paddingVertical: scrolls ? 0 : 4.2 * em };
  return (
    <View style={[styles.binding, { marginHorizontal: OUTSIDE * em, paddingVertical: 0.6 * em }]}>
      <Lattice tile={2.19 * em} opacity={0.4} />
      <View style={[styles.rule, { margin: 0.3 * em }]} />
      <View style={[panel, { padding: 0.18 * em }]}>
        <View style={[panel, styles.inner, padding]}>
          {!scrolls &&
            ['top', 'bottom'].map((edge) => (
              <Rosette key={edge} size={1.7 * em} style={{ [edge]: 2.3 * em, start: '50%' }} />
            ))}
          <View style={{ width: OPENING_MEASURE * em, height: page.lines.length * PITCH.usual * em }}>{children}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { ...StyleSheet.absoluteFill, borderWidth: 1, borderColor: colors.ornament, backgroundColor: colors.tint },
  sheet: { flex: 1, borderWidth: 1, borderColor: colors.ornament, backgroundColor: colors.surface },
  binding: { ...centered, flexGrow: 1, backgroundColor: colors.binding },
  rule: { ...StyleSheet.absoluteFill, borderWidth: 1, borderColor: colors.gilt },
  panel: { borderWidth: 2, borderColor: colors.ornament, backgroundColor: colors.surface },
  inner: { borderWidth: 1 },
}));
