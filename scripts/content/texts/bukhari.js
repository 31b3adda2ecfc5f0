import { openingWords } from '../../../src/utils/core/rules/arabic.js';
import { range, skeleton, tidy } from './text.js';

/**
 * @typedef {{ hadithNumber: number, inBookHadithNumber?: number, inBookReference: string, arabic: string }} Row
 * @typedef {{ chapterNumber: number, chapterName: { arabic?: string }, hadiths: Row[] }} Chapter
 * @typedef {{ bookNumber: number, bookName: { arabic: string }, chapters: Chapter[] }} Book
 */

const BOOK_COUNT = 97;
const STRAY_CHARACTERS = /[v?\ufffc]/g;

/** @param {string} text An opening quotation mark goes down to the line that it opens. */
const clean = (text) => tidy(text.replace(STRAY_CHARACTERS, '')).replaceAll(': "\n', ':\n" ');

/** @param {string} reference Ends in "272, 273" or "5709-5712". */
function numbersIn(reference) {
  const numbers = (reference.match(/\d+/g) ?? []).map(Number);
  return /\d-\d/.test(reference) ? range(numbers[0], numbers[1]) : numbers;
}

/**
 * The source sets reported words between straight quotes. Where one of a pair is lost, no pair can be trusted.
 * @param {string} body
 * @returns {import('../../../src/utils/library/rules/markedText.js').Mark[]}
 */
function sayingsIn(body) {
  if (body.split('"').length % 2 === 0) return [];
  return [...body.matchAll(/"[^"]*"/g)].map(({ index, 0: words }) => ({
    kind: 'saying',
    start: index,
    end: index + words.length,
  }));
}

/**
 * A hadith's first words are its chain, so the first of its reported words follow them.
 * @param {string} body
 */
function firstWordsOf(body) {
  const opening = (/** @type {string} */ text) => openingWords(text.replace(/\s+/g, ' ').trim());
  const [saying] = sayingsIn(body);
  if (!saying) return opening(body);
  return `${opening(body.slice(0, saying.start))} «${opening(body.slice(saying.start + 1, saying.end - 1))}»`;
}

/** @type {import('./tables.js').Importer} */
export function importBukhari(read, drop) {
  /** @type {Book[]} */
  const books = range(1, BOOK_COUNT).map((number) =>
    JSON.parse(read(`bukhari/book-${String(number).padStart(2, '0')}.json`)),
  );

  // A row with no place in its book repeats a record, and may name the other numbers that the record covers.
  const aliases = books.flatMap(({ chapters }) =>
    chapters.flatMap(({ hadiths }) => hadiths.filter((row) => !row.inBookHadithNumber)),
  );
  aliases.forEach((row) => drop('repeats a record', row.hadithNumber));
  const combined = aliases.map((row) => numbersIn(row.inBookReference)).filter((numbers) => numbers.length > 1);
  const covered = new Map(combined.flatMap((numbers) => numbers.map((number) => [number, numbers])));

  return books.map(({ bookNumber, bookName, chapters }) => {
    const book = tidy(bookName.arabic);
    const children = chapters
      .sort((a, b) => a.chapterNumber - b.chapterNumber)
      .flatMap(({ chapterNumber, chapterName, hadiths }) => {
        const name = tidy(chapterName.arabic ?? '').replaceAll('\n', ' ') || book;
        // Al-Bukhari left some chapters with no title but the word "chapter".
        const isUntitled = skeleton(name) === 'باب';
        const items = hadiths
          .filter((row) => row.inBookHadithNumber)
          .sort(
            (a, b) => a.hadithNumber - b.hadithNumber || Number(a.inBookHadithNumber) - Number(b.inBookHadithNumber),
          )
          .map((row) => ({
            id: `bukhari:${bookNumber}:${row.inBookHadithNumber}`,
            title: isUntitled ? book : name,
            body: clean(row.arabic),
            source: `صحيح البخاري، ${book}`,
            number: row.hadithNumber,
            hadithNumbers: covered.get(row.hadithNumber) ?? [row.hadithNumber],
          }))
          .map((item) => ({ ...item, marks: { body: sayingsIn(item.body) } }));
        if (items.length === 0) {
          drop('chapter with no hadith', `${bookNumber}:${chapterNumber}`);
          return [];
        }
        const note = isUntitled ? firstWordsOf(items[0].body) : undefined;
        return { id: `bukhari:${bookNumber}:chapter:${chapterNumber}`, name, note, items };
      });
    return { id: `bukhari:${bookNumber}`, name: book, children };
  });
}
