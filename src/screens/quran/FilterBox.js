import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Input } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { space, TARGET } from '../../components/theme';
import { useStrings } from '../../utils/hooks/services';

/** @param {{ value: string, onChange: (text: string) => void }} props */
export function FilterBox({ value, onChange }) {
  const t = useStrings();
  return (
    <View style={styles.box}>
      <Input
        aria-label={t.index.filter}
        placeholder={t.index.filter}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Icon name="magnify" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" color="muted" label={t.index.clearFilter} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: TARGET },
  magnifier: { position: 'absolute', start: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
