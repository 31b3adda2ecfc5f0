import { importDailyDhikr, importFortressDhikr } from '../texts/dhikr.js';
import { importFatwas } from '../texts/fatwa.js';
import { EVENING, importFortress } from '../texts/fortress.js';
import { tidy } from '../texts/text.js';

/** @typedef {import('../database.js').Read} Read */
/** @typedef {import('../texts/tables.js').Category} Category */
/** @typedef {import('../texts/tables.js').Item} Item */
/** @typedef {import('./tables.js').ImportedCollection} ImportedCollection */
/** @typedef {import('./tables.js').ImportedTrack} ImportedTrack */

// No source names who reads the supplications, so the book stands in for a speaker.
const FORTRESS = { id: 'speaker:fortress', name: 'حصن المسلم' };
const DHIKR = { id: 'speaker:dhikr', name: 'الأذكار' };
const IBN_BAZ = { id: 'speaker:ibn-baz', name: 'الشيخ عبد العزيز بن باز' };

/** The texts' own parts account for what they leave out. */
const ignoreDrops = () => {};

/**
 * @param {Pick<ImportedCollection, 'kind' | 'speaker' | 'isUnlisted'>} series
 * @param {Category[]} categories
 * @param {(item: Item, category: Category) => Omit<ImportedTrack, 'id'> | undefined} trackOf
 * @returns {ImportedCollection[]} One for each category that has a recording.
 */
const collectionsOf = (series, categories, trackOf) =>
  categories.flatMap((category) => {
    const tracks = (category.items ?? []).flatMap((item) => {
      const track = trackOf(item, category);
      return track ? { id: `${series.kind}:${item.id}`, ...track } : [];
    });
    return tracks.length > 0 ? { ...series, id: `${series.kind}:${category.id}`, title: category.name, tracks } : [];
  });

/** @type {(item: Item, title: string) => Omit<ImportedTrack, 'id'> | undefined} */
const readingOf = ({ id, audioUrl }, title) => (audioUrl ? { title, url: audioUrl, itemId: id } : undefined);

/**
 * A supplication has no title, so its opening tells it from the others in its chapter. A cut elsewhere than at the
 * text's own comma could change its meaning, so a text with no early comma goes by its number, as does an ayah.
 * @type {(item: Item, chapter: Category) => string}
 */
function supplicationTitle(item, { name, items = [] }) {
  if (items.length === 1) return name;
  const quranAt = item.marks?.body?.[0]?.start;
  const own = quranAt === undefined ? item.body : `${item.body.slice(0, quranAt)}﴿`;
  const text = tidy(own.replace(/[«»()[\]\n]/g, ' '));
  const [opening, comma] = /^[^﴿ٱ]{0,110}$|^[^﴿ٱ]{40,110}?(،)/.exec(text) ?? [];
  if (!opening) return `${name} (${items.indexOf(item) + 1})`;
  return comma ? `${opening.slice(0, -1)}\u00a0…` : opening.replace(/\.$/, '');
}

/**
 * The recordings follow the book, whose morning and evening are one chapter.
 * @type {(read: Read) => { chapters: Category[], eveningCopies: Category }}
 */
function readAsRecorded(read) {
  const all = importFortress(read, ignoreDrops);
  const at = all.findIndex(({ id }) => id === EVENING);
  const [morning, evening] = [all[at - 1], all[at]];
  const isCopy = (/** @type {Item} */ { id }) => id.endsWith(':evening');
  const items = [...(morning.items ?? []), ...(evening.items ?? []).filter((item) => !isCopy(item))];
  const both = {
    ...morning,
    name: `${morning.name} و${evening.name}`,
    items: items.sort((a, b) => Number(a.number) - Number(b.number)),
  };
  return {
    chapters: [...all.slice(0, at - 1), both, ...all.slice(at + 1)],
    eveningCopies: { ...evening, items: evening.items?.filter(isCopy) },
  };
}

/** @param {Read} read */
export function importSupplications(read) {
  /** @type {{ AUDIO_URL: string, TEXT: { ID: number }[] }[]} */
  const recordedChapters = JSON.parse(read('fortress/hisnmuslim.json')).ar;

  /**
   * Two items have another item's address. The recording of their chapter holds them.
   * @type {(item: Item, chapter: Category) => Omit<ImportedTrack, 'id'> | undefined}
   */
  function chapterReading(item, { name, items }) {
    const url = recordedChapters.find(({ TEXT }) => TEXT.some(({ ID }) => ID === item.number))?.AUDIO_URL;
    const reading = readingOf({ ...item, audioUrl: url?.replace(/^http:/, 'https:') }, name);
    return reading && items?.length !== 1 ? { title: `${name} (الباب كاملًا)`, url: reading.url } : reading;
  }

  return collectionsOf(
    { kind: 'supplication', speaker: FORTRESS },
    readAsRecorded(read).chapters,
    (item, chapter) => readingOf(item, supplicationTitle(item, chapter)) ?? chapterReading(item, chapter),
  );
}

/**
 * The dhikr section mostly repeats the Fortress, so its recordings play from their texts and are not listed again.
 * @param {Read} read
 */
export const importDhikrReadings = (read) =>
  collectionsOf(
    { kind: 'supplication', speaker: DHIKR, isUnlisted: true },
    [
      ...[importDailyDhikr, importFortressDhikr].flatMap((run) => run(read, ignoreDrops)),
      readAsRecorded(read).eveningCopies,
    ],
    (item, category) => readingOf(item, supplicationTitle(item, category)),
  );

/** @param {Read} read */
export const importRulings = (read) =>
  collectionsOf({ kind: 'ruling', speaker: IBN_BAZ }, importFatwas(read, ignoreDrops), (item) =>
    readingOf(item, item.title),
  );
