import { InputError } from '../../lib/inputError.js';
import { createIslamHouseApi } from './islamHouseApi.js';
import { oneLine, sermonsOf, videosOf } from './islamHouseItems.js';
import { readSectionTable } from './sections.js';

/** @typedef {import('./tables.js').Recording} Recording */
/** @typedef {import('./tables.js').VideoSection} VideoSection */

/**
 * Every Arabic MP3 and MP4 that IslamHouse lists.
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
