import { use, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { BookmarkRow } from '../../components/BookmarkRow';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { row, space, themedStyles } from '../../components/theme';
import { useRemoveBookmark } from '../../utils/hooks/bookmarks';
import { useServices, useStrings } from '../../utils/hooks/services';
import { RemovalFocus } from './removalFocus';

const SWIPE_TO_REMOVE = 110;

/** @param {{ item: import('../../utils/data/bookmarks').Bookmark }} props */
export function RemovableBookmark({ item: bookmark }) {
  const styles = useStyles();
  const t = useStrings();
  const { reportFailedSave } = useServices();
  const removeBookmark = useRemoveBookmark();
  const focus = use(RemovalFocus);
  const swipeable = useRef(/** @type {Swipeable | null} */ (null));
  // A browser ends a drag with a click, which must not open the ayah.
  const [isSwiping, setSwiping] = useState(false);
  // Swipeable costs more than the row, so it follows the first paint.
  const canSwipe = useDeferredValue(true, false);

  const remove = () =>
    removeBookmark(bookmark).catch((error) => {
      swipeable.current?.close();
      reportFailedSave(error);
    });
  const bin = isSwiping && <Icon name="trash-can-outline" color="paper" />;
  const renderUnderlay = () => (
    <View style={styles.underlay}>
      {bin}
      {bin}
    </View>
  );

  const body = (
    <BookmarkRow
      ref={focus?.refOf(bookmark.id)}
      bookmark={bookmark}
      canOpen={() => !isSwiping}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t.bookmarks.removeAt(t.reference(bookmark))}
          onPress={() => {
            focus?.leave(bookmark.id);
            remove();
          }}
        />
      }
    />
  );
  if (!canSwipe) return body;
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.unmirrored}
      childrenContainerStyle={styles.mirrored}
      renderLeftActions={renderUnderlay}
      renderRightActions={renderUnderlay}
      leftThreshold={SWIPE_TO_REMOVE}
      rightThreshold={SWIPE_TO_REMOVE}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={remove}
    >
      {body}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  // Swipeable allows for a phone's right to left, but not a browser's. A phone's views ignore these.
  unmirrored: /** @type {{}} */ ({ writingDirection: 'ltr' }),
  mirrored: /** @type {{}} */ ({ writingDirection: 'rtl' }),
  underlay: {
    ...row,
    flex: 1,
    justifyContent: 'space-between',
    padding: space.xl,
    backgroundColor: colors.danger,
  },
}));
