import { View } from 'react-native';
import { centered, filled, RADIUS, space, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice of a few.
 * @template {string} Value
 * @param {{
 *   label: string, options: Record<Value, string>, spoken?: Record<Value, string>,
 *   value: Value, onChange: (value: Value) => void, inPairs?: boolean,
 * }} props `spoken` names options that a screen reader could not tell apart. `inPairs` sets two to a row.
 */
export function Segments({ label, options, spoken, value, onChange, inPairs }) {
  const styles = useStyles();
  const values = /** @type {Value[]} */ (Object.keys(options));
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={spoken?.[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, inPairs && styles.half, option === value && styles.chosen]}
        >
          <Text variant={option === value ? 'strong' : 'body'} color={option === value ? 'onAccent' : 'ink'} center>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', ...filled(colors.tint) },
  segment: { ...centered, flexGrow: 1, paddingVertical: space.xs, paddingHorizontal: space.sm, borderRadius: RADIUS },
  half: { minWidth: '50%' },
  chosen: { backgroundColor: colors.accent },
}));
