import { useState } from 'react';
import { useServices, useStore } from '../../utils/core/hooks/services';
import { createStore } from '../../utils/core/store';
import { getSurah, isSameAyah } from '../../utils/quran/rules/quran';
import { buildReaderRows, endRow } from '../../utils/quran/rules/readerRows';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */

/**
 * @param {(surah: number) => Promise<string[]>} load
 * @param {AyahRef} opening
 * @param {string[]} ayahs
 * @param {boolean} isApart
 */
function createReaderRows(load, opening, ayahs, isApart) {
  /** @type {(surah: number, texts: string[]) => ReturnType<typeof buildReaderRows>} */
  const rowsOf = (surah, texts) => buildReaderRows(surah, texts, (ref) => isApart || isSameAyah(ref, opening));
  const rows = createStore([...rowsOf(opening.surah, ayahs), endRow(opening.surah)]);
  const unreadable = createStore(0);
  const asked = new Set();

  /** @param {1 | -1} step */
  function grow(step) {
    const surah = (rows.get().at(step > 0 ? -1 : 0)?.place.surah ?? 0) + step;
    if (!getSurah(surah) || asked.has(surah)) return;
    asked.add(surah);
    load(surah).then(
      (texts) => {
        const [old, added] = [rows.get(), rowsOf(surah, texts)];
        rows.set(step > 0 ? [...old.slice(0, -1), ...added, endRow(surah)] : [...added, ...old]);
      },
      () => (step > 0 ? unreadable.set(surah) : asked.delete(surah)),
    );
  }
  return { rows, unreadable, grow };
}

/**
 * The rows of the opening surah, and of its neighbours once `grow` has read them. The opening ayah begins a paragraph,
 * so that the list can open on it.
 * @param {AyahRef} opening
 * @param {string[]} ayahs
 * @param {boolean} isApart Every ayah is a paragraph.
 */
export function useReaderRows(opening, ayahs, isApart) {
  const { quran } = useServices();
  const [{ rows, unreadable, grow }] = useState(() => createReaderRows(quran.load, opening, ayahs, isApart));
  return { rows: useStore(rows), unreadable, grow };
}
