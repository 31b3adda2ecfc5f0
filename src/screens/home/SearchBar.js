import { View } from 'react-native';
import { card, layout, row, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';

/** The way to search, and beside it the way to the bookmarks. */
export function SearchBar() {
  const styles = useStyles();
  const t = useStringsOf(homeStrings).home;
  return (
    <View style={styles.line}>
      <Touchable to="Search" style={styles.bar}>
        <Icon name="magnify" color="muted" />
        <Text color="muted" style={layout.fill}>
          {t.search}
        </Text>
      </Touchable>
      <IconButton icon="bookmark-multiple-outline" label={t.allBookmarks} to="Bookmarks" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { ...row, gap: space.xs },
  bar: { ...row, flex: 1, gap: space.sm, paddingHorizontal: space.md, ...card(colors) },
}));
