import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { column, row, space } from '../../components/theme';
import { MAX_QUERY_LENGTH, parseQuery } from '../../utils/domain/search/query';
import { useAppNavigation, useOpenReader } from '../../utils/hooks/routes';
import { useService, useStrings, useStringsOf } from '../../utils/hooks/services';
import { searchStrings } from '../../utils/i18n/search';
import { createSearch } from '../../utils/services/search';
import { Advice } from './Advice';
import { Results } from './Results';
import { SearchBox } from './SearchBox';

/** @param {{ route: { params?: { q?: string } } }} props */
export function SearchScreen({ route }) {
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  const { back } = useStrings();
  const search = useService(createSearch);
  useEffect(() => void search.prepare(), [search]);

  // The link holds the query, so that it outlasts a reload. A query too long to search stays out of it.
  const linked = String(route.params?.q ?? '');
  const [isTooLong, setTooLong] = useState(false);
  const query = useMemo(() => (isTooLong ? TOO_LONG : parseQuery(linked)), [isTooLong, linked]);

  /** @param {string} text */
  function ask(text) {
    setTooLong(text.length > MAX_QUERY_LENGTH);
    if (text.length <= MAX_QUERY_LENGTH) navigation.setParams({ q: text || undefined });
  }

  /** @param {string} text */
  function submit(text) {
    const submitted = parseQuery(text);
    if (submitted.kind === 'reference') openReader(submitted.ref, { visit: true });
  }

  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon="arrow-right" label={back} onPress={navigation.goBack} />
        <View style={styles.box}>
          <SearchBox linked={linked} onAsk={ask} onSubmit={submit} />
        </View>
      </View>
      {query.kind === 'words' || query.kind === 'reference' ? (
        <Results query={query} />
      ) : (
        <Unsearchable query={query} />
      )}
    </Screen>
  );
}

const TOO_LONG = /** @type {const} */ ({ kind: 'tooLong' });

/** @param {{ query: Exclude<import('../../utils/domain/search/query').Query, import('../../utils/data/search').Searchable> }} props */
function Unsearchable({ query }) {
  const shared = useStrings();
  const t = useStringsOf(searchStrings);
  const [title, help] =
    query.kind === 'noSuchAyah'
      ? [shared.notFound.ayah, shared.noSuchAyah(query.surah)]
      : {
          empty: [t.intro, t.introHelp],
          noWords: [t.noWords, t.noWordsHelp],
          tooLong: [t.tooLong, t.tooLongHelp],
          noSuchSurah: [shared.notFound.ayah, shared.noSuchSurah],
        }[query.kind];
  return <Advice title={title} help={help} />;
}

const styles = StyleSheet.create({
  bar: { ...column, ...row, minHeight: 66, paddingStart: space.xs, paddingEnd: space.lg },
  box: { flex: 1 },
});
