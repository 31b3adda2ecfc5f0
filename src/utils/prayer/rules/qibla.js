import { Coordinates, Qibla } from 'adhan';
// @ts-expect-error The library has no types.
import { magvar } from 'magvar';
import { kmBetween } from './cities.js';

/** @typedef {{ x: number, y: number, z: number }} Vector On the device's axes: to its right, to its top, out of its screen. */

const KAABA = { latitude: 21.4225, longitude: 39.8262 };
const DEGREES = 180 / Math.PI;
/** Nearer than this, the bearing from a city's centre says nothing of the bearing from a street in it. */
const AT_THE_KAABA_KM = 15;
/** The Earth's field is 22 to 67 microtesla. Outside these a magnet is near, or the sensor is not calibrated. */
const EARTHS_FIELD = { min: 15, max: 80 };
/** The cosine of 60 degrees. Tilted further, the device's top points more at the sky than along the ground. */
const LEAST_FLATNESS = 0.5;
const FACING_DEGREES = 4;
/** The middle of the World Magnetic Model's five years. In most places north drifts by under a degree in that time. */
const MAGNETIC_YEAR = 2027.5;

/** @type {(city: import('./settings.js').City) => { bearing: number | null, km: number }} Clockwise from true north. */
export function qiblaFrom(city) {
  const km = kmBetween(city, KAABA);
  const bearing = Qibla(new Coordinates(city.latitude, city.longitude));
  return { bearing: km < AT_THE_KAABA_KM && city.id !== null ? null : bearing, km: Math.round(km) };
}

/** @type {(point: import('./cities.js').Point) => number} Degrees to add to a compass's heading, to count from true north. */
export const declinationAt = ({ latitude, longitude }) => magvar(latitude, longitude, 0, MAGNETIC_YEAR);

/** @type {(from: number, to: number) => number} The shorter turn, from -180 to 180 degrees. Clockwise is positive. */
export const turnBetween = (from, to) => ((((to - from) % 360) + 540) % 360) - 180;

/** @type {(heading: number, bearing: number) => 'facing' | 'right' | 'left'} */
export function guidanceFor(heading, bearing) {
  const turn = turnBetween(heading, bearing);
  if (Math.abs(turn) <= FACING_DEGREES) return 'facing';
  return turn > 0 ? 'right' : 'left';
}

/** @typedef {number | 'tilted' | 'disturbed'} Heading Of the device's top, clockwise from magnetic north. */

/** @type {(heading: number, flatness: number) => Heading} `flatness` is the cosine of the screen's tilt. */
export const unlessTilted = (heading, flatness) => (flatness < LEAST_FLATNESS ? 'tilted' : (heading + 360) % 360);

/** @type {(a: Vector, b: Vector) => Vector} */
const cross = (a, b) => ({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });
/** @type {(vector: Vector) => number} */
const lengthOf = ({ x, y, z }) => Math.hypot(x, y, z);

/**
 * The field dips into the ground, so on a tilted device its x and y alone would be tens of degrees out.
 * @type {(field: Vector, up: Vector) => Heading}
 */
export function headingOf(field, up) {
  if (lengthOf(field) < EARTHS_FIELD.min || lengthOf(field) > EARTHS_FIELD.max) return 'disturbed';
  const east = cross(field, up);
  const north = cross(up, east);
  return unlessTilted(Math.atan2(east.y * lengthOf(up), north.y) * DEGREES, up.z / lengthOf(up) || 0);
}
