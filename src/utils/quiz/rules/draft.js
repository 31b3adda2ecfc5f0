import { ayahsOn } from '../../hifz/rules/known.js';
import { FIRST_AYAH, getSurah, juzOf, pageOf, parsePage } from '../../quran/rules/quran.js';
import { askableAyahs, QUESTION_COUNTS } from './quiz.js';

/** @typedef {import('./quiz.js').Attempt} Attempt */
/** @typedef {'from' | 'to' | 'fromPage' | 'toPage' | 'juz' | 'count'} FieldName */
/**
 * The setup as it is typed. Each kind keeps its own fields, so trying another loses nothing.
 * @typedef {{ kind: import('./quiz.js').Kind, surah: number, mode: import('./quiz.js').Mode } & Record<FieldName, string>} Draft
 */
/** @typedef {{ pages?: string, scope?: string }} Link */
/** @typedef {(number: number) => string} WriteNumber */

const USUAL_COUNT = 10;

/** @type {(surah: number, n: WriteNumber) => Pick<Draft, 'surah' | 'from' | 'to'>} */
export const wholeSurah = (surah, n) => ({ surah, from: n(1), to: n(getSurah(surah).ayahCount) });

/** @type {(last: Attempt, n: WriteNumber) => Partial<Draft>} */
function again(last, n) {
  const { kind, surah, from, to, mode, total } = last;
  // Fewer than the usual may have been all that the scope held. That is not known of one that draws on a list.
  const mayBeCapped = total < QUESTION_COUNTS.min || (total < USUAL_COUNT && total === askableAyahs(last).length);
  return {
    kind,
    mode,
    count: n(mayBeCapped ? USUAL_COUNT : total),
    ...(surah && { surah, from: n(from), to: n(to) }),
    ...(kind === 'pages' && { fromPage: n(from), toPage: n(to) }),
    ...(kind === 'juz' && { juz: n(from) }),
  };
}

/** @type {(link: Link, n: WriteNumber) => Partial<Draft>} Bad pages go in the fields, which then say what is wrong. */
function linked({ pages, scope }, n) {
  if (!pages) return scope === 'memorized' ? { kind: 'memorized' } : {};
  const [fromPage, toPage = fromPage] = pages.replace(/\d+/g, (digits) => n(Number(digits))).split(/[-–](.*)/);
  const first = fromPage === toPage && parsePage(fromPage);
  // Page 48 is a single ayah, which has no neighbour to be asked from.
  const isOneAyah = first && ayahsOn(pageOf(first)).length === 1;
  return { kind: 'pages', fromPage, toPage, ...(isOneAyah && { mode: 'missingWord' }) };
}

/**
 * What a link asks for, over the last test, over the place being read.
 * @type {(link: Link, last: Attempt | undefined, reading: import('../../quran/rules/quran.js').AyahRef | null, n: WriteNumber) => Draft}
 */
export function firstDraft(link, last, reading, n) {
  const place = reading ?? FIRST_AYAH;
  return {
    kind: 'surah',
    ...wholeSurah(place.surah, n),
    fromPage: n(pageOf(place)),
    toPage: n(pageOf(place)),
    juz: n(juzOf(place)),
    mode: 'nextAyah',
    count: n(USUAL_COUNT),
    ...(last && again(last, n)),
    ...linked(link, n),
  };
}
