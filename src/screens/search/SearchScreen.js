import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Destinations, useGoTo } from '../../components/quran/Destinations';
import { column, row, space } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { FilterBox } from '../../components/ui/FilterBox';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { listProps } from '../../utils/platform/shell';
import { useOpenReader } from '../../utils/quran/hooks';
import { useOnlineSearch } from '../../utils/search/hooks/useOnlineSearch';
import { useSearch } from '../../utils/search/hooks/useOutcome';
import { useRememberSearch } from '../../utils/search/hooks/useRecentSearches';
import { isSearchable, parseQuery } from '../../utils/search/rules/query';
import { destinationStrings } from '../../utils/search/strings/destinations';
import { searchStrings } from '../../utils/search/strings/search';
import { RootOffer } from '../study/RootOffer';
import { Advice } from './Advice';
import { OnlineNote } from './OnlineNote';
import { RecentSearches } from './RecentSearches';
import { TypedText } from './ResultRow';
import { Results } from './Results';
import { useLinkedText } from './useLinkedText';

/** @param {{ route: { params?: { q?: string } } }} props */
export function SearchScreen({ route }) {
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  const { back } = useStrings();
  const t = useStringsOf(searchStrings);
  const search = useSearch();
  useEffect(() => void search.prepare(), [search]);

  const { text, asked, setText } = useLinkedText(String(route.params?.q ?? ''));
  const [startsEmpty] = useState(text === '');
  const query = parseQuery(asked);
  const online = useOnlineSearch(query);
  const typedRef = useRef(asked);
  useEffect(() => {
    typedRef.current = asked;
  }, [asked]);
  const remember = useRememberSearch(typedRef);
  const goTo = useGoTo({ visit: true });

  function submit() {
    if (query.kind === 'reference') return openReader(query.ref, { visit: true });
    if (query.kind === 'places') return goTo(query.places[0]);
    if (isSearchable(query)) remember();
    return online.ask();
  }

  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon="arrow-right" label={back} onPress={navigation.goBack} />
        <View style={styles.box}>
          <FilterBox
            label={t.box}
            placeholder={useFontScale() > 1 ? t.shortBox : t.box}
            value={text}
            onChange={setText}
            onSubmitEditing={submit}
            autoFocus={startsEmpty}
            autoCapitalize="none"
          />
        </View>
      </View>
      {online.isOn && (query.kind === 'words' || online.status === 'offline') && (
        <OnlineNote status={online.status} onAsk={online.ask} />
      )}
      {query.kind === 'words' && <RootOffer text={query.text} />}
      <TypedText value={typedRef}>
        {isSearchable(query) ? (
          <Results query={query} hits={online.hits} />
        ) : (
          <Unsearchable query={query} onSearch={setText} />
        )}
      </TypedText>
    </Screen>
  );
}

/**
 * @param {{
 *   query: Exclude<import('../../utils/search/rules/query').Query, import('../../utils/search/sql/sources').Searchable>,
 *   onSearch: (text: string) => void,
 * }} props
 */
function Unsearchable({ query, onSearch }) {
  const { outOfRange } = useStringsOf(destinationStrings);
  const t = useStringsOf(searchStrings);
  if (query.kind === 'outOfRange') return <Advice {...outOfRange(query.problem)} />;
  if (query.kind === 'tooLong') return <Advice title={t.tooLong} help={t.tooLongHelp} />;
  return (
    <ScrollView {...listProps} contentContainerStyle={styles.rows}>
      {query.kind === 'places' ? <Destinations places={query.places} visit /> : <RecentSearches onChoose={onSearch} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, ...row, minHeight: 66, paddingVertical: space.xs, paddingStart: space.xs, paddingEnd: space.lg },
  box: { flex: 1 },
  rows: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
