import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Star } from '../../components/Star';
import { Text } from '../../components/Text';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { POSITIONS, readLatestPosition } from '../../utils/data/playback';
import { readQueued } from '../../utils/data/queues';
import { useLazyPlayer, useTrackState } from '../../utils/hooks/player';
import { useContent, useUserData } from '../../utils/hooks/queries';
import { useStringsOf } from '../../utils/hooks/services';
import { playerStrings } from '../../utils/i18n/player';

/** The last track left unfinished. Someone who has never listened sees nothing, and opens no catalog. */
export function ContinueListening() {
  const latest = useUserData(POSITIONS, readLatestPosition).value;
  return latest ? <Card latest={latest} /> : null;
}

/** @param {{ latest: import('../../utils/domain/playback').Progress & { trackId: string } }} props */
function Card({ latest }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const state = useTrackState(latest.trackId);
  const found = useContent('catalog', readQueued, latest.trackId).value;
  if (!found) return null;

  const { track, queue } = found;
  const isOn = state === 'loading' || state === 'playing';
  return (
    <Touchable
      testID="continue-listening"
      onPress={() => (isOn ? player().pause() : player().play(track, { queue }))}
      accessibilityHint={isOn ? t.pause : t.play}
      style={styles.card}
    >
      <Star>
        <Icon name={isOn ? 'pause' : 'play'} />
      </Star>
      <View style={styles.titles}>
        <Text variant="label" color="gold">
          {isOn ? t.listening : t.continueListening}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {t.titleOf(track)}
        </Text>
        <Text variant="caption">{isOn ? track.speaker : `${track.speaker}، ${t.progress(latest)}`}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...row,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
  },
  titles: { flex: 1 },
}));
