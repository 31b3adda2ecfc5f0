import { usePlayback, useLazyPlayer } from '../utils/hooks/player';
import { useStrings, useStringsOf } from '../utils/hooks/services';
import { playerStrings } from '../utils/i18n/player';
import { hasFailed, wantsSound } from '../utils/services/nowPlaying';
import { Button } from './Button';
import { ErrorText } from './Field';

/**
 * Plays and pauses the recording of a text.
 * @param {{ track: import('../utils/domain/track').Track, name?: string }} props `name` tells it from others.
 */
export function PlayButton({ track, name }) {
  const t = useStringsOf(playerStrings);
  const { retry } = useStrings();
  const player = useLazyPlayer();
  const status = usePlayback((playback) => (playback?.track.id === track.id ? playback.status : undefined));
  const isOn = wantsSound(status);
  const label = isOn ? t.pause : hasFailed(status) ? retry : t.listen;
  return (
    <>
      <Button
        kind="outlined"
        icon={isOn ? 'pause' : 'play'}
        label={label}
        aria-label={name ? `${label}: ${name}` : label}
        onPress={() => (isOn ? player().pause() : player().play(track))}
      />
      {hasFailed(status) && <ErrorText>{t[status]}</ErrorText>}
    </>
  );
}
