import { ActivityIndicator, View } from 'react-native';
import { hasBackend } from '../../utils/core/backend';
import { useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { useUpdates } from '../../utils/storage/packs/hooks';
import { updateStrings } from '../../utils/storage/packs/strings';
import { useColors } from '../theme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

/** The content's version and the state of its update. A tap checks now. A build with no backend shows nothing. */
export const UpdateRow = () => (hasBackend() ? <Row /> : null);

function Row() {
  const t = useStringsOf(updateStrings);
  const colors = useColors();
  const updates = useUpdates();
  const { state, catalogVersion, fraction } = useStore(updates.status);
  const isBusy = state === 'checking' || state === 'downloading' || state === 'applying';
  return (
    <View {...useLive(t.states[state])}>
      <ListRow
        testID="content-update"
        title={t.title}
        detail={[catalogVersion !== null && t.version(catalogVersion), t.states[state]].filter(Boolean).join('\n')}
        icon="cloud-download-outline"
        trailing={
          isBusy ? <ActivityIndicator aria-hidden color={colors.ornament} /> : <Icon name="refresh" color="muted" />
        }
        onPress={() => isBusy || updates.checkNow()}
      />
      {state === 'downloading' && <ProgressBar fraction={fraction} label={t.states.downloading} />}
    </View>
  );
}
