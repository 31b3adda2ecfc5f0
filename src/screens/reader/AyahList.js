import { LegendList } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { QURAN_LINE_HEIGHT } from '../../components/quran/QuranText';
import { column, space } from '../../components/theme';
import { usePlayback } from '../../utils/audio/hooks/player';
import { useStore } from '../../utils/core/hooks/services';
import { createStore } from '../../utils/core/store';
import { useFontScale } from '../../utils/platform/access';
import { usePlainText } from '../../utils/quran/hooks';
import { openingRowIndex, rowsToFill } from '../../utils/quran/rules/readerRows';
import { FollowRecitation } from './FollowRecitation';
import { JuzMark, PageMark, SajdaMark } from './marks';
import { Paragraph } from './Paragraph';
import { SurahEnd } from './SurahEnd';
import { SurahHeading } from './SurahHeading';
import { useAyahFinder } from './useAyahFinder';
import { useAyahFocus } from './useAyahFocus';
import { useReaderRows } from './useReaderRows';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

const MARGINS = 2 * space.lg;
/** As a multiple of the font size. A narrower line has too few words to share its slack without wide gaps. */
const NARROWEST_JUSTIFIED = 11;
/** The next surah is read when the reader comes within this many pages of it. */
const PAGES_AHEAD = 2;
/** The list draws a little beyond the page's end, and a row that began there would be shaped for nothing. */
const BEYOND_THE_PAGE = 32;
const AT_REST_MS = 150;
const KEEP_IN_PLACE = { data: true, size: true };

/**
 * The Qur'an as flowing text, which runs on from surah to surah in both directions.
 * @param {{
 *   openAt: AyahRef, ayahs: string[], size: number, isApart: boolean,
 *   onScrollTo: (ref: AyahRef) => void, onJump: (ref: AyahRef) => void, onOpenAyah: (ref: AyahRef) => void,
 *   onTurn: (ref: AyahRef) => void, headingRef: import('react').Ref<any>, keepFocus: () => void,
 * }} props `openAt` and its surah's `ayahs` count at the first render only. `isApart` gives each ayah a paragraph.
 * `onTurn` is the jump from the list's end.
 */
export function AyahList({
  openAt,
  ayahs,
  size,
  isApart,
  onScrollTo,
  onJump,
  onTurn,
  onOpenAyah,
  headingRef,
  keepFocus,
}) {
  const list = useRef(/** @type {import('@legendapp/list/react-native').LegendListRef | null} */ (null));
  const isPlaced = useRef(false);
  const restTimer = useRef(/** @type {ReturnType<typeof setTimeout> | undefined} */ (undefined));
  const [opening] = useState(openAt);
  const { rows, unreadable, grow } = useReaderRows(opening, ayahs, isApart);
  const finder = useAyahFinder(list);
  const [scrolls] = useState(() => createStore(0));
  const [gestures] = useState(() => createStore(0));
  const [hasLanded, setLanded] = useState(false);
  const isReciting = usePlayback((playback) => playback?.track.kind === 'recitation');
  const focus = useAyahFocus(finder, opening);
  const pinned = useStore(focus.pinned);
  // Not before the page is at rest: the first paint has no time for it.
  usePlainText(pinned !== undefined);
  const { width, height } = useWindowDimensions();
  // The bars below the page come and go, and the list must not render again with them.
  const [pageHeight] = useState(() => createStore(height));
  const em = size * useFontScale();

  const line = em * QURAN_LINE_HEIGHT;
  const ems = (Math.min(width, column.maxWidth) - MARGINS) / em;
  const [openingIndex] = useState(() => openingRowIndex(rows, opening));
  const [openingKey] = useState(rows[openingIndex].key);
  const [rowCount] = useState(() => rowsToFill(rows.slice(openingIndex), { ems, lines: height / line - 1 }));

  async function place() {
    // The first scroll lands on estimated heights; this one, on measured ones.
    if (openingIndex > 0) await list.current?.scrollToIndex({ index: openingIndex, animated: false });
    isPlaced.current = true;
    setLanded(true);
  }

  function onMove() {
    if (!list.current) return;
    const { scroll, contentLength } = list.current.getState();
    // The list ends in an empty page, and another is on screen.
    if (contentLength - scroll < (PAGES_AHEAD + 2) * pageHeight.get()) grow(1);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(onRest, AT_REST_MS);
  }

  // A line is left behind once less than half of it shows.
  const topAyah = () => finder.ayahAt(em);

  // This waits, so that scrolling pays nothing for it, and since rows added above would cut a glide short.
  function onRest() {
    if (!list.current) return;
    const { start, end, scroll } = list.current.getState();
    focus.onRest(topAyah(), start ?? 0, end ?? 0);
    if (scroll < pageHeight.get()) grow(-1);
  }

  function onScroll() {
    if (!isPlaced.current || !list.current) return;
    const { scroll, positionByKey } = list.current.getState();
    // Rows added above change the offset, and move nothing.
    const distance = Math.round(scroll - (positionByKey(openingKey) ?? 0));
    onMove();
    if (distance === scrolls.get()) return;
    onScrollTo(topAyah());
    scrolls.set(distance);
  }

  const onRows = useEffectEvent(onMove);
  useEffect(() => {
    if (hasLanded) onRows();
    return () => clearTimeout(restTimer.current);
  }, [hasLanded, rows]);

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => pageHeight.set(nativeEvent.layout.height)}>
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row, item: { kind, number } }) => (
          <View style={column}>
            {kind === 'heading' && <SurahHeading surah={number} size={size} ref={headingRef} />}
            {kind === 'juz' && <JuzMark number={number} />}
            {kind === 'paragraph' && (
              <Paragraph
                row={row}
                size={size}
                isJustified={ems >= NARROWEST_JUSTIFIED}
                isApart={isApart}
                finder={finder}
                focus={focus}
                onOpen={onOpenAyah}
              />
            )}
            {kind === 'sajda' && <SajdaMark />}
            {kind === 'page' && <PageMark number={number} />}
            {kind === 'end' && (
              <SurahEnd surah={number} unreadable={unreadable} pageHeight={pageHeight} onTurn={onTurn} />
            )}
          </View>
        )}
        recycleItems
        estimatedItemSize={Math.ceil((height + BEYOND_THE_PAGE) / rowCount)}
        alwaysRender={pinned}
        maintainVisibleContentPosition={KEEP_IN_PLACE}
        initialScrollIndex={openingIndex || undefined}
        onLoad={place}
        onScroll={onScroll}
        onUserScroll={() => gestures.set(gestures.get() + 1)}
        style={styles.list}
      />
      {isReciting && hasLanded && (
        <FollowRecitation
          finder={finder}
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

const styles = StyleSheet.create({ list: { flex: 1 } });
