import { isUtf8 } from 'node:buffer';
import { legacyHookDecode as decode } from '@exodus/bytes/encoding.js';

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

/** The letters that Arabic and Western Windows show for each byte. */
const CODE_PAGES = ['windows-1256', 'windows-1252'].map((encoding) => decode(EVERY_BYTE, encoding));

/**
 * Whether text has lost letters, or spells out the bytes of other text, as «ط®ط·ط¨ط©» does for «خطبة». A spreadsheet
 * that opened a file wrongly saves it like that, in any encoding.
 * @param {string} text
 */
export function isGarbled(text) {
  if (/[\0\ufffd]|[ØÙ][^ -~][ØÙ]/.test(text)) return true;
  return CODE_PAGES.some((letters) => {
    const bytes = Array.from(text, (letter) => letters.indexOf(letter));
    return !bytes.includes(-1) && bytes.some((byte) => byte > 127) && isUtf8(Uint8Array.from(bytes));
  });
}
