import { CommonActions, NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { takeTap } from '../../utils/core/taps';
import { keyboardProps } from '../../utils/platform/access';
import { TARGET } from '../theme';

/** @typedef {import('../../navigation/routes').Routes} Routes */
/**
 * @typedef {{
 *   [Name in keyof Routes]: [Name, Routes[Name]] | (undefined extends Routes[Name] ? Name : never)
 * }[keyof Routes]} Destination
 */

/**
 * Whatever can be tapped: large enough for a thumb, visibly pressed, and acting once at a double tap.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 *   ref?: import('react').Ref<import('react-native').ViewInstance>, repeats?: boolean, to?: Destination,
 * }} props `repeats` is for a counter or a stepper, which takes every tap. `to` opens a screen, in place of `onPress`.
 */
export function Touchable({ style, repeats, to, onPress, ...props }) {
  const navigation = to && use(NavigationContext);
  const [name, params] = typeof to === 'string' ? [to] : (to ?? []);
  const act = name ? () => navigation?.dispatch(CommonActions.navigate(name, params)) : onPress;
  return (
    <Pressable
      role="button"
      {...keyboardProps(props)}
      {...props}
      onPress={(event) => takeTap(event, repeats) && act?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
