import { StyleSheet, View } from 'react-native';
import { PlayPause } from '../../components/audio/PlayPause';
import { centered, row } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePlayer } from '../../utils/audio/hooks/player';
import { neighbour, SKIP_SEC } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/**
 * Time runs leftwards, so "previous" and "next" wear each other's icons.
 * @param {{ playback: import('../../utils/audio/nowPlaying').Playback }} props
 */
export function Transport({ playback }) {
  const t = useStringsOf(playerStrings);
  const player = usePlayer();
  const { drill } = playback;
  return (
    <View style={styles.transport}>
      <IconButton
        repeats
        icon="skip-next"
        label={drill ? t.drill.previous(drill) : t.previous}
        onPress={player.previous}
      />
      <Skip seconds={-SKIP_SEC} label={t.back(SKIP_SEC)} />
      <PlayPause large status={playback.status} />
      <Skip seconds={SKIP_SEC} label={t.forward(SKIP_SEC)} />
      <IconButton
        repeats
        icon="skip-previous"
        label={drill ? t.drill.next(drill) : t.next}
        disabled={!drill && !neighbour(playback, 1)}
        onPress={player.next}
      />
    </View>
  );
}

/** @param {{ seconds: number, label: string }} props */
function Skip({ seconds, label }) {
  const player = usePlayer();
  return (
    <Touchable repeats aria-label={label} onPress={() => player.skip(seconds)} style={centered}>
      <View style={seconds > 0 && styles.mirrored}>
        <Icon name="chevron-double-right" />
      </View>
      <Text variant="label" color="accent" center style={styles.seconds}>
        {useStringsOf(playerStrings).number(SKIP_SEC)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  transport: { ...row, justifyContent: 'space-between', width: '100%', maxWidth: 400, alignSelf: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  seconds: { marginTop: -4 },
});
