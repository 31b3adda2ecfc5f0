import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { List } from '../../components/List';
import { NoBookmarks } from '../../components/NoBookmarks';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStore, useStrings } from '../../utils/hooks/services';
import { RemovableBookmark } from './RemovableBookmark';

export function BookmarksScreen() {
  const navigation = useAppNavigation();
  const t = useStrings();
  const { status, items } = useStore(useServices().bookmarks);
  return (
    <Screen title={t.bookmarks.title} onBack={navigation.goBack}>
      {items.length === 0 ? (
        <NoBookmarks status={status} />
      ) : (
        <GestureHandlerRootView>
          <List items={items} Row={RemovableBookmark} rowHeight={100} />
        </GestureHandlerRootView>
      )}
    </Screen>
  );
}
