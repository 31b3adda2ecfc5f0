import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../components/theme';
import { buildReaderRows, openingRowIndex } from '../../utils/domain/readerRows';
import { AyahRow } from './AyahRow';
import { JuzMark, PageMark } from './marks';
import { SurahEnd } from './SurahEnd';
import { SurahHeading } from './SurahHeading';

/** @typedef {import('../../utils/domain/quran').Ayah} Ayah */
/** @typedef {(ref: import('../../utils/domain/quran').AyahRef) => void} Move */

/**
 * @param {{
 *   ayahs: Ayah[], size: number, openAt: number, onScrollTo: Move, onJump: Move, onOpenAyah: (ayah: Ayah) => void,
 * }} props `openAt` counts at the first render only.
 */
export function AyahList({ ayahs, size, openAt, onScrollTo, onJump, onOpenAyah }) {
  const list = useRef(/** @type {import('@legendapp/list/react-native').LegendListRef | null} */ (null));
  const isPlaced = useRef(false);
  const [rows] = useState(() => buildReaderRows(ayahs));
  const [openingIndex] = useState(() => openingRowIndex(rows, openAt));

  // The title bar follows every ayah that passes; the list must not render again with it.
  return useMemo(() => {
    async function place() {
      // The first scroll lands on estimated heights; this one, on measured ones.
      if (openingIndex > 0) await list.current?.scrollToIndex({ index: openingIndex, animated: false });
      isPlaced.current = true;
    }

    function reportTopAyah() {
      if (!isPlaced.current || !list.current) return;
      const { start, scroll, positionAtIndex } = list.current.getState();
      // An ayah is left behind once less than half of its last line shows.
      let index = Math.max(start ?? 0, 0);
      while (index + 1 < rows.length && positionAtIndex(index + 1) <= scroll + size) index += 1;
      onScrollTo({ surah: ayahs[0].surah, ayah: rows[index].place });
    }

    return (
      <LegendList
        ref={list}
        testID="reader"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.kind === 'heading' && <SurahHeading surah={row.surah} size={size} />}
            {row.kind === 'juz' && <JuzMark number={row.number} />}
            {row.kind === 'ayah' && <AyahRow ayah={row.ayah} size={size} onOpen={onOpenAyah} />}
            {row.kind === 'page' && <PageMark number={row.number} />}
            {row.kind === 'end' && <SurahEnd surah={row.surah} onJump={onJump} />}
          </View>
        )}
        recycleItems
        estimatedItemSize={(size * size) / 4}
        initialScrollIndex={openingIndex || undefined}
        onLoad={place}
        onScroll={reportTopAyah}
        style={styles.list}
      />
    );
  }, [ayahs, rows, size, openingIndex, onScrollTo, onJump, onOpenAyah]);
}

const styles = StyleSheet.create({ list: { flex: 1 }, row: { ...column, paddingHorizontal: space.sm } });
