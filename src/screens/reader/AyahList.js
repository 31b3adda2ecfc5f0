import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../components/theme';
import { buildReaderRows, openingRowIndex } from '../../utils/domain/readerRows';
import { usePlayback } from '../../utils/hooks/player';
import { createStore } from '../../utils/services/store';
import { AyahRow } from './AyahRow';
import { FollowRecitation } from './FollowRecitation';
import { JuzMark, PageMark } from './marks';
import { SurahEnd } from './SurahEnd';
import { SurahHeading } from './SurahHeading';

/** @typedef {import('../../utils/domain/quran').AyahRef} AyahRef */

/**
 * @param {{
 *   openAt: AyahRef, ayahs: string[], size: number,
 *   onScrollTo: (ref: AyahRef) => void, onJump: (ref: AyahRef) => void, onOpenAyah: (ref: AyahRef) => void,
 * }} props `openAt` counts at the first render only.
 */
export function AyahList({ openAt, ayahs, size, onScrollTo, onJump, onOpenAyah }) {
  const list = useRef(/** @type {import('@legendapp/list/react-native').LegendListRef | null} */ (null));
  const isPlaced = useRef(false);
  const [{ surah, ayah: openingAyah }] = useState(openAt);
  const [rows] = useState(() => buildReaderRows(surah));
  const [scrolls] = useState(() => createStore(0));
  const [hasLanded, setLanded] = useState(false);
  const isReciting = usePlayback((playback) => playback?.track.kind === 'recitation');

  // The title bar follows every ayah that passes; the list must not render again with it.
  const ayahList = useMemo(() => {
    const openingIndex = openingRowIndex(rows, openingAyah);

    async function place() {
      // The first scroll lands on estimated heights; this one, on measured ones.
      if (openingIndex > 0) await list.current?.scrollToIndex({ index: openingIndex, animated: false });
      isPlaced.current = true;
      setLanded(true);
    }

    function reportTopAyah() {
      if (!isPlaced.current || !list.current) return;
      const { start, scroll, positionAtIndex } = list.current.getState();
      // An ayah is left behind once less than half of its last line shows.
      let index = Math.max(start ?? 0, 0);
      while (index + 1 < rows.length && positionAtIndex(index + 1) <= scroll + size) index += 1;
      onScrollTo({ surah, ayah: rows[index].place });
      scrolls.set(scroll);
    }

    return (
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={({ kind, number }) => `${kind}-${number}`}
        getItemType={(row) => row.kind}
        renderItem={({ item: { kind, number } }) => (
          <View style={styles.row}>
            {kind === 'heading' && <SurahHeading surah={surah} size={size} />}
            {kind === 'juz' && <JuzMark number={number} />}
            {kind === 'ayah' && (
              <AyahRow at={{ surah, ayah: number }} text={ayahs[number - 1]} size={size} onOpen={onOpenAyah} />
            )}
            {kind === 'page' && <PageMark number={number} />}
            {kind === 'end' && <SurahEnd surah={surah} onJump={onJump} />}
          </View>
        )}
        recycleItems
        estimatedItemSize={size * 4}
        initialScrollIndex={openingIndex || undefined}
        onLoad={place}
        onScroll={reportTopAyah}
        style={styles.list}
      />
    );
  }, [surah, rows, ayahs, size, openingAyah, scrolls, onScrollTo, onJump, onOpenAyah]);

  return (
    <View style={styles.list}>
      {ayahList}
      {isReciting && hasLanded && (
        <FollowRecitation surah={surah} rows={rows} list={list} scrolls={scrolls} onJump={onJump} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, row: { ...column, paddingHorizontal: space.sm } });
