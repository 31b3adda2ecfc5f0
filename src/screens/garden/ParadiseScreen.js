import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Star } from '../../components/ui/Star';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useActs, useUnitsByAct } from '../../utils/garden/hooks';
import { totalRewards, unitsToNext } from '../../utils/garden/rules';
import { paradiseStrings } from '../../utils/garden/strings';
import { libraryStrings } from '../../utils/library/strings';
import { ActSheet } from './ActSheet';
import { Garden } from './Garden';
import { REWARD_ICONS, RewardTotals } from './RewardTotals';

/** @typedef {import('../../utils/garden/rules').Act} Act */

export function ParadiseScreen() {
  const t = useStringsOf(paradiseStrings);
  const acts = useActs();
  const units = useUnitsByAct();
  return (
    <Screen title={t.title} actions={<IconButton icon="history" label={t.log} to="ParadiseLog" />} query={acts}>
      {(loadedActs) => <Loaded query={units}>{(sums) => <GardenAndActs acts={loadedActs} units={sums} />}</Loaded>}
    </Screen>
  );
}

/** @param {{ acts: Act[], units: import('../../utils/garden/rules').UnitsByAct }} props */
function GardenAndActs({ acts, units }) {
  const t = useStringsOf(paradiseStrings);
  const { notInstalled, notInstalledHelp } = useStringsOf(libraryStrings);
  const { bottom } = useSafeAreaInsets();
  const page = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const [chosen, setChosen] = useState(/** @type {Act | null} */ (null));
  const [growths, setGrowths] = useState(0);
  const totals = totalRewards(acts, units);

  // In an effect, since a closing sheet scrolls back to the row that opened it.
  useEffect(() => {
    if (growths > 0) page.current?.scrollTo({ y: 0 });
  }, [growths]);

  if (acts.length === 0) return <Message icon="book-off-outline" title={notInstalled} help={notInstalledHelp} />;

  /** @param {Act} act */
  function describe(act) {
    const remaining = unitsToNext(act, units[act.id] ?? 0);
    return remaining === unitsToNext(act, 0) ? t.rate(act) : `${t.rate(act)}، ${t.remaining(remaining, act)}`;
  }

  return (
    <ScrollView ref={page} contentContainerStyle={[styles.page, { paddingBottom: bottom + space.lg }]}>
      <Garden {...totals} />
      <RewardTotals totals={totals} />
      <Text variant="caption" center>
        {t.encouragement}
      </Text>
      <Heading style={styles.heading}>{t.acts}</Heading>
      {acts.map((act) => (
        <ListRow
          key={act.id}
          aria-label={`${act.title}، ${describe(act)}`}
          title={act.title}
          detail={describe(act)}
          leading={<Star icon={REWARD_ICONS[act.reward]} />}
          trailing={<Icon name="plus" color="gold" />}
          onPress={() => setChosen(act)}
        />
      ))}
      {chosen && (
        <ActSheet
          act={chosen}
          unitsSoFar={units[chosen.id] ?? 0}
          onClose={() => setChosen(null)}
          onGrown={() => setGrowths(growths + 1)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { ...column, padding: space.lg }, heading: { marginTop: space.md } });
