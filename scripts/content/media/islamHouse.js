import { InputError } from '../../lib/inputError.js';
import { sha256 } from '../sha256.js';
import { tidy } from '../texts/text.js';
import { createIslamHouseApi } from './islamHouseApi.js';
import { readSectionTable } from './sections.js';

/** @typedef {import('./islamHouseApi.js').Item} Item */
/** @typedef {import('./tables.js').Recording} Recording */
/** @typedef {import('./tables.js').VideoSection} VideoSection */

/** Stands for the speaker of a sermon that names none. */
const PUBLISHER = 'دار الإسلام';

const oneLine = (/** @type {string | null | undefined} */ text) => tidy(text ?? '').replaceAll('\n', ' ');

/** Phones refuse plain http. */
function webAddress(/** @type {string | null | undefined} */ text) {
  const url = text?.trim().replace(/^http:/, 'https:');
  return url?.startsWith('https://') && URL.canParse(url) ? new URL(url).href : undefined;
}

/** @type {(item: Item) => string | undefined} */
const speakerOf = ({ prepared_by: people }) =>
  oneLine(people?.find(({ title, kind }) => kind === 'author' && oneLine(title))?.title) || undefined;

/**
 * An item's files of one type, in order, each once.
 * @param {Item} item
 * @param {'MP3' | 'MP4'} type
 */
function partsOf(item, type) {
  const files = (item.attachments ?? [])
    .filter((file) => file.extension_type?.toUpperCase() === type)
    .sort((a, b) => Number(a.order) - Number(b.order))
    .flatMap(({ url: text, description }) => {
      const url = webAddress(text);
      return url && !/youtu\.?be/.test(new URL(url).host) ? { url, label: oneLine(description) } : [];
    });
  const distinct = [...new Map(files.map((file) => [new URL(file.url).pathname, file])).values()];
  const itemTitle = oneLine(item.title);
  return distinct.map(({ url, label }, index) => ({
    // The file's path outlasts a change of host or of order.
    key: `${item.id}-${sha256(new URL(url).pathname).slice(0, 8)}`,
    url,
    title: distinct.length === 1 ? itemTitle : label && label !== itemTitle ? label : `${itemTitle} (${index + 1})`,
    series: distinct.length === 1 ? undefined : itemTitle,
  }));
}

/** @type {(item: Item) => Recording[]} */
const sermonsOf = (item) =>
  partsOf(item, 'MP3').map((part) => ({ ...part, section: 'sermon', speaker: speakerOf(item) ?? PUBLISHER }));

/** @type {(item: Item, chosen?: VideoSection) => Recording[]} */
const videosOf = (item, chosen) =>
  partsOf(item, 'MP4').map(({ key, url, title, series }) => ({
    key,
    url,
    section: chosen ?? (series ? 'lesson' : 'advice'),
    title: series && !title.includes(series) ? `${series}: ${title}` : title,
    speaker: speakerOf(item),
    thumbUrl: webAddress(item.image),
  }));

/**
 * Every Arabic MP3 and MP4 that IslamHouse lists. Its sizes are rounded text, so none is kept.
 * @param {{ key: string, url?: string, sections?: string, encoding?: string }} settings
 * @returns {Promise<Recording[]>}
 */
export async function importIslamHouse(settings) {
  const api = createIslamHouseApi(settings);
  const rules = settings.sections ? await readSectionTable(settings.sections, settings.encoding) : [];
  /** @type {Map<number, VideoSection>} A rule for an item beats one for its category; then the first row wins. */
  const chosen = new Map(rules.filter((rule) => !rule.isCategory).map(({ id, section }) => [id, section]));
  for (const { id, section } of rules.filter((rule) => rule.isCategory)) {
    for (const item of await api.listCategory(id))
      if (!chosen.has(Number(item.id))) chosen.set(Number(item.id), section);
  }

  const listed = [...(await api.list('khotab')), ...(await api.list('audios')), ...(await api.list('videos'))];
  // A refused key may also be answered with a message.
  if (listed.length === 0) throw new InputError('IslamHouse lists nothing. Check ISLAMHOUSE_KEY.');
  return [...new Map(listed.map((item) => [Number(item.id), item]))]
    .filter(([, item]) => oneLine(item.title))
    .flatMap(([id, item]) => [...sermonsOf(item), ...videosOf(item, chosen.get(id))]);
}

/** @param {Record<string, string | undefined>} env */
export const islamHouseSettings = ({ ISLAMHOUSE_KEY: key, ISLAMHOUSE_URL: url, ISLAMHOUSE_SECTIONS: sections }) =>
  key ? { key, url: url || undefined, sections } : undefined;
