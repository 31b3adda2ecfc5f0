import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { FAVOURITES, listFavourites } from '../../utils/data/favourites';
import { openingWords } from '../../utils/domain/arabic';
import { previewOf } from '../../utils/domain/library';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStringsOf } from '../../utils/hooks/services';
import { useSummaries } from '../../utils/hooks/useSummaries';
import { libraryStrings } from '../../utils/i18n/library';
import { useRemoveFavourite } from './useRemoveFavourite';

export function FavouriteTexts() {
  const t = useStringsOf(libraryStrings).favourites;
  return (
    <Loaded query={useSummaries(FAVOURITES, (db) => listFavourites(db, 'content'))}>
      {(items) =>
        items.length > 0 ? (
          <List items={items} Row={FavouriteText} rowHeight={100} />
        ) : (
          <Message icon="heart-outline" title={t.empty} help={t.emptyHelp} />
        )
      }
    </Loaded>
  );
}

/** @param {{ item: import('../../utils/data/library').Summary }} props */
function FavouriteText({ item }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings);
  const remove = useRemoveFavourite();
  const { id, section } = item;
  const title = openingWords(item.title);
  return (
    <View style={styles.row}>
      <Touchable testID={id} onPress={() => navigation.navigate('LibraryItem', { section, id })} style={styles.body}>
        <Text variant="label" color="gold">
          {t.origin(item)}
        </Text>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{previewOf(item.opening)}</Text>
      </Touchable>
      <IconButton icon="heart" label={t.favourites.remove(title)} onPress={() => remove('content', id)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  body: { flex: 1, paddingVertical: space.md },
}));
