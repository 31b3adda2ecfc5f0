import { View } from 'react-native';
import { filled, space, themedStyles } from '../theme';
import { Lattice } from './Lattice';

/**
 * A few lines stamped on a book's binding. A screen reader says them as one.
 * @param {Pick<import('react-native').ViewProps, 'style' | 'children'>} props `style` is the frame's.
 */
export function Binding({ style, children }) {
  const styles = useStyles();
  return (
    <View style={styles.binding}>
      <Lattice tile={56} opacity={0.13} />
      <View accessible style={[styles.frame, style]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  binding: { ...filled(colors.binding), overflow: 'hidden' },
  frame: {
    margin: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.ornament,
  },
}));
