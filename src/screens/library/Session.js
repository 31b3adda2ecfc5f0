import { useFocusEffect } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Loaded } from '../../components/Loaded';
import { ProgressBar } from '../../components/ProgressBar';
import { Prose } from '../../components/Prose';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { column, row, space, themedStyles } from '../../components/theme';
import { DHIKR_COUNTS, resetCounts } from '../../utils/data/dhikrCounts';
import { readChapter } from '../../utils/data/library';
import { sessionProgress } from '../../utils/domain/library';
import { useContent } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { Blocks } from './Blocks';
import { Counter, useTodaysCounts } from './Counter';
import { FontSizeButton } from '../../components/FontSizeButton';
import { ItemActions } from './ItemActions';
import { ItemAudio } from './ItemAudio';
import { Missing } from './Missing';
import { useSavePlace } from './useSavePlace';

/** @typedef {import('../../utils/data/library').Item} Item */

/**
 * A chapter of adhkar as one page, with a counter under each.
 * @param {{ section: import('../../utils/domain/library').Section, category: string }} props
 */
export function Session({ section, category }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings);
  const chapter = useContent('catalog', readChapter, section, category);
  const counts = useTodaysCounts();
  const title = chapter.value?.[0]?.trail.at(-1)?.name ?? t.sections[section];
  useFocusEffect(keepScreenAwake);
  return (
    <Screen title={title} onBack={navigation.goBack} actions={<FontSizeButton />}>
      <Loaded query={chapter}>
        {(items) => {
          if (items.length === 0) return <Missing />;
          // The adhkar can be read even if the counts cannot; a tap then says that it was not saved.
          const readable = counts.error ? { ...counts, value: {} } : counts;
          return <Loaded query={readable}>{(today) => <Recitation items={items} counts={today} />}</Loaded>;
        }}
      </Loaded>
    </Screen>
  );
}

/** @param {{ items: Item[], counts: Record<string, number> }} props */
function Recitation({ items, counts }) {
  const styles = useStyles();
  const { user } = useServices();
  const t = useStringsOf(libraryStrings).session;
  const { bottom } = useSafeAreaInsets();
  const [isResetting, setResetting] = useState(false);
  const { done, total, isBegun, resumeAt } = sessionProgress(items, counts);
  useSavePlace(items[0].section === 'fortress' ? items[0] : null, 0);
  const ids = items.map(({ id }) => id);
  return (
    <>
      <Blocks
        openAt={resumeAt}
        blocks={items.map((item) => (
          <Dhikr key={item.id} item={item} count={counts[item.id] ?? 0} />
        ))}
      />
      {total > 0 && (
        <View style={[column, { paddingBottom: bottom }]}>
          <ProgressBar fraction={done / total} label={t.progress} />
          <View style={styles.status}>
            <Text role="status" aria-live="polite" variant="strong" color="accent" style={styles.grow}>
              {t.status(done, total)}
            </Text>
            <IconButton icon="restart" label={t.reset} disabled={!isBegun} onPress={() => setResetting(true)} />
          </View>
        </View>
      )}
      {isResetting && (
        <ConfirmSheet
          question={t.resetQuestion}
          warning={t.resetWarning}
          confirm={t.resetConfirm}
          onConfirm={() => user.write(DHIKR_COUNTS, (db) => resetCounts(db, ids))}
          onClose={() => setResetting(false)}
        />
      )}
    </>
  );
}

const Dhikr = memo(function Dhikr(/** @type {{ item: Item, count: number }} */ { item, count }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const [isSourceShown, setSourceShown] = useState(false);
  return (
    <View testID={item.id} style={styles.dhikr}>
      <Prose selectable>{item.body}</Prose>
      {item.repeat ? <Counter id={item.id} count={count} target={item.repeat} /> : null}
      {item.remark ? (
        <Prose small color="gold">
          {item.remark}
        </Prose>
      ) : null}
      <ItemAudio item={item} />
      <View style={styles.actions}>
        <ItemActions item={item} />
        <Button
          kind="plain"
          icon={isSourceShown ? 'chevron-up' : 'chevron-down'}
          label={t.source}
          onPress={() => setSourceShown(!isSourceShown)}
        />
      </View>
      {isSourceShown && (
        <Prose small color="muted" aria-live="polite">
          {item.source ?? t.origin(item)}
        </Prose>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  dhikr: { paddingTop: space.lg, paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  actions: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -space.sm },
  status: { ...row, paddingStart: space.lg, paddingEnd: space.xs },
  grow: { flex: 1 },
}));
