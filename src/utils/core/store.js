/**
 * @template T
 * @typedef {{ get: () => T, subscribe: (listener: () => void) => () => void }} Readable
 */

/**
 * @template T
 * @typedef {{ emit: (event: T) => void, subscribe: (listener: (event: T) => void) => () => void }} Events
 */

/** @returns {Events<any>} */
export function createEvents() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/**
 * A value that React can watch.
 * @template T
 * @param {T} value
 */
export function createStore(value) {
  const { emit, subscribe } = /** @type {Events<void>} */ (createEvents());
  return {
    get: () => value,
    /** @param {T} next */
    set(next) {
      value = next;
      emit();
    },
    subscribe,
  };
}
