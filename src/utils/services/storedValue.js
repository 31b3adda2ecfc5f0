import { createStore } from './store';

/**
 * A JSON value kept under one key, and held in memory for instant reads.
 * @template T
 * @param {import('./index').Device['storage']} storage
 * @param {string} key
 * @param {(stored: unknown) => T} restore Makes a valid value of whatever was stored.
 * @param {() => void} onSaveFailed
 */
export function createStoredValue(storage, key, restore, onSaveFailed) {
  const store = createStore(restore(null));
  return {
    get: store.get,
    subscribe: store.subscribe,
    async load() {
      const stored = await storage
        .getItem(key)
        .then((json) => JSON.parse(json ?? 'null'))
        .catch(() => null);
      store.set(restore(stored));
    },
    /** @param {T} value */
    save(value) {
      store.set(value);
      return storage.setItem(key, JSON.stringify(value)).catch(onSaveFailed);
    },
    async clear() {
      await storage.removeItem(key);
      store.set(restore(null));
    },
  };
}
