import { Binding } from '../../components/ui/Binding';
import { Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useSetting, useStrings } from '../../utils/core/hooks/services';
import { useToday } from '../../utils/core/hooks/useToday';
import { localDate } from '../../utils/core/rules/dayKeys';

/** Today's two dates. */
export function DatePanel() {
  const t = useStrings();
  const today = useToday();
  const date = localDate(today);
  const hijri = toHijri(date, useSetting('hijriOffset'));
  return (
    <Binding>
      <Text variant="strong" color="gilt" center>
        {t.date.weekday(today)}
      </Text>
      <Text testID="hijri-date" role="heading" variant="display" color="onBinding" center>
        {t.date.hijri(hijri)}
      </Text>
      <Text color="onBinding" center>
        {t.date.gregorian(date)}
      </Text>
    </Binding>
  );
}
