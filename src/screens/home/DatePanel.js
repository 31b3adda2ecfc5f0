import { StyleSheet } from 'react-native';
import { space } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useHijriDay } from '../../utils/calendar/useHijriDay';
import { useSetting, useStrings } from '../../utils/core/hooks/services';
import { useToday } from '../../utils/core/hooks/useToday';
import { dateOf, localDate } from '../../utils/core/rules/dayKeys';

/** Today's two dates. */
export function DatePanel() {
  const t = useStrings();
  const today = useToday();
  const hijri = toHijri(dateOf(useHijriDay()), useSetting('hijriOffset'));
  return (
    <Binding style={styles.frame}>
      <Text testID="hijri-date" role="heading" variant="title" color="onBinding" center>
        {t.date.hijri(hijri)}
      </Text>
      <Text variant="caption" color="gilt" center>
        {`${t.date.weekday(today)} ${t.date.gregorian(localDate(today))}`}
      </Text>
    </Binding>
  );
}

const styles = StyleSheet.create({ frame: { margin: space.xs, paddingTop: 0, paddingBottom: space.xs } });
