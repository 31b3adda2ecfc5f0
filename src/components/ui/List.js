import { LegendList } from '@legendapp/list/react-native';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listProps } from '../../utils/platform/shell';
import { layout, space } from '../theme';

/** About what a title bar and a filter take from the window. */
const BARS_HEIGHT = 180;

/** @param {{ id: string }} item */
const idOf = ({ id }) => id;

/**
 * A list that draws only the rows near the screen, in a readable column. `rowHeight` is an estimate. A row that scrolls
 * away is given another item, so state that belongs to one item needs that item's key.
 * @template {{ id: string }} Item
 * @param {{
 *   items: Item[], Row: import('react').ComponentType<{ item: Item }>, rowHeight: number, onEndReached?: () => void,
 * }} props
 */
export function List({ items, Row, rowHeight, onEndReached }) {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <LegendList
      {...listProps}
      data={items}
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <View style={layout.gutters}>
          <Row item={item} />
        </View>
      )}
      recycleItems
      showImmediately
      estimatedItemSize={rowHeight}
      estimatedListSize={{ width, height: height - BARS_HEIGHT }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      style={layout.fill}
      contentContainerStyle={{ paddingBottom: bottom + space.lg }}
    />
  );
}
