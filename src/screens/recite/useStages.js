import { useRef, useState } from 'react';
import { useServices } from '../../utils/core/hooks/services';
import { useHifzActions } from '../../utils/hifz/hooks';
import { holds } from '../../utils/hifz/rules/known';
import { createRecital } from '../../utils/recite/recital';
import { FIRST_WORDS } from '../../utils/recite/rules/reveal';

/** @typedef {'study' | 'recite' | 'rate' | 'done'} Stage The words are hidden only while reciting. */
/** @typedef {import('../../utils/hifz/service').Undo} Undo */
/** @typedef {[boolean, (isOn: boolean) => void]} Choice */
/** @typedef {ReturnType<typeof useStages>} Stages */

/**
 * Learning goes back and forth between studying and reciting. Revising is reciting and then rating.
 * @param {number} page
 * @param {import('../../utils/recite/rules/portion').Portion} portion
 * @param {string | undefined} askedMode Without a known one, what is memorized is revised.
 * @param {import('../../utils/quran/rules/quran').AyahRef[]} memorized
 * @param {Choice} firstWords Whether each ayah's first word shows unasked.
 */
export function useStages(page, portion, askedMode, memorized, [hasFirstWords, setFirstWords]) {
  const { reportFailedSave } = useServices();
  const hifz = useHifzActions();
  const { range, ayahs } = portion;
  const knownCount = memorized.filter((ayah) => holds(range, ayah)).length;
  const [isLearning] = useState(askedMode === 'learn' || (askedMode !== 'revise' && knownCount < ayahs.length));
  const [stage, setStage] = useState(/** @type {Stage} */ (isLearning ? 'study' : 'recite'));
  const least = hasFirstWords ? FIRST_WORDS : 0;
  const [recital] = useState(() => createRecital(portion, isLearning ? Infinity : least));
  const undos = useRef(/** @type {Undo[]} */ ([]));
  const isSaving = useRef(false);

  /** @param {Stage} next */
  function go(next) {
    recital.showAtLeast(next === 'recite' ? least : Infinity);
    setStage(next);
  }
  /** @type {(next: Stage, change: () => Promise<Undo[]>) => void} A failure leaves the stage as it is, to try again. */
  function save(next, change) {
    if (isSaving.current) return;
    isSaving.current = true;
    change()
      .then((reversals) => {
        undos.current = reversals;
        go(next);
      }, reportFailedSave)
      .finally(() => (isSaving.current = false));
  }
  /** @param {import('../../utils/hifz/rules/record').Grade} grade Only what is memorized has a schedule. */
  async function rate(grade) {
    const unmark = knownCount === 0 ? await hifz.mark(range, true) : null;
    return [await hifz.rate(page, grade), unmark];
  }
  async function undoAll() {
    for (const undo of undos.current) await undo?.();
    return [];
  }
  const beforeDone = isLearning ? 'study' : 'rate';

  return {
    recital,
    stage,
    mode: /** @type {'learn' | 'revise'} */ (isLearning ? 'learn' : 'revise'),
    hasFirstWords,
    toggleFirstWords() {
      recital.showAtLeast(hasFirstWords ? 0 : FIRST_WORDS);
      setFirstWords(!hasFirstWords);
    },
    start() {
      recital.restart(least);
      setStage('recite');
    },
    resume: () => go('recite'),
    finish: () => go(beforeDone),
    learn: () => save('done', async () => [await hifz.learn(range)]),
    rate: (/** @type {Parameters<typeof rate>[0]} */ grade) => save('done', () => rate(grade)),
    undo: () => save(beforeDone, undoAll),
  };
}
