import { restoreReadingPlace } from '../domain/readingPlace';
import { restoreSettings } from '../domain/settings';
import { stringsFor } from '../i18n/strings';
import { createBookmarks } from './bookmarks';
import { createContent } from './content';
import { createDownloads } from './downloads';
import { createPlayer } from './player';
import { createQuranText } from './quranText';
import { createStore } from './store';
import { createStoredValue } from './storedValue';
import { createUserData } from './userData';

/**
 * What the services need from the device. Tests pass their own.
 * @typedef {object} Device
 * @property {import('../platform/sqlite')['sqlite']} sqlite
 * @property {Pick<import('@react-native-async-storage/async-storage').AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>} storage
 * @property {() => Promise<unknown>} loadFonts
 * @property {(onBusy: () => void) => Promise<void>} claimStorage Resolves once no other copy of the app is using it.
 * @property {() => void} protectStorage
 * @property {() => Date} now
 * @property {() => string} newId
 * @property {() => number} random
 */

/** @typedef {{ message: string, action?: { label: string, run: () => void } }} Notice */
/** @typedef {'starting' | 'otherTab' | 'failed' | 'ready'} LaunchStatus */
/** @typedef {ReturnType<typeof createServices>} Services */

/** @param {Device} device */
export function createServices(device) {
  const launch = createStore(/** @type {LaunchStatus} */ ('starting'));
  const notice = createStore(/** @type {Notice | null} */ (null));
  /** @type {() => void} */
  const reportFailedSave = () => notice.set({ message: stringsFor(settings.get().digits).saveFailed });
  const settings = createStoredValue(device.storage, 'settings', restoreSettings, reportFailedSave);
  const place = createStoredValue(device.storage, 'readingPlace', restoreReadingPlace, reportFailedSave);
  const content = createContent(device.sqlite);
  const user = createUserData(device);
  const quran = createQuranText(content);
  const bookmarks = createBookmarks(user, device);
  /** @type {Map<unknown, any>} */
  const features = new Map();

  /** @param {Promise<number | undefined>} [linkedSurah] */
  async function openStorage(linkedSurah) {
    await device.claimStorage(() => settings.load().then(() => launch.set('otherTab')));
    // A head start for the Reader, which asks again and shows any failure. Home waits for no database.
    linkedSurah?.then((surah) => (surah ? quran.load(surah) : null)).catch(() => {});
    await Promise.all([settings.load(), place.load()]);
  }

  const services = {
    launch,
    notice,
    settings,
    place,
    content,
    user,
    quran,
    bookmarks,
    now: device.now,
    newId: device.newId,
    random: device.random,
    reportFailedSave,
    /** @param {Promise<number | undefined>} [linkedSurah] The surah that the app was launched to show. */
    start: (linkedSurah) =>
      Promise.all([openStorage(linkedSurah), device.loadFonts()]).then(
        () => launch.set('ready'),
        () => launch.set('failed'),
      ),
    /** @param {import('../domain/quran').AyahRef} ref */
    savePlace: ({ surah, ayah }) => place.save({ surah, ayah, updatedAt: device.now().getTime() }),
    /** @param {Partial<import('../domain/settings').Settings>} change */
    changeSettings: (change) => settings.save({ ...settings.get(), ...change }),
    /** Carries on with what the last launch left unfinished. @returns {void} */
    resume() {
      get(createDownloads).load();
    },
    /** @returns {Promise<void>} */
    async clearAllData() {
      features.get(createPlayer)?.stop();
      await get(createDownloads).clear();
      // A waiting "undo" would bring a bookmark back.
      notice.set(null);
      await Promise.all([user.clear(), place.clear(), settings.clear()]);
      await bookmarks.load();
    },
  };

  /**
   * A feature's one service, made at its first use so that launch pays for none.
   * @template T
   * @param {(services: any) => T} create
   * @returns {T}
   */
  function get(create) {
    if (!features.has(create)) features.set(create, create(all));
    return features.get(create);
  }
  const all = { ...services, get };
  return all;
}
