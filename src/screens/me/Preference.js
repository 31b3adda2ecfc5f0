import { View } from 'react-native';
import { row, ruled, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';

/** @param {{ label: string, detail?: string, below?: import('react').ReactNode, children: import('react').ReactNode }} props */
export function Preference({ label, detail, below, children }) {
  const styles = useStyles();
  return (
    <View style={styles.preference}>
      <View style={styles.line}>
        <View style={styles.label}>
          <Text>{label}</Text>
          {detail && <Text variant="caption">{detail}</Text>}
        </View>
        <View style={styles.control}>{children}</View>
      </View>
      {below}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preference: { gap: space.md, paddingVertical: space.md, ...ruled(colors) },
  // A narrow screen wraps the control onto a line of its own.
  line: { ...row, flexWrap: 'wrap', gap: space.sm },
  label: { flexGrow: 1, flexBasis: 150 },
  control: { flexGrow: 1, flexBasis: 196 },
}));
