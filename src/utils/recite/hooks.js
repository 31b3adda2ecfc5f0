import { useState } from 'react';
import { useServices } from '../core/hooks/services';
import { useHifzActions, useHifzPage } from '../hifz/hooks';
import { useLookAlikes } from '../similar/hooks';
import { hasSlipped, marksOn } from './rules/marks';
import { wordId } from './rules/reveal';

/** @typedef {NonNullable<ReturnType<typeof useHifzPage>['data']>} Stored */

/** @param {number} page What is stored of it stays while it is read again, as at midnight, so no recital starts over. */
export function useStoredPage(page) {
  const query = useHifzPage(page);
  const [kept, keep] = useState(query.data);
  if (query.data && query.data !== kept) keep(query.data);
  return { ...query, data: kept, error: kept ? null : query.error };
}

/**
 * A page's marks. A tap shows at once, and is taken back if it cannot be saved.
 * @param {import('../quran/rules/page').Page} page
 * @param {Stored['slips']} slips
 */
export function useMarks(page, slips) {
  const { reportFailedSave } = useServices();
  const { setSlip } = useHifzActions();
  const [tapped, setTapped] = useState(/** @type {Record<string, boolean | undefined>} */ ({}));
  const lookAlikes = useLookAlikes(page.ayahs.map(({ ayah }) => ayah));
  const marks = marksOn(page, slips, tapped, lookAlikes);

  /** @param {import('./rules/reveal').WordRef} word */
  function toggleSlip(word) {
    const isSlip = !hasSlipped(marks, word);
    const id = wordId(word);
    const show = (/** @type {boolean | undefined} */ value) => setTapped((old) => ({ ...old, [id]: value }));
    show(isSlip);
    setSlip({ ...word.ayah, word: word.index + 1 }, isSlip).catch((error) => {
      show(undefined);
      reportFailedSave(error);
    });
    return isSlip;
  }
  return { marks, lookAlikes, toggleSlip };
}
