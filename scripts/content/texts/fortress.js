import { joinMarked } from '../../../src/utils/library/rules/markedText.js';
import { ORNATE_OR_UTHMANI } from './quotations/conventions.js';
import { basmala, passageAt, withQuotations } from './quotations/index.js';
import { GAP, skeleton, tidy, withGuillemets } from './text.js';

/**
 * One step of a dhikr, or the whole of it.
 * @typedef {{
 *   id: number, order: number, titleId: number, content: string, count: number, fadl: string | null, source: string,
 *   hokm: string, audio_url: string | null,
 * }} Row
 */
/** @typedef {import('./tables.js').Item} Item */
/** @typedef {import('../../../src/utils/library/rules/markedText.js').MarkedText} MarkedText */

export const FORTRESS = 'fortress/hisn_elmoslem.db';
/** The book has one chapter for both times. This edition gives the evening a copy of it, in the evening's words. */
export const EVENING = 'fortress:chapter:75:evening';

const BOOK = 'حصن المسلم';
const PASSAGES = /^QuranText\[(.*)\]$/;

/** @type {Record<string, number>} The one item whose recording is named after its chapter. */
const MISSING_NUMBERS = { ar_7esn_AlMoslem_by_Doors_053: 153 };

/** @param {string} file The name or the address of an item's recording. */
export function bookNumberOf(file) {
  const name = file.replace(/.*\/|\.mp3$/g, '');
  return MISSING_NUMBERS[name] ?? Number(name);
}

/** @param {string} text These signs are what remains of honorifics in the book's own font. */
const clean = (text) =>
  tidy(
    withGuillemets(text)
      .replace(/[‘’^×]/g, GAP)
      .replace(/^[،-] /, ''),
  );

/** @type {(line: string) => MarkedText[]} The edition gives Qur'an as (surah:first:last). */
function paragraphsOf(line) {
  const references = PASSAGES.exec(line)?.[1];
  if (!references) return [{ text: line, marks: [] }];
  return [...references.matchAll(/(\d+):(\d+):(\d+)/g)].flatMap(([, surah, first, last]) => [
    ...(first === '1' ? [basmala()] : []),
    passageAt(`${surah}:${first}-${last}`),
  ]);
}

/** @type {(texts: (string | null)[]) => string[]} */
const distinct = (texts) => [...new Set(texts.flatMap((text) => (text ? clean(text) : [])))];

/** @type {(rows: Row[]) => Omit<Item, 'id' | 'title'>} */
function joinSteps(rows) {
  const texts = rows.map(({ content }) => joinMarked(clean(content).split('\n').flatMap(paragraphsOf), '\n'));
  const { text: body, marks } = joinMarked(texts, '\n');
  const gradings = distinct(rows.map(({ hokm }) => hokm));
  let start = 0;
  const steps = rows.map(({ id, count, hokm }, index) => {
    const end = start + texts[index].text.length;
    const step = { key: id, start, end, repeat: count, grading: gradings.length > 1 ? hokm : undefined };
    start = end + 1;
    return step;
  });
  return {
    body,
    marks: { body: marks },
    repeat: rows[0].count,
    steps: rows.length > 1 ? steps : undefined,
    remark: distinct(rows.map(({ fadl }) => fadl)).join('\n') || undefined,
    source: `${BOOK}: ${distinct(rows.map(({ source }) => source)).join('\n')}`,
    grading: gradings.length === 1 ? gradings[0] : undefined,
  };
}

/** @param {{ ar: { TEXT: { ID: number, AUDIO: string }[] }[] }} recordings */
const audioByNumber = (recordings) =>
  new Map(recordings.ar.flatMap(({ TEXT }) => TEXT.map(({ ID, AUDIO }) => [ID, AUDIO.replace(/^http:/, 'https:')])));

/** @type {(a: { order: number }, b: { order: number }) => number} */
const byOrder = (a, b) => a.order - b.order;

/** @type {import('./tables.js').Importer} */
function importChapters(read, drop) {
  /** @type {{ titles: { id: number, order: number, name: string }[], contents: Row[] }} */
  const { titles, contents } = JSON.parse(read(FORTRESS));
  const audio = audioByNumber(JSON.parse(read('fortress/hisnmuslim.json')));
  /** @type {Map<number, Item>} */
  const firstWordings = new Map();

  /** @type {(number: number, title: string, rows: Row[]) => Item} */
  function itemOf(number, title, rows) {
    const morning = firstWordings.get(number);
    const item = { id: `fortress:${number}${morning ? ':evening' : ''}`, title, number, ...joinSteps(rows) };
    if (!morning) firstWordings.set(number, item);
    const problem = !audio.get(number)?.endsWith(`/${number}.mp3`)
      ? 'audio address of another item'
      : morning && skeleton(morning.body) !== skeleton(item.body) && 'audio address of the morning wording';
    if (problem) drop(problem, number);
    return { ...item, audioUrl: problem ? undefined : audio.get(number) };
  }

  return titles.sort(byOrder).flatMap(({ id, name: written }) => {
    const rows = contents.filter(({ titleId }) => titleId === id).sort(byOrder);
    if (rows.every((row) => !row.audio_url)) {
      rows.forEach((row) => drop('preface, which has no numbered item', row.id));
      return [];
    }
    const name = clean(written);
    const numbers = rows.map((row) => bookNumberOf(String(row.audio_url)));
    const items = [...new Set(numbers)].map((number) =>
      itemOf(
        number,
        name,
        rows.filter((_, index) => numbers[index] === number),
      ),
    );
    // Links and places store this id, so it is the first item's and not the edition's own.
    return { id: items[0].id.replace('fortress', 'fortress:chapter'), name, items };
  });
}

/** The chapters, in the book's order. An item is one of the book's numbers, with all its steps. */
export const importFortress = withQuotations(importChapters, ORNATE_OR_UTHMANI);
