/** The first is the default, and its items' ids name no work. */
export const TAFSIRS = /** @type {const} */ (['muyassar', 'mukhtasar', 'saadi']);

/** @typedef {(typeof TAFSIRS)[number]} Tafsir */

/** @param {unknown} name */
export const parseTafsir = (name) => TAFSIRS.find((tafsir) => tafsir === name);

/** @param {string} id An item's, such as tafsir:2:255 or tafsir:2:255:saadi. */
export const tafsirOf = (id) => parseTafsir(id.split(':')[3]) ?? TAFSIRS[0];
