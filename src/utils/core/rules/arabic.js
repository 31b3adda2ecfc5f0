const ARABIC_INDIC_ZERO = 0x660;
const EXCERPT_LENGTH = 58;
const DENIAL = /^[﴿({«"]*[وف]?(الا|لا|ما|لم|لن|ليس|غير)$/;

/** Vowels, Qur'anic marks, tatweel, spaces and the invisible marks that come with pasted text. */
const IGNORED = /[\u0610-\u061c\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069\s]/g;
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** @type {[RegExp, string][]} Letters that keyboards and habits use for one another. */
const LETTER_FAMILIES = [
  [/ٱ/g, 'ا'],
  [/[ىیے]/g, 'ي'],
  [/[ةہھۃە]/g, 'ه'],
  [/ک/g, 'ك'],
];

/**
 * A form of typed text for comparing. Never for display.
 * @param {string} text
 */
export function fold(text) {
  // Decomposing splits each hamza and madda from its seat, and undoes presentation forms.
  const bare = text.normalize('NFKD').replace(IGNORED, '');
  return LETTER_FAMILIES.reduce((folded, [family, letter]) => folded.replace(family, letter), bare);
}

/** @param {string | number} text */
export const toArabicDigits = (text) =>
  String(text).replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));

/**
 * Reads 33, ٣٣ or ۳۳.
 * @param {string} text
 * @returns {number | null} null for anything but a whole number.
 */
export function parseWholeNumber(text) {
  const digits = text
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/**
 * About a line's worth. `numberOfLines` would cut inside a word, and so show another word.
 * @param {string} text
 */
export function openingWords(text, length = EXCERPT_LENGTH) {
  const words = text.split(' ');
  let count = text.length <= length ? words.length : text.slice(0, length + 1).split(' ').length - 1;
  // The mushaf's own pause marks are the best places to stop.
  const pause = words
    .slice(0, count)
    .map((word) => /[\u06d6-\u06d8\u06da]/.test(word))
    .lastIndexOf(true);
  if (count < words.length && pause !== -1) count = pause + 1;
  while (partsDenial(fold(words[count - 1] ?? ''), fold(words[count] ?? ''))) count += 1;
  return count >= words.length ? text : `${words.slice(0, count).join(' ')}\u00a0…`;
}

/**
 * A cut after «لا», or on either side of «إلا», would leave a denial without its object or its exception.
 * @type {(before: string, after: string) => boolean} Both are folded words.
 */
export const partsDenial = (before, after) => DENIAL.test(before) || after === 'الا';
