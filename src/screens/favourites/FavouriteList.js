import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { FocusHolder } from './RemoveFavourite';

/**
 * @template {{ id: string }} Item
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<Item[]>, Row: import('react').ComponentType<{ item: Item }>,
 *   rowHeight: number, empty: { noFavourites: string, noFavouritesHelp: string },
 * }} props
 */
export function FavouriteList({ query, empty, ...props }) {
  const holder = useRef(/** @type {View | null} */ (null));
  return (
    <FocusHolder value={holder}>
      <View ref={holder} tabIndex={-1} style={styles.holder}>
        <Loaded query={query}>
          {(items) =>
            items.length > 0 ? (
              <List items={items} {...props} />
            ) : (
              <Message icon="heart-outline" title={empty.noFavourites} help={empty.noFavouritesHelp} />
            )
          }
        </Loaded>
      </View>
    </FocusHolder>
  );
}

const styles = StyleSheet.create({ holder: { flex: 1 } });
