import { queryWords } from '../../audio/rules/filter.js';
import { FIT, titleFit } from '../rules/ranking.js';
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

/**
 * How well the first recording or reciter that was found answers the query.
 * @param {string} name Its title, or the reciter's name.
 * @param {string} text
 */
export function fitOfName(name, text) {
  const [own, typed] = [queryWords(name), queryWords(text)];
  if (own.join('') === typed.join('')) return FIT.named;
  if (` ${own.join(' ')} `.includes(` ${typed.join(' ')} `)) return FIT.titled;
  const hasEveryWord = typed.every((word) => own.includes(word)) || own.every((word) => typed.includes(word));
  // Otherwise it was found by part of a word, or by its series or speaker.
  return hasEveryWord ? titleFit(typed.length) : FIT.scattered;
}
