import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { column, row, space, TARGET, themedStyles } from '../../components/theme';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { onlineSearchStrings } from '../../utils/i18n/onlineSearch';

const ICONS = /** @type {const} */ ({
  idle: 'cloud-search-outline',
  asking: 'cloud-search-outline',
  answered: 'cloud-check-outline',
  failed: 'cloud-off-outline',
  offline: 'cloud-off-outline',
});

/**
 * It keeps its height in every state, so that the results below it stay still.
 * @param {{ status: import('./useOnlineSearch').OnlineStatus, onAsk: () => void }} props
 */
export function OnlineNote({ status, onAsk }) {
  const styles = useStyles();
  const t = useStringsOf(onlineSearchStrings);
  const { retry } = useStrings();
  return (
    <View style={styles.note}>
      <Icon name={ICONS[status]} size={20} color="muted" />
      <Text testID="online-note" variant="caption" aria-live="polite" style={styles.text}>
        {t.status[status]}
      </Text>
      {status === 'idle' && <Button kind="plain" label={t.ask} onPress={onAsk} />}
      {status === 'failed' && <Button kind="plain" label={retry} onPress={onAsk} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    ...column,
    ...row,
    gap: space.sm,
    minHeight: TARGET,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    backgroundColor: colors.tint,
  },
  text: { flex: 1 },
}));
