import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NoBookmarks } from '../../components/quran/NoBookmarks';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useBookmarks } from '../../utils/bookmarks/hooks';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';
import { RemovableBookmark } from './RemovableBookmark';
import { RemovalFocus, useRemovalFocus } from './removalFocus';

export function BookmarksScreen() {
  const navigation = useAppNavigation();
  const t = useStringsOf(quranStrings);
  const { status, items } = useBookmarks();
  const focus = useRemovalFocus();
  return (
    <Screen title={t.bookmarks.title} onBack={navigation.goBack}>
      <View ref={focus.refOf('page')} collapsable={false} style={styles.page}>
        {items.length === 0 ? (
          <NoBookmarks status={status} />
        ) : (
          <GestureHandlerRootView>
            <RemovalFocus value={focus}>
              <List items={items} Row={RemovableBookmark} rowHeight={110} />
            </RemovalFocus>
          </GestureHandlerRootView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
