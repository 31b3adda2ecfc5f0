const LOCK = 'muslim-quran-companion';
// On a reload, the page before this one holds the lock for a moment longer.
const HANDOVER_MS = 400;

/**
 * SQLite's files open in one tab only. A later tab waits, and takes over when the first closes.
 * @type {typeof import('./instance').claimStorage}
 */
export const claimStorage = (onBusy) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(async () => {
      const { pending } = await navigator.locks.query();
      if (pending?.some(({ name }) => name === LOCK)) onBusy();
    }, HANDOVER_MS);
    const holdForever = () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdForever).catch(reject);
  });

/**
 * SQLite's worker cannot start twice in one page, so a retry takes a new page.
 * @type {typeof import('./instance').retry}
 */
export const retry = () => location.reload();
