import { readSections } from './openiti.js';
import { GAP, keyOf } from './text.js';

export const NABULSI = 'dream/1143CabdGhaniNabulusi.TactirAnam.Shamela0001217-ara1';
export const IBN_SIRIN = 'dream/0110IbnSirin.MuntakhabKalamFiTafsirAhlam.Shamela0021615-ara1';

/** Markers such as (ومن رأى), which go on with the last headword. */
const CONTINUATION = /^(?:[وف]?(?:من|إن|ان|إذا) ر[أآ]|وقيل|وقال|وكذلك|(?:وأما|يحكى|والصولجان)$)/;

/** In the other book, most markers are narrators' formulas. A subject is a short definite noun. */
const SUBJECT = /^\((?:وأما |و)?(ال[^()]{1,30})\)/;

/** The digitiser's "to be continued". */
const PAGE_NOTE = /^\(يتبع/;

/** @param {string} paragraph */
const withoutBullet = (paragraph) => paragraph.replace(/^-[ )]*/, '').replaceAll(' )', ')');

/** @param {string} paragraph */
function headwordOf(paragraph) {
  // Where the bracket is never closed, the first word is the headword.
  const [, closed, open] = paragraph.match(/^\(+(?:([^()]+)\)|(\S+( ر[أآ])?))/) ?? [];
  const marker = (closed ?? open)?.replace(GAP, '').trim();
  return marker && !CONTINUATION.test(marker) ? marker : undefined;
}

/**
 * @param {{ id: string, name: string, note: string }} work
 * @param {import('./openiti.js').Section} section
 * @param {(paragraph: string) => string | undefined} titleOf The headword, if the paragraph opens an entry.
 */
function asChapter({ id, name, note }, { heading, paragraphs }, titleOf) {
  const chapter = heading.replace(/[[\]()]/g, '');
  /** @type {{ title: string, body: string }[]} */
  const entries = [];
  for (const body of paragraphs.map(withoutBullet)) {
    const title = titleOf(body);
    if (title || entries.length === 0) entries.push({ title: title ?? chapter, body });
    else entries[entries.length - 1].body += `\n${body}`;
  }
  return {
    id: `${id}:${keyOf(chapter)}`,
    name: chapter,
    // Some headwords recur, so the text is the key.
    items: entries.map((entry) => ({
      ...entry,
      id: `${id}:${keyOf(chapter, entry.body)}`,
      source: `${name}، ${note}`,
    })),
  };
}

/** @type {import('./tables.js').Importer} */
export function importNabulsi(read, drop) {
  const work = { id: 'dream:nabulsi', name: 'تعطير الأنام في تعبير المنام', note: 'لعبد الغني النابلسي' };
  const file = read(NABULSI)
    // The markup of one heading and one headword is damaged.
    .replace('# _ ... 3 ... ', '### | ')
    .replace('# - _', '# - (')
    .replace('# باب\n# الشين\n', () => {
      drop('repeats a heading', 'باب الشين');
      return '';
    })
    // A footnote's number, and symbols that were lost in digitising.
    .replace('(1) ', '')
    .replaceAll('?', GAP);

  const children = readSections(file).map(({ heading, paragraphs }) => {
    if (!heading.startsWith('باب ')) return asChapter(work, { heading, paragraphs }, () => undefined);
    // Under a letter, every real paragraph starts with a dash or a bracket; other breaks are the digitiser's.
    const joined = paragraphs
      .join('\n')
      .replace(/\n(?![-(])/g, ' ')
      .split('\n');
    return asChapter(work, { heading, paragraphs: joined }, headwordOf);
  });
  return [{ ...work, children }];
}

/** @type {import('./tables.js').Importer} */
export function importIbnSirin(read, drop) {
  const work = {
    id: 'dream:ibn-sirin',
    name: 'منتخب الكلام في تفسير الأحلام',
    note: 'يُنسب إلى ابن سيرين، ولا تصح نسبته إليه',
  };
  const children = readSections(read(IBN_SIRIN)).map(({ heading, paragraphs }) => {
    paragraphs.filter((line) => PAGE_NOTE.test(line)).forEach((line) => drop("digitiser's note", line));
    const text = paragraphs.filter((line) => !PAGE_NOTE.test(line));
    return asChapter(work, { heading, paragraphs: text }, (paragraph) => paragraph.match(SUBJECT)?.[1]);
  });
  return [{ ...work, children }];
}
