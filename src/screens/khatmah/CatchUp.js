import { View } from 'react-native';
import { filled, space, themedStyles } from '../../components/theme';
import { ListRow } from '../../components/ui/ListRow';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahActions } from '../../utils/khatmah/hooks';
import { replan, waysToCatchUp } from '../../utils/khatmah/rules/plan';
import { khatmahStrings } from '../../utils/khatmah/strings';

const ICONS = /** @type {const} */ ({ spread: 'scale-balance', postpone: 'calendar-arrow-left' });

/** @param {{ khatmah: import('../../utils/khatmah/rules/plan').Khatmah, behind: number }} props */
export function CatchUp({ khatmah, behind }) {
  const styles = useStyles();
  const t = useStringsOf(khatmahStrings);
  const hijriOffset = useSetting('hijriOffset');
  const { notice, reportFailedSave } = useServices();
  const { change } = useKhatmahActions();
  const ways = waysToCatchUp(khatmah);

  /** @param {keyof typeof ICONS} name */
  function offer(name) {
    const goal = ways[name];
    if (!goal) return null;
    const planned = replan(khatmah, goal);
    const detail = `${t.pace(planned)}، ${t.ending(planned.endsOn, hijriOffset)}`;
    const take = () =>
      change((current) => replan(current, goal)).then(() => notice.set({ message: detail }), reportFailedSave);
    return <ListRow icon={ICONS[name]} title={t[name]} color="accent" detail={detail} onPress={take} />;
  }

  return (
    <View testID="khatmah-catch-up" style={styles.panel}>
      <Heading variant="strong">{t.catchUp}</Heading>
      <Text variant="caption">{t.catchUpHelp(behind)}</Text>
      <View style={styles.lastRuleHidden}>
        {offer('spread')}
        {offer('postpone')}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    ...filled(colors.tint),
    overflow: 'hidden',
  },
  lastRuleHidden: { marginBottom: -1 },
}));
