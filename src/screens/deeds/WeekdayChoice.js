import { View } from 'react-native';
import { centered, filled, row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { WEEKDAYS } from '../../utils/core/strings/dates';
import { hasWeekday, weekdaysFrom } from '../../utils/deeds/rules/deeds';

/** @param {{ label: string, value: number, onChange: (weekdays: number) => void }} props */
export function WeekdayChoice({ label, value, onChange }) {
  const styles = useStyles();
  const weekStart = useWeekStart();
  return (
    <View role="group" aria-label={label} style={styles.days}>
      {weekdaysFrom(weekStart).map((weekday) => {
        const isChosen = hasWeekday(value, weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChange(value ^ (1 << weekday))}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text color={isChosen ? 'onAccent' : 'ink'} center>
              {WEEKDAYS[weekday]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  days: { ...row, flexWrap: 'wrap', gap: space.xs },
  day: { ...centered, ...filled(colors.tint), flexGrow: 1, minWidth: '23%', paddingHorizontal: space.xs },
  chosen: { backgroundColor: colors.accent },
}));
