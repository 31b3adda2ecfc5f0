// Reads typed text as somewhere to go. Search, the index's filter and "go to" all ask here.
import { fold, parseWholeNumber } from '../../core/rules/arabic.js';
import {
  ayahId,
  JUZ_STARTS,
  juzOf,
  PAGE_STARTS,
  parseAyahRef,
  QUARTER_STARTS,
  SURAHS,
} from '../../quran/rules/quran.js';
import { closestSurahs, MAX_FILTER_LENGTH, surahNamed } from '../../quran/rules/surahFilter.js';
import { JUZ_NAMES, PASSAGES } from './placeNames.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {'surah' | 'page' | 'juz' | 'hizb'} Division */
/** @typedef {{ type: Division, number: number, start: AyahRef } | { type: 'ayah', start: AyahRef, last: number }} InQuran */
/** @typedef {{ type: 'bukhari', number: number }} Hadith */
/** @typedef {(InQuran | Hadith) & { name?: string }} Destination `name` is that of a well-known passage. */
/** @typedef {{ outOf: Division | 'bukhari' } | { outOf: 'ayah', surah: import('../../quran/rules/quran.js').Surah }} OutOfRange */
/** @typedef {(Destination | OutOfRange)[]} Readings */

export const LAST_HADITH = 7563;

/** @type {Record<Division, AyahRef[]>} */
export const STARTS = {
  surah: SURAHS.map(({ number }) => ({ surah: number, ayah: 1 })),
  page: PAGE_STARTS,
  juz: JUZ_STARTS,
  hizb: QUARTER_STARTS.filter((_, index) => index % 4 === 0),
};

// Patterns are for folded text, which has no spaces, no hamza on a seat, and ه for ة.
/** @type {[Division, RegExp][]} */
const DIVISIONS = [
  ['page', /^(?:(?:ال)?(?:صفحه|وجه)|ص(?=[:.]?\d)|page)[:.]?(.+)$/],
  ['juz', /^(?:(?:ال)?(?:جزء|جزو)|ج(?=[:.]?\d)|juz)[:.]?(.+)$/],
  ['hizb', /^(?:(?:ال)?حزب|hizb):?(.+)$/],
];
const BOOK = '(?:(?:رواه|اخرجه|في|من)?(?:صحيح)?(?:ال)?بخاري|bukhari)';
const HADITH_WORDS = `(?:${BOOK}|(?:ال)?حديث|[:،,-])`;
const HADITH = new RegExp(`^(?=.*[^\\d:،,-])${HADITH_WORDS}*(\\d+)${HADITH_WORDS}*$`);
const AYAH_WORD = '(?:ال)?اي(?:ه|ات|تان|تين)';
/** One ayah or a range. The range's end may repeat its surah's number. */
const AYAHS = `(?:من)?(?:${AYAH_WORD}:?)?(?:من)?(\\d+)(?:(?:[-–:،,و]|الي|حتي)(?:${AYAH_WORD})?(?:(\\d+):)?(\\d+))?`;
const SURAH_FIRST = new RegExp(`^(\\D+?|\\D*\\d+(?!\\d))[:/.,،٫-]?${AYAHS}$`);
const AYAH_FIRST = new RegExp(`^${AYAHS}[:،,]?(?:من|في)?(\\D+\\d*)$`);
const SURAH_WORD = /^(?:(?:ال)?سور[هت]|surah):?/;

const UNITS = 'اول|حادي|واحد ثاني ثالث رابع خامس سادس سابع ثامن تاسع عاشر'.split(' ');
const TENS = 'عشر ثلاث اربع خمس ست سبع ثمان تسع'.split(' ');
const ORDINAL = new RegExp(
  `^(?:(?:ال)?(?:(${UNITS.join(')|(')}))[هي]?)?(عشره?)?(?:و?(?:ال)?(${TENS.join('|')})[وي]ن)?$`,
);

/**
 * Digits, or a word such as الأول, الحادية عشرة or التاسع والعشرون.
 * @param {string} folded
 */
function readNumber(folded) {
  const [whole, ...parts] = ORDINAL.exec(folded) ?? [];
  if (!whole) return parseWholeNumber(folded);
  const [teen, tens] = parts.splice(UNITS.length);
  return parts.findIndex(Boolean) + 1 + (teen ? 10 : 0) + (tens ? 10 * (TENS.indexOf(tens) + 2) : 0);
}

/** @type {(type: Division, number: number) => Readings[number]} */
function division(type, number) {
  const start = STARTS[type][number - 1];
  return start ? { type, number, start } : { outOf: type };
}

/** @type {(number: number) => Readings[number]} */
const hadith = (number) => (number >= 1 && number <= LAST_HADITH ? { type: 'bukhari', number } : { outOf: 'bukhari' });

/** @param {string[]} lists Names, parted by commas. Each is filed with its list's index. */
const indexNames = (lists) =>
  new Map(lists.flatMap((names, index) => names.split('،').map((name) => [fold(name), index])));
const JUZ_INDEXES = indexNames(JUZ_NAMES);
const PASSAGE_INDEXES = indexNames(PASSAGES.map(([names]) => names));

