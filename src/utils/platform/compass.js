import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { logged } from '../core/log';
import { headingOf } from '../prayer/rules/qibla';

const INTERVAL_MS = 60;

/** @type {(() => Promise<unknown>) | undefined} Where the user must first allow the compass, asks them. Phones need no leave. */
export const allowCompass = undefined;

/**
 * @param {(heading: import('../prayer/rules/qibla').Heading) => void} listener Never called on a device with no compass.
 * @returns {() => void} Stops listening.
 */
export function watchHeading(listener) {
  // At rest, Android reports the push that holds the device up, and iOS the pull of gravity.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  /** @type {import('../prayer/rules/qibla').Vector | undefined} */
  let up;
  const started = Magnetometer.isAvailableAsync()
    .then((isAvailable) => {
      if (!isAvailable) return [];
      for (const sensor of [Accelerometer, Magnetometer]) sensor.setUpdateInterval(INTERVAL_MS);
      return [
        Accelerometer.addListener(({ x, y, z }) => (up = { x: sign * x, y: sign * y, z: sign * z })),
        Magnetometer.addListener((field) => up && listener(headingOf(field, up))),
      ];
    })
    .catch(logged('start the compass', []));
  return () => void started.then((subscriptions) => subscriptions.forEach((each) => each.remove()));
}
