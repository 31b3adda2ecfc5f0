import { usePlayback, useLazyPlayer } from '../utils/hooks/player';
import { useStrings, useStringsOf } from '../utils/hooks/services';
import { playerStrings } from '../utils/i18n/player';
import { wantsSound } from '../utils/services/nowPlaying';
import { Button } from './Button';
import { ErrorText } from './Field';

/**
 * Plays and pauses the recording of a text.
 * @param {{ track: import('../utils/domain/track').Track }} props
 */
export function PlayButton({ track }) {
  const t = useStringsOf(playerStrings);
  const { retry } = useStrings();
  const player = useLazyPlayer();
  const status = usePlayback((playback) => (playback?.track.id === track.id ? playback.status : undefined));
  const problem = (status === 'failed' || status === 'offline') && t[status];

  if (wantsSound(status))
    return <Button kind="outlined" icon="pause" label={t.pause} onPress={() => player().pause()} />;
  return (
    <>
      <Button kind="outlined" icon="play" label={problem ? retry : t.listen} onPress={() => player().play(track)} />
      {problem && <ErrorText>{problem}</ErrorText>}
    </>
  );
}
