import { Pressable, StyleSheet } from 'react-native';
import { keyboardProps } from '../utils/platform/access';
import { TARGET } from './theme';

/**
 * Whatever can be tapped: large enough for a thumb, and visibly pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 *   ref?: import('react').Ref<import('react-native').View>,
 * }} props
 */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...keyboardProps(props)}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
