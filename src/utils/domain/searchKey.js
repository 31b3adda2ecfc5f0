import { fold } from './arabic.js';

/**
 * A name or title in the form that is searched. It has no spaces, so عبد الباسط meets عبدالباسط.
 * @param {string} text
 */
export const searchKey = (text) =>
  fold(text)
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .replace(/[^ء-يa-z\d]/g, '');
