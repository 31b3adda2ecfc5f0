import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, row, space } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { FilterBox } from '../../components/ui/FilterBox';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { useOpenReader } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { useOnlineSearch } from '../../utils/search/hooks/useOnlineSearch';
import { useSearch } from '../../utils/search/hooks/useOutcome';
import { isSearchable, parseQuery } from '../../utils/search/rules/query';
import { searchStrings } from '../../utils/search/strings/search';
import { RootOffer } from '../study/RootOffer';
import { Advice } from './Advice';
import { OnlineNote } from './OnlineNote';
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
  const submit = () => (query.kind === 'reference' ? openReader(query.ref, { visit: true }) : online.ask());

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
      {isSearchable(query) ? <Results query={query} hits={online.hits} /> : <Unsearchable query={query} />}
    </Screen>
  );
}

/** @param {{ query: Exclude<import('../../utils/search/rules/query').Query, import('../../utils/search/sql/sources').Searchable> }} props */
function Unsearchable({ query }) {
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(searchStrings);
  const [title, help] =
    query.kind === 'noSuchAyah'
      ? [shared.notFound.ayah, shared.noSuchAyah(query.surah)]
      : {
          empty: [t.intro, t.introHelp],
          tooLong: [t.tooLong, t.tooLongHelp],
          noSuchSurah: [shared.notFound.ayah, shared.noSuchSurah],
        }[query.kind];
  return <Advice title={title} help={help} />;
}

const styles = StyleSheet.create({
  bar: { ...column, ...row, minHeight: 66, paddingVertical: space.xs, paddingStart: space.xs, paddingEnd: space.lg },
  box: { flex: 1 },
});
