import { View } from 'react-native';
import { useLazyPlayer, useRemembered, useTrackState } from '../../utils/audio/hooks/player';
import { knownDuration } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useNetwork, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useDownload, useDownloadStatus } from '../../utils/downloads/hooks';
import { downloadStrings } from '../../utils/downloads/strings';
import { layout, row, ruled, space, themedStyles } from '../theme';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DownloadButton } from './DownloadButton';

/** @typedef {import('../../utils/audio/rules/track').Track} Track */

/**
 * A tap plays or pauses it.
 * @param {{ track: Track, queue?: Track[], showsSpeaker?: boolean, action?: import('react').ReactNode }} props
 */
export function TrackRow({ track, queue, showsSpeaker, action }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const state = useTrackState(track.id);
  const download = useDownload(track.id);
  const status = useDownloadStatus(download);
  const { size } = useStringsOf(downloadStrings);
  const duration = useRemembered((memory) => track.durationSec ?? knownDuration(memory.progressOf(track)));
  const isUnavailable = !useStore(useNetwork()).isOnline && download?.state !== 'done';

  const isSounding = state === 'playing' || state === 'loading';
  const isRecitation = track.kind === 'recitation';
  const title = t.titleOf(track);
  const number = isRecitation && state === 'idle' && !isUnavailable && track.surah;
  const icon = isSounding ? 'pause' : isUnavailable ? 'cloud-off-outline' : 'play';
  /** @param {(seconds: number) => string} length */
  const details = (length) =>
    [
      showsSpeaker && track.speaker,
      duration && length(duration),
      isUnavailable ? t.offline : (status ?? (track.sizeBytes && size(track.sizeBytes))),
    ].filter(Boolean);
  const detail = details(t.clock).join('، ');
  return (
    <View testID={track.id} style={[styles.row, state !== 'idle' && styles.current]}>
      <Touchable
        aria-label={[`${isSounding ? t.pause : t.play}: ${title}`, ...details(t.spokenDuration)].join('، ')}
        onPress={() => (isSounding ? player().pause() : player().play(track, { queue }))}
        style={styles.body}
      >
        {number ? <Star label={t.number(number)} /> : <Star icon={icon} color={isUnavailable ? 'muted' : 'accent'} />}
        <View style={layout.fill}>
          <Text variant={isRecitation ? 'title' : 'body'} color={isUnavailable ? 'muted' : 'ink'}>
            {title}
          </Text>
          {detail !== '' && <Text variant="caption">{detail}</Text>}
        </View>
      </Touchable>
      {action}
      <DownloadButton track={track} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, ...ruled(colors) },
  current: { backgroundColor: colors.tint, marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  body: { ...row, flex: 1, gap: space.md, paddingVertical: space.sm },
}));
