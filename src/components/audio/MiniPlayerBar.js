import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLazyPlayer, useProgress } from '../../utils/audio/hooks/player';
import { hasFailed } from '../../utils/audio/nowPlaying';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { column, row, space, themedStyles } from '../theme';
import { IconButton } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlayPause } from './PlayPause';

/** @param {{ playback: import('../../utils/audio/nowPlaying').Playback }} props */
export function MiniPlayerBar({ playback: { track, status, drill, juz } }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const { bottom } = useSafeAreaInsets();
  const isAtFoot = useRoute().name !== 'Tabs';
  const source = juz ? `${t.juz.playing(juz)}، ${track.speaker}` : track.speaker;
  const isTurn = drill?.step.isSilent;
  const counts = drill && [...(isTurn ? [t.drill.yourTurn] : []), ...t.drill.counts(drill)].join('، ');
  const detail = hasFailed(status) ? t[status] : counts || source;
  const title = drill ? t.drill.place(drill) : t.titleOf(track);

  function close() {
    player().pause();
    player().stop();
  }

  return (
    <View testID="mini-player" style={[styles.bar, isAtFoot && { paddingBottom: bottom }]}>
      <ProgressLine />
      <View style={styles.content}>
        <Touchable aria-label={t.open(title, detail)} to="Player" style={styles.titles}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {hasFailed(status) ? (
            <ErrorText>{detail}</ErrorText>
          ) : (
            <Text variant={isTurn ? 'overline' : 'caption'} numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Touchable>
        <PlayPause status={status} />
        <IconButton icon="close" color="muted" label={t.close} onPress={close} />
      </View>
    </View>
  );
}

function ProgressLine() {
  const styles = useStyles();
  const { position, duration } = useProgress();
  return (
    <View style={styles.line}>
      <View style={[styles.played, { width: `${duration && (100 * position) / duration}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  line: { height: 2, backgroundColor: colors.line, overflow: 'hidden' },
  played: { height: 2, backgroundColor: colors.accent },
  content: { ...column, ...row, paddingEnd: space.xs },
  titles: { flex: 1, justifyContent: 'center', paddingStart: space.lg, paddingVertical: space.xs },
}));
