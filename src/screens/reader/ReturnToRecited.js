import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';

/** @param {{ onPress: () => void, keepFocus: () => void }} props The button goes away when it is pressed. */
export function ReturnToRecited({ onPress, keepFocus }) {
  const t = useStringsOf(playerStrings);
  function press() {
    keepFocus();
    onPress();
  }
  return (
    <View style={styles.floating}>
      <Button icon="volume-high" label={t.returnToRecited} onPress={press} />
    </View>
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute', bottom: space.md, alignSelf: 'center' } });
