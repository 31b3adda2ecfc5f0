/** @typedef {import('../sql.js').Meaning} Meaning */

/**
 * What explains a word, alone or in a phrase. A meaning whose words recur in the ayah belongs to none of them.
 * @type {(meanings: Meaning[] | null | undefined, word: number) => Meaning[]}
 */
export const meaningsOf = (meanings, word) =>
  meanings?.filter(({ first, last, recurs }) => !recurs && first <= word && word <= last) ?? [];
