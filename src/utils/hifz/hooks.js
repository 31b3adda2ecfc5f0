import { useUserData } from '../core/hooks/queries';
import { useService, useServices, useSetting, useStrings } from '../core/hooks/services';
import { useTodayKey } from '../core/hooks/useToday';
import { knownAyahsOn } from './rules/known';
import { planDay, progressOf } from './rules/plan';
import { gradeToday } from './rules/record';
import { createHifz } from './service';
import { HIFZ, listPages, readProgress } from './sql/pages';
import { countDueSlips, isMadeOn, listSlipsOn } from './sql/slips';

/** @typedef {import('./sql/pages').Database} Database */
/** @typedef {import('./rules/settings').HifzSettings} HifzSettings */

export const useHifzActions = () => useService(createHifz);

/** @param {string} day What is left of its list, or null until something is memorized. */
export const useHifzProgress = (day) => useUserData('hifz progress', HIFZ, readProgress, useSetting('hifz'), day);

/**
 * @param {Database} db
 * @param {number} page
 * @param {HifzSettings} settings
 * @param {string} today
 */
async function readPage(db, page, settings, today) {
  const records = await listPages(db);
  const record = records.find((one) => one.page === page);
  const slips = await listSlipsOn(db, page);
  return {
    memorized: knownAyahsOn(page, record?.known),
    gradeToday: record ? gradeToday(record, today) : null,
    slips: slips.map((slip) => ({ ...slip, isToday: isMadeOn(slip, today) })),
    progress: progressOf(planDay(records, settings, today).tasks, page),
  };
}

/** @param {number} page Its memorized ayahs, its slips and today's grade, with what follows it in today's list. */
export const useHifzPage = (page) => useUserData('hifz page', HIFZ, readPage, page, useSetting('hifz'), useTodayKey());

export const useHifzPages = () => useUserData('hifz pages', HIFZ, (db) => listPages(db));

/** @param {Database} db @param {string} today */
const readToday = async (db, today) => ({
  records: await listPages(db),
  hasDueSlips: (await countDueSlips(db, today, 1)).due > 0,
});

/** @param {string} today */
export const useHifzToday = (today) => useUserData('hifz today', HIFZ, readToday, today);

/** Returns a function that says what a change did, with a button that undoes it. */
export function useUndoOffer() {
  const { notice, reportFailedSave } = useServices();
  const t = useStrings();
  /** @type {(message: string, undo: import('./service').Undo) => void} */
  return (message, undo) => {
    const run = () => {
      notice.set(null);
      undo?.().catch(reportFailedSave);
    };
    if (undo) notice.set({ message, action: { label: t.undo, run } });
  };
}
