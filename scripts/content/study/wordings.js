// Where two ayahs differ, word by word. Words are counted from 0 in `text.split(' ')`.

/** @typedef {import('../../../src/utils/similar/sql.js').Difference} Difference */
/** @typedef {{ text: string, key: string, joined: string }} Word `joined` is its key without a vowel that may only join it to the next. */

/** @type {[RegExp, string][]} Marks that depend on a word's neighbours, and say how to recite it, not what it is. */
const RECITATION = [
  [/\u0657|\u064e\u06e2/g, '\u064b'],
  [/\u065e|\u064f\u06e2/g, '\u064c'],
  [/\u0656|\u0650[\u06e2\u06ed]/g, '\u064d'],
  [/[\u00a0\u0652\u0653\u06d6-\u06de\u06e1\u06e2\u06e4-\u06e6\u06e9]/g, ''],
  [/^(.\p{M}?)\u0651/u, '$1'],
  [/(?<=ى)\u0670$/, ''],
];

/** A sign of a hizb or a sajda, or two words that are printed as one. */
const UNFIT_AS_CHOICE = /[\u00a0\u06e9]/;
const LONGEST_CHOICE = 6;
/** The shared words beside a difference that make it a place where memory can switch ayahs. */
const FEWEST_BESIDE = 3;

/** @type {(ayah: string) => Word[]} */
export const compared = (ayah) =>
  ayah.split(' ').map((text, at, all) => {
    const key = RECITATION.reduce((rest, rule) => rest.replace(...rule), text);
    return { text, key, joined: all[at + 1]?.startsWith('ٱ') ? key.replace(/[\u064e-\u0650]$/, '') : key };
  });

/** @type {(a: Word, b: Word) => boolean} */
const isSameWord = (a, b) => a.key === b.key || a.joined === b.key || a.key === b.joined;

/**
 * Keeps the most words that the two have in one order. Of equally many, it takes those that leave phrases whole and
 * opposite each other, which a general diff does not.
 * @type {(ours: Word[], theirs: Word[]) => Difference[]}
 */
export function differences(ours, theirs) {
  const places = ours.flatMap((word, a) => theirs.flatMap((other, b) => (isSameWord(word, other) ? [[a, b]] : [])));
  /** @type {{ a: number, b: number, score: number, found: Difference[] }[]} The best way to each shared word. */
  const ways = [{ a: -1, b: -1, score: 0, found: [] }];
  for (const [a, b] of [...places, [ours.length, theirs.length]]) {
    const options = ways
      .filter((way) => way.a < a && way.b < b)
      .map((way) => {
        const [skipped, otherSkipped] = [a - way.a - 1, b - way.b - 1];
        if (skipped + otherSkipped === 0) return { a, b, score: way.score + 1000, found: way.found };
        /** @type {Difference} */
        const difference = [way.a + 1, a, way.b + 1, b];
        const score = way.score + 1000 - 2 - Math.abs(skipped - otherSkipped);
        return { a, b, score, found: [...way.found, difference] };
      });
    ways.push(options.sort((x, y) => y.score - x.score)[0]);
  }
  return ways[ways.length - 1].found;
}

/** @param {Word[]} words What is left once spellings of one wording, and wordings that sound alike, are made equal. */
const consonantsOf = (words) =>
  words.map(({ text }) => text.replace(/ة/g, 'ت').replace(/[^\u0628-\u063a\u0641-\u0648]/g, '')).join('');

/**
 * The differences that make a fair question: short, and in the midst of shared words. Neither side is empty.
 * @type {(ours: Word[], theirs: Word[]) => Difference[]}
 */
export function gapsBetween(ours, theirs) {
  /** @type {Difference[]} One shared word does not part two differences, so words that change places stay together. */
  const joined = [];
  for (const [from, to, otherFrom, otherTo] of differences(ours, theirs)) {
    const earlier = from - (joined.at(-1)?.[1] ?? -Infinity) === 1 ? joined.pop() : undefined;
    joined.push([earlier?.[0] ?? from, to, earlier?.[2] ?? otherFrom, otherTo]);
  }
  return joined.flatMap(([from, to, otherFrom, otherTo], at) => {
    const before = from - (joined[at - 1]?.[1] ?? 0);
    const after = (joined[at + 1]?.[0] ?? ours.length) - to;
    if (before + after < Math.min(FEWEST_BESIDE, Math.max(ours.length, theirs.length) / 2)) return [];
    // Words that one ayah lacks are asked with the word after them, or else the one before.
    const [back, on] = from < to && otherFrom < otherTo ? [0, 0] : after > 0 ? [0, 1] : [1, 0];
    /** @type {Difference} */
    const gap = [from - back, to + on, otherFrom - back, otherTo + on];
    const choices = [ours.slice(gap[0], gap[1]), theirs.slice(gap[2], gap[3])];
    const isFit = choices.every(
      (words, side) =>
        words.length <= Math.min(LONGEST_CHOICE, [ours, theirs][side].length - 1) &&
        !words.some(({ text }) => UNFIT_AS_CHOICE.test(text)),
    );
    return isFit && consonantsOf(choices[0]) !== consonantsOf(choices[1]) ? [gap] : [];
  });
}
