import { openingWords } from '../../../src/utils/core/rules/arabic.js';
import { readSections } from './openiti.js';
import { keyOf, tidy } from './text.js';

/** @typedef {{ name: string, chapters: { title: string, body: string, key: string }[] }} Book */

export const UMDA = 'fiqh/0620IbnQudamaMaqdisi.CumdatFiqh.Shamela0011315-ara1';
export const ABU_SHUJA = 'fiqh/0593IbnHusaynShihabDinIsbahani.GhayaWaTaqrib.Shamela0011370-ara1';

/** The digitiser's own placeholders. */
const FILLERS = ['...', 'No pages'];

/** @param {string} text The footnotes are not in the file. Digits in square brackets number an ayah, and stay. */
const withoutFootnotes = (text) => tidy(text.replace(/(\[[^\]]*\])|\d+/g, '$1'));

/**
 * @param {{ id: string, name: string, note: string }} work
 * @param {Book[]} books
 */
const asCategory = ({ id, name, note }, books) => ({
  id,
  name,
  note,
  children: books.map((book) => ({
    id: `${id}:${keyOf(book.name)}`,
    name: book.name,
    items: book.chapters.map(({ title, body, key }) => ({
      id: `${id}:${key}`,
      title,
      body,
      source: `${name} ${note}`,
    })),
  })),
});

/** @type {import('./tables.js').Importer} */
export function importUmda(read, drop) {
  /** @type {Book[]} */
  const books = [];
  // The first heading is broken over two lines.
  for (const { heading, paragraphs } of readSections(read(UMDA).replace('\n# المؤلف\n', ' المؤلف\n'))) {
    if (books.length === 0 || heading.startsWith('كتاب ')) books.push({ name: heading, chapters: [] });
    const { name, chapters } = books[books.length - 1];
    // The printed heading follows a "..." once more.
    const repeatsHeading = paragraphs[0] === '...' && /^(كتاب|باب|فصل) /.test(paragraphs[1]);
    if (repeatsHeading) drop('repeats a heading', paragraphs[1]);
    const body = withoutFootnotes(
      paragraphs
        .slice(repeatsHeading ? 2 : 0)
        .filter((line) => !FILLERS.includes(line))
        .join('\n'),
    );
    const title = heading === 'مدخل' ? name : heading;

    const previous = chapters.at(-1);
    if (previous?.title === title && body.startsWith(previous.body)) {
      drop('chapter given again, in full', title);
      chapters.pop();
    }
    if (body) chapters.push({ title, body, key: keyOf(name, title) });
    else if (heading !== name) drop('chapter with no text', heading);
  }
  return [asCategory({ id: 'fiqh:umda', name: 'عمدة الفقه', note: 'لابن قدامة المقدسي، على المذهب الحنبلي' }, books)];
}

/** @type {import('./tables.js').Importer} */
export function importAbuShuja(read) {
  const books = readSections(read(ABU_SHUJA)).map(({ heading, paragraphs }) => ({
    name: heading,
    // Its sections have no titles, so each goes by its first words.
    chapters: paragraphs
      .filter((line) => !FILLERS.includes(line))
      .join('\n')
      .split(/(?="فصل")/)
      .map((text, index) => ({
        title: index === 0 ? heading : openingWords(text.replace('"فصل"', 'فصل:').replace(/\s+/g, ' ').trim()),
        body: tidy(text),
        key: keyOf(heading, text),
      })),
  }));
  return [
    asCategory(
      { id: 'fiqh:abu-shuja', name: 'متن الغاية والتقريب', note: 'لأبي شجاع الأصفهاني، على المذهب الشافعي' },
      books,
    ),
  ];
}
