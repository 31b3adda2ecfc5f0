// Stands in for NetInfo, which answers a new listener only after asking the system.
const listeners = new Set();
let type = 'wifi';
const state = () => ({ type, isConnected: type !== 'none' });

/** @param {'wifi' | 'cellular' | 'none'} next */
export function connectTo(next) {
  type = next;
  listeners.forEach((listener) => listener(state()));
}

export function forgetListeners() {
  listeners.clear();
  type = 'wifi';
}

export default {
  configure: () => {},
  addEventListener(listener) {
    listeners.add(listener);
    Promise.resolve().then(() => listener(state()));
    return () => listeners.delete(listener);
  },
};
