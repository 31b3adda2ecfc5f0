/**
 * What a content database says of itself. Those of 0.5.0 and 0.6.0 name no release and no books.
 * @typedef {object} ContentVersion
 * @property {string} version A hash of all its content.
 * @property {string} schema A hash of its tables and of the search index's rules.
 * @property {number} pack The pack that first carried it, or 0 if the app did.
 * @property {string} [release] The version of the app whose build made it, such as 0.6.1.
 * @property {string} [books] A hash of its texts: all but the lists of recordings.
 */

/** @typedef {Omit<ContentVersion, 'pack'>} Bundled */

/** The catalog's lists of what can be played. Its other tables are books. */
export const RECORDING_TABLES = ['speaker', 'collection', 'track', 'video'];

/** @param {string} release */
const numbersOf = (release) => release.split('.', 3).map((part) => parseInt(part, 10) || 0);

/** Whether the first came after the second. An unnamed release is the earliest. */
export function isLaterRelease(release = '0.0.0', than = '0.0.0') {
  const others = numbersOf(than);
  const gaps = numbersOf(release).map((number, at) => number - others[at]);
  return (gaps.find(Boolean) ?? 0) > 0;
}

/**
 * Whether a pack's books are at least as new as the bundled ones. Within one release
 * nothing says which books are the newer, so the app's own stay.
 * @type {(packed: Bundled, bundled: Bundled) => boolean}
 */
export const isNoOlder = (packed, bundled) =>
  isLaterRelease(packed.release, bundled.release) ||
  (packed.release === bundled.release && packed.books === bundled.books);
