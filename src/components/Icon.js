import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from './theme';

/** @typedef {import('@react-native-vector-icons/material-design-icons/static').MaterialDesignIconsIconName} IconName */

/** @param {{ name: IconName, color?: import('./theme/tokens').Color, size?: number }} props */
export function Icon({ name, color = 'accent', size = 24 }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
