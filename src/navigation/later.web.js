import { useEffect } from 'react';
import { Loaded } from '../components/ui/Loaded';
import { useStore } from '../utils/core/hooks/services';
import { logError } from '../utils/core/log';
import { createStore } from '../utils/core/store';

/** @typedef {typeof import('./laterScreens')} Screens */

const screens = createStore(
  /** @type {import('../utils/core/hooks/queries').Query<Screens>} */ ({
    value: undefined,
    error: null,
    reload: fetchScreens,
  }),
);

/** Gives nothing after a failure, which shows on the screen that is opened. */
export async function fetchScreens() {
  if (!screens.get().value) {
    await import('./laterScreens').then(
      (value) => screens.set({ ...screens.get(), value }),
      (error) => {
        logError('fetch the screens', error);
        screens.set({ ...screens.get(), error });
      },
    );
  }
  return screens.get().value;
}

/** @type {Partial<Record<keyof Screens, import('react').ComponentType<any>>>} */
const standIns = {};

/** @type {typeof import('./later').later} */
export const later = (name) =>
  (standIns[name] ??= function LaterScreen(props) {
    useEffect(() => void fetchScreens(), []);
    return <Loaded query={useStore(screens)}>{({ [name]: Screen }) => <Screen {...props} />}</Loaded>;
  });
