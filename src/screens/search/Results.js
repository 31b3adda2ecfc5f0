import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Failure, Loading } from '../../components/Message';
import { Heading, Text } from '../../components/Text';
import { row, space } from '../../components/theme';
import { useOpenReader } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { searchStrings } from '../../utils/i18n/search';
import { PREVIEW_SIZE } from '../../utils/services/search';
import { Advice } from './Advice';
import { GroupFilter } from './GroupFilter';
import { ResultRow } from './ResultRow';
import { useOutcome } from './useOutcome';
import { usePages } from './usePages';

/** @typedef {import('../../utils/services/search').ShownGroup} ShownGroup */
/** @typedef {{ id: string, content: import('react').ReactElement }} Line */

const ROW_HEIGHT = 130;

/** @param {{ item: Line }} props */
const Row = ({ item }) => item.content;

/** @type {(result: import('../../utils/data/search').Result) => Line} */
const resultLine = (result) => ({ id: result.id, content: <ResultRow result={result} /> });

/** @param {{ query: import('../../utils/data/search').Searchable }} props */
export function Results({ query }) {
  const t = useStringsOf(searchStrings);
  const { outcome, retry } = useOutcome(query);
  const [chosenType, choose] = useState(/** @type {string | null} */ (null));
  if (!outcome) return <Loading />;

  const { groups, pending, failed, serial } = outcome;
  const surah = outcome.query.kind === 'words' ? outcome.query.surah : undefined;
  if (groups.length === 0 && pending.length === 0 && failed.length === 0 && !surah) {
    return <Advice title={t.nothing} help={t.nothingHelp} />;
  }

  /** @type {Line[]} */
  const notes = [];
  if (failed.length > 0) {
    const content = <Failure inline title={t.failed} help={t.failedHelp(failed)} onRetry={retry} />;
    notes.push({ id: 'failed', content });
  } else if (pending.length > 0) {
    notes.push({ id: 'pending', content: <Searching /> });
  }
  const lead = surah ? [{ id: 'surah', content: <SurahShortcut surah={surah} /> }] : [];

  const isAlone = groups.length === 1 && pending.length === 0;
  const chosen = isAlone ? groups[0] : groups.find(({ type }) => type === chosenType);
  const overview = groups.flatMap((group) => [
    { id: group.type, content: <GroupHeading group={group} onShowAll={() => choose(group.type)} /> },
    ...group.preview.map(resultLine),
  ]);
  return (
    <>
      <GroupFilter groups={groups} chosen={chosen?.type ?? null} isFinal={pending.length === 0} onChoose={choose} />
      {chosen ? (
        <WholeGroup
          key={`${serial} ${chosen.type} ${pending.includes(chosen.type)}`}
          group={chosen}
          lead={lead}
          notes={notes}
        />
      ) : (
        <List key={serial} items={[...lead, ...overview, ...notes]} Row={Row} rowHeight={ROW_HEIGHT} />
      )}
    </>
  );
}

/** @param {{ group: ShownGroup, lead: Line[], notes: Line[] }} props */
function WholeGroup({ group, lead, notes }) {
  const shared = useStrings();
  const t = useStringsOf(searchStrings);
  const { results, isLoading, error, loadMore } = usePages(group);
  const lines = [...lead, { id: group.type, content: <GroupHeading group={group} /> }, ...results.map(resultLine)];
  if (results.length < group.total) {
    const content = error ? (
      <Failure inline title={t.failed} help={shared.loadFailedHelp} onRetry={loadMore} />
    ) : (
      <View style={styles.note}>
        <Button kind="outlined" label={t.more(results.length, group.total)} disabled={isLoading} onPress={loadMore} />
      </View>
    );
    lines.push({ id: 'more', content });
  }
  return <List items={[...lines, ...notes]} Row={Row} rowHeight={ROW_HEIGHT} />;
}

/** @param {{ group: ShownGroup, onShowAll?: () => void }} props */
function GroupHeading({ group, onShowAll }) {
  const t = useStringsOf(searchStrings);
  return (
    <View testID={`group-${group.type}`} style={styles.heading}>
      <View style={styles.titles}>
        <Heading>{t.groups[group.type]}</Heading>
        <Text variant="caption">{(group.isCorrected ? t.corrected : t.results)(group.total)}</Text>
      </View>
      {onShowAll && group.total > PREVIEW_SIZE && <Button kind="plain" label={t.showAll} onPress={onShowAll} />}
    </View>
  );
}

/** @param {{ surah: number }} props */
function SurahShortcut({ surah }) {
  const openReader = useOpenReader();
  return (
    <ListRow
      variant="title"
      color="accent"
      title={useStrings().surahTitle(surah)}
      detail={useStringsOf(searchStrings).openSurah}
      leading={<Icon name="book-open-page-variant-outline" />}
      onPress={() => openReader({ surah, ayah: 1 }, { visit: true })}
    />
  );
}

function Searching() {
  return (
    <View style={styles.note}>
      <Loading />
      <Text variant="caption" center>
        {useStringsOf(searchStrings).searching}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...row, minHeight: 60, paddingTop: space.md },
  titles: { ...row, flex: 1, flexWrap: 'wrap', columnGap: space.md },
  note: { gap: space.sm, paddingVertical: space.xl },
});
