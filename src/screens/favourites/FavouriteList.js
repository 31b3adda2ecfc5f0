import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '../../components/ui/QueryList';
import { FocusHolder } from './RemoveFavourite';

/**
 * @template {{ id: string }} Item
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<Item[]>, Row: import('react').ComponentType<{ item: Item }>,
 *   rowHeight: number, empty: { noFavourites: string, noFavouritesHelp: string },
 * }} props
 */
export function FavouriteList({ empty, ...props }) {
  const holder = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  return (
    <FocusHolder value={holder}>
      <View ref={holder} tabIndex={-1} style={styles.holder}>
        <QueryList
          {...props}
          empty={{ icon: 'heart-outline', title: empty.noFavourites, help: empty.noFavouritesHelp }}
        />
      </View>
    </FocusHolder>
  );
}

const styles = StyleSheet.create({ holder: { flex: 1 } });
