import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { column, layout, row, space, TARGET } from '../../components/theme';
import { Button, IconButton } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { LiveText } from '../../components/ui/Text';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useAdhkar, useChapter, useCounts } from '../../utils/library/hooks/adhkar';
import { useSavePlace } from '../../utils/library/hooks/useSavePlace';
import { sessionProgress } from '../../utils/library/rules/dhikrSteps';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { Blocks } from './Blocks';
import { blocksOfDhikr } from './Dhikr';
import { Missing } from './Missing';

/** @typedef {import('../../utils/library/sql/texts').Item} Item */

/**
 * A chapter of adhkar as one page, with a counter under each.
 * @param {{ section: import('../../utils/library/rules/library').Section, category: string }} props
 */
export function Session({ section, category }) {
  const t = useStringsOf(libraryStrings);
  const query = useChapter(section, category);
  const chapter = query.data;
  const counts = useCounts();
  const data = chapter && counts ? { ...chapter, counts } : undefined;
  const title = chapter?.items[0]?.trail.at(-1)?.name ?? t.sections[section];
  useFocusEffect(keepScreenAwake);
  return (
    <Screen title={title} actions={<FontSizeButton />} query={{ ...query, data }}>
      {(loaded) => (loaded.items.length > 0 ? <Recitation title={title} {...loaded} /> : <Missing />)}
    </Screen>
  );
}

/** @param {{ title: string, items: Item[], steps: import('../../utils/library/rules/dhikrSteps').Step[][], counts: Record<string, number> }} props */
function Recitation({ title, items, steps, counts }) {
  const adhkar = useAdhkar();
  const t = useStringsOf(libraryStrings).session;
  const bottom = useFootInset();
  const [isResetting, setResetting] = useState(false);
  const { done, total, isBegun, resumeAt } = sessionProgress(steps, counts);
  useSavePlace(items[0].section === 'fortress' ? items[0] : null, 0);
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
  const ids = steps.flat().map(({ id }) => id);
  return (
    <>
      <Blocks
        key={start}
        label={title}
        blocks={start > 0 ? [earlier, ...blocks] : blocks}
        autoFocus={start !== firstStart}
      />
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
          onConfirm={() => adhkar.reset(ids)}
          onClose={() => setResetting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { ...row, paddingStart: space.lg, paddingEnd: space.xs },
});
