/**
 * An ayah's words as the mushaf parts them. A word is known by its index here. The sign that opens a hizb's quarter
 * stays with the word after it.
 * @param {string} text
 * @returns {string[]}
 */
export const wordsOf = (text) => text.match(/(?:۞\s)?\S+/g) ?? [];
