import { View } from 'react-native';
import { DownloadButton } from '../../components/audio/DownloadButton';
import { row, ruled, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLazyPlayer, useTrackState } from '../../utils/audio/hooks/player';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useDownloads, useDownloadStatus } from '../../utils/downloads/hooks';
import { downloadStrings } from '../../utils/downloads/strings';
import { groupDownloads } from './groups';

/** @typedef {import('../../utils/downloads/rules').Download} Download */

const ICONS = /** @type {const} */ ({
  queued: 'clock-outline',
  downloading: 'arrow-down',
  failed: 'alert-circle-outline',
});

/** @param {{ download: Download }} props */
export function DownloadRow({ download }) {
  const styles = useStyles();
  const t = useStringsOf(downloadStrings);
  const { number } = useStrings();
  const { reportFailedSave } = useServices();
  const { get, remove } = useDownloads();
  const player = useLazyPlayer();
  const { id, track, state } = download;
  const trackState = useTrackState(id);
  const isSounding = trackState === 'playing' || trackState === 'loading';
  const status = useDownloadStatus(download);

  function play() {
    const kept = get().value?.filter(
      (other) => other.state === 'done' && other.track.collectionId === track.collectionId,
    );
    const [group] = groupDownloads(kept ?? []);
    player().play(track, { queue: group.downloads.map((other) => other.track) });
  }

  const texts = (
    <View style={styles.texts}>
      <Text variant={trackState === 'idle' ? 'body' : 'strong'}>{number(track.title)}</Text>
      <Text variant="caption" color={state === 'failed' ? 'danger' : 'muted'}>
        {status}
      </Text>
    </View>
  );
  return (
    <View style={styles.row} testID={`download-${id}`}>
      {state === 'done' ? (
        <Touchable
          aria-label={`${(isSounding ? t.pause : t.play)(track)}، ${status}`}
          onPress={isSounding ? () => player().pause() : play}
          style={styles.main}
        >
          <Icon name={isSounding ? 'pause-circle' : 'play-circle-outline'} />
          {texts}
        </Touchable>
      ) : (
        <View style={styles.main}>
          <Icon name={ICONS[state]} color={state === 'failed' ? 'danger' : 'muted'} />
          {texts}
        </View>
      )}
      <DownloadButton track={track} doneIcon="trash-can-outline" />
      {state === 'failed' && (
        <IconButton
          icon="trash-can-outline"
          label={t.remove(track.title)}
          onPress={() => remove([id]).catch(reportFailedSave)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, ...ruled(colors) },
  main: { ...row, flex: 1, gap: space.md },
  texts: { flex: 1, paddingVertical: space.sm },
}));
