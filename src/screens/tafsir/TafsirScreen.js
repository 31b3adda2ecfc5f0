import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useTafsir } from '../../utils/library/hooks/texts';
import { joinMarked } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { readerParams } from '../../utils/quran/hooks';
import { parseAyahRef } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { PageBar } from '../library/PageBar';
import { AyahSheet } from '../reader/AyahSheet';
import { TafsirText } from './TafsirText';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/** @param {{ route: { params: import('../../navigation/routes').Routes['Tafsir'] } }} props */
export function TafsirScreen({ route: { params } }) {
  const t = useStringsOf(quranStrings);
  const parsed = parseAyahRef(params.surah, params.ayah);
  if (!parsed.problem) return <Tafsir address={parsed.ref} />;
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
  return { ...items[at.ayah - span.first], title, body: text, marks: { body: marks }, remark };
}

/**
 * @param {NonNullable<ReturnType<typeof useTafsir>['data']>} found
 * @param {(span: import('../../utils/library/rules/markedText').Span) => string} titleOf
 */
function pageOf({ at, passage, ayahs }, titleOf) {
  const span = passage?.span ?? { surah: at.surah, first: at.ayah, last: at.ayah };
  const item = passage && asItem(passage, at, titleOf(span));
  return { at, span, ayahs, item, previous: passage?.previous, next: passage?.next };
}

/** @param {{ address: AyahRef }} props */
function Tafsir({ address }) {
  const navigation = useAppNavigation();
  const { surahTitle } = useStringsOf(quranStrings);
  const t = useStringsOf(libraryStrings);
  const [openAyah, setOpenAyah] = useState(/** @type {AyahRef | null} */ (null));
  useFocusEffect(keepScreenAwake);

  const query = useTafsir(address);
  const page = query.data && pageOf(query.data, t.tafsir.span);
  /** @param {AyahRef | null} [other] */
  const turnTo = (other) => (other ? () => navigation.setParams(readerParams(other)) : undefined);

  return (
    <Screen
      title={t.sections.tafsir}
      subtitle={surahTitle((page?.at ?? address).surah)}
      onBack={navigation.goBack}
      actions={<FontSizeButton />}
      footer={
        page?.item && (
          <PageBar
            item={page.item}
            status={t.named(t.origin(page.item), surahTitle(page.at.surah))}
            onPrevious={turnTo(page.previous)}
            onNext={turnTo(page.next)}
          />
        )
      }
    >
      <Loaded query={{ ...query, data: page }}>
        {({ at, span, ayahs, item }) => (
          <TafsirText key={JSON.stringify(span)} {...{ at, span, ayahs, item }} onOpenAyah={setOpenAyah} />
        )}
      </Loaded>
      {openAyah && <AyahSheet isOverTafsir ayah={openAyah} onClose={() => setOpenAyah(null)} />}
    </Screen>
  );
}