/**
 * Behind «سورة», the start of a name is enough, if no other starts so.
 * @param {string} folded
 */
function readSurah(folded) {
  const rest = folded.replace(SURAH_WORD, '');
  const close = rest !== folded && rest.length > 2 ? closestSurahs(rest) : [];
  return parseWholeNumber(rest) ?? surahNamed(rest, true) ?? (close.length === 1 ? close[0].number : undefined);
}

/** @type {(folded: string) => Readings} By its opening words, or by a surah that it starts in or holds. */
function readJuzName(folded) {
  const index = JUZ_INDEXES.get(folded);
  if (index !== undefined) return [division('juz', index + 1)];
  const surah = readSurah(folded);
  if (!surah || !SURAHS[surah - 1]) return [];
  const starting = JUZ_STARTS.find((start) => start.surah === surah);
  return [division('juz', juzOf(starting ?? { surah, ayah: 1 }))];
}

/** @type {(folded: string) => Readings} */
const readDivisions = (folded) =>
  DIVISIONS.flatMap(([type, pattern]) => {
    const rest = pattern.exec(folded)?.[1];
    if (!rest) return [];
    const number = /^(?:ال)?اخيره?$/.test(rest) ? STARTS[type].length : readNumber(rest);
    if (number !== null) return division(type, number);
    return type === 'juz' ? readJuzName(rest) : [];
  });

/** @type {(name: string, first: string, endSurah?: string, last?: string) => Readings} */
function readAyahs(name, first, endSurah, last = first) {
  const surah = readSurah(name);
  if (surah === undefined || Number(endSurah ?? surah) !== surah) return [];
  // Right-to-left text shows a range with its ends swapped, so people type it both ways.
  const [start, end] = [first, last].sort((a, b) => Number(a) - Number(b)).map((ayah) => parseAyahRef(surah, ayah));
  if (start.ref && end.ref) return [{ type: 'ayah', start: start.ref, last: end.ref.ayah }];
  return [start.problem === 'surah' ? { outOf: 'surah' } : { outOf: 'ayah', surah: SURAHS[surah - 1] }];
}

/** @type {(folded: string) => Readings} */
function readReference(folded) {
  if (!/\d/.test(folded)) return [];
  const after = SURAH_FIRST.exec(folded);
  const before = AYAH_FIRST.exec(folded);
  return [
    ...(after ? readAyahs(after[1], after[2], after[3], after[4]) : []),
    ...(before && !after ? readAyahs(before[4], before[1], before[2], before[3]) : []),
  ];
}

/** @type {(folded: string) => Readings} */
function readPassage(folded) {
  const index = PASSAGE_INDEXES.get(folded.replace('سوره', ''));
  if (index === undefined) return [];
  const [names, ...places] = PASSAGES[index];
  return places.flatMap((place) => read(fold(place))).map((place) => ({ ...place, name: names.split('،')[0] }));
}

/** @type {(folded: string) => Readings} */
function read(folded) {
  if (/^\d+$/.test(folded)) {
    const number = Number(folded);
    const divisions = /** @type {Division[]} */ (Object.keys(STARTS)).map((type) => division(type, number));
    return [...divisions.filter((place) => 'type' in place), hadith(number)];
  }
  const surah = SURAH_WORD.test(folded) ? readSurah(folded) : surahNamed(folded, false);
  const hadithNumber = HADITH.exec(folded)?.[1];
  return [
    ...(surah === undefined ? readReference(folded) : [division('surah', surah)]),
    ...readDivisions(folded),
    ...(hadithNumber ? [hadith(Number(hadithNumber))] : []),
    ...readPassage(folded),
  ];
}

/**
 * Every place that a text can mean, the likeliest first. It has a `problem` only where it means none.
 * @param {string} text
 * @returns {{ places: Destination[], problem?: OutOfRange }}
 */
export function parseDestination(text) {
  if (text.length > MAX_FILTER_LENGTH) return { places: [] };
  const digits = text.replace(/[٠-٩۰-۹]/g, (digit) => String(parseWholeNumber(digit)));
  // Folding drops spaces, which would make one number of two.
  const folded = fold(digits.replace(/(\d)\s+(?=\d)/g, '$1:'))
    .toLowerCase()
    .replace(/[()[\]«»"#]|رقم|[.؟]+$/g, '');
  const readings = read(folded);
  const places = readings.filter((reading) => 'type' in reading);
  return { places, problem: places.length > 0 ? undefined : readings.find((reading) => 'outOf' in reading) };
}

/**
 * For a field that lists surahs by itself, and in which a bare number is a surah's.
 * @type {typeof parseDestination}
 */
export function parseBesideSurahs(text) {
  if (parseWholeNumber(text) !== null) return { places: [] };
  const { places, problem } = parseDestination(text);
  const listed = closestSurahs(text);
  return {
    places: places.filter((place) => place.type !== 'surah' || !listed.includes(SURAHS[place.number - 1])),
    problem,
  };
}

/** @param {InQuran} place A range has the id of its first ayah. */
export const idOfPlace = (place) => (place.type === 'ayah' ? ayahId(place.start) : `${place.type}:${place.number}`);
