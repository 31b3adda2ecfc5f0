import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @typedef {import('react').ReactNode} ReactNode */

/**
 * @param {Omit<Parameters<typeof Touchable>[0], 'style' | 'children'> & {
 *   title: string, detail?: string, variant?: 'title' | 'body', color?: import('../theme/tokens').Color,
 *   icon?: import('./Icon').IconName, leading?: ReactNode, trailing?: ReactNode, below?: ReactNode,
 * }} props A row that leads `to` a screen ends in an arrow.
 */
export function ListRow({ title, detail, variant = 'body', color = 'ink', icon, leading, trailing, below, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.row}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={layout.fill}>
        <Text variant={variant} color={color}>
          {title}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
        {below}
      </View>
      {trailing}
      {props.to && <Icon name="chevron-left" color="muted" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.lg, minHeight: 56, paddingVertical: space.sm, ...ruled(colors) },
}));
