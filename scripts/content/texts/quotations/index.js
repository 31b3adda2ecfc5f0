import { splitWords } from '../../../../src/utils/search/rules/words.js';
import { skeleton } from '../text.js';
import { lettersOf } from './letters.js';
import { findLetters, findLike } from './matching.js';
import { spanOf, textsOf, wordsAt } from './mushaf.js';

/** @typedef {import('../../../../src/utils/library/rules/markedText.js').Quotation} Quotation */
/** @typedef {import('../tables.js').Category} Category */
/** @typedef {import('../tables.js').Item} Item */
/** @typedef {import('./conventions.js').Claim} Claim */
/** @typedef {import('./conventions.js').Convention} Convention */
/** @typedef {import('./mushaf.js').Span} Span */
/** @typedef {import('./mushaf.js').Word} Word */

const FIELDS = /** @type {const} */ (['title', 'lead', 'body']);
/** How far, in ayahs, a quotation may lie from another in its text and still be taken as its neighbour. */
const NEIGHBOURHOOD = 10;
/** One word, or fewer letters, found in several places may be anyone's. */
const FEWEST_TELLING_LETTERS = 9;
const MOST_PLACES = 12;
/** Bukhari's braces also hold words that an editor supplied, such as {الجنة}, and the mushaf has most common words. */
const MOST_USES_OF_RARE_WORD = 4;
/** As in «… إلى قوله {قدير}», which names the last word of what was just quoted. */
const UP_TO = /(?:الي|اليقوله|بلغ)$/;
const LEAD_IN_LENGTH = 24;
const KING_FAHD_LETTERS = /[\u0671\u06e1]/;

/** @param {string} text The Qur'an's brackets are drawn only around the mushaf's own words. No offset moves. */
const withPlainQuotes = (text) => text.replace(/[{﴿]/g, '«').replace(/[}﴾]/g, '»');

/** @param {string} text The mushaf's words replace all that is inside the brackets. No offset moves. */
const withEllipsisOutside = (text) => text.replace(/( ?\.{3} ?)\}/g, '}$1');

/** @type {(a: Span, b: Span) => number} */
const distance = (a, b) => (a.surah === b.surah ? Math.max(a.first - b.last, b.first - a.last, 0) : Infinity);

/**
 * Of several places, those that the book points to: by its reference, or else by what it quotes nearby.
 * @type {(runs: Word[][], cited: Span | undefined, nearby: Span[]) => Word[][]}
 */
function narrow(runs, cited, nearby) {
  /** @type {(spans: Span[], most: number) => Word[][]} */
  const within = (spans, most) => runs.filter((run) => spans.some((span) => distance(span, spanOf(run)) <= most));
  const choices = [within(cited ? [cited] : [], 0), within(nearby, 0), within(nearby, NEIGHBOURHOOD)];
  return choices.find((choice) => choice.length > 0) ?? runs;
}

/** @type {(runs: Word[][]) => Span[]} */
const placesOf = (runs) => [...new Map(runs.map(spanOf).map((span) => [JSON.stringify(span), span])).values()];

/**
 * @param {Claim & { words: string, before: string, found: ReturnType<typeof findLetters> }} claim
 * @param {Span[]} nearby
 * @returns {Quotation | undefined} Nothing where the words cannot be placed.
 */
function check({ start, end, cited, words, before, found }, nearby) {
  const isOneWord = splitWords(words).length === 1;
  if (isOneWord && found.length > MOST_USES_OF_RARE_WORD && !cited && !UP_TO.test(skeleton(before))) return undefined;

  const same = found.filter((run) => run.isReadAlike).map((run) => run.words);
  const like = found.length > 0 ? found.map((run) => run.words) : findLike(words, cited);
  const runs = narrow(same.length > 0 ? same : like, cited, nearby);
  const places = placesOf(runs);
  const isTelling = !isOneWord && lettersOf(words).length >= FEWEST_TELLING_LETTERS;
  if (places.length === 0 || places.length > (isTelling ? MOST_PLACES : 1)) return undefined;
  if (same.length === 0) return { kind: 'differs', start, end, places };

  const { shown, copied } = textsOf(runs[0], places.length === 1);
  return { kind: 'quran', start, end, places, shown, copied: KING_FAHD_LETTERS.test(words) ? copied : undefined };
}

/**
 * @param {Item} item
 * @param {Convention} convention
 * @param {import('../tables.js').Drop} drop
 * @returns {Item}
 */
function markItem(item, convention, drop) {
  const claims = FIELDS.flatMap((field) => {
    const text = withEllipsisOutside(item[field] ?? '');
    return convention(text, item.explains).map((claim) => {
      const words = text.slice(claim.start, claim.end);
      const before = text.slice(Math.max(claim.start - LEAD_IN_LENGTH, 0), claim.start);
      return { ...claim, cited: claim.cited ?? item.explains, field, words, before, found: findLetters(words) };
    });
  });
  const nearby = claims.flatMap(({ found }) => (found.length === 1 ? spanOf(found[0].words) : []));

  const marked = { ...item, marks: { ...item.marks } };
  for (const claim of claims) {
    const quotation = check(claim, nearby);
    if (quotation) marked.marks[claim.field] = [...(marked.marks[claim.field] ?? []), quotation];
    if (quotation?.kind !== 'quran')
      drop(quotation ? 'quotation differs' : 'quotation not placed', `${item.id} ${claim.words}`);
  }
  for (const field of FIELDS) marked[field] &&= withPlainQuotes(withEllipsisOutside(marked[field]));
  return marked;
}

/**
 * An importer whose quotations are checked against the mushaf.
 * @type {(importer: import('../tables.js').Importer, convention: Convention) => import('../tables.js').Importer}
 */
export const withQuotations = (importer, convention) => (read, drop) => {
  /** @type {(category: Category) => Category} */
  const markAll = (category) => ({
    ...category,
    name: withPlainQuotes(category.name),
    note: category.note && withPlainQuotes(category.note),
    children: category.children?.map(markAll),
    items: category.items?.map((item) => markItem(item, convention, drop)),
  });
  return importer(read, drop).map(markAll);
};

/**
 * Whole ayahs, for a book that gives them by reference. Their text is the everyday spelling, which search reads.
 * @param {string} reference Such as 2:255 or 112:1-4.
 * @returns {import('../../../../src/utils/library/rules/markedText.js').MarkedText}
 */
export function passageAt(reference) {
  const [, surah, first, last = first] = /^(\d+):(\d+)(?:-(\d+))?$/.exec(reference) ?? [];
  const place = { surah: Number(surah), first: Number(first), last: Number(last) };
  const words = wordsAt(place);
  if (words.length === 0 || JSON.stringify(spanOf(words)) !== JSON.stringify(place)) {
    throw new Error(`The mushaf has no ${reference}.`);
  }
  return quoted(words, true);
}

/** As the unnumbered heading of a surah. */
export const basmala = () => quoted(wordsAt({ surah: 1, first: 1, last: 1 }), false);

/** @type {(words: Word[], isNumbered: boolean) => import('../../../../src/utils/library/rules/markedText.js').MarkedText} */
function quoted(words, isNumbered) {
  const text = `«${words.map(({ everyday }) => everyday).join(' ')}»`;
  const places = [spanOf(words)];
  return { text, marks: [{ kind: 'quran', start: 0, end: text.length, places, ...textsOf(words, isNumbered) }] };
}
