import { View } from 'react-native';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useOpenReader } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { layout, row, ruled, space, themedStyles } from '../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AyahExcerpt } from './AyahExcerpt';

/**
 * @param {{
 *   bookmark: import('../../utils/bookmarks/sql').Bookmark & { text?: string }, trailing?: import('react').ReactNode,
 *   canOpen?: () => boolean, ref?: import('react').Ref<import('react-native').ViewInstance>,
 * }} props
 */
export function BookmarkRow({ bookmark, trailing, canOpen = () => true, ref }) {
  const styles = useStyles();
  const t = useStringsOf(quranStrings);
  const openReader = useOpenReader();
  return (
    <View style={styles.row}>
      <Touchable ref={ref} onPress={() => canOpen() && openReader(bookmark, { visit: true })} style={styles.body}>
        <View style={styles.heading}>
          <Icon name="bookmark" size={18} color="ornament" />
          <Text variant="emphasis" style={layout.fill}>
            {t.reference(bookmark)}
          </Text>
        </View>
        <AyahExcerpt at={bookmark} text={bookmark.text} />
        {bookmark.note !== '' && <Text color="muted">{bookmark.note}</Text>}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, backgroundColor: colors.paper, ...ruled(colors) },
  body: { flex: 1, paddingVertical: space.md },
  heading: { ...row, gap: space.xs },
}));
