import { useRef } from 'react';
import { useServices, useStrings } from '../../utils/core/hooks/services';
import { QUIZ } from '../../utils/quiz/sql';

/** @typedef {(db: import('../../utils/storage/sql/database').Database) => Promise<unknown>} Task */

/** Returns a function that runs writes. Those that fail are tried again with the next ones, or on request. */
export function useSaveAnswers() {
  const { user, notice, reportFailedSave } = useServices();
  const t = useStrings();
  const unsaved = useRef(/** @type {Task[]} */ ([]));

  function retry() {
    notice.set(null);
    save();
  }
  /** @param {...Task} added */
  function save(...added) {
    const tasks = [...unsaved.current.splice(0), ...added];
    user
      .write(QUIZ, async (db) => {
        for (const task of tasks) await task(db);
      })
      .catch((error) => {
        unsaved.current.push(...tasks);
        reportFailedSave(error, { label: t.retry, run: retry });
      });
  }
  return save;
}
