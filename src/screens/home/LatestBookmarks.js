import { StyleSheet, View } from 'react-native';
import { BookmarkRow } from '../../components/quran/BookmarkRow';
import { NoBookmarks } from '../../components/quran/NoBookmarks';
import { row, TARGET } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Text';
import { useBookmarks } from '../../utils/bookmarks/hooks';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';
import { hasAds } from '../../utils/platform/ads';

const SHOWN = 3;

export function LatestBookmarks() {
  const navigation = useAppNavigation();
  const t = useStringsOf(homeStrings);
  const { status, items } = useBookmarks(SHOWN);
  return (
    <View>
      <View style={styles.heading}>
        <Heading style={styles.title}>{t.home.latestBookmarks}</Heading>
        {items.length > 0 && (
          <Button kind="plain" label={t.home.allBookmarks} onPress={() => navigation.navigate('Bookmarks')} />
        )}
      </View>
      {items.length === 0 && <NoBookmarks status={status} inline />}
      {items.map((bookmark) => (
        <BookmarkRow key={bookmark.id} bookmark={bookmark} hidesAyah={hasAds} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { ...row, minHeight: TARGET }, title: { flex: 1 } });
