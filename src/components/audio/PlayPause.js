import { ActivityIndicator } from 'react-native';
import { useLazyPlayer } from '../../utils/audio/hooks/player';
import { wantsSound } from '../../utils/audio/nowPlaying';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { centered, RADIUS, themedStyles, useColors } from '../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ICONS = /** @type {const} */ ({
  playing: 'pause',
  paused: 'play',
  failed: 'refresh',
  dead: 'refresh',
  offline: 'refresh',
});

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
        <Icon name={ICONS[status]} size={large ? 40 : 30} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  large: { width: 72, height: 72, borderRadius: RADIUS, backgroundColor: colors.accent },
}));
