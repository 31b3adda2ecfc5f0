import { View } from 'react-native';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { FAVOURITES, listFavourites } from '../../utils/data/favourites';
import { openingWords } from '../../utils/domain/arabic';
import { previewOf, SECTIONS } from '../../utils/domain/library';
import { useStringsOf } from '../../utils/hooks/services';
import { useSummaries } from '../../utils/hooks/useSummaries';
import { useVisitItem } from '../../utils/hooks/useVisitItem';
import { libraryStrings } from '../../utils/i18n/library';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

export function FavouriteTexts() {
  const t = useStringsOf(libraryStrings).favourites;
  const query = useSummaries(FAVOURITES, (db) => listFavourites(db, 'content'));
  return <FavouriteList query={query} Row={FavouriteText} rowHeight={100} empty={t} />;
}

/** @param {{ item: import('../../utils/data/library').Summary }} props */
function FavouriteText({ item }) {
  const styles = useStyles();
  const visit = useVisitItem();
  const t = useStringsOf(libraryStrings);
  const { id, section } = item;
  const title = openingWords(item.title);
  const preview = previewOf(item.opening);
  // The adhkar of a chapter all bear its name.
  const name = SECTIONS[section].isRecited ? preview : title;
  return (
    <View style={styles.row}>
      <Touchable testID={id} onPress={() => visit(item)} style={styles.body}>
        <Text variant="label" color="gold">
          {t.origin(item)}
        </Text>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{preview}</Text>
      </Touchable>
      <RemoveFavourite type="content" id={id} name={name} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  body: { flex: 1, paddingVertical: space.md },
}));
