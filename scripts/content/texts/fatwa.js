import { GAP, keyOf, skeleton, tidy } from './text.js';

/** @typedef {{ title: string, question: string, answer: string, link: string, audio: string, categories: string[] }} Row */

export const FATWAS = 'fatwa/fatawaa_aljamie_alkabir.json';

/** @param {string} text Private-use glyphs mean something only in the site's own font. */
const clean = (text) => tidy(text.replace(/\p{Co}/gu, ` ${GAP} `));

/** @param {string} text The screen puts its own labels over the question and the answer. */
const withoutLabel = (text) => clean(text).replace(/^(السؤال|الجواب):\s*/, '');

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
    const isEmpty = withoutLabel(row.answer) === '';
    if (isRepeat || isEmpty) drop(isRepeat ? 'repeats a link' : 'empty answer', numberOf(row));
    return !isRepeat && !isEmpty;
  });
}

/** @type {import('./tables.js').Importer} */
export function importFatwas(read, drop) {
  const rows = answeredOnce(JSON.parse(read(FATWAS)), drop);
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
        lead: withoutLabel(row.question) || undefined,
        body: withoutLabel(row.answer),
        source: 'الشيخ عبد العزيز بن باز، فتاوى الجامع الكبير',
        link: row.link,
        audioUrl: row.audio.startsWith('https://') ? row.audio : undefined,
      },
    ]);
  }
  new Set(rows.flatMap(({ categories }) => categories.map(tidy))).forEach((name) => {
    if (!subjects.has(name)) drop('subject whose fatwas are listed under another', name);
  });

  const sortKey = (/** @type {string} */ name) => skeleton(name.replace(/^ال/, ''));
  return [...subjects]
    .sort(([a], [b]) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map(([name, items]) => ({ id: `fatwa:subject:${keyOf(name)}`, name, items }));
}
