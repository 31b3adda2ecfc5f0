import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { RADIUS, space, themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useSetting, useStrings } from '../../utils/core/hooks/services';
import { useToday } from '../../utils/core/hooks/useToday';
import { localDate } from '../../utils/core/rules/dayKeys';

const TILE = 56;
const LATTICE = [TILE / 2, TILE / 4].map((radius) => starPath(TILE / 2, TILE / 2, radius)).join('');

/** Today's two dates, stamped on a book's binding. */
export function DatePanel() {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings();
  const today = useToday();
  const date = localDate(today);
  const hijri = toHijri(date, useSetting('hijriOffset'));
  return (
    <View style={styles.binding}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="lattice" width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={LATTICE} fill="none" stroke={colors.gilt} strokeOpacity={0.13} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#lattice)" />
      </Svg>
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
