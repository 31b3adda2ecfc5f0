import { View } from 'react-native';
import { centered, row, ruled, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { REWARDS } from '../../utils/garden/rules';
import { paradiseStrings } from '../../utils/garden/strings';
import { useFontScale } from '../../utils/platform/access';

const LARGEST_SCALE_FOR_ONE_ROW = 1.3;

export const REWARD_ICONS = /** @type {const} */ ({
  tree: 'palm-tree',
  treasure: 'treasure-chest-outline',
  house: 'home-variant-outline',
  palace: 'crown-outline',
});

/** @param {{ totals: import('../../utils/garden/rules').Totals }} props */
export function RewardTotals({ totals }) {
  const styles = useStyles();
  const t = useStringsOf(paradiseStrings);
  const { number } = useStrings();
  const isInPairs = useFontScale() > LARGEST_SCALE_FOR_ONE_ROW;
  return (
    <View style={styles.totals}>
      {REWARDS.map((reward) => (
        <View
          key={reward}
          accessible
          role="group"
          aria-label={`${t.rewards[reward]}: ${number(totals[reward])}`}
          style={[styles.total, isInPairs && styles.half]}
        >
          <Text testID={`paradise-${reward}`} variant="emphasis" center style={styles.number}>
            {number(totals[reward])}
          </Text>
          <View style={styles.name}>
            <Icon name={REWARD_ICONS[reward]} size={16} color="gold" />
            <Text variant="caption">{t.rewards[reward]}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingVertical: space.md,
    marginBottom: space.sm,
    ...ruled(colors),
  },
  total: { ...centered, flexGrow: 1 },
  half: { flexBasis: '45%' },
  number: { fontSize: 22, lineHeight: 32 },
  name: { ...row, gap: space.xs },
}));
