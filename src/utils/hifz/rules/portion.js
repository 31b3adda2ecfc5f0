import { compareAyahs, isSameAyah, nextAyah, SURAHS } from '../../quran/rules/quran.js';
import { ayahsOn, pagesOf, surahRange } from './known.js';

/** @typedef {import('./known.js').AyahRange & { page: number }} Piece Ayahs in a row, on one page. */
/** @typedef {import('./known.js').KnownPages} KnownPages */

/**
 * The ayahs that are left, in the order of learning. Going back, each surah is still learned from its first ayah.
 * Al-Fatihah comes first either way.
 * @param {KnownPages} pages
 * @param {import('./settings.js').HifzSettings['direction']} direction
 */
function* ayahsToLearn(pages, direction) {
  const [first, ...rest] = SURAHS;
  for (const { number } of [first, ...(direction === 'forward' ? rest : rest.reverse())]) {
    for (const page of pagesOf(surahRange(number))) {
      const known = pages.get(page);
      if (known && !known.includes('0')) continue;
      const ayahs = ayahsOn(page);
      const run = ayahs.filter((ayah, index) => ayah.surah === number && known?.[index] !== '1');
      for (const ayah of run) yield { page, ayah, share: 1 / ayahs.length, runLength: run.length };
    }
  }
}

/**
 * The next portion to learn. A page's ayahs count as equal parts of it, and a portion that is nearly full ends with
 * its page or its surah, unless all of the next surah's part of a page fits too.
 * @type {(pages: KnownPages, settings: import('./settings.js').HifzSettings) => Piece[]}
 */
export function nextPortion(pages, { portion, direction }) {
  /** @type {Piece[]} */
  const pieces = [];
  let left = portion;
  for (const { page, ayah, share, runLength } of portion > 0 ? ayahsToLearn(pages, direction) : []) {
    const last = pieces.at(-1);
    const goesOn = last?.page === page && last.to.surah === ayah.surah && last.to.ayah + 1 === ayah.ayah;
    const needed = goesOn ? share / 2 : Math.min(portion / 2, 1 / 2, share * (runLength - 1 / 2));
    if (last && left < needed) break;
    if (goesOn) last.to = ayah;
    else pieces.push({ page, from: ayah, to: ayah });
    left -= share;
  }
  return joinNeighbours(pieces);
}

/** @param {Piece[]} pieces Short surahs that follow each other on a page are one piece. */
function joinNeighbours(pieces) {
  /** @type {Piece[]} */
  const joined = [];
  for (const piece of pieces.sort((a, b) => compareAyahs(a.from, b.from))) {
    const last = joined.at(-1);
    if (last?.page === piece.page && isSameAyah(nextAyah(last.to), piece.from)) last.to = piece.to;
    else joined.push(piece);
  }
  return joined;
}
