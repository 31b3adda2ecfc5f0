export const MAX_NOTE_LENGTH = 200;

/**
 * What is stored of a typed note. SQLite's text functions stop at a NUL.
 * @param {string} typed
 */
export const cleanNote = (typed) => typed.replaceAll('\0', '').trim();

/**
 * Counts code points, as SQLite does, so that an emoji is one character.
 * @param {string} typed
 */
export const noteLength = (typed) => [...cleanNote(typed)].length;
