import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/Button';
import { FontSizeButton } from '../../components/FontSizeButton';
import { Failure, Loading } from '../../components/Message';
import { MiniPlayer } from '../../components/MiniPlayer';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { parseAyahRef } from '../../utils/domain/quran';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useSetting, useStrings } from '../../utils/hooks/services';
import { useSurahText } from '../../utils/hooks/useSurahText';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { AyahList } from './AyahList';
import { AyahSheet } from './AyahSheet';
import { useReaderPosition } from './useReaderPosition';
import { useVeil, VeilContext } from './veil';
import { VisitBar } from './VisitBar';

/** @param {{ route: { params: import('../../utils/hooks/routes').Routes['Reader'] } }} props */
export function ReaderScreen({ route: { params } }) {
  const t = useStrings();
  const parsed = parseAyahRef(params.surah, params.ayah);
  if (!parsed.problem) return <Reader address={parsed.ref} isVisit={Boolean(params.visit)} />;
  const help = parsed.problem === 'ayah' ? t.noSuchAyah(parsed.surah) : t.noSuchSurah;
  return <NotFound title={t.notFound.ayah} help={help} />;
}

/** @param {{ address: import('../../utils/domain/quran').AyahRef, isVisit: boolean }} props */
function Reader({ address, isVisit }) {
  const navigation = useAppNavigation();
  const t = useStrings();
  const size = useSetting('fontSize');
  const { width, fontScale } = useWindowDimensions();
  const { top, jumps, onJump, onScrollTo } = useReaderPosition(address, isVisit);
  const { ayahs, failed, reload } = useSurahText(top.surah);
  const [openAyah, setOpenAyah] = useState(/** @type {typeof address | null} */ (null));
  const { notice } = useServices();
  const [veil, toggleVeil] = useVeil();
  useFocusEffect(keepScreenAwake);

  // After a jump, or a change to every row's height, the list starts afresh at the ayah on top.
  const listKey = [jumps, size, width, fontScale].join();
  function hideOrShow() {
    notice.set(veil ? null : { message: t.reader.hiddenHelp });
    toggleVeil();
  }
  const actions = (
    <>
      <IconButton
        icon={veil ? 'eye' : 'eye-off-outline'}
        label={veil ? t.reader.showAll : t.reader.hideAll}
        onPress={hideOrShow}
      />
      <FontSizeButton />
    </>
  );
  return (
    <Screen title={t.surahTitle(top.surah)} subtitle={t.position(top)} onBack={navigation.goBack} actions={actions}>
      {ayahs && (
        <VeilContext value={veil}>
          <AyahList
            key={listKey}
            ayahs={ayahs}
            size={size}
            openAt={top}
            onScrollTo={onScrollTo}
            onJump={onJump}
            onOpenAyah={setOpenAyah}
          />
        </VeilContext>
      )}
      {!ayahs && !failed && <Loading />}
      {failed && <Failure title={t.reader.failed} help={t.reader.failedHelp} onRetry={reload} />}
      {isVisit && <VisitBar />}
      <MiniPlayer />
      {openAyah && <AyahSheet ayah={openAyah} onClose={() => setOpenAyah(null)} />}
    </Screen>
  );
}
