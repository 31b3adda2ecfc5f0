import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { logged } from '../core/log';
import { createQueue } from '../core/queue';
import { watchForeground } from './system';

const inTurn = createQueue();

/** @param {boolean} awake */
function setAwake(awake) {
  // A device that refuses, as in battery saving, dims as usual.
  inTurn(() => (awake ? activateKeepAwakeAsync() : deactivateKeepAwake())).catch(logged('keep the screen awake'));
}

/** @returns {() => void} Lets the screen sleep again. */
export function keepScreenAwake() {
  setAwake(true);
  // A browser drops the lock whenever its tab is hidden.
  const stopWatching = watchForeground(setAwake);
  return () => {
    stopWatching();
    setAwake(false);
  };
}
