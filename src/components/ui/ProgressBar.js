import { View } from 'react-native';
import { themedStyles } from '../theme';

/** @param {{ fraction: number, label: string }} props */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, backgroundColor: colors.line },
  fill: { height: 4, backgroundColor: colors.accent },
}));
