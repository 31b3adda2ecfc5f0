import { View } from 'react-native';
import { card, layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useRunningKhatmah } from '../../utils/home/hooks';
import { onDay, portionOf, shareRead } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { PAGE_STARTS } from '../../utils/quran/rules/quran';

/** Someone who has no khatmah sees nothing. */
export function KhatmahCard() {
  const khatmah = useRunningKhatmah();
  return khatmah ? <Card khatmah={khatmah} /> : null;
}

/** @param {{ khatmah: import('../../utils/khatmah/rules/plan').Khatmah }} props */
function Card({ khatmah }) {
  const styles = useStyles();
  const openReader = useOpenReader();
  const t = useStringsOf(khatmahStrings);
  const portion = portionOf(onDay(khatmah, useTodayKey()));
  return (
    <View style={styles.card}>
      <View style={row}>
        <Touchable
          testID="today-portion"
          onPress={() => openReader(PAGE_STARTS[khatmah.nextPage - 1])}
          style={styles.portion}
        >
          <ProgressRing fraction={shareRead(portion)} size={46} thickness={3}>
            <Icon name={portion.left > 0 ? 'book-open-page-variant-outline' : 'check'} size={22} />
          </ProgressRing>
          <View style={layout.fill}>
            <Text variant="strong">{portion.left > 0 ? `${t.portion}: ${t.left(portion)}` : t.done}</Text>
            <Text variant="caption">{t.span(portion)}</Text>
          </View>
        </Touchable>
        <IconButton icon="calendar-check-outline" label={t.openPlan} to="Khatmah" />
      </View>
      {portion.behind > 0 && (
        <Touchable to="Khatmah" style={styles.offer}>
          <Text variant="overline" style={layout.fill}>
            {t.catchUpOffer}
          </Text>
          <Icon name="chevron-left" color="gold" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...card(colors) },
  portion: { ...row, flex: 1, gap: space.md, minHeight: 70, paddingStart: space.lg, paddingVertical: space.sm },
  offer: { ...row, paddingStart: space.lg, paddingEnd: 14, ...ruledAbove(colors) },
}));
