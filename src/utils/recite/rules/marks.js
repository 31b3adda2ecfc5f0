import { WHOLE_AYAH } from '../../hifz/rules/slips.js';
import { ayahId } from '../../quran/rules/quran.js';
import { wordsOf } from '../../quran/rules/words.js';
import { wordId } from './reveal.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {'slip' | 'earlierSlip' | 'wrongAnswer' | 'lookAlike'} Mark */
/** @typedef {Record<string, Mark[] | undefined>} Marks By `wordId`. */

/**
 * A test's wrong answer about a whole ayah goes on its first word, and look-alikes on its number.
 * @param {import('../../quran/rules/page.js').Page} page
 * @param {(import('../../hifz/rules/slips.js').Slip & { isToday: boolean })[]} slips
 * @param {Record<string, boolean | undefined>} tapped Slips just marked or taken back, which may not be stored yet.
 * @param {AyahRef[]} lookAlikes
 */
export function marksOn(page, slips, tapped, lookAlikes) {
  /** @type {Marks} */
  const marks = {};
  /** @type {(id: string, mark: Mark) => unknown} */
  const add = (id, mark) => (marks[id] ??= []).push(mark);
  for (const { word, isToday, ...ayah } of slips) {
    const id = wordId({ ayah, index: Math.max(word - 1, 0) });
    if (word === WHOLE_AYAH) add(id, 'wrongAnswer');
    else if (tapped[id] === undefined) add(id, isToday ? 'slip' : 'earlierSlip');
  }
  for (const id of Object.keys(tapped)) if (tapped[id]) add(id, 'slip');
  for (const { ayah, text } of page.ayahs) {
    if (lookAlikes.map(ayahId).includes(ayahId(ayah))) add(wordId({ ayah, index: wordsOf(text).length }), 'lookAlike');
  }
  return marks;
}

/** @type {(marks: Marks, word: import('./reveal.js').WordRef) => boolean} */
export const hasSlipped = (marks, word) => marks[wordId(word)]?.includes('slip') ?? false;

/** @type {(marks: Marks, ayah: AyahRef) => Mark[]} Each kind once. */
export const marksIn = (marks, ayah) => [
  ...new Set(Object.keys(marks).flatMap((id) => (id.startsWith(`${ayahId(ayah)}:`) && marks[id]) || [])),
];
