import { useFocusEffect } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { IconButton } from '../../components/ui/Button';
import { Failure, Loading } from '../../components/ui/Message';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';
import { moveFocus } from '../../utils/platform/focus';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useSpansSpokenAsOne } from '../../utils/platform/spans';
import { useSurahText } from '../../utils/quran/hooks';
import { parseAyahRef } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { AyahList } from './AyahList';
import { AyahSheet } from './AyahSheet';
import { useHiding, HidingContext } from './hiddenAyahs';
import { useReaderPosition } from './useReaderPosition';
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
  const navigation = useAppNavigation();
  const t = useStringsOf(quranStrings);
  const size = useSetting('fontSize');
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isApart = useSpansSpokenAsOne();
  const { top, jumps, onJump, onScrollTo } = useReaderPosition(address, isVisit);
  const { ayahs, failed, reload } = useSurahText(top.surah);
  const [openAyah, setOpenAyah] = useState(/** @type {typeof address | null} */ (null));
  const { notice } = useServices();
  const [hiding, toggleHiding] = useHiding();
  useFocusEffect(keepScreenAwake);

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
  function hideOrShow() {
    notice.set(hiding ? null : { message: t.reader.hiddenHelp });
    toggleHiding();
  }
  const actions = (
    <>
      <IconButton
        icon={hiding ? 'eye' : 'eye-off-outline'}
        label={hiding ? t.reader.showAll : t.reader.hideAll}
        onPress={hideOrShow}
      />
      <FontSizeButton />
    </>
  );
  return (
    <Screen
      title={t.surahTitle(top.surah)}
      subtitle={t.position(top)}
      onBack={navigation.goBack}
      actions={actions}
      footer={isVisit && <VisitBar keepFocus={keepFocus} />}
    >
      {ayahs && (
        <View ref={page} collapsable={false} style={styles.page}>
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

const styles = StyleSheet.create({ page: { flex: 1 } });
