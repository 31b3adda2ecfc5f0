import { View } from 'react-native';
import { themedStyles } from '../theme';
import { ListRow } from './ListRow';

/**
 * A setting that is on or off. The whole row is the switch.
 * @param {{ title: string, detail?: string, isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export function SwitchRow({ title, detail, isOn, onChange }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      title={title}
      detail={detail}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: colors.outline },
  trackOn: { justifyContent: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
