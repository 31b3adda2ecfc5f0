import { useFocusEffect } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure, Loading } from '../../components/ui/Message';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { UnseenStatus } from '../../components/ui/UnseenStatus';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useKhatmahReading } from '../../utils/khatmah/hooks';
import { moveFocus } from '../../utils/platform/focus';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { pageParams, useMushaf } from '../../utils/quran/hooks';
import { parsePageLink } from '../../utils/quran/rules/page';
import { pagesIn, spreadOf } from '../../utils/quran/rules/pageFit';
import { ayahId, PAGE_STARTS, pageOf } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { AyahSheet } from '../reader/AyahSheet';
import { HidingButton, HidingContext, useHiding } from '../reader/hiddenAyahs';
import { useReaderPosition } from '../reader/useReaderPosition';
import { ViewButton } from '../reader/ViewButton';
import { VisitBar } from '../reader/VisitBar';
import { ChosenAyah } from './AyahRun';
import { FollowPages } from './FollowPages';
import { BARS_HEIGHT, PageBar, ShowBars } from './PageBar';
import { Pager } from './Pager';
import { Spread } from './Spread';
import { useFit } from './useFit';
import { useTurning } from './useTurning';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/** @param {{ route: { params: import('../../navigation/routes').Routes['Page'] } }} props */
export function PageScreen({ route: { params } }) {
  const t = useStringsOf(quranStrings);
  const address = parsePageLink(params.page, params.ayah);
  if (!address) return <NotFound title={t.mushaf.noSuchPage} help={t.goTo.noSuchPage} />;
  return <Mushaf address={address} isVisit={Boolean(params.visit)} isAyahNamed={Boolean(params.ayah)} />;
}

/** @param {{ address: AyahRef, isVisit: boolean, isAyahNamed: boolean }} props */
function Mushaf({ address, isVisit, isAyahNamed }) {
  const t = useStringsOf(quranStrings);
  const { mushaf, failed, reload } = useMushaf();
  const { width, pagesAcross, scrolls, em, onLayout } = useFit(BARS_HEIGHT);
  const { top, onJump, onScrollTo } = useReaderPosition(address, isVisit, pageParams);
  const [opened, setOpened] = useState(/** @type {{ ayah: AyahRef, word?: number } | null} */ (null));
  // The ayah that was asked for, or that the keyboard is at.
  const [pointedAt, pointAt] = useState(isAyahNamed ? address : null);
  const [hasBars, setBars] = useState(true);
  const [hiding, toggleHiding] = useHiding();
  const book = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  const keepFocus = () => moveFocus(book.current);
  useFocusEffect(keepScreenAwake);

  const spread = spreadOf(pageOf(top), pagesAcross);
  const last = spreadOf(PAGE_STARTS.length, pagesAcross);
  const shown = pagesIn(spread, pagesAcross);
  useKhatmahReading({ first: shown[0], last: shown[shown.length - 1] }, isVisit);
  const turning = useTurning(spread, pagesAcross, (page) => {
    pointAt(null);
    onScrollTo(PAGE_STARTS[page - 1]);
  });
  /** @param {AyahRef} ref */
  function jump(ref) {
    pointAt(pageParams(ref).ayah ? ref : null);
    onJump(ref);
  }
  /** @type {(ayah: AyahRef, word?: number) => void} It becomes the place, which a page alone cannot tell to the ayah. */
  function open(ayah, word) {
    setOpened({ ayah, word });
    onScrollTo(ayah);
  }
  const toggleBars = () => setBars((had) => !had);

  const chosen = opened?.ayah ?? pointedAt;
  const bar = <PageBar at={top} spread={spread} last={last} isVisit={isVisit} onTurn={turning.turnBy} onJump={jump} />;
  return (
    <Screen
      title={hasBars ? t.surahTitle(top.surah) : undefined}
      actions={
        <>
          <HidingButton isOn={Boolean(hiding)} onToggle={toggleHiding} />
          <ViewButton to="flow" at={top} isVisit={isVisit} />
        </>
      }
      footer={
        hasBars ? (
          <>
            {bar}
            {isVisit && <VisitBar keepFocus={keepFocus} />}
          </>
        ) : (
          <ShowBars onPress={toggleBars} />
        )
      }
    >
      <View ref={book} collapsable={false} onLayout={onLayout} style={styles.book}>
        {mushaf && (
          <HidingContext value={hiding}>
            <ChosenAyah value={chosen && ayahId(chosen)}>
              <Pager key={pagesAcross} index={spread} last={last} width={width} turning={turning}>
                {(index, isInSight) => (
                  <Spread
                    mushaf={mushaf}
                    index={index}
                    pagesAcross={pagesAcross}
                    em={em}
                    scrolls={scrolls}
                    isInSight={isInSight}
                    isOpen={index === spread}
                    drawnPages={turning.drawnPages}
                    onOpenAyah={open}
                    onPointAt={pointAt}
                    onTap={toggleBars}
                  />
                )}
              </Pager>
            </ChosenAyah>
          </HidingContext>
        )}
        {!mushaf && !failed && <Loading />}
        {failed && <Failure title={t.reader.failed} help={t.reader.failedHelp} onRetry={reload} />}
        <UnseenStatus>{t.position(PAGE_STARTS[pageOf(top) - 1])}</UnseenStatus>
        <FollowPages spread={spread} pagesAcross={pagesAcross} onFollow={onScrollTo} keepFocus={keepFocus} />
      </View>
      {opened && <AyahSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ book: { flex: 1, overflow: 'hidden' } });
