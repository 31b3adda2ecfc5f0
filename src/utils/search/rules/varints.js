// Whole numbers at seven bits a byte, lowest first. A set top bit means that more bytes follow.

/** @param {number[]} numbers */
export function packNumbers(numbers) {
  const bytes = [];
  for (let number of numbers) {
    for (; number >= 128; number >>= 7) bytes.push((number & 127) | 128);
    bytes.push(number);
  }
  return bytes;
}

/**
 * Reads packed gaps, and writes their running totals into `totals`.
 * @param {Uint8Array} bytes
 * @param {number} start
 * @param {number} end
 * @param {Uint32Array} totals
 * @returns {number} How many there were.
 */
export function unpackTotals(bytes, start, end, totals) {
  let count = 0;
  let total = 0;
  let shift = 0;
  for (let at = start; at < end; at += 1) {
    const byte = bytes[at];
    total += (byte & 127) << shift;
    if (byte < 128) {
      totals[count++] = total;
      shift = 0;
    } else shift += 7;
  }
  return count;
}
