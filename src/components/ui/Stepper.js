import { View } from 'react-native';
import { filled, row, themedStyles } from '../theme';
import { IconButton } from './Button';
import { LiveText } from './Text';

/**
 * @param {{
 *   value: number, shown: string, range: Required<import('../../utils/core/rules/range').Range>,
 *   lessLabel: string, moreLabel: string, onChange: (value: number) => void,
 * }} props
 */
export function Stepper({ value, shown, range, lessLabel, moreLabel, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        repeats
        icon="minus"
        label={lessLabel}
        disabled={value <= range.min}
        onPress={() => onChange(value - range.step)}
      />
      <LiveText variant="strong" center style={styles.value}>
        {shown}
      </LiveText>
      <IconButton
        repeats
        icon="plus"
        label={moreLabel}
        disabled={value >= range.max}
        onPress={() => onChange(value + range.step)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: { ...row, ...filled(colors.tint) },
  value: { flexGrow: 1, minWidth: 40 },
}));
