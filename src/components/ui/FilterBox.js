import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../utils/core/hooks/services';
import { space, TARGET } from '../theme';
import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';

/** A placeholder cannot wrap, and fits a 320-point screen up to this scale. */
const LARGEST_SCALE = 1.7;

/** @param {Omit<import('react-native').TextInputProps, 'onChange'> & { label: string, onChange: (text: string) => void }} props */
export function FilterBox({ label, value, onChange, ...props }) {
  const t = useStrings();
  return (
    <View style={styles.box}>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={LARGEST_SCALE}
        {...props}
        style={[styles.input, value !== '' && styles.withClear]}
      />
      <View style={styles.magnifier}>
        <Icon name="magnify" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" color="muted" label={t.clearFilter} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingStart: TARGET },
  withClear: { paddingEnd: TARGET },
  magnifier: { position: 'absolute', start: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
