import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../components/theme';
import { useTrackOfItem } from '../../utils/audio/hooks/catalog';
import { PlayButton } from './PlayButton';

/**
 * A play button, if the text has a recording. Where the text expects one, its room is kept so that nothing jumps.
 * @param {{ item: { id: string, hasAudio?: number }, name?: string, style?: import('react-native').ViewStyle }} props
 */
export function ItemAudio({ item, name, style }) {
  const track = useTrackOfItem(item.id);
  if (!track && !item.hasAudio) return null;
  return <View style={[styles.audio, style]}>{track && <PlayButton track={track} name={name} />}</View>;
}

const styles = StyleSheet.create({
  audio: { alignItems: 'flex-start', gap: space.xs, minHeight: TARGET },
});
