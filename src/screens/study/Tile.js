import { filled, row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';

/**
 * A way to something, with how much of it there is. Tiles share a row.
 * @param {{ title: string, count: string, onPress: () => void, isStacked?: boolean, disabled?: boolean }} props
 */
export function Tile({ title, count, isStacked, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.tile, isStacked ? styles.stacked : styles.inLine]}>
      <Text variant="emphasis" center>
        {title}
      </Text>
      <Text variant="caption" center>
        {count}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { justifyContent: 'center', padding: space.xs, ...filled(colors.tint) },
  stacked: { flex: 1 },
  inLine: { ...row, flexGrow: 1, gap: space.sm },
}));
