import { ayahId, FIRST_AYAH, getSurah, isSajda, isSameAyah, JUZ_STARTS, pageOf } from './quran.js';

/** @typedef {import('./quran.js').AyahRef} AyahRef */
/** @typedef {import('./following.js').Place} Place */

/**
 * `place` is the ayah that a reader is at while the row is on top. A paragraph has the `texts` of the ayahs from there on.
 * @typedef {{
 *   kind: 'juz' | 'heading' | 'paragraph' | 'sajda' | 'page' | 'end', key: string, number: number, place: AyahRef,
 *   texts: string[],
 * }} ReaderRow
 */

/** In characters, about eight lines on a phone. A paragraph is shaped in one go, so a longer one would cost a frame. */
const PARAGRAPH_LENGTH = 480;

/** @type {(kind: ReaderRow['kind'], number: number, place: AyahRef, texts?: string[]) => ReaderRow} */
const rowOf = (kind, number, place, texts = []) => ({ kind, key: `${kind} ${ayahId(place)}`, number, place, texts });

/** @param {string[]} texts */
const lengthOf = (texts) => texts.reduce((sum, text) => sum + text.length, 0);

/** @param {string[]} texts Ayahs with no mark between them, to be shared evenly among paragraphs. */
function splitEvenly(texts) {
  const total = lengthOf(texts);
  const length = total / Math.max(Math.round(total / PARAGRAPH_LENGTH), 1);
  /** @type {string[][]} */
  const paragraphs = [];
  let passed = 0;
  for (const text of texts) {
    (paragraphs[Math.floor((passed + text.length / 2) / length)] ??= []).push(text);
    passed += text.length;
  }
  return paragraphs.filter(Boolean);
}

/**
 * Lays out a surah as the mushaf does: a juz is marked where it begins, a page where it ends.
 * @param {number} surah
 * @param {string[]} ayahs
 * @param {(ref: AyahRef) => boolean} [startsParagraph] For an ayah that must begin a line.
 */
export function buildReaderRows(surah, ayahs, startsParagraph) {
  /** @type {ReaderRow[]} */
  const rows = [];
  let page = pageOf({ surah, ayah: 1 });
  let laidOut = 0;
  /** @param {number} last */
  function layOutUpTo(last) {
    for (const texts of splitEvenly(ayahs.slice(laidOut, last))) {
      rows.push(rowOf('paragraph', laidOut + 1, { surah, ayah: laidOut + 1 }, texts));
      laidOut += texts.length;
    }
  }

  for (let ayah = 1; ayah <= ayahs.length; ayah += 1) {
    const ref = { surah, ayah };
    const juz = JUZ_STARTS.findIndex((start) => isSameAyah(start, ref)) + 1;
    if (juz > 0 || startsParagraph?.(ref)) layOutUpTo(ayah - 1);
    if (juz > 0) rows.push(rowOf('juz', juz, ref));
    if (ayah === 1) rows.push(rowOf('heading', surah, ref));

    const next = ayah < ayahs.length ? { surah, ayah: ayah + 1 } : getSurah(surah + 1) && { surah: surah + 1, ayah: 1 };
    const endsPage = !next || pageOf(next) > page;
    // The first ayah of all is the basmala, which has a line of its own.
    if (endsPage || isSajda(ref) || isSameAyah(ref, FIRST_AYAH)) layOutUpTo(ayah);
    if (isSajda(ref)) rows.push(rowOf('sajda', ayah, next));
    if (endsPage) rows.push(rowOf('page', page++, next ?? ref));
  }
  layOutUpTo(ayahs.length);
  return rows;
}

/** @param {number} surah The last that the list holds. */
export const endRow = (surah) => rowOf('end', surah, { surah, ayah: getSurah(surah).ayahCount });

/** @type {(rows: readonly ReaderRow[], ref: AyahRef) => number} -1 if the rows do not reach that ayah. */
export const paragraphIndex = (rows, { surah, ayah }) =>
  rows.findIndex(({ place, texts }) => place.surah === surah && place.ayah <= ayah && ayah < place.ayah + texts.length);

/**
 * The row to put on top for an ayah: its heading or juz mark, if it has one, or else its paragraph.
 * @param {readonly ReaderRow[]} rows
 * @param {AyahRef} ref
 */
export function openingRowIndex(rows, ref) {
  const mark = rows.findIndex(({ kind, place }) => (kind === 'juz' || kind === 'heading') && isSameAyah(place, ref));
  return mark < 0 ? paragraphIndex(rows, ref) : mark;
}

/**
 * The rows around a run of them, as far as the nearest on each side that can take the focus.
 * @param {readonly ReaderRow[]} rows
 * @param {number} first
 * @param {number} last
 */
export function rowsBeside(rows, first, last) {
  /** @type {(index: number, step: number) => number[]} */
  function walk(index, step) {
    if (!rows[index]) return [];
    return rows[index].kind === 'paragraph' ? [index] : [index, ...walk(index + step, step)];
  }
  return [...walk(first - 1, -1), ...walk(last + 1, 1)];
}

/** @type {(texts: string[]) => Place[]} Where each ayah lies, in shares of a paragraph that is not yet drawn. */
export const guessPlaces = (texts) =>
  texts.map((_, at) => {
    const [top, bottom] = [at, at + 1].map((end) => lengthOf(texts.slice(0, end)) / lengthOf(texts));
    return { top, bottom };
  });

/**
 * Which of a paragraph's ayahs a reader is at: the first that begins on a line, or else the one that runs through it.
 * @param {Place[]} places
 * @param {number} line Anywhere in that line.
 */
export function ayahOnLine(places, line) {
  const first = places.findIndex(({ bottom }) => bottom > line);
  if (first < 0) return places.length - 1;
  const next = places[first + 1];
  return next && next.top <= line && next.top > places[first].top ? first + 1 : first;
}

/** A letter's width in the King Fahd font, with its marks, as a share of the font size. */
const WIDTH_PER_CHARACTER = 0.2;

/**
 * How many rows fill a page. The list draws no more at first, since shaping Qur'an text is most of what opening a
 * surah costs.
 * @param {Pick<ReaderRow, 'kind' | 'texts'>[]} rows From the one on top.
 * @param {{ ems: number, lines: number }} page Its width as a multiple of the font size, and its height.
 */
export function rowsToFill(rows, page) {
  let lines = 0;
  const last = rows.findIndex(({ kind, texts }) => {
    lines += Math.ceil((lengthOf(texts) * WIDTH_PER_CHARACTER) / page.ems) || (kind === 'heading' ? 2 : 1);
    return lines >= page.lines;
  });
  return last + 1 || rows.length;
}
