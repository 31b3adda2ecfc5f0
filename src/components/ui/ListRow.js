import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {Omit<Parameters<typeof Touchable>[0], 'style' | 'children'> & {
 *   title: string, detail?: string, variant?: 'title' | 'body', color?: import('../theme/tokens').Color,
 *   leading?: import('react').ReactNode, trailing?: import('react').ReactNode, below?: import('react').ReactNode,
 * }} props
 */
export function ListRow({ title, detail, variant = 'body', color = 'ink', leading, trailing, below, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.row}>
      {leading}
      <View style={layout.fill}>
        <Text variant={variant} color={color}>
          {title}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
        {below}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.lg, minHeight: 56, paddingVertical: space.sm, ...ruled(colors) },
}));
