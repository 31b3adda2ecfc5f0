import { useState } from 'react';
import { useHistory, useUserData } from '../core/hooks/queries';
import { useServices, useStrings } from '../core/hooks/services';
import {
  listAttempts,
  listDueMistakes,
  QUIZ,
  readAttempt,
  readOverview,
  recordMistake,
  recordRightAnswer,
  saveAttempt,
} from './sql';

/** @typedef {import('./rules/quiz').Asked} Asked */
/**
 * `finished` comes with a test's last answer.
 * @typedef {{
 *   asked: Asked, isRight: boolean, moment: Date,
 *   finished?: { attempt: Parameters<typeof saveAttempt>[1], mistakes: Asked[] },
 * }} Answer
 */

/** @param {string} today */
export const useOverview = (today) => useUserData('quiz overview', QUIZ, readOverview, today);

export const useAttempts = () => useHistory('quiz history', QUIZ, listAttempts);

/** @param {string} id */
export const useAttempt = (id) => useUserData('quiz attempt', QUIZ, readAttempt, id);

/** Returns a function that reads the mistakes that are due on a day. */
export function useDueMistakes() {
  const { user } = useServices();
  return (/** @type {string} */ day) => user.read((db) => listDueMistakes(db, day));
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
      .write(QUIZ, async (db) => {
        for (const { asked, isRight, moment, finished } of answers) {
          await (isRight ? recordRightAnswer : recordMistake)(db, asked, moment);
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
