import { ayahsOn, holds, juzRange, pageRange, pagesOf } from '../../hifz/rules/known.js';
import { WHOLE_AYAH } from '../../hifz/rules/slips.js';
import { ayahId } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {'nextAyah' | 'previousAyah' | 'missingWord' | 'lookAlike'} Mode */
/** @typedef {'surah' | 'pages' | 'juz' | 'memorized'} Kind */
/**
 * `from` and `to` count a surah's ayahs, which is the usual kind, or else pages or juzs. What is memorized spans pages.
 * @typedef {{ kind?: Kind, surah: number | null, from: number, to: number, mode: Mode }} Scope
 */
/** @typedef {AyahRef & { word: number }} Asked `word` counts from 1 in `text.split(' ')`, or is WHOLE_AYAH. */
/**
 * What to ask. A review asks the word of a `slip` again, and a look-alike offers the words that its `twin` has in a gap.
 * @typedef {AyahRef & {
 *   mode: Mode, slip?: number, twin?: AyahRef & { gap: import('../../similar/sql.js').Difference },
 * }} Item
 */
/** @typedef {Scope & { id: string, total: number, correct: number, createdAt: number }} Attempt */
/** @typedef {{ memorized?: AyahRef[], lookAlikes?: import('../../similar/sql.js').LookAlikes | null }} Lists */

export const QUESTION_COUNTS = { min: 5, max: 30 };

/** @type {(scope: Scope, lists: Lists) => AyahRef[]} */
function ayahsIn({ kind = 'surah', surah, from, to }, { memorized = [] }) {
  if (from > to) return [];
  if (kind === 'memorized') return memorized;
  if (surah) return Array.from({ length: to - from + 1 }, (_, at) => ({ surah, ayah: from + at }));
  const range = (kind === 'juz' ? juzRange : pageRange)(from, to);
  return pagesOf(range)
    .flatMap(ayahsOn)
    .filter((ayah) => holds(range, ayah));
}

/** @type {(ref: AyahRef, lists: Lists) => NonNullable<Item['twin']>[]} */
const twinsOf = (ref, { lookAlikes }) =>
  (lookAlikes?.[ayahId(ref)] ?? []).flatMap(({ surah, ayah, gaps }) => gaps.map((gap) => ({ surah, ayah, gap })));

/**
 * The ayahs of a scope that its mode can ask. The neighbour that is shown must be in the scope too, and in the surah.
 * @type {(scope: Scope, lists?: Lists) => AyahRef[]}
 */
export function askableAyahs(scope, lists = {}) {
  const { mode } = scope;
  const side = mode === 'nextAyah' ? -1 : 1;
  return ayahsIn(scope, lists).filter((ref, at, all) => {
    if (mode === 'missingWord') return true;
    if (mode === 'lookAlike') return twinsOf(ref, lists).length > 0;
    return all[at + side]?.surah === ref.surah && all[at + side].ayah === ref.ayah + side;
  });
}

/**
 * @template T
 * @param {T[]} items
 * @param {() => number} random
 */
export const shuffled = (items, random) =>
  items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);

/**
 * Draws the ayahs to ask, each once. They come in the order in which no prompt shows a later answer.
 * @type {(scope: Scope, count: number, random: () => number, lists?: Lists) => Item[]}
 */
export function drawItems(scope, count, random, lists = {}) {
  const { mode } = scope;
  const askable = askableAyahs(scope, lists);
  const items = askable.flatMap((ref, at) => {
    // Taking each with the chance that is left needs no sort of the whole mushaf.
    if (random() * (askable.length - at) >= count) return [];
    count -= 1;
    return { ...ref, mode, twin: mode === 'lookAlike' ? shuffled(twinsOf(ref, lists), random)[0] : undefined };
  });
  return mode === 'previousAyah' ? items.reverse() : items;
}

/** @type {(slip: import('../../hifz/rules/slips.js').Slip) => Item} A surah's first ayah follows no other. */
export const reviewItem = ({ surah, ayah, word }) => ({
  surah,
  ayah,
  slip: word,
  mode: word !== WHOLE_AYAH ? 'missingWord' : ayah > 1 ? 'nextAyah' : 'previousAyah',
});
