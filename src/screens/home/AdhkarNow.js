import { filled, layout, row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { usePeriod } from '../../utils/core/hooks/useToday';
import { homeStrings } from '../../utils/home/strings';
import { adhkarTimeAt } from '../../utils/library/rules/adhkarTime';

/** The morning or the evening adhkar, by the hour. */
export function AdhkarNow() {
  const styles = useStyles();
  const time = usePeriod(adhkarTimeAt).name;
  return (
    <Touchable to={['Library', { section: 'dhikr', category: `dhikr:${time}` }]} style={styles.offer}>
      <Icon name={time === 'morning' ? 'weather-sunset-up' : 'weather-night'} color="gold" size={28} />
      <Text variant="title" style={layout.fill}>
        {useStringsOf(homeStrings).home.adhkar[time]}
      </Text>
      <Icon name="arrow-left" size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { ...row, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm, ...filled(colors.tint) },
}));
