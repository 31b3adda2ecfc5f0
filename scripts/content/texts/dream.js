import { readSections } from './openiti.js';
import { GAP, keyOf, tidy } from './text.js';

export const NABULSI = 'dream/1143CabdGhaniNabulusi.TactirAnam.Shamela0001217-ara1';
export const IBN_SIRIN = 'dream/0110IbnSirin.MuntakhabKalamFiTafsirAhlam.Shamela0021615-ara1';

/** Markers such as (ومن رأى), which go on with the last headword. */
const CONTINUATION = /^(?:[وف]?(?:من|إن|ان|إذا) ر[أآ]|وقيل|وقال|وأما$|واعلم$|وكذلك)/;

/** @param {string} paragraph */
const withoutBullet = (paragraph) => paragraph.replace(/^-[ )]*/, '');

/** @param {string} paragraph */
function headwordOf(paragraph) {
  // Where the bracket is never closed, the first word is the headword.
  const [, closed, open] = paragraph.match(/^\((?:([^()]+)\)|(\S+( ر[أآ])?))/) ?? [];
  const marker = (closed ?? open)?.replace(GAP, '').trim();
  return marker && !CONTINUATION.test(marker) ? marker : undefined;
}

/** @param {string[]} paragraphs */
function entriesOf(paragraphs) {
  /** @type {{ title: string, body: string }[]} */
  const entries = [];
  // Here every real paragraph starts with a dash or a bracket; other breaks are the digitiser's.
  for (const paragraph of paragraphs
    .join('\n')
    .replace(/\n(?![-(])/g, ' ')
    .split('\n')
    .map(withoutBullet)) {
    const title = headwordOf(paragraph);
    if (title) entries.push({ title, body: paragraph });
    else entries[entries.length - 1].body += `\n${paragraph}`;
  }
  return entries.map(({ title, body }) => ({ title, body: tidy(body.replaceAll(' )', ')')) }));
}

/** @type {import('./tables.js').Importer} */
export function importNabulsi(read) {
  const id = 'dream:nabulsi';
  const name = 'تعطير الأنام في تعبير المنام';
  const file = read(NABULSI)
    // The markup of one heading and one headword is damaged.
    .replace('# _ ... 3 ... ', '### | ')
    .replace('# - _', '# - (')
    // One heading is given twice.
    .replace('# باب\n# الشين\n', '')
    // A footnote's number, and symbols that were lost in digitising.
    .replace('(1) ', '')
    .replaceAll('?', GAP);

  const children = readSections(file).map(({ heading, paragraphs }) => {
    const title = heading.replace(/[[\]]/g, '');
    const entries = title.startsWith('باب ')
      ? entriesOf(paragraphs)
      : [{ title, body: paragraphs.map(withoutBullet).join('\n') }];
    return {
      id: `${id}:${keyOf(title)}`,
      name: title,
      // Some headwords recur, so the text is part of the key.
      items: entries.map((entry) => ({
        ...entry,
        id: `${id}:${keyOf(entry.title, entry.body)}`,
        source: `${name}، لعبد الغني النابلسي`,
      })),
    };
  });
  return [{ id, name, note: 'لعبد الغني النابلسي، مرتّب على الحروف', children }];
}

/** @type {import('./tables.js').Importer} */
export function importIbnSirin(read) {
  const id = 'dream:ibn-sirin';
  const name = 'منتخب الكلام في تفسير الأحلام';
  const note = 'يُنسب إلى ابن سيرين، ولا تصح نسبته إليه';
  const items = readSections(read(IBN_SIRIN)).map(({ heading, paragraphs }) => ({
    id: `${id}:${keyOf(heading)}`,
    title: heading.replace(/[[\]()]/g, ''),
    body: paragraphs.map(withoutBullet).join('\n'),
    source: `${name} (${note})`,
  }));
  return [{ id, name, note, items }];
}
