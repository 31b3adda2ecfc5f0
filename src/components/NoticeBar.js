import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useStore } from '../utils/hooks/services';
import { watchUndoKey } from '../utils/platform/access';
import { AlertText, Text } from './Text';
import { centered, column, RADIUS, row, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
const CLEAR_OF_BOTTOM_BARS = 76;

/** The latest passing message, with its action, such as undo. */
export function NoticeBar() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { notice } = useServices();
  const shown = useStore(notice);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => notice.set(null), shown.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, shown]);

  // The button comes after a whole list in the order of Tab.
  useEffect(() => (shown?.action ? watchUndoKey(shown.action.run) : undefined), [shown]);

  if (!shown) return null;
  const { message, action } = shown;
  return (
    <View style={[styles.frame, { bottom: bottom + CLEAR_OF_BOTTOM_BARS }]}>
      <View style={styles.notice}>
        <AlertText color="onBinding" style={styles.message}>
          {message}
        </AlertText>
        {action && (
          <Touchable style={centered} onPress={action.run}>
            <Text variant="strong" color="gilt">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: 'absolute', start: space.lg, end: space.lg, pointerEvents: 'box-none' },
  notice: {
    ...column,
    ...row,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    backgroundColor: colors.binding,
    borderWidth: 1,
    borderColor: colors.ornament,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingVertical: space.sm },
}));
