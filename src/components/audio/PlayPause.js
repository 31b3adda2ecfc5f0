import { ActivityIndicator } from 'react-native';
import { useLazyPlayer } from '../../utils/audio/hooks/player';
import { hasFailed, wantsSound } from '../../utils/audio/nowPlaying';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { centered, filled, themedStyles, useColors } from '../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/**
 * Pauses, resumes or retries what is in the player.
 * @param {{ status: import('../../utils/audio/nowPlaying').Playback['status'], large?: boolean }} props
 */
export function PlayPause({ status, large }) {
  const styles = useStyles();
  const colors = useColors();
  const t = useStringsOf(playerStrings);
  const { retry } = useStrings();
  const player = useLazyPlayer();
  const isOn = wantsSound(status);
  const color = large ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={isOn ? t.pause : status === 'paused' ? t.play : retry}
      aria-busy={status === 'loading'}
      onPress={() => (isOn ? player().pause() : player().resume())}
      style={[centered, large && styles.large]}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={hasFailed(status) ? 'refresh' : isOn ? 'pause' : 'play'} size={large ? 40 : 30} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  large: { width: 72, height: 72, ...filled(colors.accent) },
}));
