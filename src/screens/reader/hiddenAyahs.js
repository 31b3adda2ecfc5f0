import { createContext, use, useState } from 'react';

/**
 * For reciting from memory: while it is on, an ayah's words are hidden until it is tapped.
 * @typedef {{ revealed: string[], toggle: (id: string) => void }} Veil
 */

export const VeilContext = createContext(/** @type {Veil | null} */ (null));

/** @returns {[Veil | null, () => void]} The veil, and a function that draws or lifts it. */
export function useVeil() {
  const [veil, setVeil] = useState(/** @type {Veil | null} */ (null));
  /** @param {string} id */
  const toggle = (id) =>
    setVeil((old) => {
      if (!old) return old;
      const others = old.revealed.filter((each) => each !== id);
      return { ...old, revealed: others.length < old.revealed.length ? others : [...others, id] };
    });
  return [veil, () => setVeil(veil ? null : { revealed: [], toggle })];
}

/** @param {import('../../utils/quran/rules/quran').AyahRef} ref */
export function useVeilOver({ surah, ayah }) {
  const veil = use(VeilContext);
  const id = `${surah}:${ayah}`;
  return veil && { isHidden: !veil.revealed.includes(id), toggle: () => veil.toggle(id) };
}
