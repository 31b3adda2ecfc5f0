import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { logged } from '../core/log';

const TICK_MS = 1000;

/** @type {Map<() => void, number>} Android's unfired timers, and when each is due. */
const pending = new Map();
let isTicking = false;

/** None of our libraries offers a native timer, but this reader sleeps on a thread of its own after each piece of a file. */
async function sleepNatively() {
  const path = `${BlobUtil.fs.dirs.CacheDir}/tick`;
  await BlobUtil.fs.writeFile(path, '.', 'utf8');
  const stream = await BlobUtil.fs.readStream(path, 'utf8', 1, TICK_MS);
  await new Promise((resolve, reject) => {
    stream.onEnd(() => resolve(null));
    stream.onError(reject);
    stream.open();
  });
}

function tick() {
  if (isTicking || pending.size === 0 || AppState.currentState !== 'background') return;
  isTicking = true;
  sleepNatively()
    .finally(() => (isTicking = false))
    .then(() => {
      pending.forEach((dueAt, fire) => dueAt <= performance.now() && fire());
      tick();
    }, logged('run timers in the background'));
}
if (Platform.OS === 'android') AppState.addEventListener('change', tick);

/**
 * Like `setTimeout`, which Android freezes behind another app or a locked screen. This one still fires, up to 1 s late.
 * @type {(task: () => void, ms: number) => () => void} The result cancels it.
 */
export function startTimer(task, ms) {
  const timer = setTimeout(fire, ms);
  function cancel() {
    clearTimeout(timer);
    pending.delete(fire);
  }
  function fire() {
    cancel();
    task();
  }
  if (Platform.OS === 'android') pending.set(fire, performance.now() + ms);
  tick();
  return cancel;
}
