import { StyleSheet, View } from 'react-native';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useEndMark, useLatestKhatmah } from '../../utils/khatmah/hooks';
import { isFinished, LAST_PAGE, onDay, portionOf } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { centered, row, space } from '../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/**
 * One line at the foot of the page on which today's portion ends. On any other page it takes no room.
 * @param {{ page: number }} props
 */
export function PortionEnd({ page }) {
  const { data } = useLatestKhatmah();
  return data && (!data.closedOn || isFinished(data)) ? <OnPage khatmah={data} page={page} /> : null;
}

/** @param {{ khatmah: import('../../utils/khatmah/rules/plan').Khatmah, page: number }} props */
function OnPage({ khatmah, page }) {
  const t = useStringsOf(khatmahStrings);
  const today = useTodayKey();
  const mark = useEndMark(page);
  const { last, left } = khatmah.closedOn ? { last: LAST_PAGE, left: 0 } : portionOf(onDay(khatmah, today));
  if (khatmah.closedOn && khatmah.closedOn !== today) return null;
  // Someone who reads ahead must be able to finish too.
  if (page !== last) return page === LAST_PAGE ? <View ref={mark} collapsable={false} /> : null;
  return (
    <View ref={mark} collapsable={false} testID="portion-end" style={styles.line}>
      <Icon name={left > 0 ? 'flag-outline' : 'check-circle'} size={15} />
      <Text variant="label" color="accent" maxFontSizeMultiplier={1}>
        {khatmah.closedOn ? t.finishedShort : left > 0 ? t.portionEnd : t.done}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { ...row, ...centered, gap: space.xs } });
