import { createStore } from './store';

/** @typedef {{ message: string, restore: () => Promise<unknown> }} Deletion */

/**
 * The deletions that can still be undone, latest last. They are kept apart from passing messages, which replace one
 * another.
 * @param {(error: unknown) => void} onFailure
 */
export function createUndo(onFailure) {
  const waiting = createStore(/** @type {Deletion[]} */ ([]));
  const offer = (/** @type {Deletion} */ deletion) => waiting.set([...waiting.get(), deletion]);
  return {
    get: waiting.get,
    subscribe: waiting.subscribe,
    offer,
    undoLatest() {
      const latest = waiting.get().at(-1);
      waiting.set(waiting.get().slice(0, -1));
      return latest?.restore().catch((error) => {
        offer(latest);
        onFailure(error);
      });
    },
    forget: () => waiting.set([]),
  };
}
