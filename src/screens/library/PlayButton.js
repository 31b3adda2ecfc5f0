import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/Field';
import { usePlayback, useLazyPlayer } from '../../utils/audio/hooks/player';
import { hasFailed, wantsSound } from '../../utils/audio/nowPlaying';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';

/**
 * Plays and pauses the recording of a text.
 * @param {{ track: import('../../utils/audio/rules/track').Track, name?: string, style: import('react-native').ViewStyle }} props
 *   `name` tells it from others.
 */
export function PlayButton({ track, name, style }) {
  const t = useStringsOf(playerStrings);
  const { retry } = useStrings();
  const player = useLazyPlayer();
  const status = usePlayback((playback) => (playback?.track.id === track.id ? playback.status : undefined));
  const isOn = wantsSound(status);
  const label = isOn ? t.pause : hasFailed(status) ? retry : t.listen;
  return (
    <View style={[styles.frame, style]}>
      <Button
        kind="outlined"
        icon={isOn ? 'pause' : 'play'}
        label={label}
        aria-label={name ? `${label}: ${name}` : label}
        onPress={() => (isOn ? player().pause() : player().play(track))}
      />
      {hasFailed(status) && <ErrorText>{t[status]}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'flex-start', gap: space.xs } });
