import { memo, useCallback } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme';

/** The least that a title bar and its controls take from the window. */
const BARS_HEIGHT = 120;
/** With fewer, a brisk flick reaches the last drawn row, and the list then draws within the scroll event. */
const SCREENS_KEPT = 5;
const FRAME_MS = 16;
/** Few enough to draw within a frame. */
const ROWS_AT_A_TIME = 2;

/**
 * A list that draws only the rows near the screen, in a readable column. `rowHeight` is an estimate.
 * @template {{ id: string }} Item
 * @param {{
 *   items: Item[], Row: import('react').ComponentType<{ item: Item }>, rowHeight: number, onEndReached?: () => void,
 * }} props
 */
export function List({ items, Row, rowHeight, onEndReached }) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const renderItem = useCallback((/** @type {{ item: Item }} */ { item }) => <Cell Row={Row} item={item} />, [Row]);
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={Math.ceil((height - BARS_HEIGHT) / rowHeight)}
      maxToRenderPerBatch={ROWS_AT_A_TIME}
      updateCellsBatchingPeriod={FRAME_MS}
      windowSize={SCREENS_KEPT}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.rows, { paddingBottom: bottom + space.lg }]}
    />
  );
}

/** @typedef {{ Row: import('react').ComponentType<any>, item: Record<string, unknown> }} CellProps */

// A query makes every record anew, but only one that differs is drawn again.
const Cell = memo(
  function Cell(/** @type {CellProps} */ { Row, item }) {
    return <Row item={item} />;
  },
  (a, b) => a.Row === b.Row && Object.keys({ ...a.item, ...b.item }).every((key) => a.item[key] === b.item[key]),
);

const styles = StyleSheet.create({ list: { flex: 1 }, rows: { ...column, paddingHorizontal: space.lg } });
