import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../utils/core/hooks/services';
import { Path, Svg } from '../../utils/platform/shapes';
import { centered, useColors } from '../theme';
import { starPath } from '../theme/star';
import { Icon } from './Icon';
import { Text } from './Text';

const OUTER = starPath(24, 24, 23);
const INNER = starPath(24, 24, 20);

/**
 * The eight-pointed star, around a label, an icon or its children.
 * @param {import('react').PropsWithChildren<{
 *   size?: number, label?: string, icon?: import('./Icon').IconName, iconSize?: number, color?: import('../theme/tokens').Color,
 * }>} props
 */
export function Star({ size = 46, label, icon, iconSize = 20, color = 'accent', children }) {
  const colors = useColors();
  return (
    <View style={[centered, { width: size, height: size }]}>
      <Svg viewBox="0 0 48 48" width={size} height={size} style={styles.behind}>
        <Path d={OUTER} fill="none" stroke={colors.ornament} strokeWidth={52 / size} />
        <Path d={INNER} fill="none" stroke={colors.ornament} strokeWidth={22 / size} />
      </Svg>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      {label && (
        <Text variant="label" color={color} center maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

/** @param {{ number: number }} props */
export const NumberStar = ({ number }) => <Star label={useStrings().number(number)} />;

const styles = StyleSheet.create({ behind: { position: 'absolute' } });
