import { useState } from 'react';
import { useData, useHistory, useUserData } from '../core/hooks/queries';
import { useServices, useStrings } from '../core/hooks/services';
import { HIFZ, listMemorizedAyahs } from '../hifz/sql/pages';
import { listDueSlips, recordRightAnswer, recordSlip } from '../hifz/sql/slips';
import { useAllLookAlikes } from '../similar/hooks';
import { QUESTION_COUNTS, reviewItem } from './rules/quiz';
import { listAttempts, QUIZ, readAttempt, readOverview, saveAttempt } from './sql';

/** @typedef {import('./rules/quiz').Asked} Asked */
/**
 * `finished` comes with a test's last answer.
 * @typedef {{
 *   slip: import('../hifz/rules/slips').Slip, isRight: boolean, moment: Date,
 *   finished?: { attempt: Parameters<typeof saveAttempt>[1], mistakes: Asked[] },
 * }} Answer
 */

/** @param {string} today */
export const useOverview = (today) =>
  useData(['quiz overview', today], [QUIZ, HIFZ], ({ user }) => user.read((db) => readOverview(db, today)));

/**
 * What a kind of scope and a mode draw on. Each list is read only once it is needed.
 * @type {(kind: import('./rules/quiz').Kind, mode: import('./rules/quiz').Mode) =>
 *   import('../core/hooks/queries').Query<import('./rules/quiz').Lists>}
 */
export function useLists(kind, mode) {
  const [needsMemorized, needsLookAlikes] = [kind === 'memorized', mode === 'lookAlike'];
  const memorized = useData(['memorized ayahs'], [HIFZ], ({ user }) => user.read(listMemorizedAyahs), {
    enabled: needsMemorized,
  });
  const lookAlikes = useAllLookAlikes(needsLookAlikes);
  if (needsMemorized && !memorized.data) return { ...memorized, data: undefined };
  if (needsLookAlikes && lookAlikes.data === undefined) return { ...lookAlikes, data: undefined };
  return { ...memorized, error: null, data: { memorized: memorized.data, lookAlikes: lookAlikes.data } };
}

export const useAttempts = () => useHistory('quiz history', QUIZ, listAttempts);

/** @param {string} id */
export const useAttempt = (id) => useUserData('quiz attempt', QUIZ, readAttempt, id);

/** Returns a function that reads what the review asks on a day. */
export function useReviewItems() {
  const { user } = useServices();
  return async (/** @type {string} */ day) =>
    (await user.read((db) => listDueSlips(db, day, QUESTION_COUNTS.max))).map(reviewItem);
}

/**
 * Returns a function that saves an answer. One that fails is tried again with the next, or on request.
 * @param {import('../services').Services} services
 * @param {string} retryLabel
 */
function createAnswerSaver({ user, notice, reportFailedSave }, retryLabel) {
  /** @type {Answer[]} */
  const unsaved = [];

  function retry() {
    notice.set(null);
    save();
  }

  /** @param {...Answer} added */
  function save(...added) {
    const answers = [...unsaved.splice(0), ...added];
    user
      .write([QUIZ, HIFZ], async (db) => {
        for (const { slip, isRight, moment, finished } of answers) {
          await (isRight ? recordRightAnswer : recordSlip)(db, slip, moment);
          if (finished) await saveAttempt(db, finished.attempt, finished.mistakes);
        }
      })
      .catch((error) => {
        unsaved.push(...answers);
        reportFailedSave(error, { label: retryLabel, run: retry });
      });
  }

  return save;
}

export function useSaveAnswers() {
  const services = useServices();
  const { retry } = useStrings();
  return useState(() => createAnswerSaver(services, retry))[0];
}
