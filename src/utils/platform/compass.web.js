// expo-sensors has no magnetometer in a browser.
import { unlessTilted } from '../prayer/rules/qibla';

const RADIANS = Math.PI / 180;
const EVENTS = ['deviceorientationabsolute', 'deviceorientation'];
const Orientation = /** @type {any} */ (globalThis).DeviceOrientationEvent;

/** @type {typeof import('./compass').allowCompass} Safari on a phone asks, and only at a tap. */
export const allowCompass =
  Orientation?.requestPermission && navigator.maxTouchPoints > 0 ? () => Orientation.requestPermission() : undefined;

/** @type {typeof import('./compass').watchHeading} */
export function watchHeading(listener) {
  /** @param {any} event */
  function read({ absolute, alpha, beta, gamma, webkitCompassHeading, webkitCompassAccuracy }) {
    // An angle that is not absolute counts from wherever the device first pointed.
    const heading = webkitCompassHeading ?? (absolute && alpha !== null ? 360 - alpha : null);
    if (heading === null) return;
    const flatness = Math.cos(beta * RADIANS) * Math.cos(gamma * RADIANS);
    listener(webkitCompassAccuracy < 0 ? 'disturbed' : unlessTilted(heading, flatness));
  }
  for (const name of EVENTS) window.addEventListener(name, read);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, read));
}
