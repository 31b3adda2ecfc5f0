/**
 * How an item quotes an ayah, surest first: in its text, in the name of its chapter, in words that other ayahs have
 * too, or in words that are only like the ayah's.
 */
export const QUOTING = /** @type {const} */ (['text', 'chapter', 'shared', 'differs']);
