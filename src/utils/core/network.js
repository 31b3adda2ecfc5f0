import { watchNetwork } from '../platform/network';
import { createStore } from './store';

/** The connection. Until `known` resolves it is taken to be online, so nothing flashes "offline" at launch. */
export function createNetwork() {
  const { get, set, subscribe } = createStore({ isOnline: true, isCellular: false });
  /** @type {Promise<void>} */
  const known = new Promise((resolve) =>
    watchNetwork((next) => {
      if (next.isOnline !== get().isOnline || next.isCellular !== get().isCellular) set(next);
      resolve();
    }),
  );
  return { get, subscribe, known };
}
