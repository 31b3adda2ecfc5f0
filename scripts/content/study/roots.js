import { keyOf, spell, splitWords } from '../../../src/utils/search/rules/words.js';
import { inArabic } from './corpus.js';

/** @typedef {import('./corpus.js').Word} Word */

/** A spelling does not lead to a root that has less than this share of its uses, as مِن does not to that of مَنَّ. */
const LEAST_SHARE = 0.1;
const MOST_ROOTS = 3;
/** A pause mark, a sign, or a first letter doubled by the word before. */
const SHOWS_ITS_PLACE = /[\u06d6-\u06de\u06e9]|^.\p{M}?\u0651/u;

/** @param {string} text */
const spellingOf = (text) => splitWords(text).map(spell).join('').replaceAll('ٱ', 'ا');

/** @param {string} text */
const fullKey = (text) => keyOf(spellingOf(text));

/** @param {Word} word */
const stemOf = ({ parts }) => parts.find(({ root }) => root);

/** @type {<T>(items: T[], keysOf: (item: T) => string[]) => [string, T[]][]} The largest group first. */
function grouped(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
  }
  return [...groups].sort((a, b) => b[1].length - a[1].length);
}

/**
 * The corpus's lemmas are not fit to show, since some are cut or joined as in one ayah. A form is named by its word in
 * the mushaf that is most like the lemma.
 * @type {(lemma: string, words: Word[]) => string}
 */
function nameOf(lemma, words) {
  const key = fullKey(inArabic(lemma));
  /** @param {Word} word */
  const distance = ({ shown, parts }) =>
    (parts.some(({ text }) => fullKey(text) === key) ? 0 : 5) + 2 * parts.length + Number(SHOWS_ITS_PLACE.test(shown));
  const uses = grouped(words, ({ shown }) => [shown]);
  return uses.map(([, [word]]) => word).sort((a, b) => distance(a) - distance(b))[0].shown;
}

/** @param {Word} word */
const formKeysOf = ({ parts }) => parts.filter(({ root }) => root).map(({ root, lemma }) => `${root} ${lemma}`);

/** @param {Word[]} words A form is the words of one lemma. They are numbered from 1, commonest first. */
export function numberForms(words) {
  const groups = grouped(words, formKeysOf);
  const numbers = new Map(groups.map(([key], at) => [key, at + 1]));
  return {
    forms: groups.map(([key, own]) => ({ root: key.split(' ')[0], name: nameOf(key.split(' ')[1], own) })),
    words: words.map((word) => ({ ...word, forms: formKeysOf(word).map((key) => Number(numbers.get(key))) })),
  };
}

/** @typedef {Map<string, { root: string, uses: number }[]>} Tally Commonest first. A particle or a name may have none. */

/** @type {(words: Word[], keysOf: (word: Word) => string[]) => Tally} */
function tally(words, keysOf) {
  return new Map(
    grouped(words, keysOf).map(([key, all]) => [
      key,
      grouped(all, (word) => [stemOf(word)?.root ?? ''])
        .filter(([root, own]) => root && own.length >= all.length * LEAST_SHARE)
        .map(([root, own]) => ({ root, uses: own.length })),
    ]),
  );
}

/** @type {(words: Word[], keyFor: (text: string) => string) => Tally} Of whole words in both spellings, and of lemmas. */
function tallyWords(words, keyFor) {
  const whole = tally(words, ({ shown, everyday }) => [shown, everyday].map(keyFor));
  const lemmas = tally(words, (word) => [stemOf(word)].flatMap((stem) => (stem ? keyFor(inArabic(stem.lemma)) : [])));
  for (const [key, roots] of lemmas) {
    const own = whole.get(key);
    if (own?.length !== 0)
      whole.set(
        key,
        [...(own ?? []), ...roots].sort((a, b) => b.uses - a.uses),
      );
  }
  return whole;
}

/**
 * What each word, lemma, stem and root leads to, by its search key. Where a hamza or the like decides, as between إيمان
 * and أيمان, the spelling itself is listed too.
 * @type {(words: Word[]) => Map<string, string>} Roots parted by spaces, likeliest first.
 */
export function rootsBySpelling(words) {
  const rooted = words.filter(stemOf);
  /** @type {(...tallies: Tally[]) => Map<string, string>} A later one overrides an earlier. */
  const listed = (...tallies) =>
    new Map(
      tallies
        .flatMap((one) => [...one])
        .map(([key, roots]) => [key, [...new Set(roots.map(({ root }) => root))].slice(0, MOST_ROOTS).join(' ')]),
    );
  const byKey = listed(
    tally(rooted, (word) => [fullKey(String(stemOf(word)?.root))]),
    tally(rooted, (word) => [fullKey(String(stemOf(word)?.text))]),
    tallyWords(words, fullKey),
  );
  const telling = [...listed(tallyWords(words, spellingOf))].filter(
    ([spelling, roots]) => !byKey.has(spelling) && byKey.get(keyOf(spelling)) !== roots,
  );
  return new Map([...byKey, ...telling]);
}
