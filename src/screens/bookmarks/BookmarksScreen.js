import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NoBookmarks } from '../../components/quran/NoBookmarks';
import { layout } from '../../components/theme';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useBookmarks } from '../../utils/bookmarks/hooks';
import { useStringsOf } from '../../utils/core/hooks/services';
import { quranStrings } from '../../utils/quran/strings';
import { RemovableBookmark } from './RemovableBookmark';
import { RemovalFocus, useRemovalFocus } from './removalFocus';

export function BookmarksScreen() {
  const t = useStringsOf(quranStrings);
  const { status, items } = useBookmarks();
  const focus = useRemovalFocus();
  return (
    <Screen title={t.bookmarks.title}>
      <View ref={focus.refOf('page')} collapsable={false} style={layout.fill}>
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
