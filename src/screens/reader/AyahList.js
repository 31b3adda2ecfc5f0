import { LegendList } from '@legendapp/list/react-native';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QURAN_LINE_HEIGHT } from '../../components/quran/QuranText';
import { column, space } from '../../components/theme';
import { usePlayback } from '../../utils/audio/hooks/player';
import { useStore } from '../../utils/core/hooks/services';
import { createStore } from '../../utils/core/store';
import { useFontScale } from '../../utils/platform/access';
import { usePlainText } from '../../utils/quran/hooks';
import { buildReaderRows, meanLines, openingRowIndex } from '../../utils/quran/rules/readerRows';
import { AyahRow } from './AyahRow';
import { FollowRecitation } from './FollowRecitation';
import { JuzMark, PageMark } from './marks';
import { SurahEnd } from './SurahEnd';
import { SurahHeading } from './SurahHeading';
import { useAyahFocus } from './useAyahFocus';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

const MARGINS = 2 * (space.sm + space.lg);

/**
 * @param {{
 *   openAt: AyahRef, ayahs: string[], size: number,
 *   onScrollTo: (ref: AyahRef) => void, onJump: (ref: AyahRef) => void, onOpenAyah: (ref: AyahRef) => void,
 *   onTurn: (ref: AyahRef) => void, headingRef: import('react').Ref<any>, keepFocus: () => void,
 * }} props `openAt` counts at the first render only. `onTurn` is the jump from the surah's end.
 */
export function AyahList({ openAt, ayahs, size, onScrollTo, onJump, onTurn, onOpenAyah, headingRef, keepFocus }) {
  const list = useRef(/** @type {import('@legendapp/list/react-native').LegendListRef | null} */ (null));
  const isPlaced = useRef(false);
  const [{ surah, ayah: openingAyah }] = useState(openAt);
  const [rows] = useState(() => buildReaderRows(surah));
  const [scrolls] = useState(() => createStore(0));
  const [gestures] = useState(() => createStore(0));
  const [hasLanded, setLanded] = useState(false);
  const isReciting = usePlayback((playback) => playback?.track.kind === 'recitation');
  const focus = useAyahFocus(list, rows, openingAyah);
  const pinned = useStore(focus.pinned);
  // Not before the page is at rest: the first paint has no time for it.
  usePlainText(pinned !== undefined);
  const { width, height } = useWindowDimensions();
  // The bars below the page come and go, and the list must not render again with them.
  const [pageHeight] = useState(() => createStore(height));
  const em = size * useFontScale();

  const openingIndex = openingRowIndex(rows, openingAyah);
  const line = em * QURAN_LINE_HEIGHT;
  const page = { ems: (Math.min(width, column.maxWidth) - MARGINS) / em, lines: height / line };

  async function place() {
    // The first scroll lands on estimated heights; this one, on measured ones.
    if (openingIndex > 0) await list.current?.scrollToIndex({ index: openingIndex, animated: false });
    isPlaced.current = true;
    setLanded(true);
    focus.onMove(openingAyah);
  }

  function reportTopAyah() {
    if (!isPlaced.current || !list.current) return;
    const { start, scroll, positionAtIndex } = list.current.getState();
    // An ayah is left behind once less than half of its last line shows.
    let index = Math.max(start ?? 0, 0);
    while (index + 1 < rows.length && positionAtIndex(index + 1) <= scroll + size) index += 1;
    onScrollTo({ surah, ayah: rows[index].place });
    focus.onMove(rows[index].place);
    scrolls.set(scroll);
  }

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => pageHeight.set(nativeEvent.layout.height)}>
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={({ kind, number }) => `${kind}-${number}`}
        getItemType={(row) => row.kind}
        renderItem={({ item: { kind, number } }) => (
          <View style={styles.row}>
            {kind === 'heading' && <SurahHeading surah={surah} size={size} ref={headingRef} />}
            {kind === 'juz' && <JuzMark number={number} />}
            {kind === 'ayah' && (
              <AyahRow
                at={{ surah, ayah: number }}
                text={ayahs[number - 1]}
                size={size}
                focus={focus}
                onOpen={onOpenAyah}
              />
            )}
            {kind === 'page' && <PageMark number={number} />}
            {kind === 'end' && <SurahEnd surah={surah} pageHeight={pageHeight} onTurn={onTurn} />}
          </View>
        )}
        recycleItems
        estimatedItemSize={meanLines(ayahs, openingAyah, page) * line + space.sm}
        alwaysRender={pinned}
        initialScrollIndex={openingIndex || undefined}
        onLoad={place}
        onScroll={reportTopAyah}
        onUserScroll={() => gestures.set(gestures.get() + 1)}
        style={styles.list}
      />
      {isReciting && hasLanded && (
        <FollowRecitation
          surah={surah}
          rows={rows}
          list={list}
          scrolls={scrolls}
          gestures={gestures}
          onJump={onJump}
          keepFocus={keepFocus}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, row: { ...column, paddingHorizontal: space.sm } });
