import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { FontSizeButton } from '../../components/FontSizeButton';
import { Loaded } from '../../components/Loaded';
import { MiniPlayer } from '../../components/MiniPlayer';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { readTafsir } from '../../utils/data/library';
import { joinMarked } from '../../utils/domain/markedText';
import { parseAyahRef } from '../../utils/domain/quran';
import { usePlayback } from '../../utils/hooks/player';
import { useContentQuery } from '../../utils/hooks/queries';
import { readerParams, useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStrings, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { PageBar } from '../library/PageBar';
import { useShownPage } from '../library/useShownPage';
import { AyahSheet } from '../reader/AyahSheet';
import { TafsirText } from './TafsirText';

/** @typedef {import('../../utils/domain/quran').AyahRef} AyahRef */

/** @param {{ route: { params: import('../../utils/hooks/routes').Routes['Tafsir'] } }} props */
export function TafsirScreen({ route: { params } }) {
  const t = useStrings();
  const parsed = parseAyahRef(params.surah, params.ayah);
  if (!parsed.problem) return <Tafsir address={parsed.ref} />;
  const help = parsed.problem === 'ayah' ? t.noSuchAyah(parsed.surah) : t.noSuchSurah;
  return <NotFound title={t.notFound.ayah} help={help} />;
}

/**
 * A whole passage as one item, under the id of the ayah that was asked for.
 * @type {(passage: import('../../utils/data/library').Passage, at: AyahRef, title: string) => import('../../utils/data/library').Item}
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

/** @param {{ address: AyahRef }} props */
function Tafsir({ address }) {
  const navigation = useAppNavigation();
  const { content, quran } = useServices();
  const { surahTitle } = useStrings();
  const t = useStringsOf(libraryStrings);
  const [openAyah, setOpenAyah] = useState(/** @type {AyahRef | null} */ (null));
  const isAtFoot = usePlayback((playback) => playback === null);
  useFocusEffect(keepScreenAwake);

  const query = useContentQuery(JSON.stringify(address), async () => {
    const [passage, ayahs] = await Promise.all([
      content.read('library', (db) => readTafsir(db, address)),
      quran.load(address.surah),
    ]);
    return { at: address, passage, ayahs };
  });
  const page = useShownPage(query);
  /** @param {AyahRef | null} other */
  const turnTo = (other) => (other ? () => navigation.setParams(readerParams(other)) : undefined);

  return (
    <Screen
      title={t.sections.tafsir}
      subtitle={surahTitle((page?.at ?? address).surah)}
      onBack={navigation.goBack}
      actions={<FontSizeButton />}
    >
      <Loaded query={{ ...query, value: page }}>
        {({ at, passage, ayahs }) => {
          const span = passage?.span ?? { surah: at.surah, first: at.ayah, last: at.ayah };
          const item = passage && asItem(passage, at, t.tafsir.span(span));
          return (
            <>
              <TafsirText key={JSON.stringify(span)} {...{ at, span, ayahs, item }} onOpenAyah={setOpenAyah} />
              {passage && item && (
                <PageBar
                  item={item}
                  status={t.named(t.origin(item), surahTitle(at.surah))}
                  isAtFoot={isAtFoot}
                  onPrevious={turnTo(passage.previous)}
                  onNext={turnTo(passage.next)}
                />
              )}
            </>
          );
        }}
      </Loaded>
      <MiniPlayer />
      {openAyah && <AyahSheet isOverTafsir ayah={openAyah} onClose={() => setOpenAyah(null)} />}
    </Screen>
  );
}
