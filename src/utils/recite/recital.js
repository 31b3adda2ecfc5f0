import { createEvents, createStore } from '../core/store';
import { isSameAyah } from '../quran/rules/quran';
import { hideAll, isHidden, nextHidden, revealAyah, revealThrough, revealWord, stepBack } from './rules/reveal';

/** @typedef {import('./rules/reveal').Reveal} Reveal */
/** @typedef {import('./rules/reveal').WordRef} WordRef */
/** @typedef {{ kind: 'revealed' | 'slipped' | 'notSlipped' | 'hiddenAgain', words: WordRef[] }} Step */
/** @typedef {ReturnType<typeof createRecital>} Recital */

/**
 * One going over a portion. Each action starts from the latest state, so quick taps all count.
 * @param {import('./rules/portion').Portion} portion
 * @param {number} least How many words of every ayah show at first.
 */
export function createRecital({ words, others }, least) {
  const { get, set, subscribe } = createStore(hideAll(least, others));
  /** @type {import('../core/store').Events<Step>} */
  const steps = createEvents();
  /** @type {import('../core/store').Events<WordRef>} */
  const slipTaps = createEvents();

  /** @param {Reveal} next */
  function reveal(next) {
    const shown = words.filter((word) => isHidden(get(), word) && !isHidden(next, word));
    if (shown.length === 0) return;
    set(next);
    steps.emit({ kind: 'revealed', words: shown });
  }
  const word = () => reveal(revealWord(get(), words));
  /** @param {import('../quran/rules/quran').AyahRef} ayah */
  const wordsIn = (ayah) => words.filter((each) => isSameAyah(each.ayah, ayah));

  return {
    get,
    subscribe,
    steps,
    slipTaps,
    wordsIn,
    word,
    next: () => nextHidden(get(), words),
    ayah: () => reveal(revealAyah(get(), words)),
    through: (/** @type {WordRef | undefined} */ last) => reveal(revealThrough(get(), words, last)),
    back() {
      if (!get().before) return;
      set(stepBack(get()));
      steps.emit({ kind: 'hiddenAgain', words: [] });
    },
    slip() {
      const { last } = get();
      if (last) slipTaps.emit(last);
    },
    showAtLeast: (/** @type {number} */ count) => set({ ...get(), least: count }),
    restart: (/** @type {number} */ count) => set(hideAll(count, others)),
    /** @type {(at: { ayah: import('../quran/rules/quran').AyahRef, index?: number }) => void} */
    tap({ ayah, index }) {
      const own = wordsIn(ayah);
      const tapped = index === undefined ? undefined : own[index];
      if (tapped && isHidden(get(), tapped)) reveal(revealThrough(get(), words, tapped));
      else if (tapped) slipTaps.emit(tapped);
      // Nobody can aim at words that are hidden, so a tap between them counts too.
      else if (nextHidden(get(), own)) word();
    },
  };
}
