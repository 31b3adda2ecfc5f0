import { useState } from 'react';
import { createStore } from '../../utils/core/store';
import { hasKeyboardFocus } from '../../utils/platform/focus';
import { paragraphIndex, rowsBeside } from '../../utils/quran/rules/readerRows';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('./useAyahFinder').AyahFinder} AyahFinder */
/** @typedef {ReturnType<typeof createAyahFocus>} AyahFocus */

/**
 * @param {AyahFinder} finder
 * @param {AyahRef} opening
 */
function createAyahFocus(finder, opening) {
  const top = createStore(opening);
  const pinned = createStore(/** @type {{ keys: string[] } | undefined} */ (undefined));
  /** @type {AyahRef | undefined} */
  let focusedAyah;
  /** @type {unknown} */
  let focusedView;

  /** @param {number[]} others */
  function pin(others) {
    const rows = finder.rows();
    const focused = focusedAyah ? paragraphIndex(rows, focusedAyah) : -1;
    const indices = focused < 0 ? others : [...others, focused, ...rowsBeside(rows, focused, focused)];
    const keys = indices.map((index) => rows[index].key);
    if (pinned.get()?.keys.join() !== keys.join()) pinned.set({ keys });
  }

  return {
    top,
    pinned,
    /** @type {(ayah: AyahRef, view: unknown) => void} */
    onFocus(ayah, view) {
      // The focus that follows a touch, or comes back from a sheet or another window, must not move the page.
      const isBack = view === focusedView;
      focusedView = view;
      if (isBack || !hasKeyboardFocus(view)) return;
      focusedAyah = ayah;
      top.set(ayah);
      pin([]);
      finder.show(ayah);
    },
    /** @type {(topAyah: AyahRef, firstRow: number, lastRow: number) => void} */
    onRest(topAyah, firstRow, lastRow) {
      top.set(topAyah);
      pin(rowsBeside(finder.rows(), firstRow, lastRow));
    },
  };
}

/**
 * Lets a screen reader or a keyboard walk every ayah. The list draws only what is near the screen, so beside a
 * long ayah there would be nothing to move to: the paragraphs on either side are pinned, and so drawn as well. An ayah
 * that takes the keyboard's focus goes to the top, and so becomes the reading place.
 * @type {(finder: AyahFinder, opening: AyahRef) => AyahFocus}
 */
export const useAyahFocus = (finder, opening) => useState(() => createAyahFocus(finder, opening))[0];
