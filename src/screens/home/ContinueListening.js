import { View } from 'react-native';
import { layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLazyPlayer, useProgress, useTrackState } from '../../utils/audio/hooks/player';
import { resumePoint } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useUnfinishedTrack } from '../../utils/home/hooks';

/** @typedef {import('../../utils/audio/rules/playback').Progress} Progress */

/** Someone who has left nothing unfinished sees nothing. */
export function ContinueListening() {
  const unfinished = useUnfinishedTrack();
  return unfinished ? <Card {...unfinished} /> : null;
}

/** @param {NonNullable<ReturnType<typeof useUnfinishedTrack>>} props */
function Card({ saved, track, play }) {
  const styles = useStyles();
  const t = useStringsOf(playerStrings);
  const player = useLazyPlayer();
  const state = useTrackState(track.id);
  const isOn = state === 'loading' || state === 'playing';
  return (
    <Touchable
      testID="continue-listening"
      onPress={() => (isOn ? player().pause() : play(track))}
      accessibilityHint={isOn ? t.pause : t.play}
      style={styles.card}
    >
      <View style={layout.fill}>
        <Text variant="label" color="accent" numberOfLines={2}>
          {`${isOn ? t.listening : t.continueListening}: ${t.titleOf(track)}`}
        </Text>
        {isOn ? (
          <Text variant="caption">{track.speaker}</Text>
        ) : (
          <StartingPoint speaker={track.speaker} saved={saved} isInPlayer={state === 'paused'} />
        )}
      </View>
      <Icon name={isOn ? 'pause-circle-outline' : 'play-circle-outline'} size={28} />
    </Touchable>
  );
}

/**
 * Where a tap would begin: where the player stands, or else at the saved position unless that is near an end.
 * @param {{ speaker: string, saved: Progress, isInPlayer: boolean }} props
 */
function StartingPoint({ speaker, saved, isInPlayer }) {
  const t = useStringsOf(playerStrings);
  const current = useProgress();
  const start = isInPlayer && current.duration > 0 ? current : { ...saved, position: resumePoint(saved) };
  return <Text variant="caption">{`${speaker}، ${start.position > 0 ? t.progress(start) : t.fromStart}`}</Text>;
}

const useStyles = themedStyles((colors) => ({
  card: { ...row, gap: space.md, paddingHorizontal: space.md, paddingVertical: 2, ...ruledAbove(colors) },
}));
