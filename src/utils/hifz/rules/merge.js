import { keepLater } from '../../storage/backup/rules/choices.js';

/** @type {(a: string, b: string) => string} */
const union = (a, b) => [...a].map((digit, index) => (b[index] === '1' ? '1' : digit)).join('');

/**
 * Every ayah that either side knows, on the later schedule. A page that was only marked, as on a new phone, gives way to
 * one that has been revised.
 * @type {import('../../storage/backup/rules/choices.js').Join}
 */
export function joinPages(device, file, context) {
  const revised = [device, file].filter(({ revisions }) => revisions > 0);
  const kept = revised.length === 1 ? revised[0] : keepLater(device, file, context);
  return { ...kept, known: union(device.known, file.known) };
}
