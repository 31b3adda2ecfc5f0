import { LegendList } from '@legendapp/list/react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listProps } from '../utils/platform/shell';
import { column, space } from './theme';

/**
 * A list that draws only the rows near the screen, in a readable column. `rowHeight` is an estimate.
 * @template {{ id: string }} Item
 * @param {{ items: Item[], Row: import('react').ComponentType<{ item: Item }>, rowHeight: number }} props
 */
export function List({ items, Row, rowHeight }) {
  return (
    <LegendList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Row item={item} />
        </View>
      )}
      estimatedItemSize={rowHeight}
      recycleItems={false}
      {...listProps}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + space.lg }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, row: { ...column, paddingHorizontal: space.lg } });
