import { keepPreviousData } from '@tanstack/react-query';
import { readTracksOfItems } from '../../audio/sql/catalog';
import { useContent, useData } from '../../core/hooks/queries';
import { useServices } from '../../core/hooks/services';
import { logged } from '../../core/log';
import { SECTIONS } from '../rules/library';
import { listBookPlaces } from '../sql/bookPlaces';
import { findHadith, readContents, readDeeperEntries, readPage, readTafsir } from '../sql/texts';

/** @typedef {import('../rules/library').Section} Section */
/** @typedef {import('../sql/texts').Item} Item */

/** @type {(content: import('../../services').Services['content'], items: Item[]) => Promise<Item[]>} */
export async function withTracks(content, items) {
  const ids = items.map(({ id }) => id);
  // A text can be read even if its recording cannot be found.
  const tracks = await content.read('catalog', (db) => readTracksOfItems(db, ids)).catch(logged('find the recordings'));
  return items.map((item) => ({ ...item, track: tracks?.[item.id] }));
}

/**
 * @param {Section} section
 * @param {string | null} category
 */
export const useContents = (section, category) =>
  useContent('contents', SECTIONS[section].database, readContents, section, category);

/**
 * Every title below a level. Bukhari has thousands, so they are read only when `isWanted`.
 * @param {Section} section
 * @param {string | null} category
 * @param {boolean} isWanted
 */
export function useDeeperEntries(section, category, isWanted) {
  const { database } = SECTIONS[section];
  return useData(
    ['deeper entries', section, category],
    [database],
    ({ content }) => content.read(database, (db) => readDeeperEntries(db, section, category)),
    { enabled: isWanted, gcTime: 0 },
  );
}

/**
 * A text, and where to open it. The page that is being left stays until the next has loaded, so nothing blinks and its
 * buttons keep the focus.
 * @param {Section} section
 * @param {string} id
 * @param {boolean} isReading Only then does it open at its book's place.
 */
export const usePage = (section, id, isReading) =>
  useData(
    ['page', section, id, isReading],
    [SECTIONS[section].database],
    async ({ content, user }) => {
      const [page, places] = await Promise.all([
        content.read(SECTIONS[section].database, (db) => readPage(db, section, id)),
        // A text can be read even if the places cannot.
        isReading ? user.read(listBookPlaces).catch(logged('read the places', [])) : [],
      ]);
      if (!page) return null;
      const mayHaveTrack = page.item.hasAudio || SECTIONS[section].isRecited;
      const [item] = mayHaveTrack ? await withTracks(content, [page.item]) : [page.item];
      return { ...page, item, openAt: places.find((place) => place.id === id)?.position ?? 0 };
    },
    // The place moves as the page is read, so no copy is kept.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

/**
 * @param {import('../rules/tafsirs').Tafsir} work
 * @param {import('../../quran/rules/quran').AyahRef} at Its passage of the tafsir, and its surah's ayahs.
 */
export const useTafsir = (work, at) =>
  useData(
    ['tafsir', work, at],
    ['library'],
    async ({ content, quran }) => {
      const [passage, ayahs] = await Promise.all([
        content.read('library', (db) => readTafsir(db, work, at)),
        quran.load(at.surah),
      ]);
      return { work, at, passage, ayahs };
    },
    { placeholderData: keepPreviousData },
  );

/** @param {number} number */
export const useHadith = (number) => useContent('hadith by number', 'library', findHadith, number);

/** Returns a function that finds the records with a hadith's number, or gives null if the book cannot be read. */
export function useFindHadith() {
  const { content } = useServices();
  return (/** @type {number} */ number) =>
    content.read('library', (db) => findHadith(db, number)).catch(logged('find a hadith', null));
}
