// Turns an item of IslamHouse's API, live or recorded, into sermons or videos.
import { parseWholeNumber } from '../../../src/utils/core/rules/arabic.js';
import { sha256 } from '../sha256.js';
import { tidy } from '../texts/text.js';

/** @typedef {import('./islamHouseApi.js').Item} Item */
/** @typedef {import('./tables.js').Recording} Recording */
/** @typedef {import('./tables.js').VideoSection} VideoSection */

/** Stands for the speaker of a sermon that names none. */
const PUBLISHER = 'دار الإسلام';

export const oneLine = (/** @type {string | null | undefined} */ text) => tidy(text ?? '').replaceAll('\n', ' ');

/** Phones refuse plain http. */
function webAddress(/** @type {string | null | undefined} */ text) {
  const url = text?.trim().replace(/^http:/, 'https:');
  return url?.startsWith('https://') && URL.canParse(url) ? new URL(url).href : undefined;
}

/** @type {(item: Item) => string | undefined} */
const speakerOf = ({ prepared_by: people }) =>
  oneLine(people?.find(({ title, kind }) => kind === 'author' && oneLine(title))?.title) || undefined;

/** @type {(item: number, url: string) => string} The file's path outlasts a change of host or of order. */
export const keyOfFile = (item, url) => `${item}-${sha256(new URL(url).pathname).slice(0, 8)}`;

/** Reads "194.11 MB". A download that is shorter than its size counts as cut, so this takes the smaller megabyte. */
function bytesOf(size = '') {
  const [, amount, unit] = /^(\d+(?:\.\d+)?) ?([KMG])B$/.exec(size) ?? [];
  return Math.round(Number(amount) * 1000 ** ('KMG'.indexOf(unit) + 1)) || undefined;
}

/**
 * An item's files of one type, in order, each once.
 * @param {Item} item
 * @param {'MP3' | 'MP4'} type
 */
function partsOf(item, type) {
  const listed = (item.attachments ?? []).filter((file) => file.extension_type?.toUpperCase() === type);
  // In a long series the numbers can repeat, and then the list's own order is the right one.
  const isNumbered = new Set(listed.map(({ order }) => Number(order))).size === listed.length;
  if (isNumbered) listed.sort((a, b) => Number(a.order) - Number(b.order));
  const files = listed.flatMap(({ url: text, description, size }) => {
    const url = webAddress(text);
    return url && !/youtu\.?be/.test(new URL(url).host) ? { url, label: oneLine(description), size } : [];
  });
  const distinct = [...new Map(files.map((file) => [new URL(file.url).pathname, file])).values()];
  const itemTitle = oneLine(item.title);
  /** @type {(label: string, index: number) => string} */
  function titleOf(label, index) {
    if (parseWholeNumber(label) !== null) return `${itemTitle} (${label})`;
    return label && label !== itemTitle ? label : `${itemTitle} (${index + 1})`;
  }
  return distinct.map(({ url, label, size }, index) => ({
    key: keyOfFile(item.id, url),
    url,
    title: distinct.length === 1 ? itemTitle : titleOf(label, index),
    series: distinct.length === 1 ? undefined : itemTitle,
    sizeBytes: bytesOf(size),
  }));
}

/** @type {(item: Item) => Recording[]} */
export const sermonsOf = (item) =>
  partsOf(item, 'MP3').map((part) => ({ ...part, section: 'sermon', speaker: speakerOf(item) ?? PUBLISHER }));

/** @type {(item: Item, chosen?: VideoSection) => Recording[]} */
export const videosOf = (item, chosen) =>
  partsOf(item, 'MP4').map((part) => ({
    ...part,
    section: chosen ?? (part.series ? 'lesson' : 'advice'),
    speaker: speakerOf(item),
    thumbUrl: webAddress(item.image),
  }));
