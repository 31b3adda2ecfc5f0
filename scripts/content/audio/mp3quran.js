import { fold } from '../../../src/utils/core/rules/arabic.js';
import { tidy } from '../texts/text.js';

/** @typedef {import('./tables.js').ImportedCollection} ImportedCollection */
/** @typedef {{ id: number, name: string, server: string, moshaf_type: number, surah_list: string }} Moshaf */

const HAFS_MURATTAL = 11;
const ALL_SURAHS = Array.from({ length: 114 }, (_, index) => index + 1);

/** @type {(reply: string, list: any) => void} */
function expectList(reply, list) {
  if (!Array.isArray(list) || list.length === 0)
    throw new Error(`The reply lists nothing: ${tidy(reply.slice(0, 80))}`);
}

/** @param {string} url */
function webAddress(url) {
  if (!/^https?:\/\//.test(url)) throw new Error(`${url} is not an address`);
  return url;
}

/** @param {Moshaf} moshaf */
const isHafs = (moshaf) => moshaf.name.includes('حفص');

/**
 * The source writes "riwaya - style". It repeats the style where it names no riwaya, and has a bare code for one style.
 * @param {string} name
 */
const recordingTitle = (name) => [...new Set(tidy(name).split(' - '))].filter((part) => !/^\d+$/.test(part)).join('، ');

/**
 * @param {string} json A reply of /api/v3/reciters.
 * @returns {ImportedCollection[]} The complete Hafs recordings, then the others, each by the reciter's name.
 */
export function importRecordings(json) {
  /** @type {{ id: number, name: string, moshaf: Moshaf[] }[]} */
  const reciters = JSON.parse(json)?.reciters;
  expectList(json, reciters);
  const ranked = reciters.flatMap((reciter) =>
    reciter.moshaf.flatMap((moshaf) => {
      // The list is live, so only what names a surah is taken from it.
      const listed = moshaf.surah_list.split(',').map(Number);
      const surahs = ALL_SURAHS.filter((surah) => listed.includes(surah));
      if (surahs.length === 0) return [];
      const isCompleteHafs = moshaf.moshaf_type === HAFS_MURATTAL && surahs.length === ALL_SURAHS.length;
      /** @type {ImportedCollection} */
      const collection = {
        id: `recitation:${moshaf.id}`,
        kind: 'recitation',
        speaker: { id: `reciter:${reciter.id}`, name: tidy(reciter.name) },
        title: recordingTitle(moshaf.name),
        recording: {
          surahs,
          folderUrl: webAddress(moshaf.server),
          // Other riwayas divide the ayahs differently, so their timings would mark the wrong ones.
          timingsUrl: isHafs(moshaf) ? `https://www.mp3quran.net/api/v3/ayat_timing?read=${moshaf.id}` : undefined,
        },
      };
      const name = tidy(reciter.name).split(' ').map(fold).join(' ');
      return { collection, order: `${isCompleteHafs ? 0 : 1} ${name}  ${collection.id}` };
    }),
  );
  return ranked.sort((a, b) => (a.order < b.order ? -1 : 1)).map(({ collection }) => collection);
}

/**
 * @param {string} json A reply of /api/v3/tafsir for tafsir 1.
 * @returns {ImportedCollection}
 */
export function importTafsir(json) {
  /** @type {{ name: string, soar: { id: number, name: string, url: string, sura_id: number }[] }} */
  const { name, soar } = JSON.parse(json)?.tafasir ?? {};
  expectList(json, soar);
  const tracks = soar.map(({ id, name: label, url, sura_id: surah }) => {
    const [, fileSurah, first, last] = /\/(\d{3})(?:-(\d+)-(\d+))?\.mp3$/.exec(url) ?? [];
    if (Number(fileSurah) !== surah) throw new Error(`Tafsir track ${id} is not a file of surah ${surah}: ${url}`);
    const title = `تفسير ${tidy(label).replace(/ (كاملة|الايات .*)$/, '')}`;
    const track = { id: `tafsir:1:${id}`, title, url: webAddress(url), surah };
    if (!first) return track;
    return {
      ...track,
      title: `${title}، من\u00a0${first}\u00a0إلى\u00a0${last}`,
      firstAyah: Number(first),
      lastAyah: Number(last),
    };
  });
  // The source names no reader, so the work stands in for one.
  return { id: 'tafsir:1', kind: 'tafsir', speaker: { id: 'tafsir:1', name }, title: name, tracks };
}
