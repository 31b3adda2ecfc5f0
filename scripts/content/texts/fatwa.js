import { HEADINGS } from './fatwaHeadings.js';
import { GAP, keyOf, skeleton, tidy } from './text.js';

/** @typedef {{ title: string, question: string, answer: string, link: string, audio: string, categories: string[] }} Row */

export const FATWAS = 'fatwa/fatawaa_aljamie_alkabir.json';

/** @param {string} text Private-use glyphs mean something only in the site's own font. */
const clean = (text) => tidy(text.replace(/\p{Co}/gu, ` ${GAP} `));

/** @param {Row} row The screen puts its own label over the answer. */
const answerOf = ({ answer }) => clean(answer).replace(/^الجواب:\s*/, '');

/** @param {Row} row The site's own number; the file's `id` is only a position. */
const numberOf = ({ link }) => Number(new URL(link).pathname.split('/')[2]);

/**
 * @param {Row[]} rows
 * @param {import('./tables.js').Drop} drop
 */
function answeredOnce(rows, drop) {
  const sorted = rows.sort((a, b) => numberOf(a) - numberOf(b));
  return sorted.filter((row, index) => {
    const isRepeat = row.link === sorted[index - 1]?.link;
    const isEmpty = answerOf(row) === '';
    if (isRepeat || isEmpty) drop(isRepeat ? 'repeats a link' : 'empty answer', numberOf(row));
    return !isRepeat && !isEmpty;
  });
}

/** @type {import('./tables.js').Importer} */
export function importFatwas(read, drop) {
  /** @type {Row[]} */
  const allRows = JSON.parse(read(FATWAS));
  const rows = answeredOnce(allRows, drop);
  const leading = new Set(rows.map(({ categories }) => tidy(categories[0])));

  /** @type {Map<string, import('./tables.js').Item[]>} */
  const subjects = new Map();
  for (const row of rows) {
    // A fatwa is listed once: under its first subject, unless another of its subjects would otherwise be lost.
    const names = row.categories.map(tidy);
    const name = names.find((subject) => !leading.has(subject)) ?? names[0];
    subjects.set(name, [
      ...(subjects.get(name) ?? []),
      {
        id: `fatwa:${numberOf(row)}`,
        title: clean(row.title),
        lead: clean(row.question).replace(/^السؤال:\s*/, '') || undefined,
        body: answerOf(row),
        source: 'الشيخ عبد العزيز بن باز، فتاوى الجامع الكبير',
        link: row.link,
        audioUrl: row.audio.startsWith('https://') ? row.audio : undefined,
      },
    ]);
  }
  new Set(allRows.flatMap(({ categories }) => categories.map(tidy))).forEach((name) => {
    if (!subjects.has(name)) drop('subject left with no fatwa', name);
  });

  const sortKey = (/** @type {string} */ name) => skeleton(name.replace(/^ال/, ''));
  return [...subjects]
    .sort(([a], [b]) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map(([name, items]) => ({ id: `fatwa:subject:${keyOf(name)}`, name, items }));
}

/** @type {import('./tables.js').Importer} */
export function importFatwasUnderHeadings(read, drop) {
  const subjects = importFatwas(read, drop);
  const stray = subjects.find(({ name }) => !HEADINGS.some((heading) => heading.subjects.includes(name)));
  if (stray) throw new Error(`The subject ${stray.name} is under no heading in fatwaHeadings.js.`);
  return HEADINGS.map((heading) => ({
    id: `fatwa:heading:${heading.key}`,
    name: heading.name,
    children: subjects.filter(({ name }) => heading.subjects.includes(name)),
  }));
}
