import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { column, space } from '../../components/theme';
import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useTafsir } from '../../utils/library/hooks/texts';
import { joinMarked } from '../../utils/library/rules/markedText';
import { parseTafsir } from '../../utils/library/rules/tafsirs';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { readerParams } from '../../utils/quran/hooks';
import { parseAyahRef } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useMatches } from '../../utils/search/hooks/useMatches';
import { MatchBar } from '../library/MatchBar';
import { PageBar } from '../library/PageBar';
import { AyahSheet } from '../reader/AyahSheet';
import { SwipeToTurn } from './SwipeToTurn';
import { TafsirText } from './TafsirText';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/** @param {{ route: { params: import('../../navigation/routes').Routes['Tafsir'] } }} props */
export function TafsirScreen({ route: { params } }) {
  const t = useStringsOf(quranStrings);
  const parsed = parseAyahRef(params.surah, params.ayah);
  if (!parsed.problem) return <Tafsir address={parsed.ref} linked={parseTafsir(params.work)} match={params.match} />;
  const help = parsed.problem === 'ayah' ? t.noSuchAyah(parsed.surah) : t.noSuchSurah;
  return <NotFound title={t.notFound.ayah} help={help} />;
}

/**
 * A whole passage as one item, under the id of the ayah that was asked for.
 * @type {(passage: import('../../utils/library/sql/texts').Passage, at: AyahRef, title: string) => import('../../utils/library/sql/texts').Item}
 */
function asItem({ span, items }, at, title) {
  const distinct = items.filter(({ body }, index) => body !== items[index - 1]?.body);
  const { text, marks } = joinMarked(
    distinct.map((item) => ({ text: item.body, marks: item.marks?.body ?? [] })),
    ' ',
  );
  const remark = items.flatMap((item) => item.remark ?? []).join(' ');
  return { ...(items[at.ayah - span.first] ?? items[0]), title, body: text, marks: { body: marks }, remark };
}

/**
 * @param {NonNullable<ReturnType<typeof useTafsir>['data']>} found
 * @param {(span: import('../../utils/library/rules/markedText').Span) => string} titleOf
 */
function pageOf({ work, at, passage, ayahs }, titleOf) {
  const span = passage?.span ?? { surah: at.surah, first: at.ayah, last: at.ayah };
  const item = passage && asItem(passage, at, titleOf(span));
  return { work, at, span, ayahs, item, previous: passage?.previous, next: passage?.next };
}

/**
 * @param {{ address: AyahRef, linked?: import('../../utils/library/rules/tafsirs').Tafsir, match?: string }} props
 *   A link's own tafsir does not change the chosen one.
 */
function Tafsir({ address, linked, match }) {
  const navigation = useAppNavigation();
  const { changeSettings } = useServices();
  const { surahTitle } = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings);
  const [openAyah, setOpenAyah] = useState(/** @type {AyahRef | null} */ (null));
  useFocusEffect(keepScreenAwake);

  const chosen = useSetting('tafsir');
  const work = linked ?? chosen;
  const query = useTafsir(work, address);
  const page = query.data && pageOf(query.data, t.tafsir.span);
  const matches = useMatches(page?.item, match);
  /** @param {AyahRef | null} [other] */
  const turnTo = (other) =>
    other ? () => navigation.setParams({ ...readerParams(other), match: undefined }) : undefined;
  const turns = { onPrevious: turnTo(page?.previous), onNext: turnTo(page?.next) };
  /** @param {typeof work} tafsir */
  function choose(tafsir) {
    changeSettings({ tafsir });
    if (linked || match) navigation.setParams({ work: undefined, match: undefined });
  }

  return (
    <Screen
      title={t.tafsir.titles[work]}
      subtitle={surahTitle((page?.at ?? address).surah)}
      actions={<FontSizeButton />}
      footer={
        page?.item && (
          <>
            <MatchBar matches={matches} />
            <PageBar item={page.item} status={t.named(t.origin(page.item), surahTitle(page.at.surah))} {...turns} />
          </>
        )
      }
    >
      <View style={styles.works}>
        <Segments label={t.tafsir.choose} options={t.tafsir.names} value={work} onChange={choose} />
      </View>
      <SwipeToTurn {...turns}>
        <Loaded query={{ ...query, data: page }}>
          {(shown) => (
            <TafsirText
              key={JSON.stringify([shown.work, shown.span])}
              {...shown}
              item={matches?.item ?? shown.item}
              step={matches?.step}
              onOpenAyah={setOpenAyah}
            />
          )}
        </Loaded>
      </SwipeToTurn>
      {openAyah && <AyahSheet isOverTafsir ayah={openAyah} onClose={() => setOpenAyah(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ works: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm } });
