import { useRef } from 'react';
import { View } from 'react-native';
import { column, row, space, TARGET, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { LiveText } from '../../components/ui/Text';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { onlineSearchStrings } from '../../utils/search/strings/online';

const ICONS = /** @type {const} */ ({
  idle: 'cloud-search-outline',
  asking: 'cloud-search-outline',
  answered: 'cloud-check-outline',
  failed: 'cloud-off-outline',
  offline: 'cloud-off-outline',
});

/**
 * It keeps its height in every state, so that the results below it stay still.
 * @param {{ status: import('../../utils/search/hooks/useOnlineSearch').OnlineStatus, onAsk: () => void }} props
 */
export function OnlineNote({ status, onAsk }) {
  const styles = useStyles();
  const t = useStringsOf(onlineSearchStrings);
  const { retry } = useStrings();
  const note = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  function ask() {
    // The button is about to go.
    note.current?.focus();
    onAsk();
  }
  return (
    <View ref={note} tabIndex={-1} style={styles.note}>
      <Icon name={ICONS[status]} size={20} color="muted" />
      <LiveText testID="online-note" variant="caption" style={styles.text}>
        {t.status[status]}
      </LiveText>
      {status === 'idle' && <Button kind="plain" label={t.ask} onPress={ask} />}
      {status === 'failed' && <Button kind="plain" label={retry} onPress={ask} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    ...column,
    ...row,
    flexWrap: 'wrap',
    columnGap: space.sm,
    minHeight: TARGET,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    backgroundColor: colors.tint,
  },
  text: { flexGrow: 1, flexBasis: '40%' },
}));
