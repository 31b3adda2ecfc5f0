import { logError } from '../core/log';

// On a reload, the page before this one holds the lock for a moment longer.
const HANDOVER_MS = 400;

/**
 * Waits for the lock that index.html asked for. A later tab takes over when the first closes, and a browser that gives
 * no storage waits for good.
 * @type {typeof import('./instance').claimStorage}
 */
export async function claimStorage(onProblem) {
  const timer = setTimeout(async () => {
    const { pending } = await navigator.locks.query();
    if (pending?.length) onProblem('otherTab');
  }, HANDOVER_MS);
  const error = await Reflect.get(window, 'storageLock');
  clearTimeout(timer);
  if (!error) return;
  if (error.name !== 'NoStorageError') throw error;
  logError('open the storage', error);
  onProblem(isSecureContext ? 'noStorage' : 'notSecure');
  await new Promise(() => {});
}

/**
 * index.html asks for the storage once, so a retry takes a new page.
 * @type {typeof import('./instance').retry}
 */
export const retry = () => location.reload();

/** @type {Promise<boolean> | undefined} */
let protection;

/** Asks the browser not to evict the user's data when it is short of space. */
export const protectStorage = () => void (protection ??= navigator.storage.persist());
