import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Destinations } from '../../components/quran/Destinations';
import { column, space } from '../../components/theme';
import { Failure } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useStringsOf } from '../../utils/core/hooks/services';
import { listProps } from '../../utils/platform/shell';
import { useMerged } from '../../utils/search/hooks/useMerged';
import { useOutcome } from '../../utils/search/hooks/useOutcome';
import { searchStrings } from '../../utils/search/strings/search';
import { Advice } from './Advice';
import { GroupFilter, useChosenGroup } from './GroupFilter';
import { GroupHeading } from './GroupHeading';
import { ResultRow } from './ResultRow';
import { WholeGroup } from './WholeGroup';

/** @typedef {import('../../utils/search/online').ShownGroup} ShownGroup */

/** @param {{ query: import('../../utils/search/sql/sources').Searchable, hits?: import('../../utils/search/hooks/useMerged').Hits }} props */
export function Results({ query, hits }) {
  const t = useStringsOf(searchStrings);
  const { outcome: local, retry } = useOutcome(query);
  const outcome = useMerged(local, local?.query === query ? hits : undefined);
  const total = outcome?.groups.reduce((sum, group) => sum + group.total, 0) ?? 0;
  return (
    <>
      <UnseenStatus>{outcome?.pending.length === 0 ? t.results(total) : ''}</UnseenStatus>
      {outcome && <Groups outcome={outcome} onRetry={retry} />}
    </>
  );
}

/** @param {{ outcome: NonNullable<ReturnType<typeof useMerged>>, onRetry: () => void }} props */
function Groups({ outcome: { query, groups, pending, failed }, onRetry }) {
  const t = useStringsOf(searchStrings);
  const [chosenType, choose] = useChosenGroup(query);
  const [options] = useState(
    () => /** @type {Map<string | null, import('react-native').ViewInstance | null>} */ (new Map()),
  );
  const showAll = (/** @type {string} */ type) => {
    // The button that was pressed is about to go.
    options.get(type)?.focus();
    choose(type);
  };

  const isFinal = pending.length === 0;
  const lead = query.places.length > 0 ? <Destinations places={query.places} visit /> : null;
  const failure = failed.length > 0 && (
    <Failure inline title={t.failed} help={t.failedHelp(failed)} onRetry={onRetry} />
  );
  if (groups.length === 0 && isFinal && !lead && !failure) {
    const [title, help] = query.kind === 'noWords' ? [t.noWords, t.noWordsHelp] : [t.nothing, t.nothingHelp];
    return <Advice title={title} help={help} />;
  }

  const chosen = groups.find(({ type }) => type === chosenType) ?? (groups.length === 1 && isFinal ? groups[0] : null);
  return (
    <>
      <GroupFilter
        groups={groups}
        chosen={chosen?.type ?? null}
        isFinal={isFinal}
        onChoose={choose}
        onDrawn={(type, option) => options.set(type, option)}
      />
      {chosen ? (
        <WholeGroup key={`${chosen.type} ${chosen.serial}`} group={chosen} lead={lead} failure={failure} />
      ) : (
        <Overview query={query}>
          {lead}
          {groups.map((group) => (
            <Preview key={group.type} group={group} onShowAll={showAll} />
          ))}
          {failure ||
            (!isFinal && (
              <Text variant="caption" center style={styles.searching}>
                {t.searching}
              </Text>
            ))}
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
  const view = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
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

/** @param {{ group: ShownGroup, onShowAll: (type: string) => void }} props */
function Preview({ group, onShowAll }) {
  return (
    <>
      <GroupHeading group={group} onShowAll={() => onShowAll(group.type)} />
      {group.preview.map((result) => (
        <ResultRow key={result.id} result={result} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { ...column, paddingHorizontal: space.lg },
  searching: { paddingVertical: space.xl },
});
