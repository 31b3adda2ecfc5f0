import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Failure, Loading } from '../../components/Message';
import { Heading, Text } from '../../components/Text';
import { column, row, space } from '../../components/theme';
import { useOpenReader } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { searchStrings } from '../../utils/i18n/search';
import { listProps } from '../../utils/platform/shell';
import { PREVIEW_SIZE } from '../../utils/services/search';
import { Advice } from './Advice';
import { GroupFilter } from './GroupFilter';
import { ResultRow } from './ResultRow';
import { useMerged } from './useMerged';
import { useOutcome } from './useOutcome';
import { usePages } from './usePages';

/** @typedef {import('../../utils/services/onlineSearch').ShownGroup} ShownGroup */
/** @typedef {{ id: string, content: import('react').ReactNode }} Line */

const ROW_HEIGHT = 130;

/** @param {{ item: Line }} props */
const Row = ({ item }) => item.content;

/** @param {{ query: import('../../utils/data/search').Searchable, hits?: import('./useMerged').Hits }} props */
export function Results({ query, hits }) {
  const t = useStringsOf(searchStrings);
  const { outcome: local, retry } = useOutcome(query);
  const outcome = useMerged(local, local?.query === query ? hits : undefined);
  const [chosenType, choose] = useState(/** @type {string | null} */ (null));
  if (!outcome) return <Loading />;

  const { groups, pending, failed } = outcome;
  const surah = outcome.query.kind === 'words' ? outcome.query.surah : undefined;
  if (groups.length === 0 && pending.length === 0 && failed.length === 0 && !surah) {
    return <Advice title={t.nothing} help={t.nothingHelp} />;
  }

  const lead = surah ? <SurahShortcut surah={surah} /> : null;
  const failure = failed.length > 0 && <Failure inline title={t.failed} help={t.failedHelp(failed)} onRetry={retry} />;
  const isFinal = pending.length === 0;
  const chosen = groups.length === 1 && isFinal ? groups[0] : groups.find(({ type }) => type === chosenType);
  return (
    <>
      <GroupFilter groups={groups} chosen={chosen?.type ?? null} isFinal={isFinal} onChoose={choose} />
      {chosen ? (
        <WholeGroup key={`${chosen.type} ${chosen.serial}`} group={chosen} lead={lead} failure={failure} />
      ) : (
        <Overview query={outcome.query}>
          {lead}
          {groups.map((group) => (
            <Preview key={group.type} group={group} onChoose={choose} />
          ))}
          {failure || (!isFinal && <Searching />)}
        </Overview>
      )}
    </>
  );
}

/**
 * Its few rows change a group at a time. A list would measure them all again for every query.
 * @param {import('react').PropsWithChildren<{ query: unknown }>} props
 */
function Overview({ query, children }) {
  const view = useRef(/** @type {ScrollView | null} */ (null));
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) view.current?.scrollTo({ y: 0, animated: false });
  }, [query]);
  return (
    <ScrollView
      ref={view}
      {...listProps}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={100}
      contentContainerStyle={[styles.overview, { paddingBottom: useSafeAreaInsets().bottom + space.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const Preview = memo(
  /** @param {{ group: ShownGroup, onChoose: (type: string) => void }} props */
  function Preview({ group, onChoose }) {
    return (
      <>
        <GroupHeading group={group} onShowAll={() => onChoose(group.type)} />
        {group.preview.map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </>
    );
  },
);

/** @param {{ group: ShownGroup, lead: import('react').ReactNode, failure: import('react').ReactNode }} props */
function WholeGroup({ group, lead, failure }) {
  const shared = useStrings();
  const t = useStringsOf(searchStrings);
  const { results, isLoading, error, loadMore } = usePages(group);
  const more = error ? (
    <Failure inline title={t.failed} help={shared.loadFailedHelp} onRetry={loadMore} />
  ) : (
    <View style={styles.note}>
      <Button kind="outlined" label={t.more(results.length, group.total)} disabled={isLoading} onPress={loadMore} />
    </View>
  );
  const lines = [
    { id: 'lead', content: lead },
    { id: 'heading', content: <GroupHeading group={group} /> },
    ...results.map((result) => ({ id: result.id, content: <ResultRow result={result} /> })),
    { id: 'more', content: results.length < group.total && more },
    { id: 'failure', content: failure },
  ];
  return <List items={lines.filter(({ content }) => content)} Row={Row} rowHeight={ROW_HEIGHT} />;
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
  overview: { ...column, paddingHorizontal: space.lg },
  heading: { ...row, minHeight: 60, paddingTop: space.md },
  titles: { ...row, flex: 1, flexWrap: 'wrap', columnGap: space.md },
  note: { gap: space.sm, paddingVertical: space.xl },
});
