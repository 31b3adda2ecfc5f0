import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices, useStore, useStrings } from '../../utils/core/hooks/services';
import { watchUndoKey } from '../../utils/platform/access';
import { centered, column, row, space, TARGET, themedStyles } from '../theme';
import { AlertText, Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

function useNotices() {
  const { notice, undo } = useServices();
  return { passing: useStore(notice), deletions: useStore(undo) };
}

/**
 * The latest passing message, and the deletions that can be undone. They take their own room at the foot of the
 * screen in front, so they cover nothing.
 * @param {{ bottomInset: number }} props
 */
export const NoticeBar = ({ bottomInset }) => useIsFocused() && <Notices bottomInset={bottomInset} />;

/** @param {{ bottomInset: number }} props */
function Notices({ bottomInset }) {
  const styles = useStyles();
  const t = useStrings();
  const { undo } = useServices();
  const { passing, deletions } = useNotices();
  const latest = deletions.at(-1);
  if (!passing && !latest) return null;
  return (
    <View testID="notices" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {passing && <Notice {...passing} />}
      {latest && (
        <Notice
          message={t.deleted(latest.message, deletions.length - 1)}
          action={{ label: t.undo, run: undo.undoLatest }}
        />
      )}
    </View>
  );
}

/** @param {import('../../utils/services').Notice} props */
function Notice({ message, action }) {
  const styles = useStyles();
  return (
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
  );
}

/** Ends the notices in their time, whichever screen shows them. The app has one, and it draws nothing. */
export function NoticeTimers() {
  const { notice, undo } = useServices();
  const { passing, deletions } = useNotices();

  useEffect(() => {
    if (!passing) return undefined;
    const timer = setTimeout(() => notice.set(null), passing.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, passing]);

  // Only the latest deletion is shown, so each change gives those behind it their time again.
  useEffect(() => {
    if (deletions.length === 0) return undefined;
    const timer = setTimeout(undo.forget, SHOWN_WITH_ACTION_MS);
    return () => clearTimeout(timer);
  }, [undo, deletions]);

  // The button comes after a whole list in the order of Tab.
  const action = deletions.length > 0 ? undo.undoLatest : passing?.action?.run;
  useEffect(() => action && watchUndoKey(action), [action]);
  return null;
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.binding, borderTopWidth: 1, borderColor: colors.ornament },
  notice: { ...column, ...row, gap: space.md, minHeight: TARGET, paddingHorizontal: space.lg },
  message: { flex: 1, paddingVertical: space.sm },
}));
