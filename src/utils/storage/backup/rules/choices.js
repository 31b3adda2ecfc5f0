/** @typedef {'device' | 'file'} Side */
/** @typedef {Record<string, any>} Row */
/**
 * Something that the device and the file both hold, and that cannot be joined.
 * @typedef {{
 *   id: string, kind: 'readingPlace' | 'bookPlace' | 'note' | 'deedTitle' | 'deedEntry' | 'khatmah',
 *   device: Row, file: Row, kept: Side,
 * }} Conflict
 */
/** @typedef {(conflict: Omit<Conflict, 'kept'>, suggested: Side) => Side} Choose */
/** @typedef {(device: Row, file: Row, context: { now: number, choose: Choose }) => Row} Join */

/** @type {(device: Row, file: Row) => Side} */
export const laterSide = (device, file) => (file.updated_at > device.updated_at ? 'file' : 'device');

/** @type {Join} */
export const keepDevice = (device) => device;
/** @type {Join} */
export const keepFile = (_device, file) => file;
/** @type {Join} */
export const keepLater = (device, file) => (laterSide(device, file) === 'file' ? file : device);
/** @type {(column: string) => Join} */
export const keepLarger = (column) => (device, file) => (file[column] > device[column] ? file : device);

/**
 * The chosen one of two versions. The device's becomes the later, so that the same file cannot undo the choice.
 * @type {(side: Side, device: Row, file: Row) => Row}
 */
export function versionOf(side, device, file) {
  if (side === 'file') return file;
  return laterSide(device, file) === 'file' ? { ...device, updated_at: file.updated_at + 1 } : device;
}

/** @type {(rows: Row[], keyOf: (row: Row) => string) => Map<string, Row>} */
export const byKey = (rows, keyOf) => new Map(rows.map((row) => [keyOf(row), row]));
