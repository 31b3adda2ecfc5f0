import { View } from 'react-native';
import { row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { useFavouriteTexts } from '../../utils/favourites/hooks';
import { useVisitItem } from '../../utils/library/hooks/useVisitItem';
import { previewOf, SECTIONS } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { FavouriteList } from './FavouriteList';
import { RemoveFavourite } from './RemoveFavourite';

export function FavouriteTexts() {
  const t = useStringsOf(libraryStrings).favourites;
  const query = useFavouriteTexts();
  return <FavouriteList query={query} Row={FavouriteText} rowHeight={100} empty={t} />;
}

/** @param {{ item: import('../../utils/library/sql/texts').Summary }} props */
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
