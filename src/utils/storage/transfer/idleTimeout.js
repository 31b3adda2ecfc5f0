import { startTimer } from '../../platform/timer';

const IDLE_MS = 20_000;

/**
 * A signal that aborts with the job's own, or once `restart` has not been called for a while.
 * @param {import('./service').Job} job
 */
export function idleTimeout({ signal, silenceMs = IDLE_MS }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let cancelTimer = () => {};
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  return {
    signal: controller.signal,
    restart() {
      cancelTimer();
      cancelTimer = startTimer(abort, silenceMs);
    },
    suspend: () => cancelTimer(),
    end() {
      cancelTimer();
      signal.removeEventListener('abort', abort);
    },
  };
}
