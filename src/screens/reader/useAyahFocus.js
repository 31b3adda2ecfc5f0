import { useEffect, useState } from 'react';
import { createStore } from '../../utils/core/store';
import { hasKeyboardFocus } from '../../utils/platform/focus';
import { openingRowIndex, rowsBeside } from '../../utils/quran/rules/readerRows';

const AT_REST_MS = 150;

/** @typedef {import('react').RefObject<import('@legendapp/list/react-native').LegendListRef | null>} ListRef */
/** @typedef {import('../../utils/quran/rules/readerRows').ReaderRow} ReaderRow */
/** @typedef {ReturnType<typeof createAyahFocus>} AyahFocus */

/**
 * @param {ListRef} list
 * @param {ReaderRow[]} rows
 * @param {number} openingAyah
 */
function createAyahFocus(list, rows, openingAyah) {
  const top = createStore(openingAyah);
  const pinned = createStore(/** @type {{ indices: number[] } | undefined} */ (undefined));
  /** @type {ReturnType<typeof setTimeout>} */
  let timer;
  let focusedAyah = 0;
  /** @type {unknown} */
  let focusedView;

  /** @param {number[]} others */
  function pin(others) {
    const focused = rows.findIndex((row) => row.kind === 'ayah' && row.number === focusedAyah);
    const indices = focused < 0 ? others : [...others, focused, ...rowsBeside(rows, focused, focused)];
    if (pinned.get()?.indices.join() !== indices.join()) pinned.set({ indices });
  }

  return {
    top,
    pinned,
    /** @type {(ayah: number, view: unknown) => void} */
    onFocus(ayah, view) {
      // The focus that follows a touch, or comes back from a sheet or another window, must not move the page.
      const isBack = view === focusedView;
      focusedView = view;
      if (isBack || !hasKeyboardFocus(view)) return;
      focusedAyah = ayah;
      top.set(ayah);
      pin([]);
      list.current?.scrollToIndex({ index: openingRowIndex(rows, ayah), animated: false });
    },
    /** @param {number} topAyah Nothing is done until the page is at rest, so that scrolling pays nothing. */
    onMove(topAyah) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        const { start = 0, end = 0 } = list.current?.getState() ?? {};
        top.set(topAyah);
        pin(rowsBeside(rows, start, end));
      }, AT_REST_MS);
    },
    stop: () => clearTimeout(timer),
  };
}

/**
 * Lets a screen reader or a keyboard walk the whole surah. The list draws only what is near the screen, so beside a
 * long ayah there would be nothing to move to: the ayahs on either side are pinned, and so drawn as well. An ayah
 * that takes the keyboard's focus goes to the top, and so becomes the reading place.
 * @type {(list: ListRef, rows: ReaderRow[], openingAyah: number) => AyahFocus}
 */
export function useAyahFocus(list, rows, openingAyah) {
  const [focus] = useState(() => createAyahFocus(list, rows, openingAyah));
  useEffect(() => focus.stop, [focus]);
  return focus;
}
