import { queryWords } from '../../audio/rules/filter.js';
import { spell } from '../rules/words.js';

/** Keys are matched anywhere in a title, so fewer letters would match nearly all. */
const SHORTEST_QUERY = 3;
/** Each says as much as two letters. */
const IDEOGRAPHS = /[\u3040-\u9fff]/g;

/**
 * How a query finds tracks or videos: every word is in the title, the series or the speaker's name. Those that have
 * them all in the title rank first, the shortest title first.
 * @param {import('./sources.js').Searchable} query
 * @param {string} table Its name in the SQL.
 * @returns {{ text: string, words: string[], where: string, rank: string } | null} Each piece of SQL takes the words.
 */
export function recordingMatch(query, table) {
  const text = 'text' in query ? spell(query.text) : '';
  const words = queryWords(text);
  if (words.join('').replace(IDEOGRAPHS, '$&$&').length < SHORTEST_QUERY) return null;
  const key = `${table}.search_key`;
  const each = (/** @type {string} */ test) => words.map(() => test).join(' AND ');
  const areInTitle = each(`instr(${key}, ?) < instr(${key} || ' ', ' ')`);
  return {
    text,
    words,
    where: each(`instr(${key}, ?)`),
    rank: `iif(${areInTitle}, length(${table}.title), NULL) NULLS LAST`,
  };
}
