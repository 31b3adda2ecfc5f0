import { usePlayback } from '../../utils/audio/hooks/player';
import { MiniPlayerBar } from './MiniPlayerBar';

/** For above the tabs, or the foot of a screen. Until something is played, none of the bar's code runs. */
export function MiniPlayer() {
  const playback = usePlayback((current) => current);
  return playback && <MiniPlayerBar playback={playback} />;
}
