import { useState } from 'react';
import { createSpanRuler } from '../../utils/platform/spans';
import { ayahOnLine, guessPlaces, openingRowIndex, paragraphIndex } from '../../utils/quran/rules/readerRows';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/quran/rules/readerRows').ReaderRow} ReaderRow */
/** @typedef {import('react').RefObject<import('@legendapp/list/react-native').LegendListRef | null>} ListRef */
/** @typedef {ReturnType<typeof createAyahFinder>} AyahFinder */

/** @param {ListRef} list */
function createAyahFinder(list) {
  const ruler = createSpanRuler();
  /** @type {() => readonly ReaderRow[]} */
  const rows = () => list.current?.getState().data ?? [];
  const placesIn = (/** @type {ReaderRow} */ row) => ruler.measure(row.key) ?? guessPlaces(row.texts);

  /** In shares of the paragraph's height. @param {AyahRef} ref */
  function inParagraph(ref) {
    const row = rows()[paragraphIndex(rows(), ref)];
    return (row && placesIn(row)[ref.ayah - row.place.ayah]) ?? { top: 0, bottom: 1 };
  }

  /** @type {(index: number, share: number) => number} How far that point of a row lies below the top of the page. */
  function depthOf(index, share) {
    const { scroll = 0, positionAtIndex = () => 0 } = list.current?.getState() ?? {};
    return positionAtIndex(index) * (1 - share) + positionAtIndex(index + 1) * share - scroll;
  }

  /** @type {(ref: AyahRef, animated: boolean) => Promise<void> | undefined} */
  function scrollTo(ref, animated) {
    const index = openingRowIndex(rows(), ref);
    const viewOffset = depthOf(index, 0) - depthOf(index, inParagraph(ref).top);
    return list.current?.scrollToIndex({ index, viewOffset, animated });
  }

  return {
    ruler,
    rows,
    inParagraph,
    /** Where an ayah lies, in pages from the top of this one, if the list holds it. @param {AyahRef} ref */
    placeOf(ref) {
      const index = paragraphIndex(rows(), ref);
      const page = list.current?.getState().scrollLength;
      if (index < 0 || !page) return undefined;
      const { top, bottom } = inParagraph(ref);
      return { top: depthOf(index, top) / page, bottom: depthOf(index, bottom) / page };
    },
    /** @param {number} depth Below the top of the page. */
    ayahAt(depth) {
      const all = rows();
      let index = Math.min(Math.max(list.current?.getState().start ?? 0, 0), all.length - 1);
      while (index > 0 && depthOf(index, 0) > depth) index -= 1;
      while (index + 1 < all.length && depthOf(index, 1) <= depth) index += 1;
      const { place, texts } = all[index];
      if (texts.length < 2) return place;
      const [top, bottom] = [depthOf(index, 0), depthOf(index, 1)];
      return { ...place, ayah: place.ayah + ayahOnLine(placesIn(all[index]), (depth - top) / (bottom - top)) };
    },
    /** Puts an ayah's first line on top, or its heading. @type {(ref: AyahRef, animated?: boolean) => Promise<void>} */
    async show(ref, animated = false) {
      const wasDrawn = ruler.measure(rows()[paragraphIndex(rows(), ref)].key);
      await scrollTo(ref, animated);
      // The line was a guess until its paragraph was drawn.
      if (!wasDrawn && !animated) await scrollTo(ref, false);
    },
  };
}

/**
 * Knows where the ayahs lie. The list knows only its rows, and an ayah may begin on any line of one.
 * @param {ListRef} list
 */
export function useAyahFinder(list) {
  const [finder] = useState(() => createAyahFinder(list));
  return finder;
}
