import { ActivityIndicator, View } from 'react-native';
import { useService, useStore, useStringsOf } from '../utils/hooks/services';
import { useLive } from '../utils/hooks/useSpoken';
import { updateStrings } from '../utils/i18n/updates';
import { hasBackend } from '../utils/services/backend';
import { createUpdates } from '../utils/services/updates';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';
import { useColors } from './theme';

/** The content's version and the state of its update. A tap checks now. A build with no backend shows nothing. */
export const UpdateRow = () => (hasBackend() ? <Row /> : null);

function Row() {
  const t = useStringsOf(updateStrings);
  const colors = useColors();
  const updates = useService(createUpdates);
  const { state, catalogVersion, fraction } = useStore(updates.status);
  const isBusy = state === 'checking' || state === 'downloading' || state === 'applying';
  return (
    <View {...useLive(t.states[state])}>
      <ListRow
        testID="content-update"
        title={t.title}
        detail={[catalogVersion !== null && t.version(catalogVersion), t.states[state]].filter(Boolean).join('\n')}
        leading={<Icon name="cloud-download-outline" />}
        trailing={
          isBusy ? <ActivityIndicator aria-hidden color={colors.ornament} /> : <Icon name="refresh" color="muted" />
        }
        onPress={() => isBusy || updates.checkNow()}
      />
      {state === 'downloading' && <ProgressBar fraction={fraction} label={t.states.downloading} />}
    </View>
  );
}
