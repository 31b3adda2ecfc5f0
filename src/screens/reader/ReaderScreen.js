import { useFocusEffect } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { layout } from '../../components/theme';
import { Failure, Loading } from '../../components/ui/Message';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahReading } from '../../utils/khatmah/hooks';
import { useFontScale, useHasScreenReader } from '../../utils/platform/access';
import { moveFocus } from '../../utils/platform/focus';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useSurahText } from '../../utils/quran/hooks';
import { pageOf, parseAyahRef } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { AyahList } from './AyahList';
import { AyahSheet } from './AyahSheet';
import { HidingButton, HidingContext, useHiding } from './hiddenAyahs';
import { useReaderPosition } from './useReaderPosition';
import { ViewButton } from './ViewButton';
import { VisitBar } from './VisitBar';

/** @param {{ route: { params: import('../../navigation/routes').Routes['Reader'] } }} props */
export function ReaderScreen({ route: { params } }) {
  const t = useStringsOf(quranStrings);
  const parsed = parseAyahRef(params.surah, params.ayah);
  if (!parsed.problem) return <Reader address={parsed.ref} isVisit={Boolean(params.visit)} />;
  const help = parsed.problem === 'ayah' ? t.noSuchAyah(parsed.surah) : t.noSuchSurah;
  return <NotFound title={t.notFound.ayah} help={help} />;
}

/** @param {{ address: import('../../utils/quran/rules/quran').AyahRef, isVisit: boolean }} props */
function Reader({ address, isVisit }) {
  const t = useStringsOf(quranStrings);
  const size = useSetting('fontSize');
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // A phone's screen reader takes a text as one thing, whatever spans it has.
  const isApart = useHasScreenReader();
  const { top, jumps, onJump, onScrollTo } = useReaderPosition(address, isVisit);
  const { ayahs, failed, reload } = useSurahText(top.surah);
  const [openAyah, setOpenAyah] = useState(/** @type {typeof address | null} */ (null));
  const [hiding, toggleHiding] = useHiding();
  useFocusEffect(keepScreenAwake);
  useKhatmahReading({ first: pageOf(top), last: pageOf(top) }, isVisit);

  // The bars' buttons go away when pressed, and leave the focus with the page. After starting again, the heading takes it.
  const page = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  const keepFocus = () => moveFocus(page.current);
  const isTurning = useRef(false);
  const onTurn = (/** @type {typeof address} */ ref) => {
    isTurning.current = true;
    onJump(ref);
  };
  const headingRef = (/** @type {import('react-native').ViewInstance | null} */ heading) => {
    if (!heading || !isTurning.current) return;
    isTurning.current = false;
    moveFocus(heading);
  };

  // After a jump, or a change to every row's height, the list starts afresh at the ayah on top.
  const listKey = [jumps, size, width, fontScale, isApart].join();
  const actions = (
    <>
      <HidingButton isOn={Boolean(hiding)} onToggle={toggleHiding} />
      <FontSizeButton />
      <ViewButton to="page" at={top} isVisit={isVisit} />
    </>
  );
  return (
    <Screen
      title={t.surahTitle(top.surah)}
      subtitle={t.position(top)}
      actions={actions}
      footer={isVisit && <VisitBar keepFocus={keepFocus} />}
    >
      {ayahs && (
        <View ref={page} collapsable={false} style={layout.fill}>
          <HidingContext value={hiding}>
            <AyahList
              key={listKey}
              ayahs={ayahs}
              size={size}
              isApart={isApart}
              openAt={top}
              onScrollTo={onScrollTo}
              onJump={onJump}
              onTurn={onTurn}
              headingRef={headingRef}
              keepFocus={keepFocus}
              onOpenAyah={setOpenAyah}
            />
          </HidingContext>
        </View>
      )}
      {!ayahs && !failed && <Loading />}
      {failed && <Failure title={t.reader.failed} help={t.reader.failedHelp} onRetry={reload} />}
      {openAyah && <AyahSheet ayah={openAyah} onClose={() => setOpenAyah(null)} />}
    </Screen>
  );
}
