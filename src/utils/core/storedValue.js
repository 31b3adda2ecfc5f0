import { logged } from './log';
import { createStore } from './store';

/**
 * @template T
 * @typedef {ReturnType<typeof createStoredValue<T>>} StoredValue
 */

/**
 * A JSON value kept under one key, and held in memory for instant reads.
 * @template T
 * @param {import('../services').Device['storage']} storage
 * @param {string} key
 * @param {(stored: unknown) => T} restore Makes a valid value of whatever was stored.
 * @param {(error: unknown) => void} [onSaveFailed]
 */
export function createStoredValue(storage, key, restore, onSaveFailed = logged(`save ${key}`)) {
  const store = createStore(restore(null));
  let isBehind = false;

  function write() {
    isBehind = false;
    return storage.setItem(key, JSON.stringify(store.get())).catch((error) => {
      isBehind = true;
      throw error;
    });
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    restore,
    async load() {
      const stored = await storage
        .getItem(key)
        .then((json) => JSON.parse(json ?? 'null'))
        .catch(logged(`read ${key}`, null));
      store.set(restore(stored));
    },
    /** @param {T} value */
    save(value) {
      store.set(value);
      return write().catch(onSaveFailed);
    },
    /** Quietly tries again, if the last save failed. */
    async catchUp() {
      if (isBehind) await write().catch(logged(`save ${key}`));
    },
    async clear() {
      isBehind = false;
      await storage.removeItem(key);
      store.set(restore(null));
    },
  };
}
