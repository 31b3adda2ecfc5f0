import { Pressable, StyleSheet } from 'react-native';
import { takeTap } from '../../utils/core/taps';
import { keyboardProps } from '../../utils/platform/access';
import { TARGET } from '../theme';

/**
 * Whatever can be tapped: large enough for a thumb, visibly pressed, and acting once at a double tap.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 *   ref?: import('react').Ref<import('react-native').ViewInstance>, repeats?: boolean,
 * }} props `repeats` is for a counter or a stepper, which takes every tap.
 */
export function Touchable({ style, repeats, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      {...keyboardProps(props)}
      {...props}
      onPress={(event) => takeTap(event, repeats) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
