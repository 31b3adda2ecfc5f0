import { useRef, useState } from 'react';
import { AlertText } from '../../components/ui/Text';
import { logError } from '../../utils/core/log';

/** @typedef {{ message: string, failed?: boolean }} Outcome */

/**
 * Long work that runs once at a time and says how it is going. Its button is not disabled, since it would lose the focus.
 * @param {string} name For the log.
 * @param {(say: (outcome: Outcome | null) => void) => Promise<void>} work
 * @param {(error: unknown) => string} explain
 */
export function useTask(name, work, explain) {
  const [outcome, setOutcome] = useState(/** @type {Outcome | null} */ (null));
  const isBusy = useRef(false);
  function start() {
    if (isBusy.current) return;
    isBusy.current = true;
    setOutcome(null);
    work(setOutcome)
      .catch((error) => {
        logError(name, error);
        setOutcome({ message: explain(error), failed: true });
      })
      .finally(() => (isBusy.current = false));
  }
  return { outcome, start, isBusy: () => isBusy.current };
}

/** @param {{ outcome: Outcome | null }} props */
export const TaskOutcome = ({ outcome }) =>
  outcome && <AlertText color={outcome.failed ? 'danger' : 'accent'}>{outcome.message}</AlertText>;
