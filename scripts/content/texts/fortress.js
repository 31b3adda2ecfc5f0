import { skeleton, tidy, withGuillemets } from './text.js';

/**
 * @typedef {{ category: string, array: { text: string, count: number, filename: string }[] }} Chapter
 * @typedef {{ chapter: string, text: string }} Passage
 */

const BOOK = 'حصن المسلم';

/** @type {Record<string, number>} The one item whose file is named after its chapter. */
const MISSING_NUMBERS = { ar_7esn_AlMoslem_by_Doors_053: 153 };

/** @type {Record<number, number>} The source counts these once, though their own text says otherwise. */
const STATED_COUNTS = { 83: 7, 106: 33 + 33 + 34, 119: 3, 130: 3, 148: 7 };

/** @param {string} text */
const clean = (text) =>
  tidy(withGuillemets(text))
    .replace(/[\ufe70-\ufefc]/g, (presentationForm) => presentationForm.normalize('NFKC'))
    // These only stretched a word to fill a printed line.
    .replace(/\u0640+(?=[\u0621-\u064a])/g, '');

/**
 * The files share no key, so a reference counts only where its whole text matches and no other item could be meant.
 * @param {Passage[]} passages
 * @param {Record<string, { Adhkar: { Text: string, Reference: string }[] }>} referenced
 */
function matchReferences(passages, referenced) {
  const entries = Object.entries(referenced).flatMap(([chapter, { Adhkar }]) =>
    Adhkar.map(({ Text, Reference }) => ({ chapter: skeleton(chapter), text: skeleton(Text), reference: Reference })),
  );
  // The other file leaves out a closing note such as "(three times)".
  const wordings = passages.map(({ text }) => [text, text.replace(/(?<=»)[^«»﴿]*$/, '')].map(skeleton));
  return passages.map(({ chapter }, index) => {
    const sameText = entries.filter(({ text }) => wordings[index].includes(text));
    const isShared = wordings.some((other, at) => at !== index && sameText.some(({ text }) => other.includes(text)));
    const sure = sameText.filter(
      (entry) => entry.chapter === skeleton(chapter) || (!isShared && sameText.length === 1),
    );
    return sure.length === 1 ? tidy(sure[0].reference) : undefined;
  });
}

/** @param {{ ar: { TEXT: { ID: number, AUDIO: string }[] }[] }} recordings */
const audioByNumber = (recordings) =>
  new Map(recordings.ar.flatMap(({ TEXT }) => TEXT.map(({ ID, AUDIO }) => [ID, AUDIO.replace(/^http:/, 'https:')])));

/** @type {import('./tables.js').Importer} */
export function importFortress(read, drop) {
  /** @type {Chapter[]} */
  const chapters = JSON.parse(read('fortress/adhkar.json'));
  const passages = chapters
    .flatMap(({ category, array }) =>
      array.map(({ text, count, filename }) => ({
        chapter: clean(category),
        text: clean(text),
        count,
        number: MISSING_NUMBERS[filename] ?? Number(filename),
      })),
    )
    .sort((a, b) => a.number - b.number);
  const references = matchReferences(passages, JSON.parse(read('fortress/hisn.json')));
  const audio = audioByNumber(JSON.parse(read('fortress/hisnmuslim.json')));

  const items = passages.map(({ chapter, text, count, number }, index) => {
    const isOwnAudio = audio.get(number)?.endsWith(`/${number}.mp3`);
    if (!isOwnAudio) drop('audio address of another item', number);
    if (!references[index]) drop('reference with no sure match', number);
    return {
      id: `fortress:${number}`,
      title: chapter,
      body: text,
      source: references[index] ? `${BOOK}: ${references[index]}` : BOOK,
      repeat: STATED_COUNTS[number] ?? count,
      audioUrl: isOwnAudio ? audio.get(number) : undefined,
      number,
    };
  });
  return [...new Set(items.map(({ title }) => title))].map((name) => {
    const own = items.filter(({ title }) => title === name);
    // Two chapters share a number in the source, so the first item's number is the key.
    return { id: `fortress:chapter:${own[0].number}`, name, items: own };
  });
}
