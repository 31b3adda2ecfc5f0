import { createQueue } from './queue';
import { describeError, restoreLog, withEntry } from './rules/errorLog';

const KEY = 'errorLog';

/** @type {((task: string, error: unknown) => void) | undefined} */
let record;

/**
 * Notes a failure in the log on this device.
 * @param {string} task What was being done, in fixed English words. Never a value.
 * @param {unknown} error
 */
export const logError = (task, error) => record?.(task, error);

/**
 * A handler for a failure that the app can go on after: it is logged, and the promise gives `fallback`.
 * @template [T=undefined]
 * @param {string} task
 * @param {T} [fallback]
 * @returns {(error: unknown) => T}
 */
export const logged = (task, fallback) => (error) => {
  logError(task, error);
  return /** @type {T} */ (fallback);
};

/**
 * The latest failures. From now on, `logError` writes here. Launch does not read it.
 * @param {import('../services').Device} device
 */
export function createLog({ storage, now }) {
  const inTurn = createQueue();
  /** @type {import('./rules/errorLog').LogEntry[] | undefined} */
  let entries;
  // The log has nowhere to report its own failures. On a full disk it lives in memory.
  const load = async () =>
    (entries ??= await storage
      .getItem(KEY)
      .then((json) => restoreLog(JSON.parse(json ?? 'null')))
      .catch(() => []));

  record = (task, error) => {
    const entry = { at: now().getTime(), task, error: describeError(error), times: 1 };
    inTurn(async () => {
      entries = withEntry(await load(), entry);
      await storage.setItem(KEY, JSON.stringify(entries));
    });
  };

  return {
    read: () => inTurn(load),
    clear: () =>
      inTurn(() => {
        entries = [];
        return storage.removeItem(KEY);
      }),
  };
}
