// Half-remembered quotations, with the texts that each should find. They use none of the search's own code.
import { createRandom, misspell, plainWords } from './searchCases.js';

const [FEWEST_WORDS, MOST_WORDS] = [5, 10];

/** @typedef {(words: string[], at: number, other: string) => string[]} Mistake */

/** @type {Record<string, Mistake>} Each may fall on any word, the first and the last included. */
const MISTAKES = {
  changed: (words, at, other) => [...words.slice(0, at), other, ...words.slice(at + 1)],
  dropped: (words, at) => words.filter((_, place) => place !== at),
  added: (words, at, other) => [...words.slice(0, at), other, ...words.slice(at)],
  swapped: (words, at) => [...words.slice(0, at), ...words.slice(at, at + 2).reverse(), ...words.slice(at + 2)],
};

/**
 * Five to ten words of a text with one mistake. A text is right if it holds the words as they were cut, or exactly as
 * they were typed, since an exact match must come first.
 * @param {{ id: string, text: string }[]} texts
 * @param {{ seed: number, count: number, withSlip?: boolean }} options `withSlip` also misspells one word.
 * @returns {import('./searchCases.js').Case[]}
 */
export function generateMemories(texts, { seed, count, withSlip = false }) {
  const random = createRandom(seed);
  const { below, pick } = random;
  const wordsOfTexts = texts.map(({ text }) => plainWords(text));
  const padded = wordsOfTexts.map((words) => ` ${words.join(' ')} `);
  const kinds = Object.keys(MISTAKES);
  /** @type {import('./searchCases.js').Case[]} */
  const cases = [];
  while (cases.length < count) {
    const words = pick(wordsOfTexts);
    const length = FEWEST_WORDS + below(MOST_WORDS - FEWEST_WORDS + 1);
    if (words.length < length) continue;
    const start = below(words.length - length + 1);
    const cut = words.slice(start, start + length);
    const kind = kinds[cases.length % kinds.length];
    const typed = MISTAKES[kind](cut, below(length + Number(kind === 'added')), pick(pick(wordsOfTexts)) ?? cut[0]);
    const [meant, written] = [cut, typed].map((either) => ` ${either.join(' ')} `);
    if (written === meant) continue;
    const query = withSlip ? misspell(typed.join(' '), random) : typed.join(' ');
    cases.push({
      kind,
      query,
      expect: texts.filter((_, at) => padded[at].includes(meant) || padded[at].includes(written)).map(({ id }) => id),
    });
  }
  return cases;
}
