import { fold } from '../../core/rules/arabic.js';

/** Decimal degrees, or degrees with minutes and seconds, and then perhaps a hemisphere. */
const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const ANGLE = new RegExp(`^([+-]?)${NUMBER}(?:°(?:${NUMBER}'(?:${NUMBER}(?:"|''))?)?)?([NSEW]?)$`);
const AXES = { latitude: { most: 90, hemispheres: 'NS' }, longitude: { most: 180, hemispheres: 'EW' } };

/** @type {(text: string) => string} */
const inAscii = (text) =>
  text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/[()]/g, '')
    .toUpperCase();

/** @type {(text: string, axis: keyof typeof AXES) => number | null} null for anything but an angle that the axis has. */
export function parseDegrees(text, axis) {
  // Taking the spaces out must not make one number of two.
  const match = /\d\s+\d/.test(inAscii(text)) ? null : ANGLE.exec(fold(inAscii(text)));
  if (!match) return null;
  const [, sign, , , , hemisphere] = match;
  const [degrees, minutes, seconds] = match.slice(2, 5).map((part = '0') => Number(part.replace(',', '.')));
  const size = degrees + minutes / 60 + seconds / 3600;
  const { most, hemispheres } = AXES[axis];
  if (size > most || minutes >= 60 || seconds >= 60 || !hemispheres.includes(hemisphere)) return null;
  return sign === '-' || /[SW]/.test(hemisphere) ? -size : size;
}

/**
 * Reads "21.42, 39.83" as maps copy it, with any digits and decimal mark. "21,42" is one number, so it is no pair.
 * @type {(text: string) => import('./cities.js').Point | null}
 */
export function parsePair(text) {
  const plain = inAscii(text).trim();
  if (parseDegrees(plain, 'longitude') !== null) return null;
  for (const { 0: gap, index } of plain.matchAll(/\s*[;/]\s*|\s*,\s*|\s+/g)) {
    const latitude = parseDegrees(plain.slice(0, index), 'latitude');
    const longitude = parseDegrees(plain.slice(index + gap.length), 'longitude');
    // Where commas are also decimal marks, only the one in the middle parts the numbers.
    const isClear = gap !== ',' || /^[^,]*,[^,]*$|^[^,]*,[^,]*,[^,]*,[^,]*$/.test(plain);
    if (latitude !== null && longitude !== null && isClear) return { latitude, longitude };
  }
  return null;
}

/** @type {(typed: { latitude: string, longitude: string }) => import('./cities.js').Point | null} Either may hold a pasted pair. */
export function parsePoint(typed) {
  const latitude = parseDegrees(typed.latitude, 'latitude');
  const longitude = parseDegrees(typed.longitude, 'longitude');
  if (latitude !== null && longitude !== null) return { latitude, longitude };
  return parsePair(typed.latitude) ?? parsePair(typed.longitude);
}
