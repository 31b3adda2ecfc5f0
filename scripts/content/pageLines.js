import { toArabicDigits } from '../../src/utils/core/rules/arabic.js';
import { wordsOf } from '../../src/utils/quran/rules/words.js';
import { InputError } from '../lib/inputError.js';

/** @typedef {import('../../src/utils/quran/rules/page.js').StoredLine} StoredLine */
/**
 * A surah's first two entries are its heading and basmala. Each has its page, and a piece on each of its lines: the
 * line's number, the text, and a stretch that is -1 on a centred line.
 * @typedef {{ suras: { ayas: { p: number, r: { l: number, t: string, s: number }[] }[] }[] }} Print
 */

const OPENINGS = /** @type {const} */ (['heading', 'basmala']);
// These two are set in an ornamental frame, with every line centred.
const FRAMED_PAGES = 2;

/** @param {string} text The two texts encode hamzas and the final ya differently. */
const lettersOf = (text) =>
  text
    .normalize('NFD')
    .replaceAll('ٱ', 'ا')
    .replaceAll('ى', 'ي')
    .replace(/[^ا-غف-ي]/g, '');

/** @param {Buffer} file A word's width in this font, in ems. */
async function measurer(file) {
  const { Blob, Buffer: Glyphs, Direction, Face, Font, shape } = await import('harfbuzzjs');
  const face = new Face(new Blob(new Uint8Array(file).buffer));
  const font = new Font(face);
  const glyphs = new Glyphs();
  /** @param {string} word */
  return (word) => {
    glyphs.reset();
    glyphs.addText(word);
    glyphs.guessSegmentProperties();
    // Digits run from the left, in Arabic too.
    if (/^[٠-٩]+$/.test(word)) glyphs.setDirection(Direction.LTR);
    shape(font, glyphs);
    return glyphs.getGlyphPositions().reduce((sum, { xAdvance }) => sum + xAdvance, 0) / face.upem;
  };
}

/**
 * Takes from the front of our words those that a piece of the print's text spells.
 * @type {(words: string[], piece: string) => string[]}
 */
function takeWords(words, piece) {
  const wanted = lettersOf(piece);
  let count = 0;
  for (let taken = ''; taken !== wanted; count += 1) {
    taken += lettersOf(words[count] ?? '');
    if (count === words.length || !wanted.startsWith(taken))
      throw new InputError(`The print's «${piece}» is not ours.`);
  }
  return words.splice(0, count);
}

/**
 * Breaks our text where the 1405 AH print breaks its own, and measures each line. No word is taken from the print.
 * @type {(print: Print, ayahs: string[], font: Buffer) => Promise<StoredLine[][]>}
 */
export async function layOutPages(print, ayahs, font) {
  const widthOf = await measurer(font);
  /** @type {(typeof OPENINGS[number] | { words: string[], isCentred: boolean })[][]} */
  const pages = [];
  const texts = ayahs.values();
  print.suras.forEach(({ ayas }, surahIndex) =>
    ayas.forEach(({ p: page, r: pieces }, index) => {
      const lines = (pages[page - 1] ??= []);
      if (index < OPENINGS.length) {
        // Al-Fatiha's heading stands in its basmala's entry, since its basmala is an ayah.
        if (pieces[0].t) lines[pieces[0].l - 1] = OPENINGS[surahIndex === 0 ? 0 : index];
        return;
      }
      const words = wordsOf(texts.next().value ?? '');
      for (const [at, { l: number, t: piece, s: stretch }] of pieces.entries()) {
        const line = (lines[number - 1] ??= { words: [], isCentred: stretch === -1 || page <= FRAMED_PAGES });
        if (typeof line === 'string') throw new InputError(`Page ${page} has an ayah on a heading's line.`);
        line.words.push(...takeWords(words, piece));
        if (at === pieces.length - 1) line.words.push(toArabicDigits(index - 1));
      }
      if (words.length > 0) throw new InputError(`The print lacks «${words.join(' ')}» on page ${page}.`);
    }),
  );
  return pages.map((lines) =>
    lines.map((line) => {
      if (typeof line === 'string') return line;
      const width = Math.round(line.words.reduce((sum, word) => sum + widthOf(word), 0) * 100) / 100;
      return line.isCentred ? [line.words.length, width, 'centred'] : [line.words.length, width];
    }),
  );
}
