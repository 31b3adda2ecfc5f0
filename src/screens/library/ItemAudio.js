import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { space } from '../../components/theme';
import { trackOfItem } from '../../utils/data/audioCatalog';
import { useContent } from '../../utils/hooks/queries';

/**
 * A play button, if the text has a recording.
 * @param {{ itemId: string }} props
 */
export function ItemAudio({ itemId }) {
  const track = useContent('catalog', trackOfItem, itemId).value;
  if (!track) return null;
  return (
    <View style={styles.audio}>
      <PlayButton track={track} />
    </View>
  );
}

const styles = StyleSheet.create({ audio: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.sm } });
