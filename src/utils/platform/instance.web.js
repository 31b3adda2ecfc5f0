// On a reload, the page before this one holds the lock for a moment longer.
const HANDOVER_MS = 400;

/**
 * Waits for the lock that index.html asked for. A later tab takes over when the first closes.
 * @type {typeof import('./instance').claimStorage}
 */
export async function claimStorage(onBusy) {
  const timer = setTimeout(async () => {
    const { pending } = await navigator.locks.query();
    if (pending?.length) onBusy();
  }, HANDOVER_MS);
  await Reflect.get(window, 'storageLock').finally(() => clearTimeout(timer));
}

/**
 * SQLite's worker cannot start twice in one page, so a retry takes a new page.
 * @type {typeof import('./instance').retry}
 */
export const retry = () => location.reload();

/** @type {Promise<boolean> | undefined} */
let protection;

/** Asks the browser not to evict the user's data when it is short of space. */
export const protectStorage = () => void (protection ??= navigator.storage.persist());
