import { View } from 'react-native';
import { knownDuration } from '../utils/domain/playback';
import { useDownload, useDownloadStatus } from '../utils/hooks/downloads';
import { useLazyPlayer, useRemembered, useTrackState } from '../utils/hooks/player';
import { useService, useStore, useStringsOf } from '../utils/hooks/services';
import { downloadStrings } from '../utils/i18n/downloads';
import { playerStrings } from '../utils/i18n/player';
import { createNetwork } from '../utils/services/network';
import { DownloadButton } from './DownloadButton';
import { Icon } from './Icon';
import { Star } from './Star';
import { Text } from './Text';
import { row, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** @typedef {import('../utils/domain/track').Track} Track */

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
  const isOutOfReach = !useStore(useService(createNetwork)).isOnline && download?.state !== 'done';

  const isSounding = state === 'playing' || state === 'loading';
  const isRecitation = track.kind === 'recitation';
  const title = t.titleOf(track);
  /** @param {(seconds: number) => string} length */
  const details = (length) =>
    [
      showsSpeaker && track.speaker,
      duration && length(duration),
      isOutOfReach ? t.offline : (status ?? (track.sizeBytes && size(track.sizeBytes))),
    ].filter(Boolean);
  const detail = details(t.clock).join('، ');
  return (
    <View testID={track.id} style={[styles.row, state !== 'idle' && styles.current]}>
      <Touchable
        aria-label={[`${isSounding ? t.pause : t.play}: ${title}`, ...details(t.spokenDuration)].join('، ')}
        onPress={() => (isSounding ? player().pause() : player().play(track, { queue }))}
        style={styles.body}
      >
        <Star>
          {isRecitation && track.surah && state === 'idle' && !isOutOfReach ? (
            <Text variant="label" color="accent" center maxFontSizeMultiplier={1.2}>
              {t.number(track.surah)}
            </Text>
          ) : (
            <Icon
              name={isSounding ? 'pause' : isOutOfReach ? 'cloud-off-outline' : 'play'}
              color={isOutOfReach ? 'muted' : 'accent'}
              size={20}
            />
          )}
        </Star>
        <View style={styles.texts}>
          <Text variant={isRecitation ? 'title' : 'body'} color={isOutOfReach ? 'muted' : 'ink'}>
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
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  current: { backgroundColor: colors.tint, marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  body: { ...row, flex: 1, gap: space.md, paddingVertical: space.sm },
  texts: { flex: 1 },
}));
