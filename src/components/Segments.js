import { View } from 'react-native';
import { Text } from './Text';
import { centered, RADIUS, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/**
 * One choice of a few.
 * @template {string} Value
 * @param {{ label: string, options: Record<Value, string>, value: Value, onChange: (value: Value) => void }} props
 */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {
        /** @type {Value[]} */ (Object.keys(options)).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            <Text variant={option === value ? 'strong' : 'body'} color={option === value ? 'onAccent' : 'ink'} center>
              {options[option]}
            </Text>
          </Touchable>
        ))
      }
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', backgroundColor: colors.tint, borderRadius: RADIUS },
  segment: { ...centered, flex: 1, padding: space.xs, borderRadius: RADIUS },
  chosen: { backgroundColor: colors.accent },
}));
