import { View } from 'react-native';
import { filled, space, themedStyles } from '../theme';
import { Lattice } from './Lattice';

/**
 * A few lines stamped on a book's binding. A screen reader says them as one.
 * @param {import('react').PropsWithChildren} props
 */
export function Binding({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.binding}>
      <Lattice tile={56} opacity={0.13} />
      <View accessible style={styles.frame}>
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
