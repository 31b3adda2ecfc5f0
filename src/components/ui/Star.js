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
 * The eight-pointed star, around a number or an icon.
 * @param {{ size?: number, icon?: import('./Icon').IconName, iconSize?: number, children?: import('react').ReactNode }} props
 */
export function Star({ size = 46, icon, iconSize = 20, children }) {
  const colors = useColors();
  return (
    <View style={[centered, { width: size, height: size }]}>
      <Svg viewBox="0 0 48 48" width={size} height={size} style={styles.behind}>
        <Path d={OUTER} fill="none" stroke={colors.ornament} strokeWidth={52 / size} />
        <Path d={INNER} fill="none" stroke={colors.ornament} strokeWidth={22 / size} />
      </Svg>
      {icon ? <Icon name={icon} size={iconSize} /> : children}
    </View>
  );
}

/** @param {{ number: number }} props */
export function NumberStar({ number }) {
  return (
    <Star>
      <Text variant="label" color="accent" center maxFontSizeMultiplier={1.2}>
        {useStrings().number(number)}
      </Text>
    </Star>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute' } });
