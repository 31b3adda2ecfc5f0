import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { card, centered, column, layout, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/ui/Touchable';
import { useFontScale } from '../../utils/platform/access';

const GAP = space.xs;

/** The room between the screen's gutters. */
export const useLineWidth = () => Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.lg;

/** @param {number} least A tile's width at the usual size of text. Gives how many fit on a line. */
export const useColumns = (least) => Math.max(Math.floor((useLineWidth() + GAP) / (least * useFontScale() + GAP)), 1);

/** @param {import('react').PropsWithChildren<{ columns: number }>} props Rows of tiles of one width. */
export function Tiles({ columns, children }) {
  const tiles = Children.toArray(children);
  return (
    <View style={grid.rows}>
      {Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) => (
        <View key={row} style={grid.row}>
          {Array.from(
            { length: columns },
            (__, at) => tiles[row * columns + at] ?? <View key={at} style={grid.blank} />,
          )}
        </View>
      ))}
    </View>
  );
}

/** @param {Omit<Parameters<typeof Touchable>[0], 'style'> & { ground?: 'tint' | 'accent', fromTop?: boolean }} props */
export function Tile({ ground, fromTop, ...props }) {
  const styles = useStyles();
  return <Touchable {...props} style={[layout.fill, styles.tile, ground && styles[ground], fromTop && grid.top]} />;
}

const grid = StyleSheet.create({
  rows: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  // As wide as a tile's border, so that a short row keeps to the columns.
  blank: { flex: 1, paddingHorizontal: 1 },
  top: { justifyContent: 'flex-start', paddingTop: 0 },
});

const useStyles = themedStyles((colors) => ({
  tile: { ...centered, ...card(colors), paddingVertical: space.xs },
  tint: { backgroundColor: colors.tint },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
