import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { useSettingState } from '../../components/settings/useSettingState';
import { column, layout, row, space, TARGET } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { LiveText } from '../../components/ui/Text';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { useAdhkar, useChapter, useCounts, usePrayerBefore, useSteps } from '../../utils/library/hooks/adhkar';
import { useSavePlace } from '../../utils/library/hooks/useSavePlace';
import { sessionProgress } from '../../utils/library/rules/dhikrSteps';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { prayerStrings } from '../../utils/prayer/strings';
import { Blocks } from './Blocks';
import { Cards } from './Cards';
import { blocksOfDhikr } from './Dhikr';
import { Missing } from './Missing';

/**
 * @typedef {object} Chapter
 * @property {import('../../utils/library/sql/texts').Item[]} items
 * @property {import('../../utils/library/rules/dhikrSteps').Step[][]} steps Each item's.
 * @property {Record<string, number>} counts
 */

/**
 * A chapter of adhkar with its counters, as one page or one at a time.
 * @param {{ section: import('../../utils/library/rules/library').Section, category: string }} props
 */
export function Session({ section, category }) {
  const t = useStringsOf(libraryStrings);
  const digits = useSetting('digits');
  const today = useTodayKey();
  const query = useChapter(section, category);
  const counts = useCounts();
  const isBegun = Object.keys(counts ?? {}).some((id) => id.startsWith(category));
  const prayer = usePrayerBefore(category, isBegun);
  const title = query.data?.[0]?.trail.at(-1)?.name ?? t.sections[section];
  const data = query.data && counts ? { whole: query.data, counts } : undefined;
  useFocusEffect(keepScreenAwake);
  return (
    <Screen
      title={title}
      subtitle={prayer && t.session.after(prayerStrings(digits).name(prayer, today))}
      actions={<Actions />}
      query={{ ...query, data }}
    >
      {(loaded) =>
        loaded.whole.length > 0 ? <Recitation key={prayer} {...{ title, prayer }} {...loaded} /> : <Missing />
      }
    </Screen>
  );
}

function Actions() {
  const [view, setView] = useSettingState('adhkarView');
  const other = view === 'list' ? 'cards' : 'list';
  return (
    <>
      <IconButton
        icon={other === 'cards' ? 'card-text-outline' : 'format-list-bulleted'}
        label={useStringsOf(libraryStrings).session.switchTo[other]}
        onPress={() => setView(other)}
      />
      <FontSizeButton />
    </>
  );
}

/**
 * @param {{
 *   title: string, whole: Chapter['items'], counts: Chapter['counts'],
 *   prayer?: import('../../utils/prayer/rules/settings').PrayerName,
 * }} props
 */
function Recitation({ title, whole, prayer, counts }) {
  const adhkar = useAdhkar();
  const t = useStringsOf(libraryStrings).session;
  const bottom = useFootInset();
  const view = useSetting('adhkarView');
  const [isResetting, setResetting] = useState(false);
  const { items, steps } = useSteps(whole, prayer);
  const { done, total, isBegun } = sessionProgress(steps, counts);
  useSavePlace(items[0].section === 'fortress' ? items[0] : null, 0);
  const reset = () => adhkar.reset(steps.flat().map(({ id }) => id));
  return (
    <>
      {view === 'cards' ? <Cards {...{ items, steps, counts }} /> : <Page {...{ title, items, steps, counts }} />}
      {total > 0 && (
        <View style={[column, { paddingBottom: bottom }]}>
          <ProgressBar fraction={done / total} label={t.progress} />
          <View style={styles.status}>
            <LiveText role="status" variant="emphasis" style={layout.fill}>
              {t.status(done, total)}
            </LiveText>
            <IconButton icon="restart" label={t.reset} disabled={!isBegun} onPress={() => setResetting(true)} />
          </View>
        </View>
      )}
      {isResetting && (
        <ConfirmSheet
          question={t.resetQuestion}
          warning={t.resetWarning}
          confirm={t.resetConfirm}
          onConfirm={reset}
          onClose={() => setResetting(false)}
        />
      )}
    </>
  );
}

/** @param {Chapter & { title: string }} props */
function Page({ title, items, steps, counts }) {
  const t = useStringsOf(libraryStrings).session;
  const { isBegun, resumeAt } = sessionProgress(steps, counts);
  // What was finished earlier is left out, so that going on costs no more than beginning.
  const [firstStart] = useState(resumeAt);
  const [start, setStart] = useState(resumeAt);
  if (start > 0 && !isBegun) setStart(0);
  const earlier = {
    length: 0,
    extra: TARGET,
    content: <Button kind="plain" icon="chevron-up" label={t.earlier} onPress={() => setStart(0)} />,
  };
  const blocks = items
    .map((item, index) => blocksOfDhikr(item, steps[index], counts, t.name(index + 1)))
    .slice(start)
    .flat();
  return (
    <Blocks
      key={start}
      label={title}
      blocks={start > 0 ? [earlier, ...blocks] : blocks}
      autoFocus={start !== firstStart}
    />
  );
}

const styles = StyleSheet.create({
  status: { ...row, paddingStart: space.lg, paddingEnd: space.xs },
});
