import { View } from 'react-native';
import { RADIUS, space, themedStyles } from '../../components/theme';
import { Lattice } from '../../components/ui/Lattice';
import { Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useSetting, useStrings } from '../../utils/core/hooks/services';
import { useToday } from '../../utils/core/hooks/useToday';
import { localDate } from '../../utils/core/rules/dayKeys';

/** Today's two dates, stamped on a book's binding. */
export function DatePanel() {
  const styles = useStyles();
  const t = useStrings();
  const today = useToday();
  const date = localDate(today);
  const hijri = toHijri(date, useSetting('hijriOffset'));
  return (
    <View style={styles.binding}>
      <Lattice tile={56} opacity={0.13} />
      <View accessible style={styles.frame}>
        <Text variant="strong" color="gilt" center>
          {t.date.weekday(today)}
        </Text>
        <Text testID="hijri-date" role="heading" variant="display" color="onBinding" center>
          {t.date.hijri(hijri)}
        </Text>
        <Text color="onBinding" center>
          {t.date.gregorian(date)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  binding: { backgroundColor: colors.binding, borderRadius: RADIUS, overflow: 'hidden' },
  frame: {
    margin: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.ornament,
  },
}));
