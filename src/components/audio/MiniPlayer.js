import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { usePlayback } from '../../utils/audio/hooks/player';
import { MiniPlayerBar } from './MiniPlayerBar';

/**
 * For above the tabs, or the foot of a screen. Until something is played, none of the bar's code runs. A change reaches
 * the covered screens after the one in front.
 */
export const MiniPlayer = memo(function MiniPlayer() {
  const current = usePlayback((playback) => playback);
  const lagging = useDeferredValue(current);
  const playback = useNavigation().isFocused() ? current : lagging;
  return playback && <MiniPlayerBar playback={playback} />;
});
