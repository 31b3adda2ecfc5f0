import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayback } from './player';

/** The room that a bar at the foot of a screen leaves for the home bar. The mini-player leaves it when it shows. */
export function useFootInset() {
  const { bottom } = useSafeAreaInsets();
  return usePlayback((playback) => (playback ? 0 : bottom));
}
