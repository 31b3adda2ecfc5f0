import { StyleSheet, View } from 'react-native';
import { BookmarkRow } from '../../components/quran/BookmarkRow';
import { NoBookmarks } from '../../components/quran/NoBookmarks';
import { layout, row, TARGET } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Text';
import { useBookmarks } from '../../utils/bookmarks/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';
import { hasAds } from '../../utils/platform/ads';

const SHOWN = 3;

export function LatestBookmarks() {
  const t = useStringsOf(homeStrings);
  const { status, items } = useBookmarks(SHOWN);
  return (
    <View>
      <View style={styles.heading}>
        <Heading style={layout.fill}>{t.home.latestBookmarks}</Heading>
        {items.length > 0 && <Button kind="plain" label={t.home.allBookmarks} to="Bookmarks" />}
      </View>
      {items.length === 0 && <NoBookmarks status={status} inline />}
      {items.map((bookmark) => (
        <BookmarkRow key={bookmark.id} bookmark={bookmark} hidesAyah={hasAds} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { ...row, minHeight: TARGET } });
