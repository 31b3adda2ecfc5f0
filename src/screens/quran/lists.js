import { StyleSheet, View } from 'react-native';
import { Destinations } from '../../components/quran/Destinations';
import { column, space } from '../../components/theme';
import { List } from '../../components/ui/List';
import { ListRow } from '../../components/ui/ListRow';
import { Message } from '../../components/ui/Message';
import { NumberStar } from '../../components/ui/Star';
import { LiveText, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { useOpenReader } from '../../utils/quran/hooks';
import { pageOf } from '../../utils/quran/rules/quran';
import { filterSurahs } from '../../utils/quran/rules/surahFilter';
import { quranStrings } from '../../utils/quran/strings';
import { parseBesideSurahs } from '../../utils/search/rules/destinations';
import { destinationStrings } from '../../utils/search/strings/destinations';

const LARGE_TEXT = 1.4;

/** @param {{ filter: string }} props */
export function SurahList({ filter }) {
  const t = useStringsOf(quranStrings);
  const entries = filterSurahs(filter).map((surah) => ({
    id: `surah-${surah.number}`,
    number: surah.number,
    title: surah.name,
    detail: t.surahFacts(surah),
    start: { surah: surah.number, ayah: 1 },
  }));
  const { outOfRange } = useStringsOf(destinationStrings);
  const { places, problem } = parseBesideSurahs(filter);
  const others = places.length > 0 && (
    <View style={styles.count}>
      <Destinations places={places} />
    </View>
  );
  if (entries.length === 0) {
    const advice = problem ? outOfRange(problem) : { title: t.index.noMatch, help: t.index.noMatchHelp };
    return others || <Message icon="magnify" {...advice} />;
  }
  return (
    <>
      {others}
      <LiveText variant="caption" style={[styles.count, filter === '' && styles.silent]}>
        {filter === '' ? '' : t.index.matches(entries.length)}
      </LiveText>
      {/* A new filter starts from the top, where its best match is. */}
      <List key={filter} items={entries} Row={IndexRow} rowHeight={79} />
    </>
  );
}

/**
 * @param {{
 *   item: { id: string, number: number, title: string, detail: string, start: import('../../utils/quran/rules/quran').AyahRef },
 * }} props
 */
function IndexRow({ item: { id, number, start, title, detail } }) {
  const t = useStringsOf(quranStrings);
  const openReader = useOpenReader();
  const page = t.page(pageOf(start));
  const isCrowded = useFontScale() > LARGE_TEXT;
  return (
    <ListRow
      title={title}
      detail={isCrowded ? `${detail}، ${page}` : detail}
      testID={id}
      variant="title"
      leading={<NumberStar number={number} />}
      trailing={!isCrowded && <Text variant="caption">{page}</Text>}
      onPress={() => openReader(start)}
    />
  );
}

const styles = StyleSheet.create({ count: { ...column, paddingHorizontal: space.lg }, silent: { height: 0 } });
